import { z } from 'zod/v3';

import {
  changedTerms,
  changeRefusal,
  type Commitment,
  type CommitmentTerms,
  editedFields,
  editRefusal,
  shiftDeadline,
  type ShownCommitment,
} from '../commitments/commitment';
import { commitmentTermsSchema, shownCommitmentSchema } from '../commitments/schemas';
import { Refusal } from '../input/refusals';
import { parseOccurrenceId } from '../recurrence/occurrences';
import { paths } from '../store/paths';
import { defineAction } from './defineAction';

type TermChanges = Partial<CommitmentTerms>;

/** The commitment as it stood at an earlier moment, which may be before its outcome. */
const asItStood = (commitment: Commitment, moment: number): Commitment =>
  moment < (commitment.resolvedAt ?? 0) ? { ...commitment, state: 'open' } : commitment;

/** Whether sharing it would publish words that the member was not shown, and that were written as private. */
const holdsUnseenWords = (stored: Commitment, shown: ShownCommitment, changes: TermChanges) =>
  stored.commentCount > shown.commentCount ||
  (['title', 'note'] as const).some((name) => changes[name] === undefined && stored[name] !== shown[name]);

export const edit = defineAction({
  schema: z.object({ commitment: shownCommitmentSchema, changes: commitmentTermsSchema.partial() }),
  quota: [500, 'edits'],
  subject: ({ commitment }) => paths.commitments.doc(commitment.id),
  // What was shown moves too, so that a change to Private is still as timely as it looked.
  shift: ({ commitment, changes }, by, madeAt) => ({
    commitment: { ...commitment, createdAt: commitment.createdAt + by, deadline: commitment.deadline + by },
    changes: shiftDeadline(changes, by, madeAt),
  }),

  apply(docs, { commitment: shown, changes: wanted }, { member, madeAt, judgedAt, arrivedAt, committed }) {
    if (parseOccurrenceId(shown.id)) throw new Refusal('occurrence-fixed');
    const path = paths.commitments.doc(shown.id);
    const stored = docs.get(path);
    if (stored?.ownerId !== member.id) throw new Refusal('commitment-gone');

    // Privacy comes first, and stands however late it is, even when the rest of the edit is refused.
    const writtenAsPrivate = (wanted.visibility ?? shown.visibility) === 'private';
    // Another device may have brought the deadline forward, and a corrected clock the first hour.
    const createdAt = Math.max(stored.createdAt, shown.createdAt);
    const deadline = Math.max(stored.deadline, shown.deadline);
    const couldBePrivate =
      shown.visibility === 'private' ||
      !editRefusal({ ...stored, state: 'open', createdAt, deadline }, { visibility: 'private' }, madeAt);
    const commitment: Commitment =
      writtenAsPrivate && couldBePrivate ? { ...stored, visibility: 'private' } : stored;
    docs.set(path, commitment);

    const changes = changedTerms(commitment, wanted);
    if (Object.keys(changes).length === 0) return;

    // Nobody has seen a commitment that arrives with its edit, so then the device's time is good enough.
    const seen = committed.get(path);
    const moment = seen ? judgedAt : madeAt;
    const onlyWords = Object.keys(changes).every((name) => name === 'title' || name === 'note');
    const mayRewind = commitment.state === 'failed' || onlyWords;
    const refusal =
      editRefusal(mayRewind ? asItStood(commitment, moment) : commitment, changes, moment) ??
      // A new deadline that came later than the old one would undo an outcome.
      (seen && changes.deadline !== undefined ? changeRefusal(seen, arrivedAt) : null);
    if (refusal) throw new Refusal(refusal);

    const publishes = changes.visibility === 'peers' && seen?.visibility === 'private';
    if (publishes && holdsUnseenWords(commitment, shown, wanted)) throw new Refusal('changed-elsewhere');
    docs.set(path, { ...commitment, ...editedFields(changes, member.warnLeadMinutes, moment) });
  },
});
