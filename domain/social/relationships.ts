import type { Access } from './access';
import { cleanHandle, type PeerLink, type Profile } from './people';

/** What a person is to the member. A request is 'incoming' or 'outgoing' as the member sees it. */
export type Relationship = 'peer' | 'incoming' | 'outgoing' | 'blocked' | 'none';

export function relationshipTo(personId: string, access: Access, pending: PeerLink[]): Relationship {
  if (access.blockedIds.includes(personId)) return 'blocked';
  if (access.peerIds.includes(personId)) return 'peer';
  if (pending.some(({ requesterId }) => requesterId === personId)) return 'incoming';
  return pending.some(({ addresseeId }) => addresseeId === personId) ? 'outgoing' : 'none';
}

const withoutAccents = (text: string) =>
  cleanHandle(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ');

/** For finding someone among people whom the member already knows, by any part of a name or handle. */
export const answersTo = ({ displayName, handle }: Profile, typed: string) =>
  [displayName, handle].some((name) => withoutAccents(name).includes(withoutAccents(typed)));
