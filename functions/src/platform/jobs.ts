import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import { MINUTE, SECOND } from '@/domain/time';

import type { ServerContext } from './context';
import type { JobContext, JobStep } from './module';
import { pagesOf } from './store';
import type { Found } from './updateAsFound';

/** When a run is killed. What it has claimed and not finished by then is another's to take. */
export const JOB_TIME_LIMIT = 5 * MINUTE;

/** After this a run starts nothing new. The next takes the rest, beginning again with the most urgent. */
const RUN_BUDGET = 45 * SECOND;

/** How many of one member's documents a step handles before everyone else has had their turn, in every step. */
export const MEMBERS_TURN = 20;

const MEMBERS_AT_ONCE = 100;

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

/** What is due, for as long as the run has time, and without what is past a member's turn. */
export async function* duePages<T extends Doc>(
  { db, hasTime, takeTurn }: JobContext,
  due: QuerySpec<T>,
  memberIdOf: (found: QueryDocumentSnapshot<T>) => string,
) {
  for await (const page of pagesOf(db, due)) {
    yield page.filter((found) => takeTurn(memberIdOf(found)));
    if (!hasTime()) return;
  }
}

/** Handles many members' due documents at once, and each member's one after another. */
export const forEachDue = <T extends Doc>(
  ctx: JobContext,
  due: QuerySpec<T>,
  handle: (doc: T, found: Found<T>) => Promise<unknown>,
  memberIdOf = ({ id }: T) => id,
) =>
  failingAtEnd(async (onFailure) => {
    const lastByMember = new Map<string, Promise<unknown>>();

    function enqueue(found: Found<T>) {
      const doc = found.data();
      const memberId = memberIdOf(doc);
      const handled: Promise<unknown> = Promise.resolve(lastByMember.get(memberId))
        .then(() => ctx.hasTime() && handle(doc, found))
        .catch((error: unknown) => onFailure(found.ref.path, error))
        .then(() => lastByMember.get(memberId) === handled && lastByMember.delete(memberId));
      lastByMember.set(memberId, handled);
    }

    try {
      for await (const page of duePages(ctx, due, (found) => memberIdOf(found.data()))) {
        for (const found of page) {
          if (lastByMember.size >= Math.min(due.limit, MEMBERS_AT_ONCE))
            await Promise.race(lastByMember.values());
          enqueue(found);
        }
      }
    } finally {
      await Promise.all(lastByMember.values());
    }
  });

/** For work that is too rare to need shards. The function that has the first shard does all of it. */
export const unsharded =
  (step: JobStep): JobStep =>
  async (ctx) => {
    if (ctx.shard === 0) await step(ctx);
  };

function startBudget() {
  const endsAt = performance.now() + RUN_BUDGET;
  return () => performance.now() < endsAt;
}

/**
 * In turn, since side by side they would fight over the same accounts, and then again for members' backlogs.
 * A failing step stops no other. It fails the run at its end, which is what the operator's alerts see.
 */
export async function runSteps(
  steps: Record<string, JobStep>,
  ctx: ServerContext,
  shard = 0,
  hasTime = startBudget(),
) {
  const [failed, withBacklog] = [new Set<string>(), new Set<string>()];

  async function run(name: string, turn: number) {
    if (!hasTime()) return;
    const taken = new Map<string, number>();
    function takeTurn(memberId: string) {
      const count = (taken.get(memberId) ?? 0) + 1;
      taken.set(memberId, count);
      if (count > turn) withBacklog.add(name);
      return count <= turn;
    }
    await steps[name]!({ ...ctx, shard, hasTime, takeTurn }).catch((error: unknown) => {
      logger.error(`The job step ${name} failed`, error);
      failed.add(name);
    });
    if (!hasTime()) logger.warn(`The job ran out of time at ${name}`);
  }

  for (const name of Object.keys(steps)) await run(name, MEMBERS_TURN);
  for (const name of withBacklog) await run(name, Infinity);
  if (failed.size > 0) throw new Error(`The job failed at: ${[...failed].join(', ')}.`);
}
