import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  collectionGroup,
  doc,
  documentId,
  type DocumentSnapshot,
  disableNetwork,
  enableNetwork,
  endAt,
  type FirestoreError,
  type FirestoreSettings,
  getDocFromServer,
  getDocsFromServer,
  initializeFirestore,
  limit,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  onSnapshot,
  orderBy,
  query,
  type QuerySnapshot,
  runTransaction,
  startAfter,
  where,
} from 'firebase/firestore';

import type { Doc } from '@/domain/paths';
import { collectionName, type QueryPage } from '@/domain/query';
import { Refusal } from '@/domain/refusals';
import type { Database } from '@/shared/sync/remote';

type Snapshot = DocumentSnapshot | QuerySnapshot;

const docsOf = <T>(snapshot: Snapshot) =>
  ('docs' in snapshot ? snapshot.docs : [snapshot]).flatMap(
    (found) => (found.data() as T | undefined) ?? [],
  ) as T[];

const denialAsRefusal = (error: FirestoreError) =>
  error.code === 'permission-denied' ? new Refusal('not-allowed') : error;

/** The one module that imports Firestore, which keeps it out of the first download. */
export function createDatabase(app: FirebaseApp, settings: FirestoreSettings = {}): Database {
  // By default the SDK would keep up to 40 MB of documents that nobody listens to any more.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const db = initializeFirestore(app, { ...settings, localCache });

  const toQuery = <T extends Doc>(page: QueryPage<T>) =>
    query(
      page.everywhere ? collectionGroup(db, collectionName(page.from)) : collection(db, page.from.path),
      ...(page.where ?? []).map((filter) => where(...filter)),
      ...(page.orderBy ? [orderBy(...page.orderBy), orderBy(documentId(), page.orderBy[1])] : []),
      ...(page.after ? [startAfter(...page.after)] : []),
      ...(page.through ? [endAt(...page.through)] : []),
      limit(page.limit),
    );

  // A plain write would wait in the SDK's own queue while offline, and be sent out of turn.
  const transact: Database['write'] = (path, decide) =>
    runTransaction(
      db,
      async (transaction) => {
        const ref = doc(db, path);
        const change = await decide((await transaction.get(ref)).data() as never);
        if (change === 'delete') transaction.delete(ref);
        else if (change && 'set' in change) transaction.set(ref, change.set);
        else if (change) transaction.update(ref, change.update as object);
      },
      { maxAttempts: 1 },
    ).catch((error: FirestoreError) => Promise.reject(denialAsRefusal(error)));

  return {
    listen(target, { onDocs, onBehind, onError }) {
      const options = { includeMetadataChanges: true };
      const observer = {
        // The SDK's own cache starts empty, so what comes from it says nothing about the server.
        next: (snapshot: Snapshot) => (snapshot.metadata.fromCache ? onBehind() : onDocs(docsOf(snapshot))),
        error: (error: FirestoreError) => onError(denialAsRefusal(error)),
      };
      return typeof target === 'string'
        ? onSnapshot(doc(db, target), options, observer)
        : onSnapshot(toQuery(target), options, observer);
    },

    read: async (target) =>
      docsOf(
        await (typeof target === 'string'
          ? getDocFromServer(doc(db, target))
          : getDocsFromServer(toQuery(target))),
      ),

    // The rules also deny a write that has lost a race, say with its own copy. A second look tells which it was.
    write: (path, decide) =>
      transact(path, decide).catch((error: unknown) =>
        error instanceof Refusal ? transact(path, decide) : Promise.reject(error),
      ),

    async reconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
