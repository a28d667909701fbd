import type { Account } from './account';
import { type Action, payloadsOf } from './actions';
import { occurrenceOn, type Participant } from './occurrences';
import type { RecurringRule } from './recurring';
import type { LocalDate } from './time';

/**
 * A date's occurrences that a device must work out for itself: those that appeared after the server last
 * opened the member's day, and those of a routine that is still on its way. A date that the member meets
 * again in another zone has none, as its occurrences were made the first time.
 */
export function unmadeOccurrences(
  date: LocalDate,
  rules: RecurringRule[],
  member: Participant & Pick<Account, 'dayDueAt'>,
  actions: Action[],
) {
  const pendingVersionIds = payloadsOf(actions, 'saveRoutine').map(({ version }) => version.id);
  return rules.flatMap((rule) => {
    const isNew = pendingVersionIds.some((id) => id === rule.versions[0]?.id);
    const unmadeSince = isNew ? 0 : (member.dayDueAt ?? Infinity);
    const occurrence = occurrenceOn(date, rule, member, Infinity);
    return occurrence && occurrence.createdAt >= unmadeSince ? [occurrence] : [];
  });
}
