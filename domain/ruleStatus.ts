import { occurrenceOn, type Participant } from './occurrences';
import { latestTerms, type RecurringRule, sameTerms, termsAt } from './recurring';
import { dayStart, type LocalDate } from './time';

/** All but the first two take effect with the member's next day. */
export type RuleStatus = 'running' | 'paused' | 'starting' | 'changing' | 'pausing' | 'resuming';

/** How a rule's latest terms stand to those that hold for the member today. */
export function ruleStatus(rule: RecurringRule, member: Participant, today: LocalDate): RuleStatus {
  const midnight = dayStart(today, member.timezone);
  const metAt = Math.max(midnight, rule.createdAt, member.joinedAt[rule.holderId] ?? 0);
  const [held, latest] = [termsAt(rule, metAt), latestTerms(rule)];
  if (!latest.active) return held.active ? 'pausing' : 'paused';
  if (!held.active) return 'resuming';
  if (metAt > midnight && !occurrenceOn(today, rule, member, Infinity)) return 'starting';
  return sameTerms(held, latest) ? 'running' : 'changing';
}
