import { RECURRENCE_MEMORY } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';

import { forEachDue, unsharded } from '../../platform/jobs';
import type { ServerModule } from '../../platform/module';
import { openDaysAsFound, setAway } from './openDays';
import { accountsWithDayDue, rulesEndedBy } from './queries';

export const recurringModule = {
  commands: { setAway },
  minuteSteps: {
    occurrences: (ctx) =>
      forEachDue(ctx, accountsWithDayDue(ctx.shard, ctx.now), (_, found) => openDaysAsFound(ctx, found)),
  },
  hourlySteps: {
    endedRules: unsharded((ctx) =>
      forEachDue(ctx, rulesEndedBy(ctx.now - RECURRENCE_MEMORY), (rule) =>
        ctx.db.doc(paths.recurring(rule).doc(rule.id)).delete(),
      ),
    ),
  },
} satisfies ServerModule;
