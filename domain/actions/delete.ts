import { z } from 'zod/v3';

import { changeRefusal, type Commitment, deletionIsTold } from '../commitments/commitment';
import { shownCommitmentSchema } from '../commitments/schemas';
import { Refusal } from '../input/refusals';
import { parseOccurrenceId } from '../recurrence/occurrences';
import { peersOf } from '../social/access';
import { deletedNoticeId } from '../social/notices';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { defineAction } from './defineAction';
import { dropCommitment } from './effects';
import { commentersOn, mayBeTold } from './lookups';

const MOST_TITLES = 10;

/** A friend has one such notice for each peer, so that it can go with their link. It gathers titles until it is seen. */
function tellBackers(docs: ChangeSet, commitment: Commitment, createdAt: number) {
  const { ownerId, title, nudgerIds, reactions } = commitment;
  const id = deletedNoticeId(ownerId);
  for (const backerId of new Set([
    ...nudgerIds,
    ...Object.keys(reactions),
    ...commentersOn(docs, commitment),
  ])) {
    if (backerId === ownerId || !mayBeTold(docs, backerId, commitment, ownerId)) continue;
    const path = paths.inbox(backerId).doc(id);
    const earlier = docs.get(path);
    const seenAt = docs.get(paths.settings.doc(backerId))?.activitySeenAt ?? 0;
    const unseen = earlier?.kind === 'deleted' && earlier.createdAt > seenAt ? earlier.titles : [];
    const titles = [title, ...unseen].slice(0, MOST_TITLES);
    docs.set(path, { id, kind: 'deleted', actorId: ownerId, titles, createdAt, ...peersOf(ownerId) });
  }
}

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
      if (deletionIsTold(commitment, madeAt)) tellBackers(docs, commitment, arrivedAt);
      dropCommitment(docs, commitment, arrivedAt);
    }
    docs.set(paths.tombstones(member.id).doc(id), { id });
  },
});
