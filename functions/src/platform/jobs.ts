import { logger } from 'firebase-functions/logger';

import type { Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import { MINUTE } from '@/domain/time';

import type { ServerContext } from './context';
import type { JobStep } from './module';
import { pagesOf } from './store';

/** How long one run of a job may last. What a run has claimed and not finished by then is another's to take. */
export const JOB_TIME_LIMIT = 5 * MINUTE;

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

/** In turn, since side by side they would fight over the same accounts. A failing step stops no other. */
export async function runSteps(steps: Record<string, JobStep>, ctx: ServerContext) {
  for (const [name, step] of Object.entries(steps)) {
    await step(ctx).catch((error: unknown) => logger.error(`The job step ${name} failed`, error));
  }
}
