import { addDays, DAY, HOUR, localDate, type LocalTime, zonedInstant } from '../time';

export const INACTIVITY_GAP = 3 * DAY;

/** The first instant later than `after` at which the morning reminder is due. Each date has one. */
export function nextMorning(reminderTime: LocalTime, zone: string, after: number): number {
  // A clock change just before midnight can push yesterday's time into today.
  let date = addDays(localDate(after, zone), -1);
  while (zonedInstant(date, reminderTime, zone) <= after) date = addDays(date, 1);
  return zonedInstant(date, reminderTime, zone);
}

/** `since` is the member's last visit or their last such reminder, whichever is later. */
export const nextInactivity = (inactivityOn: boolean, since: number) =>
  inactivityOn ? since + INACTIVITY_GAP : null;

/** The shortest lead that a member can choose. */
export const latestWarning = (deadline: number) => deadline - HOUR;
