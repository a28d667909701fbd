import type { Doc } from '@/domain/store/paths';
import {
  compareCursors,
  type Cursor,
  cursorAt,
  inOrder,
  type QueryPage,
  selectLocally,
} from '@/domain/store/query';

/** Reading this many documents again is better than one more listener. */
const FEW = 8;

/** How many documents above and below a reader's place are kept live. */
const REACH = 60;

/** The pages of one query, in order, each with what it holds. */
type Pages<T extends Doc> = { page: QueryPage<T>; docs: T[] }[];

/** The last of the pages if it is full, and so may have more after it, with the page that would follow. */
function openEnd<T extends Doc>(pages: Pages<T>) {
  const { page, docs = [] } = pages.at(-1) ?? {};
  const [nearEnd, last] = [docs[Math.floor(0.75 * docs.length)], docs.at(-1)];
  if (!page?.orderBy || !nearEnd || !last || docs.length < page.limit) return undefined;
  return { nearEnd, last, next: { ...page, after: cursorAt(last, page.orderBy) } };
}

/**
 * Each page begins at a fixed cursor, so a new document can push another into the gap before the next.
 * A gap gets a page of its own, and the pages around it are not read again.
 */
export const withoutGaps = <T extends Doc>(pages: Pages<T>): QueryPage<T>[] =>
  pages.flatMap(({ page, docs }, index) => {
    const previousEnd = openEnd(pages.slice(0, index))?.next.after;
    if (!previousEnd || !page.after || !page.orderBy) return page;
    const hasGap = compareCursors(previousEnd, page.after, page.orderBy) < 0;
    if (!hasGap) return page;

    // A page that itself fills a gap is stretched back while it is small, so listeners don't pile up.
    const isSmallFiller = page.through !== undefined && docs.length <= FEW;
    if (isSmallFiller) return { ...page, after: previousEnd };
    return [{ ...page, after: previousEnd, through: page.after }, page];
  });

/** Adds a page, unless the merged list, which ends at `horizon`, is not yet near the end of this query's last one. */
export function withNextPage<T extends Doc>(pages: Pages<T>, horizon: T): QueryPage<T>[] {
  const loaded = pages.map(({ page }) => page);
  const end = openEnd(pages);
  if (!end) return loaded;
  const isReached = inOrder(end.next.orderBy)(end.nearEnd, horizon) <= 0;
  return isReached ? [...loaded, end.next] : loaded;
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

/** Whether a document that the server held just so would be on this page. */
export function belongsOn<T extends Doc>({ page, docs }: Pages<T>[number], doc: T) {
  const { orderBy, after, through, limit } = page;
  const horizon = docs.length >= limit ? docs.at(-1) : undefined;
  if (selectLocally([doc], [page], horizon).length === 0) return false;
  if (!orderBy) return true;
  const isPast = (cursor: Cursor) => compareCursors(cursorAt(doc, orderBy), cursor, orderBy) > 0;
  return (!after || isPast(after)) && !(through && isPast(through));
}

/** The pages that hold nothing near the reader's place. A query's first and last are where its list grows. */
export function pagesOutOfReach<T extends Doc>(queries: Pages<T>[], list: T[], placeId: string): Pages<T> {
  const place = list.findIndex(({ id }) => id === placeId);
  const near = new Set(list.slice(Math.max(0, place - REACH), place + REACH).map(({ id }) => id));
  return queries
    .flatMap((pages) => pages.slice(1, -1))
    .filter(({ docs }) => docs.length > 0 && !docs.some(({ id }) => near.has(id)));
}

/** The furthest document that is near the reader. One who is at the top has no place to keep. */
export function lastInReach<T extends Doc>(list: T[], placeId: string): T | undefined {
  const place = list.findIndex(({ id }) => id === placeId);
  return place > 0 ? list.slice(place, place + REACH).at(-1) : undefined;
}
