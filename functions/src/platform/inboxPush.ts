import { FieldValue } from 'firebase-admin/firestore';

import { isActivityEvent, type Notice, placeOf, type ReminderText } from '@/domain/social/notices';
import { type DocPath, paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';

import { findAuthUser } from './authUsers';
import type { Mailer, PushService, ServerContext } from './context';
import { JOB_TIME_LIMIT } from './jobs';
import { type Rate, spendRate } from './rateLimits';
import { transact } from './store';

/** A reminder's title holds none of the member's own words, so they never reach a header. */
const reminderMail = (reminder: ReminderText, webUrl: string) => ({
  subject: `Upheld: ${reminder.title}`,
  text: [
    `${reminder.title}\n${reminder.body}`,
    `Open Upheld: ${webUrl}${placeOf(reminder)}`,
    `You asked for reminders by e-mail. To stop them, go to ${webUrl}/settings`,
  ].join('\n\n'),
});

/** An address that refuses mail for this long is left alone until its next reminder. */
const MAIL_PATIENCE = HOUR;

/** Further reminders reach the inbox alone. */
const REMINDER_MAIL_RATE: Rate = { calls: 50, per: DAY };

type Parts = Pick<ServerContext, 'db' | 'auth'> & { mailer: Mailer; webUrl: string };

/** `mailRetryAt` stays until the mail has gone. Before that instant, whoever wrote it may still be sending. */
type StoredNotice = Notice & { mailRetryAt?: number };

/**
 * Stores a notice once. A reminder is also mailed if the member chose so. When that fails, or the server
 * dies first, a later `send` mails it.
 */
export function createInboxPush({ db, auth, mailer, webUrl }: Parts): PushService {
  return {
    async send(userId, notice) {
      const path: DocPath<StoredNotice> = paths.inbox(userId).doc(notice.id);
      const now = notice.createdAt;

      const toMail = await transact(db, async (tx) => {
        const [access, earlier] = await tx.getAll(paths.access.doc(userId), path);
        if (!access?.active || (earlier && now < (earlier.mailRetryAt ?? Infinity))) return null;
        const wanted = !isActivityEvent(notice) && (await tx.get(paths.accounts.doc(userId)))?.emailReminders;
        const createdAt = earlier?.createdAt ?? now;
        const inTime = wanted && now - createdAt < MAIL_PATIENCE;
        const allowed = inTime && (earlier || (await spendRate(tx, userId, 'mail', REMINDER_MAIL_RATE, now)));
        const reminder = allowed ? notice : null;
        tx.set(path, { ...notice, createdAt, ...(reminder && { mailRetryAt: now + JOB_TIME_LIMIT }) });
        return reminder;
      });
      if (!toMail) return;

      const to = (await findAuthUser(auth, userId))?.email;
      if (to) await mailer.send({ to, ...reminderMail(toMail, webUrl) });
      await db.doc(path).update({ mailRetryAt: FieldValue.delete() });
    },
  };
}
