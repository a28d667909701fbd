import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  documentId,
  type DocumentSnapshot,
  enableNetwork,
  endAt,
  type FirestoreError,
  type FirestoreSettings,
  getCountFromServer,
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

import { Refusal } from '@/domain/input/refusals';
import type { Doc } from '@/domain/store/paths';
import { collectionName, type QueryPage } from '@/domain/store/query';

import { rejectAsUnanswered, RequestError } from '../failures';
import type { Database } from './remote';

type Snapshot = DocumentSnapshot | QuerySnapshot;

const docsOf = <T>(snapshot: Snapshot) =>
  ('docs' in snapshot ? snapshot.docs : [snapshot]).flatMap(
    (found) => (found.data() as T | undefined) ?? [],
  ) as T[];

function asKnownFailure(error: FirestoreError) {
  if (error.code === 'permission-denied') return new Refusal('not-allowed');
  return error.code === 'unavailable' ? new RequestError(undefined, { cause: error }) : error;
}

/** The one module that imports Firestore, which keeps it out of the first download. */
export function createDatabase(app: FirebaseApp, settings: FirestoreSettings = {}): Database {
  // By default the SDK would keep up to 40 MB of documents that nobody listens to any more.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const db = initializeFirestore(app, { ...settings, localCache });

  const toQuery = <T extends Doc>(page: QueryPage<T>) =>
    query(
      page.collectionGroup ? collectionGroup(db, collectionName(page.from)) : collection(db, page.from.path),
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
        error: (error: FirestoreError) => onError(asKnownFailure(error)),
      };
      return typeof target === 'string'
        ? onSnapshot(doc(db, target), options, observer)
        : onSnapshot(toQuery(target), options, observer);
    },

    read: async (target) =>
      docsOf(
        await (
          typeof target === 'string' ? getDocFromServer(doc(db, target)) : getDocsFromServer(toQuery(target))
        ).catch((error: FirestoreError) => Promise.reject(asKnownFailure(error))),
      ),

    count: (page) =>
      getCountFromServer(toQuery(page)).then(
        (counted) => counted.data().count,
        // It is a plain request, which a dead line fails as 'unknown'.
        (error: FirestoreError) =>
          error.code === 'unknown' ? rejectAsUnanswered(error) : Promise.reject(asKnownFailure(error)),
      ),

    async reconnect() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}
