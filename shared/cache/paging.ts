import type { Doc } from '@/domain/paths';
import type { Cursor, Filter, Order, QueryPage, QuerySpec } from '@/domain/query';

/** Reading this many documents again is better than one more listener. */
const FEW = 8;

/** How many documents above and below a reader's place are kept live. */
const REACH = 60;

const valueOf = (doc: Doc, field: string) =>
  field.split('.').reduce<unknown>((value, name) => (value as Record<string, unknown> | null)?.[name], doc);

const compare = <Value>(a: Value, b: Value) => Number(a > b) - Number(a < b);

const cursorAt = <T extends Doc>(doc: T, [field]: Order<T>): Cursor => [
  valueOf(doc, field) as Cursor[0],
  doc.id,
];

/** Firestore's order: the field, then the id. */
const compareCursors = <T>(a: Cursor, b: Cursor, [, direction]: Order<T>) =>
  (compare(a[0], b[0]) || compare(a[1], b[1])) * (direction === 'asc' ? 1 : -1);

function inOrder<T extends Doc>(order = ['id', 'asc'] as Order<T>) {
  return (a: T, b: T) => compareCursors(cursorAt(a, order), cursorAt(b, order), order);
}

function passes<T extends Doc>(doc: T, [field, operator, wanted]: Filter<T>) {
  const value = valueOf(doc, field);
  if (operator === '==') return value === wanted;
  if (operator === 'in') return (wanted as unknown[]).includes(value);
  if (operator === 'array-contains') return (value as unknown[]).includes(wanted);
  const sign = compare(value, wanted);
  return typeof value === typeof wanted && operator.includes(['<', '=', '>'][sign + 1] ?? '');
}

/** The pages of one query, in order, each with what it holds. */
type Pages<T extends Doc> = { page: QueryPage<T>; docs: T[] }[];

/** The last of the pages, if more may follow it. */
function openEnd<T extends Doc>(pages: Pages<T>) {
  const { page, docs = [] } = pages.at(-1) ?? {};
  const [first, last] = [docs[0], docs.at(-1)];
  if (!page?.orderBy || !first || !last || docs.length < page.limit) return undefined;
  return { first, last, next: { ...page, after: cursorAt(last, page.orderBy) } };
}

/**
 * Each page begins at a fixed cursor, so a new document can push another into the gap before the next.
 * A gap gets a page of its own, and the pages around it are not read again.
 */
export const withoutGaps = <T extends Doc>(pages: Pages<T>): QueryPage<T>[] =>
  pages.flatMap(({ page, docs }, index) => {
    const after = openEnd(pages.slice(0, index))?.next.after;
    if (!after || !page.after || !page.orderBy || compareCursors(after, page.after, page.orderBy) >= 0)
      return page;
    const isSmallGap = page.through && docs.length <= FEW;
    return isSmallGap ? { ...page, after } : [{ ...page, after, through: page.after }, page];
  });

/** Adds a page, unless the list has yet to reach this query's last one. */
export function withNextPage<T extends Doc>(pages: Pages<T>, horizon: T): QueryPage<T>[] {
  const end = openEnd(pages);
  const held = pages.map(({ page }) => page);
  return end && inOrder(end.next.orderBy)(end.first, horizon) <= 0 ? [...held, end.next] : held;
}

/** A reaction's id is its author's, and so is unique only beneath its commitment. */
const keyOf = ({ id, commitmentId = '' }: Doc & { commitmentId?: unknown }) => `${commitmentId}/${id}`;

/** One list from the pages of several queries. It ends where the first of them may have more to give. */
export function mergePages<T extends Doc>(queries: Pages<T>[]) {
  const order = inOrder(queries[0]?.[0]?.page.orderBy);
  const [horizon] = queries.flatMap((pages) => openEnd(pages)?.last ?? []).sort(order);
  const unique = new Map(queries.flat().flatMap(({ docs }) => docs.map((doc) => [keyOf(doc), doc])));
  return {
    docs: [...unique.values()].filter((doc) => !horizon || order(doc, horizon) <= 0).sort(order),
    hasMore: horizon !== undefined,
  };
}

/** The pages that hold nothing near the reader's place. A query's first and last are where its list grows. */
export function pagesOutOfReach<T extends Doc>(queries: Pages<T>[], list: T[], placeId: string): Pages<T> {
  const place = list.findIndex(({ id }) => id === placeId);
  const near = new Set(list.slice(Math.max(0, place - REACH), place + REACH).map(({ id }) => id));
  return queries
    .flatMap((pages) => pages.slice(1, -1))
    .filter(({ docs }) => docs.length > 0 && !docs.some(({ id }) => near.has(id)));
}

/** Those of the documents that the queries would return, as far as `horizon`. */
export function selectLocally<T extends Doc>(docs: T[], specs: QuerySpec<T>[], horizon?: T): T[] {
  const order = inOrder(specs[0]?.orderBy);
  return docs
    .filter((doc) => specs.some(({ where = [] }) => where.every((filter) => passes(doc, filter))))
    .filter((doc) => !horizon || order(doc, horizon) <= 0)
    .sort(order);
}
