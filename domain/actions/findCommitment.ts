import type { ActiveMember } from '../account';
import type { Documents } from '../draft';
import { occurrenceOn, parseOccurrenceId } from '../occurrences';
import { paths } from '../paths';
import { rulesWithIds } from '../queries';

/** For an occurrence of the member's, its rule and its date. */
export function findOrigin(docs: Documents, commitmentId: string, memberId: string) {
  const parts = parseOccurrenceId(commitmentId);
  if (parts?.memberId !== memberId) return undefined;
  const [rule] = docs.list(rulesWithIds([parts.ruleId]));
  return rule && { rule, date: parts.date };
}

/** A stored commitment, or an occurrence that the member's device worked out before the minute job made it. */
export function findCommitment(docs: Documents, id: string, member: ActiveMember, appearedBy: number) {
  const stored = docs.get(paths.commitments.doc(id));
  if (stored) return stored;
  const origin = findOrigin(docs, id, member.id);
  return (origin && occurrenceOn(origin.date, origin.rule, member, appearedBy)) ?? undefined;
}

/** The path of the routine that a commitment may be an occurrence of. */
export function routineBehind(commitmentId: string, holderId: string) {
  const ruleId = parseOccurrenceId(commitmentId)?.ruleId;
  return ruleId ? [paths.recurring({ holderId, groupId: null }).doc(ruleId)] : [];
}

/** Nothing may be made under such an id. Whoever took another's could read what is left of its thread. */
export const wasDeleted = (docs: Documents, commitmentId: string, memberId: string) =>
  [
    docs.get(paths.tombstones(memberId).doc(commitmentId)),
    docs.get(paths.threadSweeps.doc(commitmentId)),
  ].some(Boolean);
