import type { Firestore } from 'firebase-admin/firestore';

import type { DocPath } from '@/domain/store/paths';

import { withShard } from './shards';
import { type Held, reader, type Tx, writer } from './store';
import type { Found } from './updateAsFound';

type Presumed<T> = {
  /** Taken to be unchanged. The work must update each. */
  found: Found<T>[];
  /** Taken to be missing. The work must set each that it asks for. */
  isNew?(path: string): boolean;
};

/**
 * A transaction that spares the reads of what a job already knows, and has its writes check that instead.
 * It rejects, with nothing written, if anything presumed is untrue or unchecked. Use a plain one then.
 */
export function transactAsFound<T>(
  db: Firestore,
  { found, isNew }: Presumed<T>,
  work: (tx: Tx) => Promise<void>,
) {
  const byPath = new Map(found.map((one) => [one.ref.path, one]));
  const isPresumed = (path: string) => byPath.has(path) || isNew?.(path);

  return db.runTransaction(async (transaction) => {
    const plain = { ...reader(db, transaction), ...writer(db, transaction) };
    const unchecked = new Set(byPath.keys());

    async function getAll<Paths extends DocPath<unknown>[]>(...paths: Paths) {
      paths.filter(isPresumed).forEach((path) => unchecked.add(path));
      const read = (await plain.getAll(...paths.filter((path) => !isPresumed(path)))).values();
      return paths.map((path) =>
        isPresumed(path) ? byPath.get(path)?.data() : read.next().value,
      ) as Held<Paths>;
    }

    await work({
      ...plain,
      getAll,
      get: (async (path) => (await getAll(path))[0]) as Tx['get'],
      set(path, data) {
        if (byPath.has(path) || !unchecked.delete(path)) return plain.set(path, data);
        transaction.create(db.doc(path), withShard(db, path, data));
      },
      update(path, data) {
        const { ref, updateTime } = byPath.get(path) ?? {};
        if (!ref || !unchecked.delete(path)) return plain.update(path, data);
        transaction.update(ref, data as object, { lastUpdateTime: updateTime });
      },
    });
    if (unchecked.size > 0) throw new Error('The work relied on a document that it did not write.');
  });
}
