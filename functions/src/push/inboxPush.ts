import { FieldValue } from 'firebase-admin/firestore';

import { isHappening, type Notice } from '@/domain/notices';
import { type DocPath, paths } from '@/domain/paths';
import { DAY, HOUR } from '@/domain/time';

import { type Rate, spendRate } from '../commands/rateLimits';
import type { ServerContext } from '../context';
import { JOB_TIME_LIMIT } from '../job/timeLimit';
import type { Mailer, PushService } from '../services';
import { findAuthUser } from '../signIn/authUsers';
import { transact } from '../store/transact';
import { reminderMail } from './reminderMail';

/** An address that refuses mail for this long is left alone until its next reminder. */
const MAIL_PATIENCE = HOUR;

/** Further reminders reach the inbox alone. */
export const REMINDER_MAIL_RATE: Rate = { calls: 50, per: DAY };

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
        const wanted = !isHappening(notice) && (await tx.get(paths.accounts.doc(userId)))?.emailReminders;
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
