import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { type ChangeSet, createChangeSet, type Documents } from '@/domain/store/changeSet';
import { type Doc, type DocPath, paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import type { LedgerEntry } from '@/domain/streaks/ledger';

import type { Reader, Tx, Writer } from './store';

/** A completion is also counted in its streak day. */
export function addToLedger(write: Writer, { memberId, date, figure, amount }: LedgerEntry) {
  const added = FieldValue.increment(amount);
  const year = date.slice(0, 4);
  write.merge(paths.ledger(memberId).doc(year), { id: year, days: { [date]: { [figure]: added } } });
  if (figure !== 'done') return;
  const id = `${memberId}_${date}`;
  write.merge(paths.streakDays.doc(id), { id, userId: memberId, date, completions: added });
}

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
      // A list may be wanted only because a document seemed to be missing. If not, the next run asks again.
      if (wantedDocs.size > 0) wantedLists.clear();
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
 * Runs a pure function of the documents in a transaction, and stores its changes. A run that asked for
 * something unfetched is thrown away and repeated, so the function need not say what it reads.
 * It makes its transaction's last read.
 */
export async function runChangeSet<Result>(
  tx: Tx,
  work: (docs: ChangeSet, committed: Documents) => Result,
  firstReads: string[] = [],
) {
  const snapshot = openSnapshot(tx);
  firstReads.forEach(snapshot.get);

  async function run(): Promise<{ changeSet: ChangeSet; result: Result }> {
    await snapshot.fetchWanted();
    const changeSet = createChangeSet(snapshot);
    try {
      const result = work(changeSet, snapshot);
      if (!snapshot.lacksAny()) return { changeSet, result };
    } catch (error) {
      if (!snapshot.lacksAny()) throw error;
    }
    return run();
  }

  const { changeSet, result } = await run();
  for (const [path, doc] of changeSet.changes) {
    if (snapshot.holds(path, doc)) continue;
    if (doc) tx.set<Doc>(path, doc);
    else tx.remove(path);
  }
  for (const entry of changeSet.ledgerEntries) addToLedger(tx, entry);
  return { result, changes: changeSet.changes };
}
