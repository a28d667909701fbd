import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { removeReaction } from '@/domain/actions/react';
import { removeComment } from '@/domain/actions/uncomment';
import type { ChangeSet } from '@/domain/store/changeSet';
import { type Doc, paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import type { ServerContext } from '../../platform/context';
import { runChangeSet } from '../../platform/runChangeSet';
import { pagesOf, transact } from '../../platform/store';
import * as own from '../accounts/queries';
import { removeFromResult } from '../challenges/results';
import { removePhoto } from '../photos/loosePhotos';
import { decisionsAbout } from '../safety/queries';
import {
  blockersOf,
  commitmentsJoinedBy,
  commitmentsNudgedBy,
  everythingIn,
  noticesAboutPostsOf,
  mailMentioning,
  noticesCausedBy,
  PURGE_PAGE,
  reportsMentioning,
} from './queries';

type Clear = (doc: QueryDocumentSnapshot) => Promise<unknown>;

const remove: Clear = ({ ref }) => ref.delete();

async function* clearMatches<T extends Doc>(db: Firestore, spec: QuerySpec<T>, clear = remove) {
  for await (const page of pagesOf(db, { ...spec, limit: PURGE_PAGE })) {
    await Promise.all(page.map(clear));
    yield page.length;
  }
}

/** Takes comments or reactions out of their posts' tallies as well. */
async function* clearFromThreads<T extends Doc>(
  db: Firestore,
  spec: QuerySpec<T>,
  clear: (docs: ChangeSet, commitmentId: string, id: string) => void,
) {
  for await (const page of pagesOf(db, { ...spec, limit: PURGE_PAGE })) {
    await transact(db, (tx) =>
      runChangeSet(tx, (docs) => page.forEach(({ id, ref }) => clear(docs, ref.parent.parent!.id, id))),
    );
    yield page.length;
  }
}

async function* clearBeneath(parent: DocumentReference) {
  for (const { path } of await parent.listCollections()) {
    yield* clearMatches(parent.firestore, everythingIn(path));
  }
}

/** The thread goes first: without its commitment, nothing would lead to it after a crash. */
const removeWithThread: Clear = async ({ ref }) => {
  const pages = clearBeneath(ref);
  while (!(await pages.next()).done);
  await ref.delete();
};

/**
 * Clears away an account's history and its marks on others' documents, and yields the size of each page.
 * What is cleared no longer matches, so starting over goes on from where the last attempt stopped.
 */
export async function* clearTraces(ctx: ServerContext, uid: string) {
  const { db } = ctx;
  const unlistFrom =
    (field: string): Clear =>
    ({ ref }) =>
      ref.update({ [field]: FieldValue.arrayRemove(uid) });

  yield* clearMatches(db, own.linksOf(uid));
  yield* clearMatches(db, noticesCausedBy(uid));
  yield* clearMatches(db, noticesAboutPostsOf(uid));
  yield* clearFromThreads(db, own.commentsOf(uid), removeComment);
  yield* clearFromThreads(db, own.reactionsOf(uid), removeReaction);
  yield* clearMatches(db, own.mutesOf(uid));
  yield* clearMatches(db, commitmentsNudgedBy(uid), unlistFrom('nudgerIds'));
  yield* clearMatches(db, commitmentsJoinedBy(uid), unlistFrom('joinerIds'));
  yield* clearMatches(db, blockersOf(uid), unlistFrom('blockedIds'));
  yield* clearMatches(db, own.commitmentsOf(uid), removeWithThread);
  yield* clearMatches(db, own.photosOf(uid), ({ id }) => removePhoto(ctx, id));
  yield* clearMatches(db, own.standingsOf(uid));
  yield* clearMatches(db, own.resultsOf(uid), ({ ref }) => removeFromResult(ctx, ref.path, uid));
  yield* clearMatches(db, own.trackRecordsOf(uid));
  yield* clearMatches(db, own.focusSessionsOf(uid));
  yield* clearMatches(db, own.streakDaysOf(uid));
  yield* clearMatches(db, reportsMentioning(uid));
  yield* clearMatches(db, mailMentioning(uid));
  yield* clearMatches(db, decisionsAbout(uid));
  yield* clearBeneath(db.doc(paths.accounts.doc(uid)));
}
