import { type Account, isAbandoned, reminderChoicesOf } from '@/domain/accounts/account';

/** The kinds of mail that a member can turn off, by the choice that does so. */
export const TOPICS = {
  emailReminders: 'e-mail reminders',
  emailActivity: 'e-mail about friends',
};

export type Topic = keyof typeof TOPICS;

export type Draft = { subject: string; text: string; unsubscribeUrl?: string; onSent?(): Promise<unknown> };

/** What becomes of a mail that is due: it goes, it waits, or it is dropped. */
export type Composed = Draft | { notBefore: number } | null;

export const takesMail = (member: Account, topic: Topic, now: number) =>
  reminderChoicesOf(member)[topic] && !isAbandoned(member, now);
