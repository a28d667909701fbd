import { z } from 'zod/v3';

import { changeRefusal, shownCommitmentSchema } from '../commitment';
import { dropCommitment } from '../dropCommitment';
import { parseOccurrenceId } from '../occurrences';
import { paths } from '../paths';
import { Refusal } from '../refusals';
import { defineAction } from './defineAction';

export const deleteCommitment = defineAction({
  schema: z.object({ commitment: shownCommitmentSchema.pick({ id: true, title: true }) }),
  quota: [500, 'deletions'],
  subject: ({ commitment }) => paths.commitments.doc(commitment.id),

  apply(docs, { commitment: { id } }, { member, madeAt, arrivedAt, held }) {
    if (parseOccurrenceId(id)) throw new Refusal('occurrence-fixed');
    const commitment = docs.get(paths.commitments.doc(id));
    if (commitment) {
      if (commitment.ownerId !== member.id) throw new Refusal('commitment-gone');
      // Once the deadline that the server holds has passed, friends may have seen the miss.
      const seen = held.get(paths.commitments.doc(id));
      const refusal = seen
        ? (changeRefusal(commitment, madeAt) ?? changeRefusal(seen, arrivedAt))
        : changeRefusal(commitment, commitment.createdAt);
      if (refusal) throw new Refusal(refusal);
      dropCommitment(docs, commitment, arrivedAt);
    }
    docs.set(paths.tombstones(member.id).doc(id), { id });
  },
});
