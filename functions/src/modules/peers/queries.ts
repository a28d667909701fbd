import { MAX_PENDING_REQUESTS } from '@/domain/input/limits';
import type { PeerLink, Profile } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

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
