import { z } from 'zod/v3';

import { changeRefusal, shownCommitmentSchema } from '../commitments/commitment';
import { Refusal } from '../input/refusals';
import { parseOccurrenceId } from '../recurrence/occurrences';
import { paths } from '../store/paths';
import { defineAction } from './defineAction';
import { dropCommitment } from './effects';

export const deleteCommitment = defineAction({
  schema: z.object({ commitment: shownCommitmentSchema.pick({ id: true, title: true }) }),
  quota: [500, 'deletions'],
  subject: ({ commitment }) => paths.commitments.doc(commitment.id),

  apply(docs, { commitment: { id } }, { member, madeAt, arrivedAt, committed }) {
    if (parseOccurrenceId(id)) throw new Refusal('occurrence-fixed');
    const commitment = docs.get(paths.commitments.doc(id));
    if (commitment) {
      if (commitment.ownerId !== member.id) throw new Refusal('commitment-gone');
      // Once the deadline that the server holds has passed, friends may have seen the miss.
      const seen = committed.get(paths.commitments.doc(id));
      const refusal = seen
        ? (changeRefusal(commitment, madeAt) ?? changeRefusal(seen, arrivedAt))
        : changeRefusal(commitment, commitment.createdAt);
      if (refusal) throw new Refusal(refusal);
      dropCommitment(docs, commitment, arrivedAt);
    }
    docs.set(paths.tombstones(member.id).doc(id), { id });
  },
});
