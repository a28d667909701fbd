import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { casual } from 'chrono-node/en';

import { addDays, isLocalDate, type LocalDate, localDate, type LocalTime, zonedInstant } from '@/domain/time';

const END_OF_DAY = '23:59';
const PART_OF_DAY_ENDS = { morning: '12:00', afternoon: '18:00' };

/** Chrono is told that it is early on the member's date, so that it counts today as still to come. */
const REFERENCE_TIME = '04:00';

const LEAD_IN = /(?:\b(?:due|by|before|until|till|on|at)\s+)*$/i;
const SHORT_WEEKDAY = /^(?:sun|sat|wed|mon)\.?$/i;
const NAMES_A_DAY = /[a-z]{3}|\d{4}-\d\d-\d\d/i;
const NAMES_A_TIME = /\d\s*[ap]\.?m\b|\d\d:\d\d|noon|midday|midnight|^this\s/i;
const BARE_NUMBER = /\s(?:at\s)?\d+$|^at\s\d+$/i;

const two = (figure: number | null) => String(figure).padStart(2, '0');
const dateOf = (parts: ParsedComponents): LocalDate =>
  `${parts.get('year')}-${two(parts.get('month'))}-${two(parts.get('day'))}`;
const clockOf = (parts: ParsedComponents, hour = parts.get('hour')) =>
  `${two(hour)}:${two(parts.get('minute'))}`;
const hasDay = (parts: ParsedComponents) => parts.isCertain('day') || parts.isCertain('weekday');
const isRelative = (found: ParsedResult) => found.tags().has('result/relativeDate');

function mentionsIn(text: string, today: LocalDate): ParsedResult[] {
  const mentions = casual.parse(text, new Date(`${today}T${REFERENCE_TIME}:00`), { forwardDate: true });
  return mentions.flatMap((found) => {
    const goesOn = /^\s+\p{L}/u.test(text.slice(found.index + found.text.length));
    // In "tomorrow 20 push-ups" and "look at 5 flats" the number counts what follows it.
    if (!goesOn || !found.start.isCertain('hour') || !BARE_NUMBER.test(found.text)) return [found];
    return mentionsIn(text.slice(0, found.index) + found.text.replace(BARE_NUMBER, ''), today);
  });
}

/** Chrono also finds dates in "400m", "for 10 minutes", "Sun salutations", "1/2" and "John 3:16". */
function meansDeadline(found: ParsedResult, words: string) {
  const { text, start } = found;
  const isLedIn = words !== text || /^(?:at|on)\s/i.test(text);
  if (isRelative(found)) return /^(?:in|within|next)\s/i.test(text);
  if (start.isCertain('timezoneOffset')) return false;
  if (hasDay(start)) return NAMES_A_DAY.test(text) && (isLedIn || !SHORT_WEEKDAY.test(text));
  return NAMES_A_TIME.test(text) || (isLedIn && start.isCertain('hour'));
}

/** The dates that may be meant, earliest first. */
function datesOf(parts: ParsedComponents, text: string, today: LocalDate) {
  if (!hasDay(parts)) return [today, addDays(today, 1)];
  const isAnyWeek = !parts.isCertain('day') && !/next/i.test(text);
  return (isAnyWeek ? [-7, 0, 7] : [0]).map((days) => addDays(dateOf(parts), days));
}

/** The times that may be meant, likeliest first. Without AM or PM, nothing is due before seven in the morning. */
function timesOf(parts: ParsedComponents, text: string): LocalTime[] {
  if (/midnight/i.test(text)) return [END_OF_DAY];
  if (!parts.isCertain('hour')) {
    const part = Object.entries(PART_OF_DAY_ENDS).find(([name]) => text.toLowerCase().includes(name));
    return [part?.[1] ?? END_OF_DAY];
  }
  const hour = parts.get('hour')!;
  const isPlain = parts.isCertain('meridiem') || hour === 0 || hour >= 12 || /morning|\b0\d:/i.test(text);
  if (isPlain) return [clockOf(parts)];
  return (hour < 7 ? [hour + 12] : [hour, hour + 12]).map((meant) => clockOf(parts, meant));
}

/** The first moment still to come that the words can mean, on the member's clock. */
function instantOf(found: ParsedResult, now: number, zone: string) {
  const parts = found.end ?? found.start;
  const today = localDate(now, zone);
  if (!isLocalDate(dateOf(parts))) return undefined;
  if (found.tags().has('result/relativeDateAndTime')) {
    return (
      now + Date.parse(`${dateOf(parts)}T${clockOf(parts)}Z`) - Date.parse(`${today}T${REFERENCE_TIME}Z`)
    );
  }

  return datesOf(parts, found.text, today)
    .flatMap((date) => timesOf(parts, found.text).map((time) => zonedInstant(date, time, zone)))
    .find((instant) => instant > now);
}

/** The last deadline that a title names, such as "tomorrow 10am" or "by Friday", and the title without it. */
export function readTitleDeadline(typed: string, now: number, zone: string) {
  for (const found of mentionsIn(typed, localDate(now, zone)).reverse()) {
    const before = typed.slice(0, found.index).replace(LEAD_IN, '');
    const after = typed.slice(found.index + found.text.length);
    const words = typed.slice(before.length, typed.length - after.length);
    // "Today’s paper" and "last Friday’s notes" say what it is about.
    const isSubject =
      /^['’]s/i.test(after) || /\b(?:last|past)\s/i.test(words) || /\bevery\s+$/i.test(before);
    const deadline = !isSubject && meansDeadline(found, words) && instantOf(found, now, zone);
    const title = `${before.trimEnd()}${after}`.replace(/^[\s,:;–—-]+|[\s,:;–—-]+$/g, '');
    if (deadline && deadline > now && title) return { deadline, title };
  }
  return null;
}
