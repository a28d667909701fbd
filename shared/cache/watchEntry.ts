import type { Doc } from '@/domain/paths';
import type { Cursor, QuerySpec } from '@/domain/query';
import { Refusal } from '@/domain/refusals';
import { SECOND } from '@/domain/time';
import type { Target } from '@/shared/sync/remote';

import type { Retention } from './entry';
import type { ListenerPool } from './listenerPool';
import type { Cache } from './openCache';
import { cursorAt, mergePages, pagesBetween, splitFullPage } from './paging';

/** Without `specs`, the key is a document's path. Several specs share one order and are merged. */
export type Source = Retention & { key: string; specs?: QuerySpec<Doc>[] };

export type WatchState = 'waiting' | 'live' | 'paging' | 'failed';

const RETRY_AFTER = 15 * SECOND;

/** Keeps one cache entry in step with the server. */
export function watchEntry(
  { key, specs, ...retention }: Source,
  { cache, pool }: { cache: Cache; pool: ListenerPool },
  setState: (state: WatchState) => void,
) {
  let cursors: Cursor[] = [];
  let nextCursor: Cursor | undefined;
  /** A list that is drawn from the cache can be scrolled to its end before the server has answered. */
  let answered = false;
  let wantsMore = false;
  let followed: ({ target: Target<Doc> } & ReturnType<ListenerPool['follow']>)[] = [];
  let retry: ReturnType<typeof setTimeout> | undefined;

  function publish(): void {
    const error = followed.find(({ heard }) => heard.error)?.heard.error;
    // To a member, a document that the rules deny is one that isn't there.
    const denied = !specs && error instanceof Refusal;
    if (error && !denied) {
      retry ??= setTimeout(follow, RETRY_AFTER);
      return setState('failed');
    }
    if (!denied && followed.some(({ heard }) => !heard.docs)) return;

    const pages = followed.flatMap(({ target, heard: { docs = [] } }) =>
      typeof target === 'string' ? [] : [{ page: target, docs }],
    );
    const roomier = splitFullPage(pages, cursors);
    if (roomier) {
      cursors = roomier;
      return follow();
    }

    const list = specs ? mergePages(pages) : { docs: followed[0]?.heard.docs ?? [], hasMore: false };
    const [last, order] = [list.docs.at(-1), specs?.[0]?.orderBy];
    nextCursor = list.hasMore && last && order ? cursorAt(last, order) : undefined;
    cache.put(key, { ...list, ...retention });
    setState('live');
    answered = true;
    if (wantsMore) loadMore();
  }

  function loadMore() {
    wantsMore = !answered;
    if (!nextCursor) return;
    cursors = [...cursors, nextCursor];
    nextCursor = undefined;
    setState('paging');
    follow();
  }

  function stop() {
    clearTimeout(retry);
    retry = undefined;
    followed.forEach(({ leave }) => leave());
  }

  function follow() {
    const targets = specs?.flatMap((spec) => pagesBetween(spec, cursors)) ?? [key];
    const next = targets.map((target) => ({ target, ...pool.follow(target, publish) }));
    stop();
    followed = next;
    publish();
  }

  return { follow, stop, loadMore };
}
