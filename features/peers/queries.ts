import type { Commitment } from '@/domain/commitment';
import { MAX_PENDING_REQUESTS } from '@/domain/limits';
import { paths } from '@/domain/paths';
import type { PeerLink } from '@/domain/people';
import type { Filter, QuerySpec } from '@/domain/query';

export const pendingLinksOf = (memberId: string): QuerySpec<PeerLink> => ({
  from: paths.peerLinks,
  where: [
    ['memberIds', 'array-contains', memberId],
    ['status', '==', 'pending'],
  ],
  limit: 2 * MAX_PENDING_REQUESTS,
});

const sharedBy = (peerId: string): Filter<Commitment>[] => [
  ['ownerId', '==', peerId],
  ['visibility', '==', 'peers'],
];

export const peerOpenCommitments = (peerId: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [...sharedBy(peerId), ['state', '==', 'open']],
  orderBy: ['deadline', 'asc'],
  limit: 20,
});

export const peerOutcomes = (peerId: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [...sharedBy(peerId), ['resolvedAt', '>', 0]],
  orderBy: ['resolvedAt', 'desc'],
  limit: 20,
});
