import { callable } from '../../platform/commands';
import type { Deployment } from '../../platform/context';
import { forEachDue, unsharded } from '../../platform/jobs';
import type { JobStep, ServerModule } from '../../platform/module';
import { transact } from '../../platform/store';
import { callerNetwork } from './callerNetwork';
import { codeRecords } from './codeRecords';
import { staleCodeRecords } from './queries';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export const signInEndpoints = ({ context, options }: Deployment) => ({
  requestCode: callable(options, ({ data, rawRequest }) =>
    requestCode(context(), data, callerNetwork(rawRequest.get('X-Forwarded-For'))),
  ),
  verifyCode: callable(options, ({ data, rawRequest }) =>
    verifyCode(context(), data, callerNetwork(rawRequest.get('X-Forwarded-For'))),
  ),
});

const clearStaleCodes: JobStep = (ctx) =>
  forEachDue(ctx, staleCodeRecords(ctx.now), ({ id }) =>
    transact(ctx.db, async (tx) => {
      const record = await tx.get(codeRecords.doc(id));
      if (record && record.staleAt <= ctx.now) tx.remove(codeRecords.doc(id));
    }),
  );

export const signInModule = {
  hourlySteps: { clearStaleCodes: unsharded(clearStaleCodes) },
} satisfies ServerModule;
