import { codeCheckSchema } from '@/domain/accounts/signIn';
import { parseInput } from '@/domain/input/parse';
import { Refusal } from '@/domain/input/refusals';
import { MINUTE } from '@/domain/time';

import { userWithProvenAddress } from '../../platform/authUsers';
import type { ServerContext } from '../../platform/context';
import { isSameHash } from '../../platform/keyedHash';
import { codeHash, refuseIfLocked, withCodeRecord } from './codeRecords';

const WRONG_CODES_TO_LOCK = 5;
const LOCK_TIME = 15 * MINUTE;

export async function verifyCode(ctx: ServerContext, input: unknown): Promise<{ token: string }> {
  const { email, code: typed } = parseInput(codeCheckSchema, input);

  const accepted = await withCodeRecord(ctx, email, (record, save) => {
    refuseIfLocked(record, ctx.now);
    const { code } = record;
    if (code && ctx.now < code.expiresAt && isSameHash(code.hash, codeHash(ctx, email, typed))) {
      save({ code: null, wrongCodes: 0 });
      return true;
    }
    const wrongCodes = record.wrongCodes + 1;
    const lock = { code: null, wrongCodes: 0, lockedUntil: ctx.now + LOCK_TIME };
    save(wrongCodes < WRONG_CODES_TO_LOCK ? { wrongCodes } : lock);
    return false;
  });
  // Thrown inside the transaction, this would undo the count.
  if (!accepted) throw new Refusal('code-invalid');

  const { uid } = await userWithProvenAddress(ctx.auth, email);
  return { token: await ctx.auth.createCustomToken(uid) };
}
