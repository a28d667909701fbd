import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { Doc, DocPath } from '@/domain/paths';
import { collectionName, type QuerySpec } from '@/domain/query';

export function toQuery<T extends Doc>(db: Firestore, spec: QuerySpec<T>): Query {
  const source: Query = spec.everywhere
    ? db.collectionGroup(collectionName(spec.from))
    : db.collection(spec.from.path);
  const filtered = (spec.where ?? []).reduce((query, filter) => query.where(...filter), source);
  return (spec.orderBy ? filtered.orderBy(...spec.orderBy) : filtered).limit(spec.limit);
}

type Held<Paths> = { [Index in keyof Paths]: Paths[Index] extends DocPath<infer T> ? T | undefined : never };

/** Typed reads, inside a transaction if one is given. */
export function reader(db: Firestore, transaction?: Transaction) {
  /** One round trip for all. A missing document is undefined. */
  async function getAll<Paths extends DocPath<unknown>[]>(...paths: Paths) {
    const found = paths.length ? await (transaction ?? db).getAll(...paths.map((path) => db.doc(path))) : [];
    return found.map((snapshot) => snapshot.data()) as Held<Paths>;
  }

  return {
    getAll,
    get: async <T>(path: DocPath<T>) => (await getAll(path))[0] as T | undefined,
    async list<T extends Doc>(spec: QuerySpec<T>) {
      const query = toQuery(db, spec);
      const { docs } = await (transaction ? transaction.get(query) : query.get());
      return docs.map((snapshot) => snapshot.data() as T);
    },
    /** Costs one read for each thousand counted, up to the query's limit. */
    async count<T extends Doc>(spec: QuerySpec<T>) {
      const query = toQuery(db, spec).count();
      return (await (transaction ? transaction.get(query) : query.get())).data().count;
    },
  };
}

export type Reader = ReturnType<typeof reader>;
