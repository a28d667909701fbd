import { z } from 'zod/v3';

import { uuidField } from '../input/fields';
import { RECURRENCE_MEMORY } from '../recurrence/rule';
import { clamp } from '../time';
import { defineAction } from './defineAction';
import { endRule, routineAt, rulePath } from './ruleChanges';

export const endRoutine = defineAction({
  schema: z.object({ ruleId: uuidField }),
  quota: [200, 'ended routines'],
  subject: ({ ruleId }, memberId) => rulePath(routineAt(ruleId, memberId)),

  apply(docs, { ruleId }, { member, madeAt, arrivedAt: now }) {
    const since = clamp(madeAt, now - RECURRENCE_MEMORY, now);
    endRule(docs, routineAt(ruleId, member.id), { members: [member], since, now });
  },
});
