import { logger } from 'firebase-functions/logger';

import type { Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import { MINUTE } from '@/domain/time';

import type { ServerContext } from './context';
import type { JobStep } from './module';
import { pagesOf } from './store';
import type { Found } from './updateAsFound';

/** How long one run of a job may last. What a run has claimed and not finished by then is another's to take. */
export const JOB_TIME_LIMIT = 5 * MINUTE;

/** Notes that the document at this path could not be handled. */
export type OnFailure = (path: string, error: unknown) => void;

/** A document that fails stops no other. It fails the step at its end, and is still due on the next run. */
export async function failingAtEnd(work: (onFailure: OnFailure) => Promise<void>) {
  let failures = 0;
  await work((path, error) => {
    logger.error(`A job could not handle ${path}`, error);
    failures += 1;
  });
  if (failures > 0) throw new Error(`${failures} of the due documents could not be handled.`);
}

/** Handles a page of due documents at once, but those with the same key in turn. */
export const forEachDue = <T extends Doc>(
  { db }: ServerContext,
  due: QuerySpec<T>,
  handle: (doc: T, found: Found<T>) => Promise<unknown>,
  keyOf = ({ id }: T) => id,
) =>
  failingAtEnd(async (onFailure) => {
    for await (const page of pagesOf(db, due)) {
      const lastByKey = new Map<string, Promise<unknown>>();
      for (const snapshot of page) {
        const doc = snapshot.data();
        const handled = Promise.resolve(lastByKey.get(keyOf(doc)))
          .then(() => handle(doc, snapshot))
          .catch((error: unknown) => onFailure(snapshot.ref.path, error));
        lastByKey.set(keyOf(doc), handled);
      }
      await Promise.all(lastByKey.values());
    }
  });

/**
 * In turn, since side by side they would fight over the same accounts. A failing step stops no other. It
 * fails the run at its end, which is what Cloud Scheduler and the operator's alerts see.
 */
export async function runSteps(steps: Record<string, JobStep>, ctx: ServerContext) {
  const failed: string[] = [];
  for (const [name, step] of Object.entries(steps)) {
    await step(ctx).catch((error: unknown) => {
      logger.error(`The job step ${name} failed`, error);
      failed.push(name);
    });
  }
  if (failed.length > 0) throw new Error(`The job failed at: ${failed.join(', ')}.`);
}
