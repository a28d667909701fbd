import type { Group } from '@/domain/groups/group';
import { MAX_GROUPS, MAX_PENDING_REQUESTS } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';
import type { Access } from '@/domain/social/access';
import { type PeerLink, peerLinkId } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { DAY } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import type { Handler } from '../../platform/module';
import { transact, type Tx } from '../../platform/store';
import { announceChange } from '../groups/announceChange';
import { lapseInvitations } from '../groups/invitations';
import { admit } from '../groups/seats';
import { announceLink, retractRequestNotice } from '../peers/linkNotices';
import { acceptLink, canReach, endLink, readPair, requireRoomForPeer } from '../peers/pair';
import { requestsFrom, requestsTo } from '../peers/queries';

const WAIT_AFTER_DECLINE = 7 * DAY;

const mustWait = ({ status, requesterId, answeredAt }: PeerLink, uid: string, now: number) =>
  status === 'declined' && requesterId === uid && now < (answeredAt ?? 0) + WAIT_AFTER_DECLINE;

export function requireUnblocked({ blockedIds }: Access, personId: string) {
  if (blockedIds.includes(personId)) {
    throw new Refusal('person-gone', "You've blocked this person. Unblock them in Settings first.");
  }
}

/** The caller's access, and that of someone whom they can reach. */
type Pair = { mine: Access; theirs: Access; link: PeerLink | undefined };

/** A link as a transaction left it, and the group that it gave its requester a seat in. */
type Outcome = { link: PeerLink; joined?: Group };

/** Asks the other to be the caller's peer, and for a seat too if a group is named. */
export async function openRequest(
  tx: Tx,
  { mine, theirs, link: earlier }: Pair,
  now: number,
  groupId?: string,
) {
  if (earlier && mustWait(earlier, mine.id, now)) throw new Refusal('request-too-soon');
  requireRoomForPeer(mine, theirs);
  const [requesterId, addresseeId] = [mine.id, theirs.id];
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
    ...(groupId && { groupId }),
  };
  if (earlier) retractRequestNotice(tx, earlier);
  tx.set(paths.peerLinks.doc(link.id), link);
  return link;
}

/** Grants all that a request to the caller asks for, or none of it. */
async function grantRequest(
  tx: Tx,
  { mine, theirs }: Omit<Pair, 'link'>,
  link: PeerLink,
  now: number,
): Promise<Outcome> {
  requireRoomForPeer(mine, theirs);
  const group = link.groupId ? await tx.get(paths.groups.doc(link.groupId)) : undefined;
  const givesSeat = group?.creatorId === mine.id && !group.memberIds.includes(theirs.id);
  if (givesSeat && theirs.groupIds.length >= MAX_GROUPS) throw new Refusal('their-groups-full');
  const joined = givesSeat ? await admit(tx, group, theirs.id, now) : undefined;
  return { link: acceptLink(tx, link, now), joined };
}

async function announce(ctx: ServerContext, { link, joined }: Outcome) {
  if (!link.groupId) return announceLink(ctx, link);
  if (!joined) return;
  const { requesterId, addresseeId } = link;
  const onlookerIds = joined.memberIds.filter((id) => id !== addresseeId);
  await announceChange(ctx, joined, { change: 'admitted', actorId: addresseeId }, [requesterId]);
  await announceChange(ctx, joined, { change: 'joined', actorId: requesterId }, onlookerIds);
}

export const requestPeer: Handler<'requestPeer'> = async (ctx, { personId }) => {
  const { db, uid, now } = ctx;
  const outcome = await transact(db, async (tx): Promise<Outcome> => {
    const { mine, theirs, link } = await readPair(tx, uid, personId);
    requireUnblocked(mine, personId);
    if (!canReach(mine, theirs)) throw new Refusal('person-gone');
    if (link?.status === 'pending' && link.addresseeId === uid)
      return grantRequest(tx, { mine, theirs }, link, now);
    if (link && link.status !== 'declined') return { link };
    return { link: await openRequest(tx, { mine, theirs, link }, now) };
  });
  await announce(ctx, outcome);
  return { status: outcome.link.status === 'accepted' ? 'accepted' : 'pending' };
};

export const answerRequest: Handler<'answerRequest'> = async (ctx, { personId, accept }) => {
  const { db, uid, now } = ctx;
  const outcome = await transact(db, async (tx) => {
    const { mine, theirs, link } = await readPair(tx, uid, personId);
    if (link?.status === (accept ? 'accepted' : 'declined')) return { link };
    const isOpen = link?.status === 'pending' && link.addresseeId === uid;
    if (!isOpen) throw new Refusal('request-gone');

    if (accept) {
      if (!canReach(mine, theirs)) throw new Refusal('request-gone');
      return grantRequest(tx, { mine, theirs }, link, now);
    }
    tx.update(paths.peerLinks.doc(link.id), { status: 'declined', answeredAt: now });
    retractRequestNotice(tx, link);
    return null;
  });
  if (outcome?.link.status === 'accepted') await announce(ctx, outcome);
};

export const withdrawRequest: Handler<'withdrawRequest'> = ({ db, uid }, { personId }) =>
  transact(db, async (tx) => {
    const { link } = await readPair(tx, uid, personId);
    if (link?.status === 'accepted') throw new Refusal('request-accepted');
    if (link?.requesterId === uid) endLink(tx, link);
  });

export const removePeer: Handler<'removePeer'> = ({ db, uid }, { personId }) =>
  transact(db, async (tx) => {
    const { link } = await readPair(tx, uid, personId);
    await lapseInvitations(tx, uid, personId);
    endLink(tx, link);
  });
