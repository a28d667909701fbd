import { logger } from 'firebase-functions/logger';

import type { Doc } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

import type { ServerContext } from '../context';
import { pagesOf } from '../store/pages';

/** Handles a page of due documents at once. One that fails is logged, and is still due on the next run. */
export async function forEachDue<T extends Doc>(
  { db }: ServerContext,
  due: QuerySpec<T>,
  handle: (doc: T) => Promise<unknown>,
) {
  for await (const page of pagesOf(db, due)) {
    await Promise.all(
      page.map(async (snapshot) => {
        try {
          await handle(snapshot.data());
        } catch (error) {
          logger.error(`A job could not handle ${snapshot.ref.path}`, error);
        }
      }),
    );
  }
}
