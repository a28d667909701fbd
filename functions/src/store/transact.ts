import type { Firestore, PartialWithFieldValue, Transaction, WriteBatch } from 'firebase-admin/firestore';

import type { DocPath } from '@/domain/paths';

import { type Reader, reader } from './reader';

/** Typed writes into a transaction or a batch. */
export function writer(db: Firestore, target: Transaction | WriteBatch) {
  // The two have the same writing methods, which TypeScript can't call through their union.
  const writes = target as WriteBatch;
  return {
    set: <T extends object>(path: DocPath<T>, data: NoInfer<T>) => void writes.set(db.doc(path), data),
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
