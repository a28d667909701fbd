import type { Firestore } from 'firebase-admin/firestore';

import { paths } from '@/domain/paths';

import type { Mailer, PushService } from '../services';
import { transact } from '../store/transact';

export function createInboxPush({ db }: { db: Firestore; mailer: Mailer; webUrl: string }): PushService {
  return {
    send: (userId, notice) =>
      transact(db, async (tx) => {
        const path = paths.inbox(userId).doc(notice.id);
        const [access, earlier] = await tx.getAll(paths.access.doc(userId), path);
        if (access?.active && !earlier) tx.set(path, notice);
      }),
  };
}
