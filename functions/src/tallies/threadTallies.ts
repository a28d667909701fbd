import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import type { Commitment } from '@/domain/commitment';
import type { Happening } from '@/domain/notices';
import { paths } from '@/domain/paths';

import type { ServerContext } from '../context';
import { type Reader, reader } from '../store/reader';
import { transact, type Tx } from '../store/transact';
import { keepNoticeTrue } from './keepNoticeTrue';
import { commentsToCount } from './queries';

type ThreadChange = {
  noticeId: string;
  /** Works from what is stored now and not from the event, which may come twice or out of order. */
  recount(tx: Tx, commitment: Commitment): Promise<void>;
  happening(read: Reader, commitment: Commitment): Promise<Happening | undefined>;
};

async function tallyThread(ctx: ServerContext, commitmentId: string, change: ThreadChange) {
  const path = paths.commitments.doc(commitmentId);
  // Read outside the transaction, so that friends who react at once don't abort each other's tallies.
  const commitment = await reader(ctx.db).get(path);
  if (!commitment) return;
  await transact(ctx.db, (tx) => change.recount(tx, commitment)).catch((error: { code?: GrpcStatus }) => {
    const deletedMeanwhile = error.code === GrpcStatus.NOT_FOUND;
    if (!deletedMeanwhile) throw error;
  });

  const { ownerId } = commitment;
  await keepNoticeTrue(ctx, ownerId, change.noticeId, async (read) => {
    const happening = await change.happening(read, commitment);
    if (!happening || happening.actorId === ownerId) return undefined;
    const [owner, actor] = await read.getAll(paths.access.doc(ownerId), paths.access.doc(happening.actorId));
    return owner?.active && actor?.active && !owner.blockedIds.includes(actor.id) ? happening : undefined;
  });
}

export function tallyReaction(ctx: ServerContext, commitmentId: string, actorId: string) {
  const path = paths.reactions(commitmentId).doc(actorId);
  return tallyThread(ctx, commitmentId, {
    noticeId: `reaction_${commitmentId}_${actorId}`,
    async recount(tx, { ownerId }) {
      const [owner, reaction] = await tx.getAll(paths.access.doc(ownerId), path);
      if (!owner?.active) return;
      tx.update(paths.commitments.doc(commitmentId), {
        [`reactions.${actorId}`]: reaction?.emoji ?? FieldValue.delete(),
      });
    },
    async happening(read, { title }) {
      const reaction = await read.get(path);
      return reaction && { kind: 'reaction', actorId, commitmentId, subject: title, emoji: reaction.emoji };
    },
  });
}

export const tallyComment = (ctx: ServerContext, commitmentId: string, commentId: string) =>
  tallyThread(ctx, commitmentId, {
    noticeId: `comment_${commitmentId}_${commentId}`,
    async recount(tx, { ownerId }) {
      const owner = await tx.get(paths.access.doc(ownerId));
      if (!owner?.active) return;
      const commentCount = await tx.count(commentsToCount(commitmentId));
      tx.update(paths.commitments.doc(commitmentId), { commentCount });
    },
    async happening(read, { title }) {
      const comment = await read.get(paths.comments(commitmentId).doc(commentId));
      return comment && { kind: 'comment', actorId: comment.userId, commitmentId, subject: title };
    },
  });
