import type { Commitment } from '../commitments/commitment';
import { isCounted, streakOn } from '../streaks/streak';
import { datesFrom, daysBetween, localDate } from '../time';
import { type Account, dateAt, type ZoneHistory } from './account';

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

/** The length of the streak that a switch would end, or 0. One that has reached the later date goes on. */
export function streakEndedBySwitch(
  { timezone, streak }: Pick<Account, 'timezone' | 'streak'>,
  zone: string,
  now: number,
) {
  const lengthIn = (where: string) => streakOn(streak, localDate(now, where)).current;
  return lengthIn(zone) === 0 ? lengthIn(timezone) : 0;
}

/** The date that an outcome counts for. A later switch does not move it. */
export const outcomeDate = ({ completion, deadline }: Commitment, member: ZoneHistory) =>
  completion?.date ?? dateAt(member, deadline);
