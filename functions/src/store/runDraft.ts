import { isDeepStrictEqual } from 'node:util';

import { createDraft, type Documents, type Draft } from '@/domain/draft';
import type { Doc, DocPath } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

import { addToLedger } from './ledger';
import type { Reader } from './reader';
import type { Tx } from './transact';

/** The documents that have been fetched so far. It answers "none" for any other, and notes that it was asked. */
function openSnapshot(read: Reader) {
  const docs = new Map<string, unknown>();
  const lists = new Map<string, Doc[]>();
  const wantedDocs = new Set<string>();
  const wantedLists = new Map<string, QuerySpec<Doc>>();

  async function fetchDocs(wanted: string[]) {
    const found = await read.getAll(...wanted);
    wanted.forEach((path, index) => docs.set(path, found[index]));
  }

  return {
    get<T>(path: DocPath<T>) {
      if (!docs.has(path)) wantedDocs.add(path);
      return docs.get(path) as T | undefined;
    },
    list<T extends Doc>(spec: QuerySpec<T>) {
      const key = JSON.stringify(spec);
      if (!lists.has(key)) wantedLists.set(key, spec as QuerySpec<Doc>);
      return (lists.get(key) ?? []) as T[];
    },
    holds: (path: string, doc: Doc | null) =>
      docs.has(path) && isDeepStrictEqual(docs.get(path) ?? null, doc),
    lacksAny: () => wantedDocs.size + wantedLists.size > 0,
    async fetchWanted() {
      await Promise.all([
        fetchDocs([...wantedDocs]),
        ...[...wantedLists].map(async ([key, spec]) => lists.set(key, await read.list(spec))),
      ]);
      wantedDocs.clear();
      wantedLists.clear();
    },
  };
}

/**
 * Runs a pure function of the documents in a transaction, and stores its draft. A run that asked for
 * something unfetched is thrown away and repeated, so the function need not say what it reads.
 * It makes its transaction's last read.
 */
export async function runDraft<Result>(
  tx: Tx,
  work: (docs: Draft, held: Documents) => Result,
  firstReads: string[] = [],
) {
  const snapshot = openSnapshot(tx);
  firstReads.forEach(snapshot.get);

  async function run(): Promise<{ draft: Draft; result: Result }> {
    await snapshot.fetchWanted();
    const draft = createDraft(snapshot);
    try {
      const result = work(draft, snapshot);
      if (!snapshot.lacksAny()) return { draft, result };
    } catch (error) {
      if (!snapshot.lacksAny()) throw error;
    }
    return run();
  }

  const { draft, result } = await run();
  for (const [path, doc] of draft.changes) {
    if (snapshot.holds(path, doc)) continue;
    if (doc) tx.set<Doc>(path, doc);
    else tx.remove(path);
  }
  for (const entry of draft.ledgerEntries) addToLedger(tx, entry);
  return { result, changes: draft.changes };
}
