import { collectionName } from '@/domain/store/query';
import type { AnyQuery } from '@/ops/declaredQueries';

import { EXEMPT_FIELDS, isExempt, TTL_FIELDS } from './exemptions';

type Mode = { order: 'ASCENDING' | 'DESCENDING' } | { arrayConfig: 'CONTAINS' };

type Index = {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: ({ fieldPath: string } & Mode)[];
};

const MODES = {
  asc: { order: 'ASCENDING' },
  desc: { order: 'DESCENDING' },
  contains: { arrayConfig: 'CONTAINS' },
} as const;

/** What Firestore keeps for every field by itself. An override replaces them, so it has to repeat them. */
const AUTOMATIC = Object.values(MODES).map((mode) => ({ ...mode, queryScope: 'COLLECTION' }));

/** Without repeats, and in an order that does not depend on the order of the source. */
const settled = <T>(items: T[]): T[] =>
  [...new Set(items.map((item) => JSON.stringify(item)))].sort().map((item) => JSON.parse(item));

/** The index that answers a query in one scan: the fields that it matches, then the one that it walks. */
function indexFor(name: string, query: AnyQuery): Index {
  const { from, collectionGroup: isGroup, where = [], orderBy, thenBy } = query;
  const ranged = where.filter(([, operator]) => /[<>]/.test(operator)).map(([field]) => field);
  const [walked, direction] = orderBy ?? ([ranged[0], 'asc'] as const);
  if (ranged.some((field) => field !== walked)) {
    throw new Error(`${name} has a range on a field that it is not ordered by.`);
  }

  const matched = where
    .filter(([field]) => field !== walked)
    .map(([fieldPath, operator]) => ({
      fieldPath,
      ...MODES[operator === 'array-contains' ? 'contains' : 'asc'],
    }));
  const fields = [
    ...settled(matched),
    ...(walked ? [{ fieldPath: walked, ...MODES[direction] }] : []),
    ...(thenBy ? [{ fieldPath: thenBy, ...MODES.asc }] : []),
  ];

  const collectionGroup = collectionName(from);
  // An exemption leaves composite indexes alone.
  const exempt = fields.length === 1 && fields.find(({ fieldPath }) => isExempt(collectionGroup, fieldPath));
  if (exempt) throw new Error(`${name} uses ${exempt.fieldPath}, which is exempt from indexing.`);
  return { collectionGroup, queryScope: isGroup ? 'COLLECTION_GROUP' : 'COLLECTION', fields };
}

/** No field is indexed across collections unless an override asks for it. */
function groupOverrides(singles: Index[]) {
  const wanted = singles
    .filter(({ queryScope }) => queryScope === 'COLLECTION_GROUP')
    .flatMap(({ collectionGroup, queryScope, fields }) =>
      fields.map(({ fieldPath, ...mode }) => ({
        collectionGroup,
        fieldPath,
        index: { ...mode, queryScope },
      })),
    );
  return wanted.map(({ collectionGroup, fieldPath }) => {
    const ofField = wanted.filter(
      (other) => other.collectionGroup === collectionGroup && other.fieldPath === fieldPath,
    );
    return { collectionGroup, fieldPath, indexes: [...AUTOMATIC, ...ofField.map(({ index }) => index)] };
  });
}

const exemptions = Object.entries(EXEMPT_FIELDS).flatMap(([collectionGroup, fieldPaths]) =>
  fieldPaths.map((fieldPath) => ({
    collectionGroup,
    fieldPath,
    ...(TTL_FIELDS[collectionGroup] === fieldPath && { ttl: true }),
    indexes: [],
  })),
);

/** The content of firestore.indexes.json for these queries. Throws for one that no index could serve. */
export function planIndexes(queries: Record<string, AnyQuery>) {
  const needed = settled(Object.entries(queries).map(([name, query]) => indexFor(name, query)));
  const singles = needed.filter(({ fields }) => fields.length === 1);
  return {
    indexes: needed.filter(({ fields }) => fields.length > 1),
    fieldOverrides: settled([...groupOverrides(singles), ...exemptions]),
  };
}
