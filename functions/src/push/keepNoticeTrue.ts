import { isDeepStrictEqual } from 'node:util';

import type { Happening } from '@/domain/notices';
import { paths } from '@/domain/paths';

import type { ServerContext } from '../context';
import { type Reader, reader } from '../store/reader';
import { transact } from '../store/transact';

/** Sends, corrects or takes back a member's notice, so that it agrees with what `cause` finds stored. */
export async function keepNoticeTrue(
  { db, services, now }: ServerContext,
  userId: string,
  id: string,
  cause: (read: Reader) => Promise<Happening | undefined>,
) {
  const happening = await cause(reader(db));
  if (happening) await services.push.send(userId, { ...happening, id, createdAt: now });

  // Sending is no part of a transaction, so the cause may have changed or gone in the meantime.
  await transact(db, async (tx) => {
    const path = paths.inbox(userId).doc(id);
    const notice = await tx.get(path);
    if (!notice) return;
    const latest = await cause(tx);
    if (!latest) return tx.remove(path);
    const corrected = { ...latest, id, createdAt: notice.createdAt };
    if (!isDeepStrictEqual(corrected, notice)) tx.set(path, corrected);
  });
}
