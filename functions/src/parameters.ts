import {
  defineBoolean,
  defineInt,
  defineJsonSecret,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { z } from 'zod/v3';

import { emailField } from '@/domain/accounts/signIn';
import { parseSettings, secureUrlField } from '@/domain/input/parse';

import { providerKeysSchema } from './modules/openId/clients';
import { MOST_SHARDS } from './platform/shards';

export const secrets = [
  defineSecret('HASH_KEY'),
  defineSecret('SMTP_PASSWORD'),
  defineJsonSecret('PROVIDER_KEYS'),
];

export const jobFunctions = defineInt('JOB_FUNCTIONS', {
  default: 1,
  description: `How many functions share the scheduled work, from 1 to ${MOST_SHARDS}`,
});

export const servesRelease1 = defineBoolean('SERVES_RELEASE_1', {
  description: 'Whether apps of 1.x still use this project: true or false',
});

const parameters = [
  jobFunctions,
  defineString('SMTP_HOST'),
  defineInt('SMTP_PORT', { default: 465 }),
  defineString('SMTP_USER'),
  defineString('MAIL_FROM', { description: 'The sender of mail, such as Upheld <hello@example.com>' }),
  defineString('OPERATOR_EMAIL', { description: "Where members' reports are mailed" }),
  defineString('WEB_URL', { description: 'The https:// address of the web build' }),
];

const text = z.string().min(1);

/** Bare, or as `Name <address>`. */
const mailbox = text.refine(
  (given) => emailField.safeParse(/<(.*)>$/.exec(given)?.[1] ?? given).success,
  'must be an e-mail address',
);

const schema = z.object({
  HASH_KEY: z.string().min(32, 'needs at least 32 characters'),
  SMTP_PASSWORD: text,
  PROVIDER_KEYS: providerKeysSchema,
  JOB_FUNCTIONS: z.number().min(1).max(MOST_SHARDS),
  SMTP_HOST: text,
  SMTP_PORT: z.number().min(1),
  SMTP_USER: text,
  MAIL_FROM: mailbox,
  OPERATOR_EMAIL: mailbox,
  WEB_URL: secureUrlField,
});

export const readParameters = () =>
  parseSettings(
    schema,
    Object.fromEntries([...secrets, ...parameters].map((one) => [one.name, one.value()])),
  );
