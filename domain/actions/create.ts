import { z } from 'zod/v3';

import { deadlineRefusal, openCommitment, shiftDeadline } from '../commitments/commitment';
import { commitmentTermsSchema } from '../commitments/schemas';
import { uuidField } from '../input/fields';
import { Refusal } from '../input/refusals';
import { paths } from '../store/paths';
import { clamp } from '../time';
import { defineAction } from './defineAction';
import { wasDeleted } from './lookups';

export const create = defineAction({
  schema: z.object({ commitmentId: uuidField, terms: commitmentTermsSchema }),
  quota: [100, 'new commitments'],
  subject: ({ commitmentId }) => paths.commitments.doc(commitmentId),
  shift: (payload, by, madeAt) => ({ ...payload, terms: shiftDeadline(payload.terms, by, madeAt) }),

  apply(docs, { commitmentId: id, terms }, { member, madeAt, judgedAt, arrivedAt }) {
    const stored = docs.get(paths.commitments.doc(id));
    if (stored?.ownerId === member.id) return;
    if (stored) throw new Refusal('not-allowed');
    // It reached the server before, and has been deleted since.
    if (wasDeleted(docs, id, member.id)) return;

    const refusal =
      terms.deadline <= judgedAt ? 'deadline-passed' : deadlineRefusal(terms.deadline, judgedAt);
    if (refusal) throw new Refusal(refusal);
    // It keeps its own date however late it arrives, or what was done for it since would come before it.
    const createdAt = clamp(madeAt, member.createdAt, arrivedAt);
    docs.set(
      paths.commitments.doc(id),
      openCommitment({ ...terms, id, ownerId: member.id, createdAt }, member.warnLeadMinutes),
    );
  },
});
