import { FieldValue } from 'firebase-admin/firestore';

import { MAX_PEERS } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';
import type { Access } from '@/domain/social/access';
import { deletedNoticeId } from '@/domain/social/notices';
import { type PeerLink, peerLinkId } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';

import type { Reader, Writer } from '../../platform/store';
import { retractRequestNotice } from './linkNotices';

/** The caller's access, another person's, and the link between the two. */
export async function readPair(tx: Reader, uid: string, personId: string) {
  if (personId === uid) throw new Refusal('own-handle');
  const [mine, theirs, link] = await tx.getAll(
    paths.access.doc(uid),
    paths.access.doc(personId),
    paths.peerLinks.doc(peerLinkId(uid, personId)),
  );
  if (!mine?.active) throw new Refusal('no-account');
  return { mine, theirs, link };
}

/** A block in either direction, or a suspension, looks the same as an account that is gone. */
export const canReach = (mine: Access, theirs: Access | undefined): theirs is Access =>
  theirs?.active === true &&
  !theirs.suspension &&
  !mine.blockedIds.includes(theirs.id) &&
  !theirs.blockedIds.includes(mine.id);

export function requireRoomForPeer(mine: Access, theirs: Access) {
  if (mine.peerIds.length >= MAX_PEERS) throw new Refusal('too-many-peers');
  if (theirs.peerIds.length >= MAX_PEERS) throw new Refusal('their-peers-full');
}

function changeBothSides(tx: Writer, link: PeerLink, change: (peerId: string) => FieldValue) {
  tx.update(paths.access.doc(link.requesterId), { peerIds: change(link.addresseeId) });
  tx.update(paths.access.doc(link.addresseeId), { peerIds: change(link.requesterId) });
}

export function acceptLink(tx: Writer, link: PeerLink, now: number): PeerLink {
  const accepted: PeerLink = { ...link, status: 'accepted', answeredAt: now };
  tx.set(paths.peerLinks.doc(link.id), accepted);
  changeBothSides(tx, link, FieldValue.arrayUnion);
  return accepted;
}

/** A declined link stays, because it holds its requester's wait. */
export function endLink(tx: Writer, link: PeerLink | undefined) {
  if (!link || link.status === 'declined') return;
  tx.remove(paths.peerLinks.doc(link.id));
  retractRequestNotice(tx, link);
  if (link.status !== 'accepted') return;
  changeBothSides(tx, link, FieldValue.arrayRemove);
  // These hold titles that the reader may no longer see.
  tx.remove(paths.inbox(link.requesterId).doc(deletedNoticeId(link.addresseeId)));
  tx.remove(paths.inbox(link.addresseeId).doc(deletedNoticeId(link.requesterId)));
}
