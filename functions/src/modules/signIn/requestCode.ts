import { randomInt } from 'node:crypto';

import { logger } from 'firebase-functions/logger';

import { CODE_LENGTH, codeRequestSchema } from '@/domain/accounts/signIn';
import { parseInput } from '@/domain/input/parse';
import { Refusal } from '@/domain/input/refusals';

import type { Mail, ServerContext } from '../../platform/context';
import { MailError } from '../../platform/smtpMailer';
import { CODE_MINUTES, codeHash, newSecret, spendAllowance, withCodeRecord } from './codeRecords';

const CODES_PER_HOUR = 5;

const BUSY_NETWORK =
  'Too many codes were requested from this network. Try again later, or on another network.';

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: `${code} is your Upheld code`,
  text: [
    `Your Upheld sign-in code is ${code}.`,
    `It works once, within ${CODE_MINUTES} minutes. Don't share it with anyone.`,
    "If you didn't ask for it, you can ignore this message.",
  ].join('\n\n'),
});

/** It never looks at accounts, so neither its reply nor its timing tells whether the address has one. */
export async function requestCode(ctx: ServerContext, input: unknown, network: string): Promise<void> {
  const { email } = parseInput(codeRequestSchema, input);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  // The network first, so that a caller over its limit uses up no address's codes.
  await spendAllowance(
    ctx,
    network,
    ctx.services.codesPerNetwork,
    new Refusal('too-many-codes', BUSY_NETWORK),
  );
  const giveBack = await spendAllowance(ctx, email, CODES_PER_HOUR, new Refusal('too-many-codes'));

  try {
    await ctx.services.mailer.send(codeMail(email, code));
  } catch (error) {
    logger.error('A sign-in code could not be mailed', error);
    await giveBack();
    const refused = error instanceof MailError && error.noSuchRecipient;
    throw new Refusal(refused ? 'address-refused' : 'mail-failed');
  }

  // Only a code that went out replaces the one before it.
  await withCodeRecord(ctx, email, (_, save) =>
    save({ code: newSecret(codeHash(ctx, email, code), ctx.now) }),
  );
}
