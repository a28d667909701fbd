import { requireFreeRuleIds } from '@/domain/actions/ruleChanges';
import { GROUP_SEATS, MAX_GROUP_RULES } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';
import { newRule } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';

import { activeCaller } from '../../platform/members';
import type { Handler } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact } from '../../platform/store';
import { anOccurrenceIn } from './queries';
import { announceInvite, holdSeat, requireInvitable, takeSeat } from './seats';

export const createGroup: Handler<'createGroup'> = async (ctx, { groupId, name, ...input }) => {
  const { db, uid, now } = ctx;
  const inviteeIds = [...new Set(input.inviteeIds)];
  if (inviteeIds.length >= GROUP_SEATS) throw new Refusal('group-full');
  if (input.rules.length > MAX_GROUP_RULES) throw new Refusal('too-many-rules');
  // Rules are listed oldest first, so these are dated a millisecond apart.
  const rules = input.rules.map(({ ruleId, versionId, terms }, index, { length }) =>
    newRule(
      { id: ruleId, holderId: groupId, groupId },
      { ...terms, id: versionId, savedAt: now - (length - 1 - index) },
    ),
  );

  await transact(db, async (tx) => {
    const [creator, earlier] = await Promise.all([activeCaller(tx, uid), tx.get(paths.groups.doc(groupId))]);
    if (earlier?.creatorId === uid) return;
    // A deleted group's outcomes still carry its id, and whoever took that id could see them.
    if (earlier || (await tx.count(anOccurrenceIn(groupId))) > 0) throw new Refusal('group-gone');
    const ruleIds = rules.map(({ id }) => id);
    await runChangeSet(tx, (docs) => requireFreeRuleIds(docs, ruleIds));
    for (const id of inviteeIds) await requireInvitable(tx, creator, id);

    await takeSeat(tx, creator, { groupId, role: 'creator', rules }, now);
    tx.set(paths.groups.doc(groupId), {
      id: groupId,
      name,
      creatorId: uid,
      createdAt: now,
      memberIds: [uid],
      seatIds: [uid, ...inviteeIds],
    });
    for (const id of inviteeIds) holdSeat(tx, groupId, id);
    for (const rule of rules) tx.set(paths.recurring(rule).doc(rule.id), rule);
  });
  await Promise.all(inviteeIds.map((id) => announceInvite(ctx, groupId, id)));
};
