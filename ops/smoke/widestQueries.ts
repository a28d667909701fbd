import type { Firestore } from 'firebase-admin/firestore';

import { MAX_GROUPS, MAX_PEERS } from '@/domain/input/limits';
import { collectionAt, paths } from '@/domain/store/paths';
import type { Cursor } from '@/domain/store/query';
import { reader } from '@/functions/src/platform/store';

import {
  type AnyQuery,
  builtQueries,
  DUMMY,
  listQueries,
  sampleIds,
  samplePost,
  sampleViewer,
} from '../declaredQueries';
import type { Device } from './device';

// The emulator needs no index and allows more filters, so only a real project can tell whether these run.

const LONGEST_IN_FILTER = 30;

/** Makes a built query fit to run, with every list that its caller gives at full length. */
const widened = (query: AnyQuery): AnyQuery => ({
  ...query,
  from: collectionAt(String(query.from.path)),
  where: query.where?.map(([field, operator, value = DUMMY]) => {
    const isGivenList = operator === 'in' && (value === DUMMY || (value as unknown[]).includes(DUMMY));
    // A query by ids has room for a document for each.
    const length = field === 'id' ? query.limit : LONGEST_IN_FILTER;
    return [field, operator, isGivenList ? sampleIds('1', length) : value];
  }),
});

/** A page from the middle of a list also has two cursors. */
function asMiddlePage(query: AnyQuery) {
  if (!query.orderBy) return query;
  const ends: Cursor[] = [
    [1, 'a'],
    [2, 'b'],
  ];
  const [after, through] = query.orderBy[1] === 'asc' ? ends : ends.reverse();
  return { ...query, after, through };
}

/** Names every query that fails, so that all missing indexes show at once. */
async function runEach(queries: Record<string, AnyQuery>, run: (query: AnyQuery) => Promise<unknown>) {
  const failures: string[] = [];
  for (const [name, query] of Object.entries(queries)) {
    await run(query).catch((error: Error) => failures.push(`${name}: ${error.message}`));
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

export const runServerQueries = (db: Firestore) =>
  runEach(builtQueries(), (query) => reader(db).list({ ...widened(query), limit: 1 }));

/** Under the security rules, for a new member who is lent the most peers and groups that anyone can have. */
export async function runAppQueries(db: Firestore, { id, database }: Device) {
  const viewer = sampleViewer(id);
  const lent = { peerIds: sampleIds(id, MAX_PEERS), groupIds: sampleIds(id, MAX_GROUPS) };
  const [access, post] = [db.doc(paths.access.doc(id)), db.doc(paths.commitments.doc(id))];

  await db.batch().update(access, lent).set(post, samplePost(id)).commit();
  try {
    const queries = listQueries({ ...viewer, access: { ...viewer.access, ...lent } });
    await runEach(queries, (query) => database.read({ ...asMiddlePage(query), limit: 1 }));
  } finally {
    await db.batch().update(access, { peerIds: [], groupIds: [] }).delete(post).commit();
  }
}
