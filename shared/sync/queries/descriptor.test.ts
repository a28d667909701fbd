import { paths } from '@/domain/store/paths';
import { selectLocally } from '@/domain/store/query';
import { descriptors, sampleArgument, sampleViewer } from '@/ops/declaredQueries';
import { sampleCommitment } from '@/tests/support/domainSamples';

import { commentsList } from './posts';

const viewer = sampleViewer('me');
const listsFor = (id: string) =>
  Object.entries(descriptors()).map(([name, describe]) => ({
    name,
    ...describe(viewer, sampleArgument(name, id)),
  }));

test('one key means one query', () => {
  const [lists, others] = [listsFor('1'), listsFor('2')];
  expect(new Set(lists.map(({ key }) => key)).size).toBe(lists.length);

  const withTwoQueries = lists.filter(({ key, queries }) =>
    others.some((other) => other.key === key && JSON.stringify(other.queries) !== JSON.stringify(queries)),
  );
  // Its argument follows from the recent sessions, of which there is one list.
  expect(withTwoQueries.map(({ name }) => name)).toEqual(['recentLinksList']);
});

test("a peer's open commitment, and its thread, never reach the disk", () => {
  const open = sampleCommitment({ id: '1', ownerId: '1' });
  const showing = listsFor('1').filter(
    ({ queries }) =>
      queries[0]?.from.path === paths.commitments.path && selectLocally([open], queries).length > 0,
  );
  expect(showing).not.toEqual([]);
  expect([...showing, commentsList(viewer, open)].filter(({ keep }) => keep)).toEqual([]);
});

test('the queries of a list share one order, so that they can be merged', () => {
  for (const { name, queries } of listsFor('1')) {
    expect([name, new Set(queries.map(({ orderBy }) => String(orderBy))).size]).toEqual([name, 1]);
  }
});
