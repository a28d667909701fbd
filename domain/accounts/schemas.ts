// Apart from the rest of an absence, so that a browser draws Home before it builds these.
import { z } from 'zod/v3';

import { dateField, uuidField } from '../input/fields';
import { MAX_AWAY_DAYS, MAX_GROUPS, MAX_ROUTINES } from '../input/limits';
import { daysBetween, type LocalDate } from '../time';
import { latestDeparture } from './absence';

export const absenceSchema = z.object({
  from: dateField,
  until: dateField,
  only: z
    .array(uuidField)
    .min(1, 'Pick at least one routine or group.')
    .max(MAX_ROUTINES + MAX_GROUPS)
    .nullable(),
});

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
