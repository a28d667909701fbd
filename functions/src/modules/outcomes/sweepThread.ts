import { type Changes, withChanges } from '@/domain/store/changeSet';
import { type Doc, paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import type { ServerContext } from '../../platform/context';
import { toQuery, transact, type Tx } from '../../platform/store';
import { commentsToSweep, mutesToSweep, noticesToSweep, reactionsToSweep } from './queries';

const pathsOf = async <T extends Doc>(tx: Tx, spec: QuerySpec<T>) =>
  (await tx.list(spec)).map(({ id }) => spec.from.doc(id));

async function leftoversOf({ db }: ServerContext, tx: Tx, { id }: Doc): Promise<string[]> {
  const madeAgainOnRejoining = await tx.get(paths.commitments.doc(id));
  if (madeAgainOnRejoining) return [];
  const parts = await Promise.all([
    pathsOf(tx, commentsToSweep(id)),
    pathsOf(tx, reactionsToSweep(id)),
    pathsOf(tx, mutesToSweep(id)),
    // A notice does not say whose inbox it is in.
    toQuery(db, noticesToSweep(id))
      .get()
      .then(({ docs }) => docs.map(({ ref }) => ref.path)),
  ]);
  return parts.flat();
}

/** Clears away a dropped commitment's comments, reactions, mutes and notices. */
export async function sweepThread(ctx: ServerContext, dropped: Doc): Promise<void> {
  const removed = await transact(ctx.db, async (tx) => {
    const leftovers = await leftoversOf(ctx, tx, dropped);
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
