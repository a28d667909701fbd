import type { Commitment } from '../commitments/commitment';
import { type LoosePhoto, type Photo, photoOwner, type PhotoUse } from '../commitments/photo';
import { Refusal } from '../input/refusals';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { MINUTE } from '../time';

/** Puts a member's upload to its one use, which ends its expiry. */
export function attachPhoto(
  docs: ChangeSet,
  memberId: string,
  key: string,
  use: PhotoUse,
  groupId: string | null = null,
): Photo {
  if (photoOwner(key) !== memberId) throw new Refusal('not-allowed', "That photo isn't yours.");
  const [record, rendition] = [docs.get(paths.photos.doc(key)), docs.get(paths.renditions.doc(key))];
  if (!record) throw new Refusal('photo-missing');
  if (record.use) throw new Refusal('not-allowed', 'That photo is already in use.');
  docs.set(paths.photos.doc(key), { ...record, use, expiresAt: null });
  if (rendition) docs.set(paths.renditions.doc(key), { ...rendition, use, groupId });
  return { key, width: record.width, height: record.height };
}

/** Longer than any function runs, so whoever wrote the note has stopped by then. */
const LOOSE_PATIENCE = 10 * MINUTE;

export const noteLoose = (
  docs: Pick<ChangeSet, 'set'>,
  key: string,
  arriving: LoosePhoto['arriving'],
  now: number,
) => docs.set(paths.loosePhotos.doc(key), { id: key, arriving, abandonedAt: now + LOOSE_PATIENCE });

/** From here on the photo can't be fetched or attached. The server then removes its bytes. */
export function withdrawPhoto(docs: Pick<ChangeSet, 'set' | 'remove'>, key: string, now: number) {
  docs.remove(paths.photos.doc(key));
  docs.remove(paths.renditions.doc(key));
  noteLoose(docs, key, null, now);
}

const hasPrivateThread = ({ visibility, commentCount }: Commitment) =>
  visibility === 'private' && commentCount > 0;

/** Removes a commitment, and notes that its thread is to be swept. The minute job sweeps what nobody else has. */
export function dropCommitment(docs: Pick<ChangeSet, 'set' | 'remove'>, commitment: Commitment, now: number) {
  const { id, ownerId } = commitment;
  docs.remove(paths.commitments.doc(id));
  docs.set(paths.threadSweeps.doc(id), {
    id,
    ownerId,
    dueAt: now + MINUTE,
    ...(hasPrivateThread(commitment) && { isPrivate: true }),
  });
}

/** An occurrence that is made again may find its old thread still unswept. This has the sweep count it now. */
export const hastenSweep = (docs: ChangeSet, occurrenceId: string, now: number) =>
  docs.update(paths.threadSweeps.doc(occurrenceId), { dueAt: now });

/** A commitment that takes the place of a former one inherits its thread. Comments written as private stay so. */
export function withThreadOf(former: Commitment | undefined, commitment: Commitment): Commitment {
  if (!former) return commitment;
  const { reactions, commentCount, commentAuthors, nudgerIds } = former;
  return {
    ...commitment,
    visibility: hasPrivateThread(former) ? 'private' : commitment.visibility,
    reactions,
    commentCount,
    ...(commentAuthors && { commentAuthors }),
    nudgerIds,
  };
}
