import { createHash } from 'node:crypto';

import type { Filter } from '@/domain/store/query';

// Firestore takes 500 writes a second into an index of rising times, so the indexes that the jobs read begin
// with the member's shard. It is a matter of storage alone: the writer adds it, and the reader drops it.

/** As many as an `in` filter takes, so one query covers any share of them. Stored documents depend on it. */
export const SHARD_COUNT = 30;

export const shardOf = (memberId: string) =>
  createHash('sha256').update(memberId).digest().readUInt32BE() % SHARD_COUNT;

export const ALL_SHARDS = Array.from({ length: SHARD_COUNT }, (_, shard) => shard);

/** The share of one among so many functions, counted from 0. */
export const shardsFor = (index: number, functionCount: number) =>
  ALL_SHARDS.filter((shard) => shard % functionCount === index);

export const inShards = <T>(shards: number[]) => ['shard', 'in', shards] as Filter<T>;

const MEMBER_IN_PATH = /^(?:accounts|streaks)\/([^/]+)(?:\/inbox\/[^/]+)?$/;
const COMMITMENT_PATH = /^commitments\/[^/]+$/;

/** A commitment, an account, a streak and a notice have one. */
export function shardFieldOf(path: string, doc: object) {
  const { ownerId } = doc as { ownerId?: string };
  const memberId = COMMITMENT_PATH.test(path) ? ownerId : MEMBER_IN_PATH.exec(path)?.[1];
  return memberId ? { shard: shardOf(memberId) } : null;
}

export const withShard = (path: string, doc: object) => ({ ...doc, ...shardFieldOf(path, doc) });
