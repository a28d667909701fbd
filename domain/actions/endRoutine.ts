import { z } from 'zod/v3';

import { uuidField } from '../fields';
import { RECURRENCE_MEMORY } from '../recurring';
import { endRule, routineAt, rulePath } from '../ruleChanges';
import { clamp } from '../time';
import { defineAction } from './defineAction';

export const endRoutine = defineAction({
  schema: z.object({ ruleId: uuidField }),
  quota: [200, 'ended routines'],
  subject: ({ ruleId }, memberId) => rulePath(routineAt(ruleId, memberId)),

  apply(docs, { ruleId }, { member, madeAt, arrivedAt: now }) {
    const since = clamp(madeAt, now - RECURRENCE_MEMORY, now);
    endRule(docs, routineAt(ruleId, member.id), { members: [member], since, now });
  },
});
