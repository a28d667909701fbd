import { z } from 'zod/v3';

import { uuidField } from '../input/fields';
import { Refusal } from '../input/refusals';
import { commentNoticeId } from '../social/thread';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { replyNotices } from '../store/queries';
import { defineAction } from './defineAction';
import { commentersOn, onPost, postField } from './lookups';

/** Removes a comment if it is still there, with its place in the count and its notices. */
export function removeComment(docs: ChangeSet, commitmentId: string, id: string) {
  const path = paths.comments(commitmentId).doc(id);
  const authorId = docs.get(path)?.userId;
  if (!authorId) return;
  docs.remove(path);
  const commitment = docs.get(paths.commitments.doc(commitmentId));
  if (!commitment) return;

  const { [id]: _removed, ...commentAuthors } = commitment.commentAuthors ?? {};
  // Never below those that are listed, as a device may already hold the new count.
  const commentCount = Math.max(commitment.commentCount - 1, Object.keys(commentAuthors).length);
  docs.update(paths.commitments.doc(commitmentId), { commentCount, commentAuthors });

  const readerIds = [
    commitment.ownerId,
    ...commentersOn(docs, { ...commitment, commentCount, commentAuthors }),
  ];
  for (const readerId of readerIds) docs.remove(paths.inbox(readerId).doc(commentNoticeId(commitmentId, id)));
  // Someone with no comment left has left the talk. So a thread's notices are only ever with its commenters.
  if (readerIds.includes(authorId)) return;
  for (const notice of docs.list(replyNotices(authorId, commitmentId))) {
    docs.remove(paths.inbox(authorId).doc(notice.id));
  }
}

/** Its author can take a comment back even after losing sight of the post. The post's owner can remove any. */
export const uncomment = defineAction({
  schema: z.object({ post: postField, commentId: uuidField }),
  quota: [1000, 'deleted comments'],
  ...onPost,

  apply(docs, { post, commentId: id }, { member }) {
    const stored = docs.get(paths.comments(post.id).doc(id));
    const authorId = stored?.userId ?? member.id;
    const ownerId = docs.get(paths.commitments.doc(post.id))?.ownerId;
    if (member.id !== authorId && member.id !== ownerId) throw new Refusal('not-allowed');
    removeComment(docs, post.id, id);
    // The author's device may have lost the reply to the comment, and will send it again.
    if (docs.get(paths.access.doc(authorId))?.active) docs.set(paths.tombstones(authorId).doc(id), { id });
  },
});
