import { z } from 'zod/v3';

import { cleanedField } from './fields';
import { Refusal } from './refusals';

/** Many times the largest honest request, and checked before any text is cleaned or counted. */
const MAX_INPUT_LENGTH = 100_000;

const MAX_INPUT_DEPTH = 32;

/** Whatever walks such a value to its end, as `JSON.stringify` does, can run out of stack. */
export const isNestedTooDeep = (value: unknown, depth = 0): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth >= MAX_INPUT_DEPTH || Object.values(value).some((inner) => isNestedTooDeep(inner, depth + 1)));

export function parseInput<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  input: unknown,
  maxLength = MAX_INPUT_LENGTH,
): Output {
  if (isNestedTooDeep(input) || JSON.stringify(input ?? null).length > maxLength) {
    throw new Refusal('invalid-input', 'That is too much to send at once.');
  }
  const parsed = schema.safeParse(input, {
    errorMap: ({ path }) => ({ message: `The ${path.join('.') || 'request'} is missing or malformed.` }),
  });
  if (!parsed.success) throw new Refusal('invalid-input', parsed.error.issues[0]?.message);
  return parsed.data;
}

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
