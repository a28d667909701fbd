import { paths } from './paths';
import { collectionName, inChunks } from './query';

test('ids are split into filters of at most 30, and no ids into none', () => {
  const ids = Array.from({ length: 61 }, (_, index) => `peer${index}`);
  expect(inChunks(ids).map(({ length }) => length)).toEqual([30, 30, 1]);
  expect(inChunks(ids).flat()).toEqual(ids);
  expect(inChunks([])).toEqual([]);
});

test("routines and groups' rules lie apart, under one name that a single query finds", () => {
  const collections = [
    paths.recurring({ holderId: 'ann', groupId: null }),
    paths.recurring({ holderId: 'club', groupId: 'club' }),
  ];
  expect(collections.map(({ path }) => path)).toEqual(['accounts/ann/recurring', 'groups/club/recurring']);
  expect(collections.map(collectionName)).toEqual(['recurring', 'recurring']);
});
