import { MAX_COMMENTS } from '@/domain/input/limits';
import { type Changes, withChanges } from '@/domain/store/changeSet';
import { type Doc, paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import type { ServerContext } from '../../platform/context';
import { toQuery, transact, type Tx } from '../../platform/store';
import { commentsToSweep, mutesToSweep, noticesToSweep, reactionsToSweep } from './queries';

const pathsOf = async <T extends Doc>(tx: Tx, spec: QuerySpec<T>) =>
  (await tx.list(spec)).map(({ id }) => spec.from.doc(id));

/** An occurrence that was made again before the sweep keeps what is left of its thread, so it must count it. */
async function recountThread(tx: Tx, { id }: Doc) {
  const [comments, reactions] = await Promise.all([
    tx.list({ ...commentsToSweep(id), limit: MAX_COMMENTS }),
    tx.list({ ...reactionsToSweep(id), limit: MAX_COMMENTS }),
  ]);
  tx.update(paths.commitments.doc(id), {
    commentCount: comments.length,
    commentAuthors: Object.fromEntries(comments.map((comment) => [comment.id, comment.userId])),
    reactions: Object.fromEntries(reactions.map(({ userId, emoji }) => [userId, emoji])),
  });
}

async function leftoversOf({ db }: ServerContext, tx: Tx, { id }: Doc): Promise<string[]> {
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
    const madeAgain = await tx.get(paths.commitments.doc(dropped.id));
    if (madeAgain) await recountThread(tx, dropped);
    const leftovers = madeAgain ? [] : await leftoversOf(ctx, tx, dropped);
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
