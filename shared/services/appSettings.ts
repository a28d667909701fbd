import { z } from 'zod/v3';

import { isSignInProvider } from '@/domain/accounts/signIn';
import { parseSettings, secureUrlField } from '@/domain/input/parse';

const word = z.string().trim().min(1);

const providerList = z
  .string()
  .default('')
  .transform((list) => list.toLowerCase().match(/[^\s,]+/g) ?? [])
  .pipe(z.array(z.string().refine(isSignInProvider, 'may list only apple and google')));

const schema = z.object({
  UPHELD_FIREBASE_PROJECT_ID: word,
  UPHELD_FIREBASE_API_KEY: word,
  UPHELD_FUNCTIONS_URL: secureUrlField,
  UPHELD_WEB_URL: secureUrlField,
  UPHELD_SUPPORT_EMAIL: word.regex(/^[^\s@]+@[^\s@]+$/, 'must be an e-mail address'),
  UPHELD_SIGN_IN_PROVIDERS: providerList,
  UPHELD_SENTRY_DSN: secureUrlField.optional(),
});

/** Those of the environment's variables that configure the app. A blank one counts as not set. */
export const givenSettings = (environment: Record<string, string | undefined>) =>
  Object.fromEntries(
    Object.entries(environment).filter(([name, value]) => name in schema.shape && value?.trim()),
  );

export const readAppSettings = (given: unknown) => parseSettings(schema, given);
