import { type Doc, paths } from '@/domain/paths';
import type { QueryPage, QuerySpec } from '@/domain/query';
import { Refusal } from '@/domain/refusals';
import { SECOND } from '@/domain/time';
import type { Target } from '@/shared/sync/remote';

import { isCommitment, type Retention } from './entry';
import type { ListenerPool } from './listenerPool';
import type { Cache } from './openCache';
import { belongsOn, mergePages, pagesOutOfReach, withNextPage, withoutGaps } from './paging';

/** Without `specs`, the key is a document's path. Several specs share one order and are merged. */
export type Source = Retention & { key: string; specs?: QuerySpec<Doc>[] };

export type WatchState = 'waiting' | 'live' | 'paging' | 'failed';

const RETRY_AFTER = 15 * SECOND;

/** Keeps one cache entry in step with the server. `onMissing` is told of commitments that it should have, and lacks. */
export function watchEntry(
  { key, specs, ...retention }: Source,
  { cache, pool }: { cache: Cache; pool: ListenerPool },
  setState: (state: WatchState) => void,
  onMissing: (ids: string[]) => void,
) {
  let queries: QueryPage<Doc>[][] = specs?.map((spec) => [spec]) ?? [];
  let extended: typeof queries | undefined;
  /** A list that is drawn from the cache can be scrolled to its end before the server has answered. */
  let answered = false;
  let wantsMore = false;
  let followed = new Map<Target<Doc>, ReturnType<ListenerPool['follow']>>();
  /** Pages that keep their documents and have no listener. */
  let resting = new Map<Target<Doc>, Doc[]>();
  /** What the listeners held at their last full answer, by id. */
  let heardDocs = new Map<string, Doc>();
  let retry: ReturnType<typeof setTimeout> | undefined;

  const docsOf = (target: Target<Doc>) => followed.get(target)?.heard.docs ?? resting.get(target) ?? [];
  const filledPages = () => queries.map((pages) => pages.map((page) => ({ page, docs: docsOf(page) })));
  const livePages = () => queries.flat().filter((page) => !resting.has(page));

  function missingCommitments(heardBefore: Doc[]) {
    if (!specs) {
      const id = key.slice(key.lastIndexOf('/') + 1);
      return key === paths.commitments.doc(id) && !heardDocs.has(id) ? [id] : [];
    }
    if (specs[0]?.from.path !== paths.commitments.path) return [];
    const pages = livePages().map((page) => ({ page, docs: docsOf(page) }));
    return (
      [...heardBefore, ...cache.entries().flatMap(({ entry }) => entry.docs)]
        // An open commitment also leaves a list by getting an outcome or a new deadline.
        .filter((doc) => !heardDocs.has(doc.id) && isCommitment(doc) && doc.state !== 'open')
        .filter((doc) => pages.some((page) => belongsOn(page, doc)))
        .map(({ id }) => id)
    );
  }

  function publish(): void {
    const answers = [...followed.values()].map(({ heard }) => heard);
    const error = answers.find((heard) => heard.error)?.error;
    // To a member, a document that the rules deny is one that isn't there.
    const denied = !specs && error instanceof Refusal;
    if (error && !denied) {
      heardDocs.clear();
      retry ??= setTimeout(follow, RETRY_AFTER);
      return setState('failed');
    }
    if (!denied && answers.some(({ docs }) => !docs)) return;

    const filled = filledPages();
    queries = filled.map(withoutGaps);
    if (livePages().some((page) => !followed.has(page))) return follow();

    const list = specs ? mergePages(filled) : { docs: docsOf(key), hasMore: false };
    const horizon = list.hasMore ? list.docs.at(-1) : undefined;
    extended = horizon && filled.map((pages) => withNextPage(pages, horizon));
    const heardBefore = [...heardDocs.values()];
    heardDocs = new Map(answers.flatMap(({ docs = [] }) => docs.map((doc) => [doc.id, doc])));
    const missing = missingCommitments(heardBefore);
    cache.put(key, { ...list, ...retention });
    if (missing.length > 0) onMissing(missing);
    setState('live');
    answered = true;
    if (wantsMore) loadMore();
  }

  function loadMore() {
    wantsMore = !answered && Boolean(cache.get(key)?.hasMore);
    if (!extended) return;
    queries = extended;
    extended = undefined;
    setState('paging');
    follow();
  }

  function readAt(id: string) {
    const far = pagesOutOfReach(filledPages(), cache.get(key)?.docs ?? [], id);
    if (far.length === resting.size && far.every(({ page }) => resting.has(page))) return;
    resting = new Map(far.map(({ page, docs }) => [page, docs]));
    follow();
  }

  /** A resting page would otherwise put the document back in the cache. */
  function forget(id: string) {
    resting = new Map([...resting].map(([page, docs]) => [page, docs.filter((doc) => doc.id !== id)]));
  }

  function stop() {
    clearTimeout(retry);
    retry = undefined;
    followed.forEach(({ leave }) => leave());
  }

  function follow() {
    const targets = specs ? livePages() : [key];
    const next = new Map(targets.map((target) => [target, pool.follow(target, publish)]));
    stop();
    followed = next;
    publish();
  }

  return { follow, stop, loadMore, readAt, forget, hears: (id: string) => heardDocs.has(id) };
}
