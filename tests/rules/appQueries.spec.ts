import { paths } from '@/domain/store/paths';
import { collectionName } from '@/domain/store/query';
import { declaredQueries, DUMMY } from '@/ops/declaredQueries';

import { ACCESS, allowedAmong, attemptsOn, expect, type Filter, test } from './cast';

/** It would find anyone's rule, so a device runs it on its cache alone. */
const CACHE_ONLY = 'rulesWithIds in domain/store/queries.ts';

test("the rules allow every query of the app, on a member's own items and groups", async ({
  sandbox,
  deviceOf,
}) => {
  // Wherever a builder has placed the dummy, it names this member, their group or their commitment.
  const id = String(DUMMY);
  await sandbox.set(paths.access.doc(id), { ...ACCESS.owner, id, groupIds: [id] });
  await sandbox.addCommitment({ id }, { id });
  const device = attemptsOn(deviceOf({ id }));
  const queries = Object.fromEntries(
    Object.entries(declaredQueries()).filter(([name]) => !/ in (functions|ops)\//.test(name)),
  );

  const allowed = await allowedAmong(queries, ({ from, collectionGroup, where = [] }) => {
    const filters = where.map(([field, operator, value]): Filter => {
      if (operator === 'in') return [field, operator, [...new Set((value as unknown[]).map(String))]];
      return [field, operator, value === DUMMY ? id : value];
    });
    return collectionGroup
      ? device.listGroup(collectionName(from), ...filters)
      : device.list(from.path, ...filters);
  });
  expect(allowed).not.toEqual([]);
  expect(allowed).toEqual(Object.keys(queries).filter((name) => name !== CACHE_ONLY));
});
