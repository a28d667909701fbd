import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

// Firestore takes 500 writes a second into an index of rising times, so the indexes that the jobs read begin
// with the member's shard. It is a matter of storage alone: the writer adds it, and the reader drops it.

export const MOST_SHARDS = 64;

const counts = new WeakMap<Firestore, number>();

/** There is one for each job function. */
export const setShardCount = (db: Firestore, count: number) => void counts.set(db, count);

/** A tool that is not told the count writes to the first shard, which always has a function. */
export const shardCountOf = (db: Firestore) => counts.get(db) ?? 1;

export const shardOf = (memberId: string, count: number) =>
  createHash('sha256').update(memberId).digest().readUInt32BE() % count;

const MEMBER_IN_PATH = /^(?:accounts|streaks)\/([^/]+)(?:\/inbox\/[^/]+)?$/;
const COMMITMENT_PATH = /^commitments\/[^/]+$/;

/** A commitment, an account, a streak and a notice have one. */
export function shardFieldOf(path: string, doc: object, count: number) {
  const { ownerId } = doc as { ownerId?: string };
  const memberId = COMMITMENT_PATH.test(path) ? ownerId : MEMBER_IN_PATH.exec(path)?.[1];
  return memberId ? { shard: shardOf(memberId, count) } : null;
}

export const withShard = (db: Firestore, path: string, doc: object) => ({
  ...doc,
  ...shardFieldOf(path, doc, shardCountOf(db)),
});
