import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  type Firestore,
  type FirestoreError,
  getDoc,
  getDocs,
  type Query,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { type Access, newAccess } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';

import { test as base } from '../support/server';

export { expect } from '../support/server';

export const GROUP_ID = '99999999-9999-4999-8999-999999999999';

const accessOf = (id: string, fields?: Partial<Access>): Access => ({ ...newAccess(id), ...fields });

/** Each is named for what they are to the owner, and their name is their id. */
export const ACCESS = {
  owner: accessOf('owner', { peerIds: ['peer'], groupIds: [GROUP_ID] }),
  peer: accessOf('peer', { peerIds: ['owner'] }),
  pendingPeer: accessOf('pendingPeer'),
  removedPeer: accessOf('removedPeer', { peerIds: ['peer'] }),
  stranger: accessOf('stranger', { groupIds: ['another-group'] }),
  creator: accessOf('creator', { groupIds: [GROUP_ID] }),
  groupMate: accessOf('groupMate', { groupIds: [GROUP_ID] }),
  invited: accessOf('invited', { peerIds: ['creator'] }),
  removedMember: accessOf('removedMember', { peerIds: ['creator'] }),
  // The purge has yet to take their peer and their seat.
  deleted: accessOf('deleted', { active: false, peerIds: ['owner'], groupIds: [GROUP_ID] }),
};

export type Role = keyof typeof ACCESS | 'newcomer' | 'signedOut';

const ROLES = [...Object.keys(ACCESS), 'newcomer', 'signedOut'] as Role[];

/** Any failure but a denial is the test's own, and is thrown. */
const isAllowed = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    (error: FirestoreError) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

export type Filter = Parameters<typeof where>;

const isListed = (source: Query, filters: Filter[]) =>
  isAllowed(getDocs(query(source, ...filters.map((filter) => where(...filter)))));

/** Each attempt says whether the rules allowed it. */
export const attemptsOn = (db: Firestore) => ({
  get: (path: string) => isAllowed(getDoc(doc(db, path))),
  set: (path: string, data: object) => isAllowed(setDoc(doc(db, path), data)),
  update: (path: string, fields: object) => isAllowed(updateDoc(doc(db, path), fields)),
  delete: (path: string) => isAllowed(deleteDoc(doc(db, path))),
  list: (path: string, ...filters: Filter[]) => isListed(collection(db, path), filters),
  listGroup: (name: string, ...filters: Filter[]) => isListed(collectionGroup(db, name), filters),
});

export type Attempts = ReturnType<typeof attemptsOn>;

/** The names of the cases that the rules allow, tried in turn. */
export async function allowedAmong<Case>(
  cases: Record<string, Case>,
  attempt: (value: Case, name: string) => Promise<boolean>,
) {
  const allowed: string[] = [];
  for (const [name, value] of Object.entries(cases)) {
    if (await attempt(value, name)) allowed.push(name);
  }
  return allowed;
}

export const test = base.extend<{ as: Record<Role, Attempts> }>({
  as: async ({ sandbox, deviceOf }, use) => {
    await Promise.all(
      Object.values(ACCESS).map((access) => sandbox.set(paths.access.doc(access.id), access)),
    );
    const devices = ROLES.map((id) => [id, attemptsOn(deviceOf(id === 'signedOut' ? null : { id }))]);
    await use(Object.fromEntries(devices));
  },
});
