import { MAX_PEERS } from '@/domain/limits';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import type { Comment, Reaction } from '@/domain/thread';

/** Newest first, so the first page of a long thread is the one where the talk goes on. */
export const latestComments = (commitmentId: string): QuerySpec<Comment> => ({
  from: paths.comments(commitmentId),
  orderBy: ['createdAt', 'desc'],
  limit: 20,
});

/** Former peers' reactions stay, so there is room for more than today's peers. */
export const reactionsTo = (commitmentId: string): QuerySpec<Reaction> => ({
  from: paths.reactions(commitmentId),
  limit: 2 * MAX_PEERS,
});
