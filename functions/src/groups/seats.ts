import type { Access } from '@/domain/access';
import type { ActiveMember } from '@/domain/account';
import type { GroupMember } from '@/domain/groups';
import { MAX_GROUPS } from '@/domain/limits';
import { paths } from '@/domain/paths';
import { groupsSeating } from '@/domain/queries';
import type { RecurringRule } from '@/domain/recurring';
import { Refusal } from '@/domain/refusals';
import { startRules } from '@/domain/ruleChanges';

import type { ServerContext } from '../context';
import type { Reader } from '../store/reader';
import { runDraft } from '../store/runDraft';
import type { Tx, Writer } from '../store/transact';
import { keepNoticeTrue } from '../push/keepNoticeTrue';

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
  await runDraft(tx, (docs) =>
    startRules(docs, rules, { members: [{ ...member, ...joined }], since: now, now }),
  );
  tx.update(paths.access.doc(id), joined);
  tx.set(paths.members(groupId).doc(id), { id, role, status: 'active', joinedAt: now });
  tx.remove(paths.inbox(id).doc(inviteNoticeId(groupId)));
}

export function clearSeat(write: Writer, groupId: string, personId: string) {
  write.remove(paths.members(groupId).doc(personId));
  write.remove(paths.inbox(personId).doc(inviteNoticeId(groupId)));
}
