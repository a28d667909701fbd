import type { Commitment } from '@/domain/commitment';
import { type Doc, paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import { MINUTE } from '@/domain/time';

import type { ServerContext } from '../context';
import { transact, type Tx, type Writer } from '../store/transact';
import { commentsToSweep, noticesToSweep, reactionsToSweep } from './queries';
import { threadSweeps } from './sweeps';

type Dropped = Pick<Commitment, 'id' | 'ownerId'>;

/** Follow it with `sweepThread`. Should that never run, the minute job sweeps instead. */
export function dropCommitment(write: Writer, { id, ownerId }: Dropped, now: number) {
  write.remove(paths.commitments.doc(id));
  write.set(threadSweeps.doc(id), { id, ownerId, dueAt: now + MINUTE });
}

const pathsOf = async <T extends Doc>(tx: Tx, spec: QuerySpec<T>) =>
  (await tx.list(spec)).map(({ id }) => spec.from.doc(id));

async function leftoversOf(tx: Tx, { id, ownerId }: Dropped): Promise<string[]> {
  const madeAgainOnRejoining = await tx.get(paths.commitments.doc(id));
  if (madeAgainOnRejoining) return [];
  const parts = await Promise.all([
    pathsOf(tx, commentsToSweep(id)),
    pathsOf(tx, reactionsToSweep(id)),
    pathsOf(tx, noticesToSweep(ownerId, id)),
  ]);
  return parts.flat();
}

/** Clears away a dropped commitment's comments, reactions and notices. */
export async function sweepThread(ctx: ServerContext, dropped: Dropped): Promise<void> {
  const removed = await transact(ctx.db, async (tx) => {
    const leftovers = await leftoversOf(tx, dropped);
    leftovers.forEach(tx.remove);
    if (leftovers.length === 0) tx.remove(threadSweeps.doc(dropped.id));
    return leftovers.length;
  });
  if (removed > 0) await sweepThread(ctx, dropped);
}
