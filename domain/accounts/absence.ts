import { z } from 'zod/v3';

import { dateField, uuidField } from '../input/fields';
import { MAX_AWAY_DAYS, MAX_GROUPS, MAX_ROUTINES } from '../input/limits';
import { addDays, daysBetween, type LocalDate } from '../time';

/** Time away: both dates included, from the routines and groups with these ids, or with null from all. */
export const absenceSchema = z.object({
  from: dateField,
  until: dateField,
  only: z
    .array(uuidField)
    .min(1, 'Pick at least one routine or group.')
    .max(MAX_ROUTINES + MAX_GROUPS)
    .nullable(),
});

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

/** What a member may choose on their date `today`. */
export const absenceChoiceSchema = (today: LocalDate) =>
  absenceSchema
    .refine(({ from }) => from > today && from <= latestDeparture(today), {
      path: ['from'],
      message: 'Start tomorrow at the earliest, and within a year.',
    })
    .refine(({ from, until }) => from <= until && daysBetween(from, until) < MAX_AWAY_DAYS, {
      path: ['until'],
      message: `Time away lasts 1 to ${MAX_AWAY_DAYS} days.`,
    });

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
