import type { Commitment } from '@/domain/commitments/commitment';
import { type Changes, withChanges } from '@/domain/store/changeSet';
import { type Doc, paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import type { ServerContext } from '../../platform/context';
import { transact, type Tx } from '../../platform/store';
import { commentsToSweep, noticesToSweep, reactionsToSweep } from './queries';

type Dropped = Pick<Commitment, 'id' | 'ownerId'>;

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
    if (leftovers.length === 0) tx.remove(paths.threadSweeps.doc(dropped.id));
    return leftovers.length;
  });
  if (removed > 0) await sweepThread(ctx, dropped);
}

/** Few enough that the member isn't kept waiting. The minute job sweeps the rest. */
const SWEEPS_BEFORE_REPLY = 3;

export async function sweepDropped(ctx: ServerContext, changes: Changes) {
  const dropped = withChanges([], changes, { from: paths.threadSweeps });
  for (const sweep of dropped.slice(0, SWEEPS_BEFORE_REPLY)) await sweepThread(ctx, sweep);
}
