import { logger } from 'firebase-functions/logger';

import type { Doc } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

import type { ServerContext } from '../context';
import { pagesOf } from '../store/pages';

/**
 * Handles a page of due documents at once, but those with the same key in turn. One that fails is logged,
 * and is still due on the next run.
 */
export async function forEachDue<T extends Doc>(
  { db }: ServerContext,
  due: QuerySpec<T>,
  handle: (doc: T) => Promise<unknown>,
  keyOf = ({ id }: T) => id,
) {
  for await (const page of pagesOf(db, due)) {
    const lastByKey = new Map<string, Promise<unknown>>();
    for (const snapshot of page) {
      const doc = snapshot.data();
      const handled = Promise.resolve(lastByKey.get(keyOf(doc)))
        .then(() => handle(doc))
        .catch((error: unknown) => logger.error(`A job could not handle ${snapshot.ref.path}`, error));
      lastByKey.set(keyOf(doc), handled);
    }
    await Promise.all(lastByKey.values());
  }
}
