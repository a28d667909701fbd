import { dayStart, type LocalDate } from '../time';
import { occurrenceOn, type Participant } from './occurrences';
import { latestTerms, type RecurringRule, sameTerms, termsAt } from './rule';

/** All but the first two take effect with the member's next day. */
export type RuleStatus = 'running' | 'paused' | 'starting' | 'changing' | 'pausing' | 'resuming';

/** How a rule's latest terms stand to those that hold for the member today. */
export function ruleStatus(rule: RecurringRule, member: Participant, today: LocalDate): RuleStatus {
  const midnight = dayStart(today, member.timezone);
  const metAt = Math.max(midnight, rule.createdAt, member.joinedAt[rule.holderId] ?? 0);
  const [todays, latest] = [termsAt(rule, metAt), latestTerms(rule)];
  if (!latest.active) return todays.active ? 'pausing' : 'paused';
  if (!todays.active) return 'resuming';
  if (metAt > midnight && !occurrenceOn(today, rule, member, Infinity)) return 'starting';
  return sameTerms(todays, latest) ? 'running' : 'changing';
}
