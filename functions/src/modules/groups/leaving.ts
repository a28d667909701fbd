import type { Account } from '@/domain/accounts/account';
import { dropCommitment } from '@/domain/actions/effects';
import { creatorsGroup, type Group } from '@/domain/groups/group';
import type { Access } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { groupsSeating, rulesOf } from '@/domain/store/queries';

import type { ServerContext } from '../../platform/context';
import { pagesOf, reader, transact, type Tx, type Writer } from '../../platform/store';
import { recordMisses } from '../outcomes/recordMisses';
import { sweepThread } from '../outcomes/sweepThread';
import { endLink } from '../peers/pair';
import { requestsTo } from '../peers/queries';
import { openDays } from '../recurring/openDays';
import { announceChange } from './announceChange';
import { openOccurrencesIn, resultsIn, standingsIn } from './queries';
import { clearSeat } from './seats';

/**
 * Frees a seat. A creator's invitations and link go with them, and the longest-standing member who remains
 * takes over. With none, the group ends.
 */
export function vacateSeat(write: Writer, group: Group, personId: string) {
  const wasCreator = personId === group.creatorId;
  const memberIds = group.memberIds.filter((id) => id !== personId);
  const seatIds = wasCreator ? memberIds : group.seatIds.filter((id) => id !== personId);
  for (const id of group.seatIds) if (!seatIds.includes(id)) clearSeat(write, group.id, id);
  if (wasCreator) write.remove(paths.groupLinks.doc(group.id));

  const [creatorId] = memberIds;
  if (!creatorId) return write.remove(paths.groups.doc(group.id));
  write.update(paths.groups.doc(group.id), { seatIds, memberIds, creatorId });
  if (wasCreator) write.update(paths.members(group.id).doc(creatorId), { role: 'creator' });
}

function withdrawAccess(write: Writer, { id, groupIds, joinedAt }: Access, groupId: string) {
  write.update(paths.access.doc(id), {
    groupIds: groupIds.filter((other) => other !== groupId),
    joinedAt: Object.fromEntries(Object.entries(joinedAt).filter(([other]) => other !== groupId)),
  });
}

const MOST_FORMER_GROUPS = 100;

/** The member can no longer read the group, and their own outcomes still need its name. */
function rememberName(write: Writer, { id, formerGroups = [] }: Account, group: Group) {
  const others = formerGroups.filter((former) => former.id !== group.id);
  write.update(paths.accounts.doc(id), {
    formerGroups: [...others, { id: group.id, name: group.name }].slice(-MOST_FORMER_GROUPS),
  });
}

/** The rules, standings and results that go when the last member does. */
async function remainsOf(tx: Tx, groupId: string, lastMemberId: string): Promise<string[]> {
  const [rules, standings, results] = await Promise.all([
    tx.list(rulesOf(groupId)),
    tx.list(standingsIn(groupId)),
    tx.list(resultsIn(groupId)),
  ]);
  return [
    ...rules.map(({ id }) => paths.recurring({ holderId: groupId, groupId }).doc(id)),
    ...[lastMemberId, ...standings.map(({ id }) => id)].map(paths.standings(groupId).doc),
    ...results.map(({ id }) => paths.results(groupId).doc(id)),
  ];
}

/** Returns the occurrences that it dropped. */
async function endMembership(tx: Tx, group: Group, memberId: string, now: number) {
  const { id: groupId, memberIds } = group;
  const [[access, account, standing], open, remains] = await Promise.all([
    tx.getAll(
      paths.access.doc(memberId),
      paths.accounts.doc(memberId),
      paths.standings(groupId).doc(memberId),
    ),
    tx.list(openOccurrencesIn(groupId, memberId)),
    memberIds.length === 1 ? remainsOf(tx, groupId, memberId) : [],
  ]);
  await recordMisses(
    tx,
    open.filter(({ deadline }) => deadline <= now),
    now,
  );
  const dropped = open.filter(({ deadline }) => deadline > now);
  for (const occurrence of dropped) dropCommitment(tx, occurrence, now);

  if (access) withdrawAccess(tx, access, groupId);
  const hasOutcomes = standing !== undefined || dropped.length < open.length;
  if (account && hasOutcomes) rememberName(tx, account, group);
  if (!access?.active) tx.remove(paths.standings(groupId).doc(memberId));
  remains.forEach(tx.remove);
  return dropped;
}

async function announceDeparture(ctx: ServerContext, group: Group, personId: string, callerId: string) {
  // A deleted account is named nowhere.
  if (!(await reader(ctx.db).get(paths.access.doc(personId)))?.active) return;
  const onlookerIds = group.memberIds.filter((id) => id !== callerId);
  await announceChange(ctx, group, { change: 'left', actorId: personId }, onlookerIds);
  if (callerId !== personId)
    await announceChange(ctx, group, { change: 'removed', actorId: callerId }, [personId]);
}

/** Takes a member or an invited person out of a group, by their own wish or the creator's. */
export async function removeFromGroup(
  ctx: ServerContext,
  groupId: string,
  personId: string,
  callerId = personId,
) {
  // An occurrence that a late job has yet to make may already have been missed.
  await openDays(ctx, personId);
  const ended = await transact(ctx.db, async (tx) => {
    const stored = await tx.get(paths.groups.doc(groupId));
    const group = callerId === personId ? stored : creatorsGroup(stored, callerId);
    if (!group?.seatIds.includes(personId)) return null;
    const requests = personId === group.creatorId ? await tx.list(requestsTo(personId)) : [];
    const isMember = group.memberIds.includes(personId);
    const dropped = isMember ? await endMembership(tx, group, personId, ctx.now) : [];
    vacateSeat(tx, group, personId);
    for (const request of requests) if (request.groupId === groupId) endLink(tx, request);
    // The link would let a removed peer straight back in.
    if (isMember && callerId !== personId) tx.remove(paths.groupLinks.doc(groupId));
    return isMember ? { group, dropped } : null;
  });
  if (!ended) return;
  await announceDeparture(ctx, ended.group, personId, callerId);
  await Promise.all(ended.dropped.map((occurrence) => sweepThread(ctx, occurrence)));
}

/** Gives up all of a person's memberships and invitations, also when their account is no longer active. */
export async function leaveEveryGroup(ctx: ServerContext, uid: string) {
  for await (const groups of pagesOf(ctx.db, groupsSeating(uid))) {
    // One at a time, as each changes the same access document.
    for (const { id } of groups) await removeFromGroup(ctx, id, uid);
  }
}
