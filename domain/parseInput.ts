import type { z } from 'zod/v3';

import { Refusal } from './refusals';

/** Many times the largest honest request, and checked before any text is cleaned or counted. */
const MAX_INPUT_LENGTH = 100_000;

export function parseInput<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  input: unknown,
  maxLength = MAX_INPUT_LENGTH,
): Output {
  if (JSON.stringify(input ?? null).length > maxLength) {
    throw new Refusal('invalid-input', 'That is too much to send at once.');
  }
  const parsed = schema.safeParse(input, {
    errorMap: ({ path }) => ({ message: `The ${path.join('.') || 'request'} is missing or malformed.` }),
  });
  if (!parsed.success) throw new Refusal('invalid-input', parsed.error.issues[0]?.message);
  return parsed.data;
}
