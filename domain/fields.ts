import * as z from 'zod/mini';

import { characterCount, cleanText } from './text';
import { isLocalDate, isLocalTime, isZone } from './time';
import { currentZoneName } from './zoneNames';

/** A string that is cleaned first and checked afterwards. */
export const cleanedField = (clean: (text: string) => string, ...checks: z.core.$ZodCheck<string>[]) =>
  z.string().check(z.overwrite(clean), ...checks);

export const optionalText = (label: string, limit: number) =>
  cleanedField(
    cleanText,
    z.refine((text) => characterCount(text) <= limit, `Keep the ${label} to ${limit} characters.`),
  );

export const requiredText = (label: string, limit: number) =>
  optionalText(label, limit).check(z.regex(/[^\s\u200b-\u200f\u2060]/, `Enter a ${label}.`));

export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** An id that a device made. */
export const uuidField = z.string().check(z.regex(new RegExp(`^${UUID_PATTERN}$`)));

/** Any id that is safe as one segment of a document's path. */
export const idField = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,199}$/));

export const instantField = z.int().check(z.minimum(0), z.maximum(Date.UTC(2200, 0)));

export const dateField = z.string().check(z.refine(isLocalDate, 'Pick a date.'));

export const timeField = z.string().check(z.refine(isLocalTime, 'Pick a time.'));

export const zoneField = cleanedField(currentZoneName, z.refine(isZone, 'Pick a timezone from the list.'));
