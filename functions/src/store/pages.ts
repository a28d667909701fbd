import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Doc } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

import { toQuery } from './reader';

/** Every match, a limit's worth at a time. The cursor moves on past documents that the caller could not handle. */
export async function* pagesOf<T extends Doc>(db: Firestore, spec: QuerySpec<T>) {
  const query = toQuery(db, spec);
  let { docs } = await query.get();
  while (docs.length > 0) {
    yield docs as QueryDocumentSnapshot<T>[];
    if (docs.length < spec.limit) return;
    ({ docs } = await query.startAfter(docs.at(-1)).get());
  }
}
