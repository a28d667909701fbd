import { Refusal } from '@/domain/input/refusals';
import { type Doc, paths } from '@/domain/store/paths';
import { cursorAt, inOrder, type QueryPage, type QuerySpec } from '@/domain/store/query';
import { SECOND } from '@/domain/time';
import { backoff } from '@/shared/services/failures';
import type { Remote } from '@/shared/services/firebase/remote';

import { isCommitment, type Retention } from './entry';
import { openListeners } from './listeners';
import type { Cache } from './openCache';
import { belongsOn, lastInReach, mergePages, pagesOutOfReach, withNextPage, withoutGaps } from './paging';

/** A list or, without `queries`, the document whose path is the key. */
export type Source = Retention & { key: string; queries?: QuerySpec<Doc>[]; loadThrough?: number };

export type WatchState = 'waiting' | 'live' | 'paging' | 'failed';

type Page = QueryPage<Doc>;

type Options = {
  cache: Cache;
  remote: Pick<Remote, 'listen'>;
  onState(state: WatchState): void;
  /** Told of commitments that the entry should have, and lacks. */
  onMissing(ids: string[]): void;
};

const RETRY_AFTER = 15 * SECOND;

/** A reader's place is not worth reading more new documents than this. */
const MOST_ADDED_ABOVE = 200;

const isSame = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

/** Keeps one cache entry in step with the server. */
export function watchEntry(firstSource: Source, { cache, remote, onState, onMissing }: Options) {
  const { key } = firstSource;
  const listeners = openListeners(remote, publish);
  let source = firstSource;
  /** For each query, its pages in order. */
  let pages: Page[][] = source.queries?.map((query) => [query]) ?? [];
  /** What `pages` becomes when the reader asks for more. Undefined at the list's end, and while a page loads. */
  let nextPages: Page[][] | undefined;
  /** Pages far from the reader keep their documents, and have no listener. */
  let resting = new Map<Page, Doc[]>();
  /** What the listeners had at their last full answer, by id. */
  let heard = new Map<string, Doc>();
  /** A list that is drawn from the cache can be scrolled to its end before the server has answered. */
  let answered = false;
  let wantsMore = false;
  /** Where the list must still reach when its queries start over, so that the reader keeps their place. */
  let readersEnd: Doc | undefined;
  let denials = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const withDocs = (page: Page) => ({
    page,
    docs: listeners.answerTo(page)?.docs ?? resting.get(page) ?? [],
  });
  const filledPages = () => pages.map((ofQuery) => ofQuery.map(withDocs));
  const livePages = () => pages.flat().filter((page) => !resting.has(page));

  function listen() {
    clearTimeout(retry);
    retry = undefined;
    listeners.listenTo(source.queries ? livePages() : [key]);
    publish();
  }

  /** Outcomes that some list has, and that would be on these pages if the server still shared them. */
  function missingOutcomes(heardBefore: Doc[]) {
    if (source.queries?.[0]?.from.path !== paths.commitments.path) return [];
    const live = livePages().map(withDocs);
    const known = [...heardBefore, ...cache.entries().flatMap(({ entry }) => entry.docs)];
    // An open commitment also leaves a list by getting an outcome or a new deadline, so it proves nothing.
    const absent = known.filter((doc) => !heard.has(doc.id) && isCommitment(doc) && doc.state !== 'open');
    return absent.filter((doc) => live.some((page) => belongsOn(page, doc))).map(({ id }) => id);
  }

  function missingDocument() {
    const id = key.slice(key.lastIndexOf('/') + 1);
    return key === paths.commitments.doc(id) && !heard.has(id) ? [id] : [];
  }

  function store(list: { docs: Doc[]; hasMore: boolean }) {
    const { key: _key, loadThrough: _through, queries, ...retention } = source;
    const heardBefore = [...heard.values()];
    heard = new Map(listeners.all().flatMap(({ docs = [] }) => docs.map((doc) => [doc.id, doc])));
    const missing = queries ? missingOutcomes(heardBefore) : missingDocument();
    cache.put(key, { ...list, ...retention });
    if (missing.length > 0) onMissing(missing);
    onState('live');
    answered = true;
  }

  /** Whether a list that has more to give stops short of what it must hold. */
  function endsTooSoon(docs: Doc[]) {
    const [last, order] = [docs.at(-1), source.queries?.[0]?.orderBy];
    if (!last || !order) return false;
    if (source.loadThrough !== undefined) return Number(cursorAt(last, order)[0]) <= source.loadThrough;
    if (answered || !readersEnd) return false;
    const added = docs.length - (cache.get(key)?.docs.length ?? 0);
    return inOrder(order)(last, readersEnd) < 0 && added < MOST_ADDED_ABOVE;
  }

  function listenToMore(longer: Page[][]) {
    pages = longer;
    nextPages = undefined;
    listen();
  }

  function publishList() {
    const filled = filledPages();
    pages = filled.map(withoutGaps);
    const hasNewPages = livePages().some((page) => !listeners.answerTo(page));
    if (hasNewPages) return listen();

    const list = mergePages(filled);
    const horizon = list.hasMore ? list.docs.at(-1) : undefined;
    nextPages = horizon && filled.map((ofQuery) => withNextPage(ofQuery, horizon));
    if (nextPages && endsTooSoon(list.docs)) return listenToMore(nextPages);
    store(list);
    if (wantsMore) loadMore();
  }

  /** Puts what the listeners have into the cache, once all of them have answered. */
  function publish(): void {
    const answers = listeners.all();
    const error = answers.find((answer) => answer.error)?.error;
    // To a member, a document that the security rules deny is one that isn't there. Their access document
    // is denied only while the rules are missing or broken, and its absence would mean a deleted account.
    if (!source.queries && error instanceof Refusal && !key.startsWith(`${paths.access.path}/`)) {
      // A denial ends the listener, yet the document may be shared again.
      retry ??= setTimeout(listen, backoff(++denials));
      return store({ docs: [], hasMore: false });
    }
    if (error) {
      heard.clear();
      retry ??= setTimeout(listen, RETRY_AFTER);
      return onState('failed');
    }
    if (answers.some(({ docs }) => !docs)) return;
    if (source.queries) publishList();
    else store({ docs: answers[0]!.docs!, hasMore: false });
  }

  function loadMore() {
    wantsMore = !answered && Boolean(cache.get(key)?.hasMore);
    if (!nextPages) return;
    onState('paging');
    listenToMore(nextPages);
  }

  return {
    listen,
    loadMore,
    listeners: listeners.all,
    hears: (id: string) => heard.has(id),
    /** A query that has not changed keeps its pages. */
    setSource(next: Source) {
      if (isSame(next, source)) return;
      source = next;
      pages = next.queries?.map((query) => pages.find(([first]) => isSame(first, query)) ?? [query]) ?? [];
      nextPages = undefined;
      answered = false;
      onState('waiting');
    },
    /** Lets the pages far from this document rest, and wakes those near it. */
    readAt(id: string) {
      const shown = cache.get(key)?.docs ?? [];
      readersEnd = lastInReach(shown, id);
      const far = pagesOutOfReach(filledPages(), shown, id);
      if (far.length === resting.size && far.every(({ page }) => resting.has(page))) return;
      resting = new Map(far.map(({ page, docs }) => [page, docs]));
      listen();
    },
    /** A resting page would otherwise put the document back in the cache. */
    forget(id: string) {
      resting = new Map([...resting].map(([page, docs]) => [page, docs.filter((doc) => doc.id !== id)]));
    },
    stop() {
      clearTimeout(retry);
      listeners.listenTo([]);
    },
  };
}
