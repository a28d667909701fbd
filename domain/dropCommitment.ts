import type { Commitment } from './commitment';
import type { Draft } from './draft';
import { paths } from './paths';
import { MINUTE } from './time';

/** Removes a commitment, and notes that its thread is to be swept. The minute job sweeps what nobody else has. */
export function dropCommitment(
  docs: Pick<Draft, 'set' | 'remove'>,
  { id, ownerId }: Pick<Commitment, 'id' | 'ownerId'>,
  now: number,
) {
  docs.remove(paths.commitments.doc(id));
  docs.set(paths.threadSweeps.doc(id), { id, ownerId, dueAt: now + MINUTE });
}

/** A commitment that takes the place of a former one inherits its thread. Comments written as private stay so. */
export function withThreadOf(former: Commitment | undefined, commitment: Commitment): Commitment {
  if (!former) return commitment;
  const { reactions, commentCount, commentAuthors, nudgerIds } = former;
  const staysPrivate = former.visibility === 'private' && commentCount > 0;
  return {
    ...commitment,
    visibility: staysPrivate ? 'private' : commitment.visibility,
    reactions,
    commentCount,
    ...(commentAuthors && { commentAuthors }),
    nudgerIds,
  };
}
