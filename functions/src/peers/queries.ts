import { MAX_PENDING_REQUESTS } from '@/domain/limits';
import { paths } from '@/domain/paths';
import type { PeerLink, Profile } from '@/domain/people';
import type { QuerySpec } from '@/domain/query';

export const handlesBetween = (first: string, beyond: string): QuerySpec<Profile> => ({
  from: paths.profiles,
  where: [
    ['handle', '>=', first],
    ['handle', '<', beyond],
  ],
  orderBy: ['handle', 'asc'],
  limit: 12,
});

export const requestsFrom = (uid: string): QuerySpec<PeerLink> => ({
  from: paths.peerLinks,
  where: [
    ['requesterId', '==', uid],
    ['status', '==', 'pending'],
  ],
  limit: MAX_PENDING_REQUESTS,
});

export const requestsTo = (uid: string): QuerySpec<PeerLink> => ({
  from: paths.peerLinks,
  where: [
    ['addresseeId', '==', uid],
    ['status', '==', 'pending'],
  ],
  limit: MAX_PENDING_REQUESTS,
});
