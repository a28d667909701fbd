import {
  type DocumentSnapshot,
  type Firestore,
  GrpcStatus,
  type PartialWithFieldValue,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';

import type { Doc, DocPath } from '@/domain/store/paths';
import { collectionName, type QuerySpec } from '@/domain/store/query';

import { withShard } from './shards';

export function toQuery<T extends Doc>(db: Firestore, spec: QuerySpec<T>): Query {
  const source: Query = spec.collectionGroup
    ? db.collectionGroup(collectionName(spec.from))
    : db.collection(spec.from.path);
  const selected = spec.select ? source.select(...spec.select) : source;
  const filtered = (spec.where ?? []).reduce((query, filter) => query.where(...filter), selected);
  const ordered = spec.orderBy ? filtered.orderBy(...spec.orderBy) : filtered;
  return (spec.thenBy ? ordered.orderBy(spec.thenBy) : ordered).limit(spec.limit);
}

/** A stored document without its shard. */
export function dataOf<T>(snapshot: DocumentSnapshot) {
  const { shard, ...doc } = snapshot.data()!;
  return doc as T;
}

export type Held<Paths> = {
  [Index in keyof Paths]: Paths[Index] extends DocPath<infer T> ? T | undefined : never;
};

/** Typed reads, inside a transaction if one is given. */
export function reader(db: Firestore, transaction?: Transaction) {
  /** One round trip for all. A missing document is undefined. */
  async function getAll<Paths extends DocPath<unknown>[]>(...paths: Paths) {
    const found = paths.length ? await (transaction ?? db).getAll(...paths.map((path) => db.doc(path))) : [];
    return found.map((snapshot) => (snapshot.exists ? dataOf(snapshot) : undefined)) as Held<Paths>;
  }

  return {
    getAll,
    get: async <T>(path: DocPath<T>) => (await getAll(path))[0] as T | undefined,
    async list<T extends Doc>(spec: QuerySpec<T>) {
      const query = toQuery(db, spec);
      const { docs } = await (transaction ? transaction.get(query) : query.get());
      return docs.map(dataOf<T>);
    },
    /** Costs one read for each thousand counted, up to the query's limit. */
    async count<T extends Doc>(spec: QuerySpec<T>) {
      const query = toQuery(db, spec).count();
      return (await (transaction ? transaction.get(query) : query.get())).data().count;
    },
  };
}

export type Reader = ReturnType<typeof reader>;

/** Every match, a limit's worth at a time. The cursor moves on past documents that the caller could not handle. */
export async function* pagesOf<T extends Doc>(db: Firestore, spec: QuerySpec<T>, after?: DocumentSnapshot) {
  const query = toQuery(db, spec);
  let { docs } = await (after ? query.startAfter(after) : query).get();
  while (docs.length > 0) {
    yield docs as QueryDocumentSnapshot<T>[];
    if (docs.length < spec.limit) return;
    ({ docs } = await query.startAfter(docs.at(-1)).get());
  }
}

/** Typed writes into a transaction or a batch. */
export function writer(db: Firestore, target: Transaction | WriteBatch) {
  // The two have the same writing methods, which TypeScript can't call through their union.
  const writes = target as WriteBatch;
  return {
    set: <T extends object>(path: DocPath<T>, data: NoInfer<T>) =>
      void writes.set(db.doc(path), withShard(db, path, data)),
    /** Merges nested maps, and creates the document if it is missing. */
    merge: <T extends object>(path: DocPath<T>, data: PartialWithFieldValue<NoInfer<T>> & object) =>
      void writes.set(db.doc(path), data as object, { merge: true }),
    /** Replaces the named fields of a document that must exist. */
    update: <T extends object>(path: DocPath<T>, data: PartialWithFieldValue<NoInfer<T>> & object) =>
      void writes.update(db.doc(path), data as object),
    remove: (path: DocPath<unknown>) => void writes.delete(db.doc(path)),
  };
}

export type Writer = ReturnType<typeof writer>;

export type Tx = Reader & Writer;

/** Every read comes before the first write, and `work` runs again when it meets another transaction. */
export const transact = <Result>(db: Firestore, work: (tx: Tx) => Promise<Result>) =>
  db.runTransaction((transaction) => work({ ...reader(db, transaction), ...writer(db, transaction) }));

/** For the catch of a `create` that is to happen once. */
export function ignoreExisting(error: { code?: unknown }) {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
}
