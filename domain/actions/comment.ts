import { z } from 'zod/v3';

import { uuidField } from '../input/fields';
import { MAX_COMMENTS } from '../input/limits';
import { Refusal } from '../input/refusals';
import { commentField, commentNoticeId } from '../social/thread';
import { paths } from '../store/paths';
import { clamp } from '../time';
import { defineAction } from './defineAction';
import { findOpenThread, onPost, postField } from './lookups';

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
    const { ownerId, title, visibility, commentCount, commentAuthors } = commitment;
    if (stored) throw new Refusal('not-allowed');
    if (commentCount >= MAX_COMMENTS) throw new Refusal('thread-closed');
    if (post.visibility === 'private' && visibility !== 'private') throw new Refusal('no-longer-private');

    const createdAt = clamp(judgedAt, commitment.createdAt, arrivedAt);
    docs.set(path, { id: commentId, commitmentId, userId: member.id, body, createdAt });
    // A device can hold the new count without the thread.
    if (commentAuthors?.[commentId]) return;
    docs.set(paths.commitments.doc(commitmentId), {
      ...commitment,
      commentCount: commentCount + 1,
      commentAuthors: { ...commentAuthors, [commentId]: member.id },
    });
    if (ownerId === member.id) return;
    const id = commentNoticeId(commitmentId, commentId);
    const notice = { id, actorId: member.id, commitmentId, subject: title, createdAt: arrivedAt };
    docs.set(paths.inbox(ownerId).doc(id), { ...notice, kind: 'comment' });
  },
});
