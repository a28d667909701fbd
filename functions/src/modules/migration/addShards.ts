import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { collectionAt, type Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import { HOUR } from '@/domain/time';

import type { JobStep } from '../../platform/module';
import { shardCountOf, shardFieldOf } from '../../platform/shards';
import { pagesOf, reader, transact } from '../../platform/store';
import { updateAsFound } from '../../platform/updateAsFound';
import { everyAccount, everyNotice, everyOpenCommitment, everyStreak } from './queries';

/** The most urgent first. */
const PARTS = [everyOpenCommitment(), everyAccount(), everyStreak(), everyNotice()] as QuerySpec<Doc>[];

/** One walk through the parts, for `count` shards. `dueAt` is null once the migration is over. */
type Pass = {
  id: string;
  count: number;
  dueAt: number | null;
  part: number;
  after: string | null;
  foundAny: boolean;
};

export const passPath = collectionAt<Pass>('cursors').doc('shards');

export const addShard = (found: QueryDocumentSnapshot, count: number) =>
  updateAsFound(found, (doc) => shardFieldOf(found.ref.path, doc, count));

/**
 * Gives documents their shard, after format 1 or a change of the count, as far as each run's time reaches. They
 * stay due meanwhile. A former deployment may still write behind a pass, so passes follow until one finds nothing.
 */
export const addShards: JobStep = async ({ db, now, hasTime }) => {
  const count = shardCountOf(db);
  const passAt = (dueAt: number | null): Pass => ({
    id: 'shards',
    count,
    dueAt,
    part: 0,
    after: null,
    foundAny: false,
  });
  const current = (stored?: Pass) => (stored?.count === count ? stored : passAt(0));
  const lacksShard = (found: QueryDocumentSnapshot) =>
    found.get('shard') !== shardFieldOf(found.ref.path, found.data(), count)?.shard;

  const pass = current(await reader(db).get(passPath));
  if (pass.dueAt === null || pass.dueAt > now) return;

  const save = (change: (stored: Pass) => Partial<Pass>) =>
    transact(db, async (tx) => {
      const stored = current(await tx.get(passPath));
      // An overlapping run may have ended this pass.
      if (stored.dueAt === pass.dueAt) tx.set(passPath, { ...stored, ...change(stored) });
    });

  for (let { part } = pass; part < PARTS.length; part++) {
    const after = part === pass.part && pass.after ? await db.doc(pass.after).get() : undefined;
    for await (const page of pagesOf(db, PARTS[part]!, after)) {
      const lacking = page.filter(lacksShard);
      if (lacking.length > 0) await save(() => ({ foundAny: true }));
      await Promise.all(lacking.map((found) => addShard(found, count)));
      if (!hasTime()) return save(() => ({ part, after: page.at(-1)!.ref.path }));
    }
  }
  await save(({ foundAny }) => passAt(foundAny ? now + HOUR : null));
};
