import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import type { Comment } from '@/domain/thread';

/** Newest first, so the first page of a long thread is the one where the talk goes on. */
export const latestComments = (commitmentId: string): QuerySpec<Comment> => ({
  from: paths.comments(commitmentId),
  orderBy: ['createdAt', 'desc'],
  limit: 20,
});
