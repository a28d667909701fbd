import { dateAt } from '@/domain/accounts/account';
import { occurrenceOn, type Participant } from '@/domain/recurrence/occurrences';
import { newRule, type RuleTerms } from '@/domain/recurrence/rule';
import { firstDateFrom } from '@/domain/recurrence/ruleStatus';

/** The first occurrence of a routine that is saved now. Null while it has no day to fall on. */
export function firstOccurrence(terms: RuleTerms, member: Participant, now: number) {
  const rule = newRule(
    { id: 'new', holderId: member.id, groupId: null },
    { ...terms, id: 'new', savedAt: now },
  );
  const date = firstDateFrom(dateAt(member, now), rule, member);
  return date ? occurrenceOn(date, rule, member, Infinity) : null;
}

export const firstDue = (terms: RuleTerms, member: Participant, now: number) =>
  firstOccurrence(terms, member, now)?.deadline ?? null;
