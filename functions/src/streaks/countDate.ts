import { FieldValue } from 'firebase-admin/firestore';

import type { Account } from '@/domain/account';
import { paths } from '@/domain/paths';
import { sharedStreak, withCountedDate } from '@/domain/streak';
import { type LocalDate, localDate } from '@/domain/time';

import type { Writer } from '../store/transact';

/** Counts one completion toward its date, and that date toward the streak. */
export function countDate(write: Writer, account: Account, date: LocalDate, now: number) {
  const { id: userId, timezone } = account;
  const id = `${userId}_${date}`;
  write.merge(paths.streakDays.doc(id), { id, userId, date, completions: FieldValue.increment(1) });

  const streak = withCountedDate(account.streak, date);
  write.update(paths.accounts.doc(userId), { streak });
  write.set(paths.streaks.doc(userId), sharedStreak(userId, streak, localDate(now, timezone), timezone));
}
