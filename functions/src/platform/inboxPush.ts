import type { Firestore } from 'firebase-admin/firestore';

import { isActivityEvent } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';

import type { PushService } from './context';
import { outbox } from './outbox';
import { withShard } from './shards';
import { ignoreExisting, transact, writer } from './store';

/** Stores a notice once, with its mail if it has one. */
export const createInboxPush = (db: Firestore): PushService => ({
  async send(userId, notice, mail) {
    const path = paths.inbox(userId).doc(notice.id);
    if (isActivityEvent(notice)) {
      return transact(db, async (tx) => {
        const [access, earlier] = await tx.getAll(paths.access.doc(userId), path);
        if (access?.active && !earlier) tx.set(path, notice);
      });
    }

    // The sender has just read the account. If it was deleted since, the purge's last pass clears this.
    const batch = db.batch().create(db.doc(path), withShard(db, path, notice));
    if (mail) writer(db, batch).set(outbox.doc(mail.id), mail);
    await batch.commit().catch(ignoreExisting);
  },
});
