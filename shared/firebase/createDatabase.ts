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

    async reconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
