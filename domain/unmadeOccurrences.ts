import type { Account } from './account';
import { occurrenceOn, type Participant } from './occurrences';
import type { RecurringRule } from './recurring';
import type { LocalDate } from './time';

/**
 * A date's occurrences that a device must work out for itself: those that appeared after the server last
 * opened the member's day. A date that the member meets again in another zone has none, as its occurrences
 * were made the first time.
 */
export const unmadeOccurrences = (
  date: LocalDate,
  rules: RecurringRule[],
  member: Participant & Pick<Account, 'dayDueAt'>,
) =>
  rules
    .flatMap((rule) => occurrenceOn(date, rule, member, Infinity) ?? [])
    .filter(({ createdAt }) => createdAt >= (member.dayDueAt ?? Infinity));
