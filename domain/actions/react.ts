import { z } from 'zod/v3';

import { EMOJI } from '../social/thread';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { defineAction } from './defineAction';
import { findOpenThread, onPost, postField } from './lookups';

const noticeId = (commitmentId: string, userId: string) => `reaction_${commitmentId}_${userId}`;

/** Removes a reaction, with its place in the tally and its notice. */
export function removeReaction(docs: ChangeSet, commitmentId: string, userId: string) {
  docs.remove(paths.reactions(commitmentId).doc(userId));
  const commitment = docs.get(paths.commitments.doc(commitmentId));
  if (!commitment) return;
  const { [userId]: _removed, ...reactions } = commitment.reactions;
  docs.update(paths.commitments.doc(commitmentId), { reactions });
  docs.remove(paths.inbox(commitment.ownerId).doc(noticeId(commitmentId, userId)));
}

export const react = defineAction({
  /** A null emoji takes the reaction back, which its author can do even after losing sight of the post. */
  schema: z.object({ post: postField, emoji: z.enum(EMOJI).nullable() }),
  quota: [1000, 'reactions'],
  ...onPost,

  apply(docs, { post: { id: commitmentId }, emoji }, context) {
    const userId = context.member.id;
    if (!emoji) return removeReaction(docs, commitmentId, userId);

    const commitment = findOpenThread(docs, commitmentId, context);
    const { ownerId, title: subject, reactions } = commitment;
    docs.set(paths.reactions(commitmentId).doc(userId), { id: userId, userId, emoji });
    docs.set(paths.commitments.doc(commitmentId), {
      ...commitment,
      reactions: { ...reactions, [userId]: emoji },
    });
    if (ownerId === userId) return;

    const id = noticeId(commitmentId, userId);
    const noticePath = paths.inbox(ownerId).doc(id);
    // Another emoji corrects the notice, and does not make it new again.
    const createdAt = (reactions[userId] && docs.get(noticePath)?.createdAt) ?? context.arrivedAt;
    docs.set(noticePath, { id, kind: 'reaction', actorId: userId, commitmentId, subject, emoji, createdAt });
  },
});
