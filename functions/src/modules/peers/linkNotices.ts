import type { PeerLink } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';

import type { ServerContext } from '../../platform/context';
import type { Writer } from '../../platform/store';

const noticeId = (kind: 'peerRequest' | 'peerAccepted', { id, createdAt }: PeerLink) =>
  `${kind}_${id}_${createdAt}`;

/** Tells the addressee of a pending link, or the requester of an accepted one. */
export function announceLink({ services, now }: ServerContext, link: PeerLink, groupName?: string) {
  const [kind, actorId, recipientId] =
    link.status === 'pending'
      ? (['peerRequest', link.requesterId, link.addresseeId] as const)
      : (['peerAccepted', link.addresseeId, link.requesterId] as const);
  const notice = { id: noticeId(kind, link), kind, actorId, createdAt: now };
  return services.push.send(recipientId, { ...notice, ...(groupName && { subject: groupName }) });
}

/** So that asking and withdrawing over and over can't fill an inbox. */
export const retractRequestNotice = (tx: Writer, link: PeerLink) =>
  tx.remove(paths.inbox(link.addresseeId).doc(noticeId('peerRequest', link)));
