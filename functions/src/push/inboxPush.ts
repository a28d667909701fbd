import { isHappening, type Notice } from '@/domain/notices';
import { type DocPath, paths } from '@/domain/paths';
import { HOUR } from '@/domain/time';

import type { ServerContext } from '../context';
import type { Mailer, PushService } from '../services';
import { findAuthUser } from '../signIn/authUsers';
import { transact } from '../store/transact';
import { reminderMail } from './reminderMail';

/** An address that refuses mail for this long is left alone until its next reminder. */
const MAIL_PATIENCE = HOUR;

type Parts = Pick<ServerContext, 'db' | 'auth'> & { mailer: Mailer; webUrl: string };

/** Stores a notice once. A reminder is also mailed if the member chose so; when that fails, `send` rejects and may be repeated. */
export function createInboxPush({ db, auth, mailer, webUrl }: Parts): PushService {
  return {
    async send(userId, notice) {
      const path: DocPath<Notice & { mailFailed?: boolean }> = paths.inbox(userId).doc(notice.id);

      const toMail = await transact(db, async (tx) => {
        const [access, earlier] = await tx.getAll(paths.access.doc(userId), path);
        if (!access?.active || (earlier && !earlier.mailFailed)) return null;
        const wanted = !isHappening(notice) && (await tx.get(paths.accounts.doc(userId)))?.emailReminders;
        const createdAt = earlier?.createdAt ?? notice.createdAt;
        tx.set(path, { ...notice, createdAt });
        return wanted && notice.createdAt - createdAt < MAIL_PATIENCE ? notice : null;
      });
      if (!toMail) return;

      try {
        const to = (await findAuthUser(auth, userId))?.email;
        if (to) await mailer.send({ to, ...reminderMail(toMail, webUrl) });
      } catch (error) {
        await db.doc(path).update({ mailFailed: true });
        throw error;
      }
    },
  };
}
