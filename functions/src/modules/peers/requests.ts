import { MAX_PENDING_REQUESTS } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';
import { type PeerLink, peerLinkId } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { DAY } from '@/domain/time';

import type { Handler } from '../../platform/module';
import { transact, type Tx } from '../../platform/store';
import { announceLink, retractRequestNotice } from './linkNotices';
import { acceptLink, canReach, endLink, readPair, requireRoomForPeer } from './pair';
import { requestsFrom, requestsTo } from './queries';

const WAIT_AFTER_DECLINE = 7 * DAY;

const mustWait = ({ status, requesterId, answeredAt }: PeerLink, uid: string, now: number) =>
  status === 'declined' && requesterId === uid && now < (answeredAt ?? 0) + WAIT_AFTER_DECLINE;

async function openRequest(tx: Tx, requesterId: string, addresseeId: string, now: number) {
  const [sent, received] = await Promise.all([
    tx.count(requestsFrom(requesterId)),
    tx.count(requestsTo(addresseeId)),
  ]);
  if (sent >= MAX_PENDING_REQUESTS) throw new Refusal('too-many-requests');
  if (received >= MAX_PENDING_REQUESTS) throw new Refusal('their-requests-full');

  const link: PeerLink = {
    id: peerLinkId(requesterId, addresseeId),
    requesterId,
    addresseeId,
    memberIds: [requesterId, addresseeId],
    status: 'pending',
    createdAt: now,
    answeredAt: null,
  };
  tx.set(paths.peerLinks.doc(link.id), link);
  return link;
}

export const requestPeer: Handler<'requestPeer'> = async (ctx, { personId }) => {
  const { db, uid, now } = ctx;
  const result = await transact(db, async (tx) => {
    const { mine, theirs, link } = await readPair(tx, uid, personId);
    if (mine.blockedIds.includes(personId)) {
      throw new Refusal('person-gone', "You've blocked this person. Unblock them in Settings first.");
    }
    if (!canReach(mine, theirs)) throw new Refusal('person-gone');
    if (link?.status === 'accepted' || (link?.status === 'pending' && link.requesterId === uid)) return link;
    if (link && mustWait(link, uid, now)) throw new Refusal('request-too-soon');

    requireRoomForPeer(mine, theirs);
    return link?.status === 'pending' ? acceptLink(tx, link, now) : openRequest(tx, uid, personId, now);
  });
  await announceLink(ctx, result);
  return { status: result.status === 'accepted' ? 'accepted' : 'pending' };
};

export const answerRequest: Handler<'answerRequest'> = async (ctx, { personId, accept }) => {
  const { db, uid, now } = ctx;
  const result = await transact(db, async (tx) => {
    const { mine, theirs, link } = await readPair(tx, uid, personId);
    if (link?.status === (accept ? 'accepted' : 'declined')) return link;
    const isOpen = link?.status === 'pending' && link.addresseeId === uid;
    if (!isOpen || !canReach(mine, theirs)) throw new Refusal('request-gone');

    if (accept) {
      requireRoomForPeer(mine, theirs);
      return acceptLink(tx, link, now);
    }
    tx.update(paths.peerLinks.doc(link.id), { status: 'declined', answeredAt: now });
    retractRequestNotice(tx, link);
    return null;
  });
  if (result?.status === 'accepted') await announceLink(ctx, result);
};

export const removePeer: Handler<'removePeer'> = ({ db, uid }, { personId }) =>
  transact(db, async (tx) => endLink(tx, (await readPair(tx, uid, personId)).link));
