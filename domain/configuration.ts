import { z } from 'zod/v3';

import { cleanedField } from './fields';

/** An address in the configuration, without its trailing slash. */
export const secureUrlField = cleanedField(
  (url) => url.trim().replace(/\/+$/, ''),
  z.string().regex(/^https:\/\/[^\s/?#]+[^\s?#]*$/, 'must be an https:// address'),
);

/** Throws one error that names every setting at fault. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings, z.ZodTypeDef, unknown>,
  given: unknown,
): Settings {
  const parsed = schema.safeParse(given, { errorMap: () => ({ message: 'is not set' }) });
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(
    ({ path, message }) => `${path.filter((part) => typeof part === 'string').join('.')} ${message}`,
  );
  throw new Error(`Upheld is not configured: ${faults.join('; ')}.`);
}
