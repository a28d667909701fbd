import type { Collection, Doc } from './paths';

type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

export type FieldName<T> = T extends unknown ? Extract<keyof T, string> : never;

export type Filter<T> = [
  field: FieldName<T> | `${FieldName<T>}.${string}` | 'shard',
  operator: Operator,
  value: unknown,
];

export type Order<T> = [field: FieldName<T>, direction: 'asc' | 'desc'];

/**
 * A Firestore query as data. Each is built in a file or folder named queries, from which the indexes in
 * firestore.indexes.json are worked out: the emulator would not notice a missing one.
 */
export type QuerySpec<T extends Doc> = {
  from: Collection<T>;
  /** Searches every collection of that name, at any depth. */
  collectionGroup?: true;
  where?: Filter<T>[];
  orderBy?: Order<T>;
  /** On the server, orders the ties. A document that lacks this field is in neither the result nor its index. */
  thenBy?: FieldName<T>;
  /** On the server, fetches these fields alone. */
  select?: readonly FieldName<T>[];
  limit: number;
};

/** A place in a query's order: the ordered field's value and the document's id. */
export type Cursor = [value: string | number, id: string];

/** A stretch of a query: what follows `after`, up to and including `through`. */
export type QueryPage<T extends Doc> = QuerySpec<T> & { after?: Cursor; through?: Cursor };

export const collectionName = ({ path }: { path: string }) => path.slice(path.lastIndexOf('/') + 1);

export function chunksOf<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** An `in` filter takes at most 30 values. */
export const inChunks = (ids: string[]) => chunksOf(ids, 30);

const fieldOf = (doc: Doc, field: string) =>
  field.split('.').reduce<unknown>((value, name) => (value as Record<string, unknown> | null)?.[name], doc);

const compare = <Value>(a: Value, b: Value) => Number(a > b) - Number(a < b);

export const cursorAt = <T extends Doc>(doc: T, [field]: Order<T>): Cursor => [
  fieldOf(doc, field) as Cursor[0],
  doc.id,
];

/** Firestore's order: the field, then the id. */
export const compareCursors = <T>(a: Cursor, b: Cursor, [, direction]: Order<T>) =>
  (compare(a[0], b[0]) || compare(a[1], b[1])) * (direction === 'asc' ? 1 : -1);

export function inOrder<T extends Doc>(order = ['id', 'asc'] as Order<T>) {
  return (a: T, b: T) => compareCursors(cursorAt(a, order), cursorAt(b, order), order);
}

function passes<T extends Doc>(doc: T, [field, operator, wanted]: Filter<T>) {
  const value = fieldOf(doc, field);
  if (operator === '==') return value === wanted;
  if (operator === 'in') return (wanted as unknown[]).includes(value);
  if (operator === 'array-contains') return (value as unknown[]).includes(wanted);

  // A range holds values of one type, so it leaves out null.
  if (typeof value !== typeof wanted) return false;
  if (value === wanted) return operator === '<=' || operator === '>=';
  const wantsLess = operator === '<' || operator === '<=';
  return wantsLess === compare(value, wanted) < 0;
}

/** Those of the documents that the queries would return, as far as `horizon`. */
export function selectLocally<T extends Doc>(docs: T[], specs: QuerySpec<T>[], horizon?: T): T[] {
  const order = inOrder(specs[0]?.orderBy);
  return docs
    .filter((doc) => specs.some(({ where = [] }) => where.every((filter) => passes(doc, filter))))
    .filter((doc) => !horizon || order(doc, horizon) <= 0)
    .sort(order);
}
