import type { SharedStreak } from '@/domain/streaks/streak';

import { forEachDue } from '../../platform/jobs';
import type { ServerModule } from '../../platform/module';
import { type Found, updateAsFound } from '../../platform/updateAsFound';
import { lapsedStreaks } from './queries';

/** A completion or a zone switch may just have saved the streak. */
const resetStreak = (found: Found<SharedStreak>, now: number) =>
  updateAsFound(found, ({ lapsesAt }) =>
    (lapsesAt ?? Infinity) <= now ? { current: 0, lapsesAt: null } : null,
  );

export const streaksModule = {
  minuteSteps: {
    midnight: (ctx) =>
      forEachDue(ctx, lapsedStreaks(ctx.shard, ctx.now), (_, found) => resetStreak(found, ctx.now)),
  },
} satisfies ServerModule;
