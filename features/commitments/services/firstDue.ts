import { dateAt } from '@/domain/accounts/account';
import { occurrenceOn, type Participant } from '@/domain/recurrence/occurrences';
import { newRule, type RuleTerms } from '@/domain/recurrence/rule';
import { addDays } from '@/domain/time';

/** The first deadline of a routine that is saved now. Null while it has no day to fall on. */
export function firstDue(terms: RuleTerms, member: Participant, now: number): number | null {
  const rule = newRule(
    { id: 'new', holderId: member.id, groupId: null },
    { ...terms, id: 'new', savedAt: now },
  );
  const today = dateAt(member, now);
  for (let daysAhead = 0; daysAhead <= 7; daysAhead++) {
    const occurrence = occurrenceOn(addDays(today, daysAhead), rule, member, Infinity);
    if (occurrence) return occurrence.deadline;
  }
  return null;
}
