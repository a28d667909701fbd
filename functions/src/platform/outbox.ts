import type { Notice, ReminderText } from '@/domain/social/notices';
import { collectionAt } from '@/domain/store/paths';
import { DAY } from '@/domain/time';

import type { Writer } from './store';

/** A member's address is looked up when the mail goes, so none is stored. A deleted member gets nothing. */
type Member = { memberId: string };

/** Its subject never holds a member's own words. */
type Letter = { to: Member | { address: string }; subject: string; text: string };

/** Reminders and activity are put into words only as they go, so that the words are still true. */
type Content =
  | ({ kind: 'letter' } & Letter)
  | { kind: 'reminder'; to: Member; reminder: Notice & ReminderText }
  | { kind: 'activity'; to: Member };

type Handling = {
  /** Everyone it mentions or goes to. It is deleted with any of their accounts. */
  personIds: string[];
  /** When it is of no more use, and is dropped unsent. */
  expiresAt: number;
};

export type OutboxMail = { id: string; dueAt: number; attempts: number } & Content & Handling;

export const outbox = collectionAt<OutboxMail>('outbox');

/** Long enough for an operator to mend a mail server that broke on a Friday. */
const PATIENCE = 7 * DAY;

type NewMail<Fields> = { id: string } & Fields & Partial<Handling>;

export const outboxMail = ({ personIds = [], ...mail }: NewMail<Content>, now: number): OutboxMail => ({
  expiresAt: now + PATIENCE,
  ...mail,
  personIds: 'memberId' in mail.to ? [mail.to.memberId, ...personIds] : personIds,
  dueAt: now,
  attempts: 0,
});

/** Write it in the transaction of its cause. The mail job sends it within a minute or so. */
export const queueMail = (write: Writer, letter: NewMail<Letter>, now: number) =>
  write.set(outbox.doc(letter.id), outboxMail({ ...letter, kind: 'letter' }, now));
