import { paths } from '@/domain/store/paths';

import type { ServerContext } from '../../platform/context';
import { forEachDue } from '../../platform/jobs';
import type { ServerModule } from '../../platform/module';
import { transact } from '../../platform/store';
import { lapsedStreaks } from './queries';

/** Looks again first: a completion or a zone switch may just have saved the streak. */
const resetStreak = ({ db, now }: ServerContext, uid: string) =>
  transact(db, async (tx) => {
    const [access, streak] = await tx.getAll(paths.access.doc(uid), paths.streaks.doc(uid));
    if (access?.active && (streak?.lapsesAt ?? Infinity) <= now) {
      tx.update(paths.streaks.doc(uid), { current: 0, lapsesAt: null });
    }
  });

export const streaksModule = {
  minuteSteps: {
    midnight: (ctx) => forEachDue(ctx, lapsedStreaks(ctx.now), ({ id }) => resetStreak(ctx, id)),
  },
} satisfies ServerModule;
