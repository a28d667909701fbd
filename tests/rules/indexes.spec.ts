import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { fromRoot } from '@/dev/stack/paths';
import { collectionAt } from '@/domain/store/paths';
import deployed from '@/firestore.indexes.json';
import {
  type AnyQuery,
  buildsQueries,
  declaredQueries,
  describesLists,
  sourceFiles,
} from '@/ops/declaredQueries';

import { planIndexes } from './indexes/planIndexes';

function planFor(query: Partial<AnyQuery>) {
  const plan = planIndexes({ sample: { from: collectionAt('groups/g/things'), limit: 1, ...query } });
  return {
    indexes: plan.indexes,
    fieldOverrides: plan.fieldOverrides.filter(({ collectionGroup }) => collectionGroup === 'things'),
  };
}

test('firestore.indexes.json holds exactly the indexes that the queries need', () => {
  expect(deployed, 'Run `npm run indexes`.').toEqual(planIndexes(declaredQueries()));
});

test('every query is built in a file named queries.ts', () => {
  const withStrayQueries = sourceFiles()
    .filter((file) => !buildsQueries(file) && !describesLists(file))
    .filter((file) =>
      /\b(where: \[|orderBy: \[|collectionGroup: true)/.test(readFileSync(fromRoot(file), 'utf8')),
    );
  expect(withStrayQueries).toEqual([]);
});

test('a query on one field of one collection needs no entry', () => {
  const nothing = { indexes: [], fieldOverrides: [] };
  expect(planFor({})).toEqual(nothing);
  expect(planFor({ where: [['ownerId', 'in', []]] })).toEqual(nothing);
  expect(planFor({ where: [['at', '<=', 1]], orderBy: ['at', 'desc'] })).toEqual(nothing);
});

test('a composite index has the matched fields first and the ordered one last', () => {
  const where: AnyQuery['where'] = [
    ['at', '>', 1],
    ['tags', 'array-contains', 'a'],
    ['ownerId', 'in', []],
  ];
  const indexEnding = (order: string) => ({
    collectionGroup: 'things',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'ownerId', order: 'ASCENDING' },
      { fieldPath: 'tags', arrayConfig: 'CONTAINS' },
      { fieldPath: 'at', order },
    ],
  });
  expect(planFor({ where, orderBy: ['at', 'desc'] }).indexes).toEqual([indexEnding('DESCENDING')]);
  expect(planFor({ where }).indexes).toEqual([indexEnding('ASCENDING')]);
  expect(planFor({ where, collectionGroup: true }).indexes).toEqual([
    { ...indexEnding('ASCENDING'), queryScope: 'COLLECTION_GROUP' },
  ]);
});

test('a field that is searched across collections keeps its automatic indexes too', () => {
  expect(planFor({ collectionGroup: true, where: [['userId', '==', 'a']] }).fieldOverrides).toEqual([
    {
      collectionGroup: 'things',
      fieldPath: 'userId',
      indexes: [
        { order: 'ASCENDING', queryScope: 'COLLECTION' },
        { order: 'DESCENDING', queryScope: 'COLLECTION' },
        { arrayConfig: 'CONTAINS', queryScope: 'COLLECTION' },
        { order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' },
      ],
    },
  ]);
});

test('a query that no index could serve is named', () => {
  const from = collectionAt('accounts/a/ledger') as AnyQuery['from'];
  expect(() => planFor({ from, where: [['days.2027-01-01', '==', 1]] })).toThrow(/sample uses days.*exempt/);
  expect(() => planFor({ where: [['at', '>', 1]], orderBy: ['name', 'asc'] })).toThrow('not ordered by');
});

test("no index that the jobs read of a member's documents begins with a time", () => {
  const sharded = deployed.indexes.filter(({ fields }) =>
    fields.some(({ fieldPath }) => fieldPath === 'shard'),
  );
  expect(new Set(sharded.map(({ collectionGroup }) => collectionGroup))).toEqual(
    new Set(['accounts', 'commitments', 'inbox', 'streaks']),
  );
  for (const { collectionGroup, queryScope, fields } of sharded) {
    expect(fields[0]!.fieldPath).toBe('shard');
    const time = fields.find(({ fieldPath }) => /At$|^deadline$/.test(fieldPath))!.fieldPath;
    const own = deployed.fieldOverrides.find(
      (one) => one.collectionGroup === collectionGroup && one.fieldPath === time,
    );
    // Without an override a field is indexed within its collection, and not across collections.
    expect(own?.indexes, time).toEqual(queryScope === 'COLLECTION' ? [] : undefined);
  }
});
