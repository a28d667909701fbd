import * as z from 'zod/mini';

import { parseSettings, secureUrlField } from '@/domain/configuration';
import { SIGN_IN_PROVIDERS } from '@/domain/signIn';

const word = z.string().check(z.trim(), z.minLength(1));

const providerList = z.pipe(
  z.transform((list: string): unknown => list.toLowerCase().match(/[^\s,]+/g) ?? []),
  z.array(z.enum(SIGN_IN_PROVIDERS, 'may list only apple and google')),
);

const schema = z.object({
  UPHELD_FIREBASE_PROJECT_ID: word,
  UPHELD_FIREBASE_API_KEY: word,
  UPHELD_FUNCTIONS_URL: secureUrlField,
  UPHELD_WEB_URL: secureUrlField,
  UPHELD_SUPPORT_EMAIL: word.check(z.regex(/^[^\s@]+@[^\s@]+$/, 'must be an e-mail address')),
  UPHELD_SIGN_IN_PROVIDERS: z.prefault(providerList, ''),
  UPHELD_SENTRY_DSN: z.optional(secureUrlField),
});

/** Those of the environment's variables that configure the app. A blank one counts as not set. */
export const givenSettings = (environment: Record<string, string | undefined>) =>
  Object.fromEntries(
    Object.entries(environment).filter(([name, value]) => name in schema.shape && value?.trim()),
  );

export const readAppSettings = (given: unknown) => parseSettings(schema, given);
