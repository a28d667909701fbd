import type { Commitment } from '@/domain/commitment';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

export const ownOpenCommitments = (memberId: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', memberId],
    ['state', '==', 'open'],
  ],
  orderBy: ['deadline', 'asc'],
  limit: 60,
});

export const ownOutcomesSince = (memberId: string, since: number, limit: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', memberId],
    ['resolvedAt', '>=', since],
  ],
  orderBy: ['resolvedAt', 'desc'],
  limit,
});
