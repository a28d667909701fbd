import { paths } from '@/domain/paths';
import { RECURRENCE_MEMORY } from '@/domain/recurring';

import { forEachDue } from '../job/forEachDue';
import type { Subject } from '../subject';
import { openDays } from './openDays';
import { accountsWithDayDue, rulesEndedBy } from './queries';
import { endGroupRule, saveGroupRule } from './ruleCommands';

export const recurringSubject = {
  commands: { saveRule: saveGroupRule, endRule: endGroupRule },
  steps: {
    occurrences: (ctx) => forEachDue(ctx, accountsWithDayDue(ctx.now), ({ id }) => openDays(ctx, id)),
  },
  chores: {
    endedRules: (ctx) =>
      forEachDue(ctx, rulesEndedBy(ctx.now - RECURRENCE_MEMORY), (rule) =>
        ctx.db.doc(paths.recurring(rule).doc(rule.id)).delete(),
      ),
  },
} satisfies Subject;
