import { DAY, daysBetween, HOUR, localDate, localTime, MINUTE, weekdayOf } from '@/domain/time';

import { uses24HourClock } from './deviceHabits';
import { shortWeekdayName } from './weekdays';

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const yearOf = (date: string) => date.slice(0, 4);

/** "January", from 'YYYY-MM' or 'YYYY-MM-DD'. */
export const monthName = (date: string) => MONTHS[Number(date.slice(5, 7)) - 1] ?? '';

/** "January 2027". */
export const formatMonth = (date: string) => `${monthName(date)} ${yearOf(date)}`;

/** "11 Jan". */
export const formatDayOfMonth = (date: string) => `${Number(date.slice(8))} ${monthName(date).slice(0, 3)}`;

const withWeekday = (date: string) => `${shortWeekdayName(weekdayOf(date))} ${formatDayOfMonth(date)}`;

/** "Mon 11 Jan 2027". */
export const formatFullDate = (date: string) => `${withWeekday(date)} ${yearOf(date)}`;

/** "Today", "Tomorrow", "Yesterday" or "Mon 11 Jan", with the year if it is not today's. */
export function formatDate(date: string, today: string): string {
  const near = NEAR_DAYS[daysBetween(today, date)];
  return near ?? (yearOf(date) === yearOf(today) ? withWeekday(date) : formatFullDate(date));
}

/** As `formatDate`, within a sentence: "tomorrow". */
export const nameDay = (date: string, today: string) =>
  NEAR_DAYS[daysBetween(today, date)]?.toLowerCase() ?? formatDate(date, today);

/** As `formatDate`, for an instant. */
export const formatDay = (instant: number, now: number, zone: string) =>
  formatDate(localDate(instant, zone), localDate(now, zone));

/** 'HH:mm' as the device shows times: "18:30" or "6:30 PM", which never breaks across lines. */
export function formatClock(time: string): string {
  if (uses24HourClock()) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** As `formatClock`, for an instant. */
export const formatTime = (instant: number, zone: string) => formatClock(localTime(instant, zone));

/** "Today, 6:30 PM". */
export const formatDeadline = (instant: number, now: number, zone: string) =>
  `${formatDay(instant, now, zone)}, ${formatTime(instant, zone)}`;

/** "Just now", "5 min ago", "3 h ago", and after a day its date. */
export function formatAgo(instant: number, now: number, zone: string): string {
  const elapsed = now - instant;
  if (elapsed < MINUTE) return 'Just now';
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min ago`;
  if (elapsed < DAY) return `${Math.floor(elapsed / HOUR)} h ago`;
  return formatDay(instant, now, zone);
}
