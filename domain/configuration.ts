import * as z from 'zod/mini';

/** An address in the configuration, without its trailing slash. */
export const secureUrlField = z.string('is not set').check(
  z.overwrite((url) => url.trim().replace(/\/+$/, '')),
  z.regex(/^https:\/\/[^\s/?#]+[^\s?#]*$/, 'must be an https:// address'),
);

/** Throws one error that names every setting at fault. */
export function parseSettings<Settings>(schema: z.ZodMiniType<Settings>, given: unknown): Settings {
  const parsed = schema.safeParse(given, { error: () => 'is not set' });
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(`Upheld is not configured: ${faults.join('; ')}.`);
}
