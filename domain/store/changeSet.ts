import type { LedgerEntry } from '../streaks/ledger';
import type { Collection, Doc, DocPath } from './paths';
import { collectionName, type QuerySpec, selectLocally } from './query';

/** Stored documents. The server has them all; a device has those in its cache. */
export type Documents = {
  get<T>(path: DocPath<T>): T | undefined;
  list<T extends Doc>(spec: QuerySpec<T>): T[];
};

/** Documents by path. Null is one that was removed. */
export type Changes = ReadonlyMap<string, Doc | null>;

/** A collection's documents with the changes to that collection laid over them, in no order. */
export function withChanges<T extends Doc>(
  docs: T[],
  changes: Changes,
  { from, collectionGroup }: { from: Collection<T>; collectionGroup?: true },
): T[] {
  const byId = new Map(docs.map((doc) => [doc.id, doc]));
  for (const [path, doc] of changes) {
    const slash = path.lastIndexOf('/');
    const parent = { path: path.slice(0, slash) };
    const belongs = collectionGroup
      ? collectionName(parent) === collectionName(from)
      : parent.path === from.path;
    if (belongs && doc) byId.set(doc.id, doc as T);
    else if (belongs) byId.delete(path.slice(slash + 1));
  }
  return [...byId.values()];
}

/** Collects changes to documents and leaves the documents alone. Its reads see its own writes. */
export function createChangeSet(base: Documents) {
  const changes = new Map<string, Doc | null>();
  const ledgerEntries: LedgerEntry[] = [];

  const get = <T>(path: DocPath<T>) =>
    changes.has(path) ? ((changes.get(path) ?? undefined) as T | undefined) : base.get(path);

  return {
    changes,
    ledgerEntries,
    get,
    list: <T extends Doc>(spec: QuerySpec<T>) =>
      selectLocally(withChanges(base.list(spec), changes, spec), [spec]).slice(0, spec.limit),
    set: <T extends Doc>(path: DocPath<T>, doc: NoInfer<T>) => void changes.set(path, doc),
    /** Does nothing if the document is missing. */
    update<T extends Doc>(path: DocPath<T>, fields: Partial<NoInfer<T>>) {
      const doc = get(path);
      if (doc) changes.set(path, { ...doc, ...fields });
    },
    remove: (path: DocPath<unknown>) => void changes.set(path, null),
    /** The ledger is added to without being read. */
    addToLedger: (entry: LedgerEntry) => void ledgerEntries.push(entry),
  };
}

export type ChangeSet = ReturnType<typeof createChangeSet>;

export function mergeChangeSet(target: ChangeSet, { changes, ledgerEntries }: ChangeSet) {
  changes.forEach((doc, path) => target.changes.set(path, doc));
  target.ledgerEntries.push(...ledgerEntries);
}
