import { randomUUID } from 'node:crypto';

import { codeCheckSchema } from '@/domain/accounts/signIn';
import { parseInput } from '@/domain/input/parse';
import { Refusal } from '@/domain/input/refusals';
import { MINUTE } from '@/domain/time';

import { userWithProvenAddress } from '../../platform/authUsers';
import type { ServerContext } from '../../platform/context';
import { keyedHash } from '../../platform/keyedHash';
import {
  codeHash,
  isLive,
  lockRefusal,
  newSecret,
  opens,
  refuseIfLocked,
  spendAllowance,
  withCodeRecord,
} from './codeRecords';

const WRONG_CODES_TO_LOCK = 5;
const LOCK_TIME = 15 * MINUTE;

/** For each code that a network may ask for. */
const TRIES_PER_CODE = 2;

const BUSY_NETWORK = 'Too many codes were tried from this network. Try again later, or on another network.';

const AFRESH = { code: null, wrongCodes: 0, guesses: [] };

/** Gives the refusal, if there is one: thrown inside the transaction, it would undo the count. */
function judgeGuess(ctx: ServerContext, email: string, guess: string, attemptId: string) {
  const { now } = ctx;
  const attempt = keyedHash(ctx, 'attempt', guess, attemptId);

  return withCodeRecord(ctx, email, (record, save) => {
    if (opens(attempt, record.signIn, now)) return null;
    refuseIfLocked(record, now);
    if (opens(guess, record.code, now)) {
      save({ ...AFRESH, signIn: newSecret(attempt, now) });
      return null;
    }

    const { guesses = [] } = record;
    if (!isLive(record.code, now) || guesses.includes(guess)) return new Refusal('code-invalid');
    const wrongCodes = record.wrongCodes + 1;
    if (wrongCodes < WRONG_CODES_TO_LOCK) {
      save({ wrongCodes, guesses: [...guesses, guess] });
      return new Refusal('code-invalid');
    }
    save({ ...AFRESH, lockedUntil: now + LOCK_TIME });
    return lockRefusal(LOCK_TIME);
  });
}

export async function verifyCode(
  ctx: ServerContext,
  input: unknown,
  network: string,
): Promise<{ token: string }> {
  const { email, code, attemptId = randomUUID() } = parseInput(codeCheckSchema, input);
  const tries = TRIES_PER_CODE * ctx.services.codesPerNetwork;
  await spendAllowance(ctx, `tries from ${network}`, tries, new Refusal('too-frequent', BUSY_NETWORK));

  const refusal = await judgeGuess(ctx, email, codeHash(ctx, email, code), attemptId);
  if (refusal) throw refusal;

  const { uid } = await userWithProvenAddress(ctx.auth, email);
  return { token: await ctx.auth.createCustomToken(uid) };
}
