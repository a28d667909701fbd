import { collectionAt } from '@/domain/store/paths';
import { DAY } from '@/domain/time';

import type { Writer } from './store';

export type OutboxMail = {
  id: string;
  /** A member's address is looked up when the mail goes, so none is stored. A deleted member gets nothing. */
  to: { memberId: string } | { address: string };
  /** Never a member's own words. */
  subject: string;
  text: string;
  /** Everyone it mentions or goes to. It is deleted with any of their accounts. */
  personIds: string[];
  /** When sending it is next tried. */
  dueAt: number;
  /** When it is of no more use, and is dropped unsent. */
  expiresAt: number;
};

export const outbox = collectionAt<OutboxMail>('outbox');

/** Long enough for an operator to mend a mail server that broke on a Friday. */
const PATIENCE = 7 * DAY;

type NewMail = Pick<OutboxMail, 'id' | 'to' | 'subject' | 'text'> & Partial<Omit<OutboxMail, 'dueAt'>>;

/** Write it in the transaction of its cause. The mail job sends it within a minute or so. */
export function queueMail(write: Writer, { personIds = [], ...mail }: NewMail, now: number) {
  write.set(outbox.doc(mail.id), {
    expiresAt: now + PATIENCE,
    ...mail,
    personIds: 'memberId' in mail.to ? [mail.to.memberId, ...personIds] : personIds,
    dueAt: now,
  });
}
