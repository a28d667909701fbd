import { z } from 'zod/v3';

import type { Commitment } from '../commitments/commitment';
import { uuidField } from '../input/fields';
import { MAX_COMMENTS } from '../input/limits';
import { Refusal } from '../input/refusals';
import { hasBlocked } from '../social/access';
import { commentField, commentNoticeId } from '../social/thread';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { clamp } from '../time';
import { type ActionContext, defineAction } from './defineAction';
import { commentersOn, findOpenThread, mayBeTold, onPost, postField } from './lookups';

/** Tells the post's owner and those who have commented on it, except across a block or a mute. */
function announce(
  docs: ChangeSet,
  commitment: Commitment,
  commentId: string,
  { member, arrivedAt }: ActionContext,
) {
  const { id: commitmentId, ownerId, title } = commitment;
  const owner = docs.get(paths.access.doc(ownerId));
  const id = commentNoticeId(commitmentId, commentId);
  const notice = { id, actorId: member.id, commitmentId, commentId, createdAt: arrivedAt };

  for (const readerId of new Set([ownerId, ...commentersOn(docs, commitment)])) {
    if (readerId === member.id || docs.get(paths.mutes(commitmentId).doc(readerId))) continue;
    if (!mayBeTold(docs, readerId, commitment, member.id)) continue;
    const path = paths.inbox(readerId).doc(id);
    const isBlocked = [member, owner].some((access) => access && hasBlocked(access, readerId));
    if (readerId === ownerId) docs.set(path, { ...notice, kind: 'comment', subject: title });
    else if (!isBlocked) docs.set(path, { ...notice, kind: 'reply', ownerId });
  }
}

export const comment = defineAction({
  schema: z.object({ post: postField, commentId: uuidField, body: commentField }),
  quota: [200, 'comments'],
  ...onPost,

  apply(docs, { post, commentId, body }, context) {
    const { member, judgedAt, arrivedAt } = context;
    const commitmentId = post.id;
    const path = paths.comments(commitmentId).doc(commentId);
    const [stored, tombstone] = [docs.get(path), docs.get(paths.tombstones(member.id).doc(commentId))];
    if (stored?.userId === member.id || tombstone) return;

    const commitment = findOpenThread(docs, commitmentId, context);
    const { ownerId, visibility, commentCount, commentAuthors } = commitment;
    if (stored) throw new Refusal('not-allowed');
    if (commentCount >= MAX_COMMENTS) throw new Refusal('thread-closed');
    if (post.visibility === 'private' && visibility !== 'private') throw new Refusal('no-longer-private');

    const createdAt = clamp(judgedAt, commitment.createdAt, arrivedAt);
    docs.set(path, { id: commentId, commitmentId, postOwnerId: ownerId, userId: member.id, body, createdAt });
    // A device can hold the new count without the thread.
    if (commentAuthors?.[commentId]) return;
    docs.set(paths.commitments.doc(commitmentId), {
      ...commitment,
      commentCount: commentCount + 1,
      commentAuthors: { ...commentAuthors, [commentId]: member.id },
    });
    announce(docs, commitment, commentId, context);
  },
});
