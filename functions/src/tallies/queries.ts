import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import type { Comment } from '@/domain/thread';

export const commentsToCount = (commitmentId: string): QuerySpec<Comment> => ({
  from: paths.comments(commitmentId),
  limit: 100_000,
});
