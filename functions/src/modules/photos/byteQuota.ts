import { FieldValue } from 'firebase-admin/firestore';

import { Refusal } from '@/domain/input/refusals';
import { collectionAt } from '@/domain/store/paths';
import { type LocalDate, localDate } from '@/domain/time';

import type { CallerContext } from '../../platform/module';
import { reader } from '../../platform/store';

/** For one account. Downloads have room for the export of some thousands of photos. */
export const DAILY_BYTES = { uploads: 200e6, downloads: 2000e6 };

type Direction = keyof typeof DAILY_BYTES;

export const byteTallies = (uid: string) =>
  collectionAt<{ id: Direction; days: Record<LocalDate, number> }>(`accounts/${uid}/rates`);

/**
 * Refuses once the day's bytes are used up, and else gives the function that counts more. A screenful of
 * photos would queue for a transaction, so there is none, and transfers under way can pass the limit.
 */
export async function checkByteQuota({ db, uid, now }: CallerContext, direction: Direction) {
  const path = byteTallies(uid).doc(direction);
  const today = localDate(now, 'UTC');
  const { days = {} } = (await reader(db).get(path)) ?? {};
  if ((days[today] ?? 0) >= DAILY_BYTES[direction]) {
    const limit = `${DAILY_BYTES[direction] / 1e6} MB of photo ${direction}`;
    throw new Refusal('quota-reached', `The limit is ${limit} a day. Try again tomorrow.`);
  }

  const past = Object.keys(days).filter((date) => date < today);
  const cleared = Object.fromEntries(past.map((date) => [date, FieldValue.delete()]));
  return (bytes: number) =>
    db
      .doc(path)
      .set({ id: direction, days: { ...cleared, [today]: FieldValue.increment(bytes) } }, { merge: true });
}
