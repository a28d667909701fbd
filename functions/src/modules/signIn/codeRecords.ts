import { randomUUID } from 'node:crypto';

import { Refusal } from '@/domain/input/refusals';
import { collectionAt } from '@/domain/store/paths';
import { HOUR, MINUTE } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import { isSameHash, keyedHash } from '../../platform/keyedHash';
import { transact } from '../../platform/store';

export const CODE_MINUTES = 10;

type Secret = { hash: string; expiresAt: number };

export const newSecret = (hash: string, now: number) => ({ hash, expiresAt: now + CODE_MINUTES * MINUTE });

export const isLive = (secret: Secret | null | undefined, now: number): secret is Secret =>
  now < (secret?.expiresAt ?? 0);

export const opens = (hash: string, secret: Secret | null | undefined, now: number) =>
  isLive(secret, now) && isSameHash(secret.hash, hash);

/** The last hour's sign-in attempts for one e-mail or network address, whose hash is the id. */
export type CodeRecord = {
  id: string;
  code: Secret | null;
  /** The last sign-in, which the device that made it may repeat. */
  signIn?: Secret;
  sends: { id: string; at: number }[];
  wrongCodes: number;
  /** The hashes of those, so that none counts twice. */
  guesses?: string[];
  lockedUntil: number;
  staleAt: number;
};

export const codeRecords = collectionAt<CodeRecord>('codes');

export const codeRecordId = (ctx: ServerContext, address: string) => keyedHash(ctx, 'address', address);

export const codeHash = (ctx: ServerContext, email: string, code: string) =>
  keyedHash(ctx, 'code', email, code);

export function lockRefusal(timeLeft: number) {
  const minutes = Math.ceil(timeLeft / MINUTE);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new Refusal('code-locked', `Too many wrong codes. Ask for a new one in ${wait}.`);
}

export function refuseIfLocked({ lockedUntil }: CodeRecord, now: number) {
  if (now < lockedUntil) throw lockRefusal(lockedUntil - now);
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

/** Takes one from an address's hourly allowance. The result gives it back. */
export async function spendAllowance(ctx: ServerContext, address: string, perHour: number, spent: Refusal) {
  const send = { id: randomUUID(), at: ctx.now };
  await withCodeRecord(ctx, address, (record, save) => {
    refuseIfLocked(record, ctx.now);
    const sends = record.sends.filter(({ at }) => ctx.now - at < HOUR);
    if (sends.length >= perHour) throw spent;
    save({ sends: [...sends, send] });
  });
  return () =>
    withCodeRecord(ctx, address, ({ sends }, save) =>
      save({ sends: sends.filter(({ id }) => id !== send.id) }),
    );
}
