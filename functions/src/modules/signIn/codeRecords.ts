import { Refusal } from '@/domain/input/refusals';
import { collectionAt } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import { keyedHash } from '../../platform/keyedHash';
import { transact } from '../../platform/store';

/** The last hour's sign-in attempts for one e-mail or network address, whose hash is the id. */
export type CodeRecord = {
  id: string;
  code: { hash: string; expiresAt: number } | null;
  sends: { id: string; at: number }[];
  wrongCodes: number;
  lockedUntil: number;
  staleAt: number;
};

export const codeRecords = collectionAt<CodeRecord>('codes');

export const codeRecordId = (ctx: ServerContext, address: string) => keyedHash(ctx, 'address', address);

export const codeHash = (ctx: ServerContext, email: string, code: string) =>
  keyedHash(ctx, 'code', email, code);

export function refuseIfLocked({ lockedUntil }: CodeRecord, now: number) {
  if (now < lockedUntil) throw new Refusal('code-locked');
}

/** Attempts on one address take turns here, however many arrive at once. */
export function withCodeRecord<Result>(
  ctx: ServerContext,
  address: string,
  work: (record: CodeRecord, save: (changes: Partial<CodeRecord>) => void) => Result,
) {
  const id = codeRecordId(ctx, address);
  return transact(ctx.db, async (tx) => {
    const blank = { id, code: null, sends: [], wrongCodes: 0, lockedUntil: 0, staleAt: 0 };
    const record = (await tx.get(codeRecords.doc(id))) ?? blank;
    return work(record, (changes) =>
      tx.set(codeRecords.doc(id), { ...record, ...changes, staleAt: ctx.now + HOUR }),
    );
  });
}
