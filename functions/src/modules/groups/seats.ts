import { isDeepStrictEqual } from 'node:util';

import type { ActiveMember } from '@/domain/accounts/account';
import { startRules } from '@/domain/actions/ruleChanges';
import type { Group, GroupMember } from '@/domain/groups/group';
import { GROUP_SEATS, MAX_GROUPS } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';
import type { RecurringRule } from '@/domain/recurrence/rule';
import type { Access } from '@/domain/social/access';
import type { ActivityEvent } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import { groupsSeating, rulesOf } from '@/domain/store/queries';

import type { ServerContext } from '../../platform/context';
import { activeCaller } from '../../platform/members';
import { runChangeSet } from '../../platform/runChangeSet';
import { type Reader, reader, transact, type Tx, type Writer } from '../../platform/store';

/** Sends, corrects or takes back a member's notice, so that it agrees with what `cause` finds stored. */
async function keepNoticeTrue(
  { db, services, now }: ServerContext,
  userId: string,
  id: string,
  cause: (read: Reader) => Promise<ActivityEvent | undefined>,
) {
  const event = await cause(reader(db));
  if (event) await services.push.send(userId, { ...event, id, createdAt: now });

  // Sending is no part of a transaction, so the cause may have changed or gone in the meantime.
  await transact(db, async (tx) => {
    const path = paths.inbox(userId).doc(id);
    const notice = await tx.get(path);
    if (!notice) return;
    const latest = await cause(tx);
    if (!latest) return tx.remove(path);
    const corrected = { ...latest, id, createdAt: notice.createdAt };
    if (!isDeepStrictEqual(corrected, notice)) tx.set(path, corrected);
  });
}

const inviteNoticeId = (groupId: string) => `groupInvite_${groupId}`;

export async function requireInvitable(read: Reader, inviter: Access, personId: string) {
  if (!inviter.peerIds.includes(personId)) throw new Refusal('peers-only');
  const [access, seats] = await Promise.all([
    read.get(paths.access.doc(personId)),
    read.count(groupsSeating(personId)),
  ]);
  if (!access?.active) throw new Refusal('person-gone');
  if (seats >= MAX_GROUPS) throw new Refusal('their-groups-full');
}

export const holdSeat = (write: Writer, groupId: string, id: string) =>
  write.set(paths.members(groupId).doc(id), { id, role: 'member', status: 'invited', joinedAt: null });

export const announceInvite = (ctx: ServerContext, groupId: string, personId: string) =>
  keepNoticeTrue(ctx, personId, inviteNoticeId(groupId), async (read) => {
    const [group, seat] = await read.getAll(paths.groups.doc(groupId), paths.members(groupId).doc(personId));
    if (!group || seat?.status !== 'invited') return undefined;
    return { kind: 'groupInvite', actorId: group.creatorId, groupId, subject: group.name };
  });

/** All of joining but the group's own document. It makes its transaction's last read. */
export async function takeSeat(
  tx: Tx,
  member: ActiveMember,
  { groupId, role, rules }: { groupId: string; role: GroupMember['role']; rules: RecurringRule[] },
  now: number,
) {
  if (member.groupIds.length >= MAX_GROUPS) throw new Refusal('too-many-groups');
  const { id } = member;
  const joined = {
    groupIds: [...member.groupIds, groupId],
    joinedAt: { ...member.joinedAt, [groupId]: now },
  };
  await runChangeSet(tx, (docs) =>
    startRules(docs, rules, { members: [{ ...member, ...joined }], since: now, now }),
  );
  tx.update(paths.access.doc(id), joined);
  tx.set(paths.members(groupId).doc(id), { id, role, status: 'active', joinedAt: now });
  tx.remove(paths.inbox(id).doc(inviteNoticeId(groupId)));
}

/** Makes someone a member, in the seat that is held for them or a free one. It makes its transaction's last read. */
export async function admit(tx: Tx, group: Group, personId: string, now: number): Promise<Group> {
  const roster = {
    memberIds: [...group.memberIds, personId],
    seatIds: [...new Set([...group.seatIds, personId])],
  };
  if (roster.seatIds.length > GROUP_SEATS) throw new Refusal('group-full');
  const [member, rules] = await Promise.all([activeCaller(tx, personId), tx.list(rulesOf(group.id))]);
  await takeSeat(tx, member, { groupId: group.id, role: 'member', rules }, now);
  tx.update(paths.groups.doc(group.id), roster);
  return { ...group, ...roster };
}

export function clearSeat(write: Writer, groupId: string, personId: string) {
  write.remove(paths.members(groupId).doc(personId));
  write.remove(paths.inbox(personId).doc(inviteNoticeId(groupId)));
}
