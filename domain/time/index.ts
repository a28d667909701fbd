import { engineZoneName } from './zoneNames';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** 'YYYY-MM-DD'. Such dates compare as strings. */
export type LocalDate = string;
/** 'HH:mm' on the 24-hour clock. */
export type LocalTime = string;

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(zone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(zone);
  if (!formatter) {
    // Numeric en-US output is the part of Intl that Hermes has on both phones.
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: engineZoneName(zone),
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    formatters.set(zone, formatter);
  }
  return formatter;
}

function readOffset(instant: number, zone: string): number {
  const text = formatterFor(zone).format(instant);
  const [month = NaN, day, year = NaN, shown = NaN, minute, second] = (text.match(/\d+/g) ?? []).map(Number);
  // Some engines write midnight as hour 24, and an iPhone's own clock setting can overrule `hour12`.
  const hour = /[ap]m/i.test(text) ? (shown % 12) + (/pm/i.test(text) ? 12 : 0) : shown % 24;
  return Date.UTC(year, month - 1, day, hour, minute, second) - Math.floor(instant / SECOND) * SECOND;
}

/** Clocks change only on the quarter hour, and asking Intl is slow. */
const QUARTER_HOUR = 15 * MINUTE;
const MAX_OFFSETS = 5000;
const offsets = new Map<string, number>();

/** How far the zone's clocks are ahead of UTC at that instant. */
export function zoneOffset(instant: number, zone: string): number {
  const key = `${zone} ${Math.floor(instant / QUARTER_HOUR)}`;
  if (offsets.size > MAX_OFFSETS) offsets.clear();
  if (!offsets.has(key)) offsets.set(key, readOffset(instant, zone));
  return offsets.get(key)!;
}

export function isZone(name: string): boolean {
  try {
    return /^[A-Za-z][\w+/-]{0,63}$/.test(name) && Number.isFinite(zoneOffset(0, name));
  } catch {
    return false;
  }
}

const wallClock = (instant: number, zone: string) =>
  new Date(instant + zoneOffset(instant, zone)).toISOString();

export const localDate = (instant: number, zone: string): LocalDate => wallClock(instant, zone).slice(0, 10);

export const localTime = (instant: number, zone: string): LocalTime => wallClock(instant, zone).slice(11, 16);

/**
 * A time that a clock change skips moves forward by the gap. One that occurs twice means the first.
 * Neither of date-fns's zone packages does both.
 */
export function zonedInstant(date: LocalDate, time: LocalTime, zone: string): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const beforeChange = wall - zoneOffset(wall - DAY, zone);
  const afterChange = wall - zoneOffset(wall + DAY, zone);
  const occurs = (instant: number) => instant + zoneOffset(instant, zone) === wall;
  return !occurs(beforeChange) && occurs(afterChange) ? afterChange : beforeChange;
}

/** In UTC, so that the device's own zone has no part in counting days. */
export const addDays = (date: LocalDate, days: number): LocalDate =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from: LocalDate, to: LocalDate) => (Date.parse(to) - Date.parse(from)) / DAY;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: LocalDate) => new Date(date).getUTCDay() || 7;

export const dayStart = (date: LocalDate, zone: string) => zonedInstant(date, '00:00', zone);

export const dayEnd = (date: LocalDate, zone: string) => dayStart(addDays(date, 1), zone);

export const isLocalDate = (text: string) =>
  /^2\d{3}-\d\d-\d\d$/.test(text) && Number.isFinite(Date.parse(text)) && addDays(text, 0) === text;

export const isLocalTime = (text: string) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const clamp = (instant: number, earliest: number, latest: number) =>
  Math.min(Math.max(instant, earliest), latest);

export const datesFrom = (first: LocalDate, count: number) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));
