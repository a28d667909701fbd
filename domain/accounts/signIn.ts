import { z } from 'zod/v3';

import { cleanedField, uuidField } from '../input/fields';
import { cleanIdentifier } from '../input/text';

export const SIGN_IN_PROVIDERS = ['apple', 'google'] as const;

/** Where in the app a provider's sign-in ends. */
export const SIGN_IN_RETURN_PATH = 'sign-in-return';

export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];

export const isSignInProvider = (name: string): name is SignInProvider =>
  SIGN_IN_PROVIDERS.some((provider) => provider === name);

export const CODE_LENGTH = 6;

const WORD = "[\\w!#$%&'*+/=?^`{|}~-]+";
const LABEL = '[a-z\\d](?:[a-z\\d-]{0,61}[a-z\\d])?';
const ADDRESS = new RegExp(`^${WORD}(?:\\.${WORD})*@(?:${LABEL}\\.)+[a-z][a-z\\d-]*[a-z\\d]$`);

export const emailField = cleanedField(
  // Chinese and Japanese keyboards have a full stop of their own.
  (typed) => cleanIdentifier(typed).replace(/。/g, '.'),
  z
    .string()
    .min(1, 'Enter your e-mail address.')
    .max(254, 'An e-mail address has at most 254 characters.')
    .regex(/^\S*$/, 'An e-mail address has no spaces.')
    .regex(/^[!-~]*$/, 'Use an address in the letters a–z, without accents.')
    .regex(ADDRESS, 'Enter an address like name@example.com.'),
);

const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode lists each script's digits in a row, from zero to nine. */
function westernDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (isDigit(codePoint - before - 1)) before += 1;
  return String(before % 10);
}

export const codeField = cleanedField(
  (typed) =>
    cleanIdentifier(typed)
      .replace(/[\s\p{Pd}−ー]/gu, '')
      .replace(/\p{Nd}/gu, westernDigit),
  z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the e-mail.`),
);

export const codeRequestSchema = z.object({ email: emailField });

export const codeCheckSchema = codeRequestSchema.extend({
  code: codeField,
  /** A secret of the device's, with which it can repeat a sign-in whose reply was lost. */
  attemptId: uuidField.optional(),
});
