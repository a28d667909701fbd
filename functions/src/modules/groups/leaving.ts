import { dropCommitment } from '@/domain/actions/effects';
import { creatorsGroup, type Group } from '@/domain/groups/group';
import type { Access } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { groupsSeating, rulesOf } from '@/domain/store/queries';

import type { ServerContext } from '../../platform/context';
import { pagesOf, transact, type Tx, type Writer } from '../../platform/store';
import { recordMisses } from '../outcomes/recordMisses';
import { sweepThread } from '../outcomes/sweepThread';
import { openDays } from '../recurring/openDays';
import { openOccurrencesIn, standingsIn } from './queries';
import { clearSeat } from './seats';

/** Frees a seat. The longest-standing member who remains is the creator; with none, the group ends. */
export function vacateSeat(write: Writer, group: Group, personId: string) {
  const seatIds = group.seatIds.filter((id) => id !== personId);
  const memberIds = group.memberIds.filter((id) => id !== personId);
  const [creatorId] = memberIds;
  if (!creatorId) {
    for (const id of group.seatIds) clearSeat(write, group.id, id);
    return write.remove(paths.groups.doc(group.id));
  }
  clearSeat(write, group.id, personId);
  write.update(paths.groups.doc(group.id), { seatIds, memberIds, creatorId });
  if (creatorId !== group.creatorId)
    write.update(paths.members(group.id).doc(creatorId), { role: 'creator' });
}

function withdrawAccess(write: Writer, { id, groupIds, joinedAt }: Access, groupId: string) {
  write.update(paths.access.doc(id), {
    groupIds: groupIds.filter((other) => other !== groupId),
    joinedAt: Object.fromEntries(Object.entries(joinedAt).filter(([other]) => other !== groupId)),
  });
}

/** The rules and standings that go when the last member does. */
async function remainsOf(tx: Tx, groupId: string, lastMemberId: string): Promise<string[]> {
  const [rules, standings] = await Promise.all([tx.list(rulesOf(groupId)), tx.list(standingsIn(groupId))]);
  return [
    ...rules.map(({ id }) => paths.recurring({ holderId: groupId, groupId }).doc(id)),
    ...[lastMemberId, ...standings.map(({ id }) => id)].map(paths.standings(groupId).doc),
  ];
}

/** Returns the occurrences that it dropped. */
async function endMembership(tx: Tx, { id: groupId, memberIds }: Group, memberId: string, now: number) {
  const [access, open, remains] = await Promise.all([
    tx.get(paths.access.doc(memberId)),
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
  if (!access?.active) tx.remove(paths.standings(groupId).doc(memberId));
  remains.forEach(tx.remove);
  return dropped;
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
  const dropped = await transact(ctx.db, async (tx) => {
    const stored = await tx.get(paths.groups.doc(groupId));
    const group = callerId === personId ? stored : creatorsGroup(stored, callerId);
    if (!group?.seatIds.includes(personId)) return [];
    const open = group.memberIds.includes(personId) ? await endMembership(tx, group, personId, ctx.now) : [];
    vacateSeat(tx, group, personId);
    return open;
  });
  await Promise.all(dropped.map((occurrence) => sweepThread(ctx, occurrence)));
}

/** Gives up all of a person's memberships and invitations, also when their account is no longer active. */
export async function leaveEveryGroup(ctx: ServerContext, uid: string) {
  for await (const groups of pagesOf(ctx.db, groupsSeating(uid))) {
    // One at a time, as each changes the same access document.
    for (const { id } of groups) await removeFromGroup(ctx, id, uid);
  }
}
