import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Gives each field its first fault. For a phone, Metro reads `@hookform/resolvers/zod` as CommonJS, and so bundles
 * a second react-hook-form with it.
 */
export function zodResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const parsed = await schema.safeParseAsync(values);
    if (parsed.success) return { values: parsed.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const { path, code, message } of parsed.error.issues)
      errors[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
