import { FieldValue } from 'firebase-admin/firestore';

import type { DayTally } from '@/domain/ledger';
import { paths } from '@/domain/paths';
import type { LocalDate } from '@/domain/time';

import type { Writer } from '../store/transact';

export function addToLedger(
  write: Writer,
  uid: string,
  date: LocalDate,
  figure: keyof DayTally,
  amount: number,
) {
  const id = date.slice(0, 4);
  write.merge(paths.ledger(uid).doc(id), {
    id,
    days: { [date]: { [figure]: FieldValue.increment(amount) } },
  });
}
