import { creatorsGroup } from '@/domain/groupRoles';
import { paths } from '@/domain/paths';
import { rulesHeldBy } from '@/domain/queries';
import { newRule, roomForRuleRefusal, routineStart, withVersion } from '@/domain/recurring';
import { Refusal } from '@/domain/refusals';

import { transact, type Tx } from '../store/transact';
import type { Handler } from '../subject';
import { startRules } from './makeOccurrences';
import { activeCaller, activeMembers } from './members';
import { rulesWithIds } from './queries';

/** Occurrences are named after their rule, so no two rules may share an id, whoever holds them. */
export async function requireFreeRuleIds(tx: Tx, ruleIds: string[]) {
  const taken = ruleIds.length > 0 && (await tx.count(rulesWithIds(ruleIds))) > 0;
  if (taken || new Set(ruleIds).size < ruleIds.length) throw new Refusal('invalid-input');
}

/** Finds a rule that the caller may change, with the ids of those who keep it. */
async function findRule(
  tx: Tx,
  uid: string,
  { ruleId, groupId }: { ruleId: string; groupId: string | null },
) {
  const memberIds = groupId
    ? creatorsGroup(await tx.get(paths.groups.doc(groupId)), uid).memberIds
    : [(await activeCaller(tx, uid)).id];
  const holder = { id: ruleId, holderId: groupId ?? uid, groupId };
  const path = paths.recurring(holder).doc(ruleId);
  return { memberIds, holder, path, rule: await tx.get(path) };
}

export const saveRule: Handler<'saveRule'> = ({ db, uid, now }, input) =>
  transact(db, async (tx) => {
    const { memberIds, holder, path, rule } = await findRule(tx, uid, input);
    const version = { ...input.terms, id: input.versionId, savedAt: now };
    if (rule) {
      if (rule.versions.some(({ id }) => id === version.id)) return;
      if (rule.endedAt !== null) throw new Refusal('rule-gone');
      return tx.set(path, withVersion(rule, version));
    }

    const refusal = roomForRuleRefusal(await tx.list(rulesHeldBy(holder.holderId)), holder.groupId);
    if (refusal) throw refusal;
    await requireFreeRuleIds(tx, [holder.id]);

    const since = holder.groupId ? now : routineStart(input.savedAt, now);
    const created = newRule(holder, { ...version, savedAt: since });
    await startRules(tx, await activeMembers(tx, memberIds), [created], { now, since });
    tx.set(path, created);
  });

export const endRule: Handler<'endRule'> = ({ db, uid, now }, input) =>
  transact(db, async (tx) => {
    const { path, rule } = await findRule(tx, uid, input);
    if (rule?.endedAt === null) tx.update(path, { endedAt: now });
  });
