// Zod's version 3 entry: Metro shakes nothing out of version 4, which is seven times the download.
import { z } from 'zod/v3';

import { isLocalDate, isLocalTime, isZone } from '../time';
import { currentZoneName } from '../time/zoneNames';
import { characterCount, cleanText, hasVisibleText, plainLine } from './text';

/** A string that is cleaned first and checked afterwards. */
export const cleanedField = (clean: (text: string) => string, checks: z.ZodType<string>) =>
  z.string().transform(clean).pipe(checks);

const limitedText = (label: string, limit: number, checks: z.ZodType<string>) =>
  cleanedField(
    cleanText,
    checks.refine((text) => characterCount(text) <= limit, `Keep the ${label} to ${limit} characters.`),
  );

export const optionalText = (label: string, limit: number) => limitedText(label, limit, z.string());

export const requiredText = (label: string, limit: number) =>
  limitedText(label, limit, z.string().refine(hasVisibleText, `Enter a ${label}.`));

/** A name or a title. A line break that is pasted into one becomes a space. */
export const requiredLine = (label: string, limit: number) =>
  cleanedField(plainLine, requiredText(label, limit));

export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** An id that a device made. */
export const uuidField = z.string().regex(new RegExp(`^${UUID_PATTERN}$`));

/** Any id that is safe as one segment of a document's path. */
export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const instantField = z.number().int().min(0).max(Date.UTC(2200, 0));

export const dateField = z.string().refine(isLocalDate, 'Pick a date.');

export const timeField = z.string().refine(isLocalTime, 'Pick a time.');

export const zoneField = cleanedField(
  currentZoneName,
  z.string().refine(isZone, 'Pick a timezone from the list.'),
);
