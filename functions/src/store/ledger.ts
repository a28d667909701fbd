import { FieldValue } from 'firebase-admin/firestore';

import type { LedgerEntry } from '@/domain/ledger';
import { paths } from '@/domain/paths';

import type { Writer } from './transact';

/** A completion is also counted in its streak day. */
export function addToLedger(write: Writer, { memberId, date, figure, amount }: LedgerEntry) {
  const added = FieldValue.increment(amount);
  const year = date.slice(0, 4);
  write.merge(paths.ledger(memberId).doc(year), { id: year, days: { [date]: { [figure]: added } } });
  if (figure !== 'done') return;
  const id = `${memberId}_${date}`;
  write.merge(paths.streakDays.doc(id), { id, userId: memberId, date, completions: added });
}
