import { z } from 'zod/v3';

import { instantField, uuidField } from '../input/fields';
import { CLOCK_TOLERANCE, MAX_GROUPS } from '../input/limits';
import { paths } from '../store/paths';
import { isLocalDate } from '../time';
import { defineAction } from './defineAction';

const preferencesSchema = z.object({
  haptics: z.boolean(),
  nudgesOn: z.boolean(),
  inviteDismissed: z.boolean(),
  activitySeenAt: instantField,
  podiumsSeen: z.array(uuidField).max(MAX_GROUPS),
  celebrated: z
    .object({ milestone: z.number().int().min(1), date: z.string().refine(isLocalDate) })
    .nullable(),
});

export const prefer = defineAction({
  schema: z.object({ changes: preferencesSchema.partial() }),
  quota: [2000, 'changes to settings'],
  subject: (_, memberId) => paths.settings.doc(memberId),

  apply(docs, { changes }, { member, arrivedAt }) {
    const path = paths.settings.doc(member.id);
    docs.update(path, changes);
    // A time in the future would hide activity that is yet to come.
    if ((changes.activitySeenAt ?? 0) > arrivedAt + CLOCK_TOLERANCE) {
      docs.update(path, { activitySeenAt: arrivedAt });
    }
  },
});
