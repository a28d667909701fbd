import { type Commitment, TALLIED_FIELDS } from '@/domain/commitments/commitment';
import type { Notice } from '@/domain/social/notices';
import type { Comment, Mute, Reaction, ThreadSweep } from '@/domain/social/thread';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

/** An owner's come together, so that the owner is read once. */
export const overdueCommitments = (shard: number, now: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['shard', '==', shard],
    ['state', '==', 'open'],
    ['deadline', '<=', now],
  ],
  orderBy: ['deadline', 'asc'],
  thenBy: 'ownerId',
  select: TALLIED_FIELDS,
  limit: 3000,
});

export const dueThreadSweeps = (now: number): QuerySpec<ThreadSweep> => ({
  from: paths.threadSweeps,
  where: [['dueAt', '<=', now]],
  orderBy: ['dueAt', 'asc'],
  limit: 50,
});

export const commentsToSweep = (commitmentId: string): QuerySpec<Comment> => ({
  from: paths.comments(commitmentId),
  limit: 150,
});

export const reactionsToSweep = (commitmentId: string): QuerySpec<Reaction> => ({
  from: paths.reactions(commitmentId),
  limit: 150,
});

export const mutesToSweep = (commitmentId: string): QuerySpec<Mute> => ({
  from: paths.mutes(commitmentId),
  limit: 150,
});

export const noticesToSweep = (commitmentId: string): QuerySpec<Notice> => ({
  from: paths.inbox('*'),
  collectionGroup: true,
  where: [['commitmentId', '==', commitmentId]],
  limit: 150,
});
