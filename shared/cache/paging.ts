import type { Doc } from '@/domain/paths';
import type { Cursor, Filter, Order, QueryPage, QuerySpec } from '@/domain/query';

/** A page that is pinned between two cursors has room for what lands there later. */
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

const cursorAt = <T extends Doc>(doc: T, [field]: Order<T>): Cursor => [
  valueOf(doc, field) as Cursor[0],
  doc.id,
];

/** The pages of one query, in order, each with what it holds. */
type Pages<T extends Doc> = { page: QueryPage<T>; docs: T[] }[];

/**
 * Each page begins at a fixed cursor, so a new document can push another into the gap before the next.
 * Only then is a page read again: pinned between two cursors, or halved if it already was.
 */
export const withoutGaps = <T extends Doc>(pages: Pages<T>): QueryPage<T>[] =>
  pages.flatMap(({ page, docs }, index) => {
    const { orderBy, limit } = page;
    const [end, middle] = [pages[index + 1]?.page.after, docs[Math.floor(limit / 2)]];
    if (!end || !orderBy || !middle || docs.length < limit) return page;
    if (page.through) {
      const half = cursorAt(middle, orderBy);
      return [
        { ...page, through: half },
        { ...page, after: half },
      ];
    }
    const reachesEnd = docs.some((doc) => doc.id === end[1] && valueOf(doc, orderBy[0]) === end[0]);
    return reachesEnd ? page : { ...page, through: end, limit: limit * PINNED_ROOM };
  });

/** A query's last page, if more may follow it. */
function openEnd<T extends Doc>(pages: Pages<T>) {
  const { page, docs = [] } = pages.at(-1) ?? {};
  const [first, last] = [docs[0], docs.at(-1)];
  if (!page?.orderBy || !first || !last || docs.length < page.limit) return undefined;
  return { first, last, next: { ...page, after: cursorAt(last, page.orderBy) } };
}

/** Adds a page, unless the list has yet to reach this query's last one. */
export function withNextPage<T extends Doc>(pages: Pages<T>, horizon: T): QueryPage<T>[] {
  const end = openEnd(pages);
  const held = pages.map(({ page }) => page);
  return end && inOrder(end.next.orderBy)(end.first, horizon) <= 0 ? [...held, end.next] : held;
}

/** One list from the pages of several queries. It ends where the first of them may have more to give. */
export function mergePages<T extends Doc>(queries: Pages<T>[]) {
  const order = inOrder(queries[0]?.[0]?.page.orderBy);
  const [horizon] = queries.flatMap((pages) => openEnd(pages)?.last ?? []).sort(order);
  const unique = new Map(queries.flat().flatMap(({ docs }) => docs.map((doc) => [doc.id, doc])));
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
