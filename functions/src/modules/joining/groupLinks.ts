import { randomBytes } from 'node:crypto';

import { creatorsGroup, type Group } from '@/domain/groups/group';
import {
  GROUP_LINK_LIFETIME,
  type GroupPreview,
  LINK_TOKEN_BYTES,
  linkHolderSchema,
} from '@/domain/groups/groupLink';
import { GROUP_SEATS, MAX_GROUPS } from '@/domain/input/limits';
import { parseInput } from '@/domain/input/parse';
import { Refusal } from '@/domain/input/refusals';
import { currentRules, latestTerms } from '@/domain/recurrence/rule';
import type { PeerLink } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';

import type { ServerContext } from '../../platform/context';
import type { Handler } from '../../platform/module';
import { type Reader, reader, transact } from '../../platform/store';
import { announceChange } from '../groups/announceChange';
import { admit } from '../groups/seats';
import { announceLink } from '../peers/linkNotices';
import { acceptLink, canReach, readPair, requireRoomForPeer } from '../peers/pair';
import { linkWithToken } from './queries';
import { openRequest, requireUnblocked } from './requests';

export const makeGroupLink: Handler<'makeGroupLink'> = ({ db, uid, now }, { groupId }) =>
  transact(db, async (tx) => {
    const path = paths.groupLinks.doc(groupId);
    const [group, earlier] = await tx.getAll(paths.groups.doc(groupId), path);
    creatorsGroup(group, uid);
    if (earlier && now < earlier.expiresAt) return earlier;
    const token = randomBytes(LINK_TOKEN_BYTES).toString('hex');
    const link = { id: groupId, token, creatorId: uid, expiresAt: now + GROUP_LINK_LIFETIME };
    tx.set(path, link);
    return link;
  });

export const revokeGroupLink: Handler<'revokeGroupLink'> = ({ db, uid }, { groupId }) =>
  transact(db, async (tx) => {
    creatorsGroup(await tx.get(paths.groups.doc(groupId)), uid);
    tx.remove(paths.groupLinks.doc(groupId));
  });

async function linkedGroup(read: Reader, token: string, now: number) {
  const [link] = await read.list(linkWithToken(token));
  const group = link && (await read.get(paths.groups.doc(link.id)));
  const creator = group && (await read.get(paths.access.doc(group.creatorId)));
  if (!link || !group || !creator?.active || creator.suspension) throw new Refusal('link-gone');
  if (now >= link.expiresAt) throw new Refusal('link-expired');
  return group;
}

/** A link's group, and how a member stands to its creator. To someone whom the creator blocked, the link is dead. */
async function followLink(read: Reader, uid: string, token: string, now: number) {
  const group = await linkedGroup(read, token, now);
  if (group.memberIds.includes(uid)) return { group, pair: null };
  const { mine, theirs, link } = await readPair(read, uid, group.creatorId);
  requireUnblocked(mine, group.creatorId);
  if (!canReach(mine, theirs)) throw new Refusal('link-gone');
  return { group, pair: { mine, theirs, link } };
}

async function previewOf(read: Reader, { id, name, creatorId, seatIds }: Group): Promise<GroupPreview> {
  const [creator, rules] = await Promise.all([
    read.get(paths.profiles.doc(creatorId)),
    read.list(rulesOf(id)),
  ]);
  if (!creator) throw new Refusal('link-gone');
  return {
    creatorName: creator.displayName,
    groupName: name,
    // A link travels, and a note may say where the group meets.
    rules: currentRules(rules).map((rule) => ({ ...latestTerms(rule), note: '' })),
    seatsLeft: GROUP_SEATS - seatIds.length,
  };
}

/** For someone who is not signed in. */
export async function previewGroup({ db, now }: ServerContext, input: unknown) {
  const { token } = parseInput(linkHolderSchema, input);
  return previewOf(reader(db), await linkedGroup(reader(db), token, now));
}

export const openGroupLink: Handler<'openGroupLink'> = async ({ db, uid, now }, { token }) => {
  const { group } = await followLink(reader(db), uid, token, now);
  return { ...(await previewOf(reader(db), group)), groupId: group.id, creatorId: group.creatorId };
};

/** The creator's peer joins at once, as does someone whom the creator has asked to be one. Anyone else asks. */
export const joinByLink: Handler<'joinByLink'> = async (ctx, { token }) => {
  const { db, uid, now } = ctx;
  const outcome = await transact(
    db,
    async (tx): Promise<{ link?: PeerLink; joined?: Group; asked?: Group }> => {
      const { group, pair } = await followLink(tx, uid, token, now);
      if (!pair) return {};
      const { mine, theirs, link } = pair;
      if (link?.status === 'accepted') return { joined: await admit(tx, group, uid, now) };

      const waiting = link?.status === 'pending' ? link : undefined;
      if (waiting?.groupId === group.id) return { link: waiting, asked: group };
      if (waiting?.groupId) throw new Refusal('request-waiting');
      if (waiting?.addresseeId === uid) {
        requireRoomForPeer(mine, theirs);
        return { joined: await admit(tx, group, uid, now), link: acceptLink(tx, waiting, now) };
      }
      if (group.seatIds.length >= GROUP_SEATS) throw new Refusal('group-full');
      if (mine.groupIds.length >= MAX_GROUPS) throw new Refusal('too-many-groups');
      return { link: await openRequest(tx, pair, now, group.id), asked: group };
    },
  );
  if (outcome.link) await announceLink(ctx, outcome.link, outcome.asked?.name);
  if (outcome.joined) await announceChange(ctx, outcome.joined, { change: 'joined', actorId: uid });
};
