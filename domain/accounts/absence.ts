import type { z } from 'zod/v3';

import { addDays, daysBetween, type LocalDate } from '../time';
import type { absenceSchema } from './schemas';

/** Time away: both dates included, from the routines and groups with these ids, or with null from all. */
export type Absence = z.infer<typeof absenceSchema>;

/** What peers and group mates see of the present or next absence. Its id is the member's. It names no routine. */
export type SharedAbsence = {
  id: string;
  until: LocalDate;
  startsAt: number;
  endsAt: number;
  /** Null for all. */
  groupIds: string[] | null;
};

export const latestDeparture = (today: LocalDate) => addDays(today, 365);

/** `id` is a routine's or a group's. */
export const absenceOn = (date: LocalDate, id: string, absences: Absence[] = []) =>
  absences.find(({ from, until, only }) => from <= date && date <= until && (only?.includes(id) ?? true));

export const nextAbsence = (date: LocalDate, absences: Absence[] = []) =>
  absences.find(({ until }) => until >= date);

/** Long enough for the oldest week that a late change can reach. */
const DAYS_REMEMBERED = 14;

/** Puts a new choice, or none, in place of whatever was planned after today. The days so far stay. */
export const withAbsence = (chosen: Absence | null, today: LocalDate, absences: Absence[] = []) => [
  ...absences
    .filter(({ from, until }) => from <= today && daysBetween(until, today) <= DAYS_REMEMBERED)
    .map((absence) => (absence.until > today ? { ...absence, until: today } : absence)),
  ...(chosen ? [chosen] : []),
];

export const isAwayAt = (absence: SharedAbsence | undefined, now: number) =>
  absence !== undefined && absence.startsAt <= now && now < absence.endsAt;
