import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { collectionAt, type Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import { HOUR } from '@/domain/time';

import type { JobStep } from '../../platform/module';
import { shardFieldOf } from '../../platform/shards';
import { pagesOf, reader, transact } from '../../platform/store';
import { updateAsFound } from '../../platform/updateAsFound';
import { everyAccount, everyNotice, everyOpenCommitment, everyStreak } from './queries';

/** The most urgent first. */
const PARTS = [everyOpenCommitment(), everyAccount(), everyStreak(), everyNotice()] as QuerySpec<Doc>[];

/** One walk through the parts. `dueAt` is null once the migration is over. */
type Pass = { id: string; dueAt: number | null; part: number; after: string | null; foundAny: boolean };

const passAt = (dueAt: number | null): Pass => ({
  id: 'shards',
  dueAt,
  part: 0,
  after: null,
  foundAny: false,
});

export const passPath = collectionAt<Pass>('cursors').doc('shards');

export const lacksShard = (found: QueryDocumentSnapshot) => found.get('shard') === undefined;

export const addShard = (found: QueryDocumentSnapshot) =>
  updateAsFound(found, (doc) => shardFieldOf(found.ref.path, doc));

/**
 * Gives the documents of format 1 their shard, as far as each run's time reaches. They stay due meanwhile.
 * Release 1 may write behind a pass before the triggers are up, so passes follow until one finds nothing.
 */
export const addShards: JobStep = async ({ db, now, hasTime }) => {
  const pass = (await reader(db).get(passPath)) ?? passAt(0);
  if (pass.dueAt === null || pass.dueAt > now) return;

  const save = (change: (stored: Pass) => Partial<Pass>) =>
    transact(db, async (tx) => {
      const stored = (await tx.get(passPath)) ?? pass;
      // An overlapping run may have ended this pass.
      if (stored.dueAt === pass.dueAt) tx.set(passPath, { ...stored, ...change(stored) });
    });

  for (let { part } = pass; part < PARTS.length; part++) {
    const after = part === pass.part && pass.after ? await db.doc(pass.after).get() : undefined;
    for await (const page of pagesOf(db, PARTS[part]!, after)) {
      const lacking = page.filter(lacksShard);
      if (lacking.length > 0) await save(() => ({ foundAny: true }));
      await Promise.all(lacking.map(addShard));
      if (!hasTime()) return save(() => ({ part, after: page.at(-1)!.ref.path }));
    }
  }
  await save(({ foundAny }) => passAt(foundAny ? now + HOUR : null));
};
