import { getCalendars } from 'expo-localization';

export const uses24HourClock = () => getCalendars()[0].uses24hourClock ?? false;

/** 1 (Monday) to 7, whereas the device counts from Sunday. */
export function firstWeekday(): number {
  const fromSunday: number = getCalendars()[0].firstWeekday ?? 2;
  return fromSunday === 1 ? 7 : fromSunday - 1;
}
