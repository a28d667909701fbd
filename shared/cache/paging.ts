import type { Doc } from '@/domain/paths';
import type { Cursor, Filter, Order, QueryPage, QuerySpec } from '@/domain/query';

/** A page that has been scrolled past is held between two cursors, with room for what lands there later. */
const PINNED_ROOM = 5;

const valueOf = (doc: Doc, field: string) =>
  field.split('.').reduce<unknown>((value, name) => (value as Record<string, unknown> | null)?.[name], doc);

const compare = <Value>(a: Value, b: Value) => Number(a > b) - Number(a < b);

/** Firestore's order: the field, then the id. */
function inOrder<T extends Doc>(order: Order<T> | undefined) {
  const [field, direction] = order ?? ['id', 'asc'];
  return (a: T, b: T) =>
    (compare(valueOf(a, field), valueOf(b, field)) || compare(a.id, b.id)) * (direction === 'asc' ? 1 : -1);
}

function passes<T extends Doc>(doc: T, [field, operator, wanted]: Filter<T>) {
  const value = valueOf(doc, field);
  if (operator === '==') return value === wanted;
  if (operator === 'in') return (wanted as unknown[]).includes(value);
  if (operator === 'array-contains') return (value as unknown[]).includes(wanted);
  const sign = compare(value, wanted);
  return typeof value === typeof wanted && operator.includes(['<', '=', '>'][sign + 1] ?? '');
}

export const cursorAt = <T extends Doc>(doc: T, [field]: Order<T>): Cursor => [
  valueOf(doc, field) as Cursor[0],
  doc.id,
];

/** Pages meet at fixed cursors, so a new document pushes none into a gap between two of them. */
export const pagesBetween = <T extends Doc>(spec: QuerySpec<T>, cursors: Cursor[]): QueryPage<T>[] => [
  ...cursors.map((through, index) => ({
    ...spec,
    after: cursors[index - 1],
    through,
    limit: spec.limit * PINNED_ROOM,
  })),
  { ...spec, after: cursors.at(-1) },
];

type FilledPage<T extends Doc> = { page: QueryPage<T>; docs: T[] };

/** Cursors that halve a pinned page that has run out of room, or null if none has. */
export function splitFullPage<T extends Doc>(pages: FilledPage<T>[], cursors: Cursor[]): Cursor[] | null {
  for (const { page, docs } of pages) {
    const middle = docs[Math.floor(docs.length / 2)];
    if (!page.through || !page.orderBy || !middle || docs.length < page.limit) continue;
    const index = cursors.indexOf(page.through);
    return [...cursors.slice(0, index), cursorAt(middle, page.orderBy), ...cursors.slice(index)];
  }
  return null;
}

/** One list from the pages of several queries. It ends where the first of them may have more to give. */
export function mergePages<T extends Doc>(pages: FilledPage<T>[]) {
  const order = inOrder(pages[0]?.page.orderBy);
  const [horizon] = pages
    .filter(({ page, docs }) => page.orderBy && !page.through && docs.length === page.limit)
    .flatMap(({ docs }) => docs.slice(-1))
    .sort(order);
  const unique = new Map(pages.flatMap(({ docs }) => docs).map((doc) => [doc.id, doc]));
  return {
    docs: [...unique.values()].filter((doc) => !horizon || order(doc, horizon) <= 0).sort(order),
    hasMore: horizon !== undefined,
  };
}

/** Those of the documents that the queries would return, as far as `horizon`. */
export function selectLocally<T extends Doc>(docs: T[], specs: QuerySpec<T>[], horizon?: T): T[] {
  const order = inOrder(specs[0]?.orderBy);
  return docs
    .filter((doc) => specs.some(({ where = [] }) => where.every((filter) => passes(doc, filter))))
    .filter((doc) => !horizon || order(doc, horizon) <= 0)
    .sort(order);
}
