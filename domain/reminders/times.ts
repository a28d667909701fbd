import { type Account, reminderChoicesOf } from '../accounts/account';
import { addDays, DAY, localDate, type LocalTime, zonedInstant } from '../time';

export const INACTIVITY_GAP = 3 * DAY;

/** The first instant later than `after` at which the zone's clocks show that time. Each date has one. */
export function nextTimeOfDay(time: LocalTime, zone: string, after: number): number {
  // A clock change just before midnight can push yesterday's time into today.
  let date = addDays(localDate(after, zone), -1);
  while (zonedInstant(date, time, zone) <= after) date = addDays(date, 1);
  return zonedInstant(date, time, zone);
}

/** When a member's daily reminders come. The evening's is null while it is off. */
export type DailyTimes = { zone: string; morning: LocalTime; evening: LocalTime | null };

export function dailyTimesOf(account: Account): DailyTimes {
  const { reminderTime, eveningOn, eveningTime } = reminderChoicesOf(account);
  return { zone: account.timezone, morning: reminderTime, evening: eveningOn ? eveningTime : null };
}

export function nextEvening(account: Account, after: number) {
  const { evening, zone } = dailyTimesOf(account);
  return evening === null ? null : nextTimeOfDay(evening, zone, after);
}

/**
 * The daily due times after a change of zone or choices. One moves only with its own time or the zone, so what
 * the job is about to send stays due. If today's was still to come and its new time has passed, it is due now.
 */
export function movedDailyReminders(account: Account, changes: Partial<Account>, now: number) {
  const [before, after] = [dailyTimesOf(account), dailyTimesOf({ ...account, ...changes })];
  const today = localDate(now, after.zone);

  function moved(dueAt: number | null | undefined, from: LocalTime | null, to: LocalTime) {
    if (dueAt && from === to && before.zone === after.zone) return dueAt;
    const stillToCome = dueAt && localDate(dueAt, before.zone) <= today;
    return stillToCome && zonedInstant(today, to, after.zone) <= now
      ? now
      : nextTimeOfDay(to, after.zone, now);
  }

  return {
    morningDueAt: moved(account.morningDueAt, before.morning, after.morning),
    eveningDueAt: after.evening === null ? null : moved(account.eveningDueAt, before.evening, after.evening),
  };
}

/** `since` is the member's last visit or their last such reminder, whichever is later. */
export const nextInactivity = (inactivityOn: boolean, since: number) =>
  inactivityOn ? since + INACTIVITY_GAP : null;
