import { z } from 'zod/v3';

import { paths } from '../store/paths';
import { defineAction } from './defineAction';
import { findVisible, onPost, postField } from './lookups';

export const mute = defineAction({
  schema: z.object({ post: postField, muted: z.boolean() }),
  quota: [500, 'muted threads'],
  ...onPost,

  apply(docs, { post, muted }, context) {
    const userId = context.member.id;
    const path = paths.mutes(post.id).doc(userId);
    if (!muted) return docs.remove(path);
    findVisible(docs, post.id, context);
    docs.set(path, { id: userId, userId });
  },
});
