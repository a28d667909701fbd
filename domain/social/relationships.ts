import type { Access } from './access';
import type { PeerLink } from './people';

/** What a person is to the member. A request is 'incoming' or 'outgoing' as the member sees it. */
export type Relationship = 'peer' | 'incoming' | 'outgoing' | 'blocked' | 'none';

export function relationshipTo(personId: string, access: Access, pending: PeerLink[]): Relationship {
  if (access.blockedIds.includes(personId)) return 'blocked';
  if (access.peerIds.includes(personId)) return 'peer';
  if (pending.some(({ requesterId }) => requesterId === personId)) return 'incoming';
  return pending.some(({ addresseeId }) => addresseeId === personId) ? 'outgoing' : 'none';
}
