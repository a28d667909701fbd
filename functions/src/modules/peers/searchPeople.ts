import type { Profile } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';

import type { Handler } from '../../platform/module';
import { pagesOf, reader } from '../../platform/store';
import { canReach } from './pair';
import { handlesBetween } from './queries';

const MAX_RESULTS = 10;

export const searchPeople: Handler<'searchPeople'> = async ({ db, uid, access }, { prefix }) => {
  const found: Profile[] = [];
  // "~" sorts after every character of a handle.
  for await (const page of pagesOf(db, handlesBetween(prefix, `${prefix}~`))) {
    const others = page.map((snapshot) => snapshot.data()).filter(({ id }) => id !== uid);
    const theirAccess = await reader(db).getAll(...others.map(({ id }) => paths.access.doc(id)));
    found.push(...others.filter((_, index) => canReach(access, theirAccess[index])));
    if (found.length >= MAX_RESULTS) break;
  }
  return found.slice(0, MAX_RESULTS);
};
