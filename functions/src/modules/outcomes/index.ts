import { forEachDue, unsharded } from '../../platform/jobs';
import type { ServerModule } from '../../platform/module';
import { failOverdue } from './failOverdue';
import { dueThreadSweeps } from './queries';
import { sweepThread } from './sweepThread';

export const outcomesModule = {
  minuteSteps: {
    deadlines: failOverdue,
    threadSweeps: unsharded((ctx) =>
      forEachDue(
        ctx,
        dueThreadSweeps(ctx.now),
        (sweep) => sweepThread(ctx, sweep),
        ({ ownerId }) => ownerId,
      ),
    ),
  },
} satisfies ServerModule;
