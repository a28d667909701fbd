import { isCounted } from '../streaks/streak';
import { datesFrom, daysBetween, localDate } from '../time';
import type { Account } from './account';

/** Whether a switch would leave behind a date that has no completion yet. The date line can skip a whole one. */
export function switchEndsUncountedDay(
  { timezone, streak }: Pick<Account, 'timezone' | 'streak'>,
  zone: string,
  now: number,
) {
  const today = localDate(now, timezone);
  const daysAhead = Math.max(0, daysBetween(today, localDate(now, zone)));
  return datesFrom(today, daysAhead).some((date) => !isCounted(streak, date));
}
