import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { withoutBlocked } from '@/domain/social/access';
import type { Doc, DocPath } from '@/domain/store/paths';
import type { LoadStatus } from '@/shared/components/ui/NotReadyView';
import { useOnline } from '@/shared/services/device/online';
import type { Entry, Retention } from '@/shared/sync/cache/entry';
import type { Source } from '@/shared/sync/cache/watchEntry';
import type { ListDescriptor } from '@/shared/sync/queries/descriptor';
import { queryKeys } from '@/shared/utils/queryKeys';

import { useMember, useSync } from './useMember';

const Live = createContext(true);

/** For a screen that is drawn ahead of its first visit. Until then it shows the cache, and starts no listener. */
export function LiveOnceSeen({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return <Live value={useDeferredValue(seen)}>{children}</Live>;
}

export const useIsLive = () => use(Live);

export type LiveList<T> = {
  listKey: string;
  docs: T[];
  /** With those of blocked people. */
  allDocs: T[];
  status: LoadStatus;
  retry(): void;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
};

const NO_DOCS: never[] = [];
const SHOWN_STATES = ['failed', 'paging'] as const;

export const useEntry = <T extends Doc>(key: string) =>
  useQuery<Entry<T>>({ queryKey: queryKeys.entry(key), queryFn: skipToken }).data;

/** The same object for as long as the plain data is the same. */
export function useSameData<Value>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as Value, [json]);
}

/** While `paused`, it shows what the device has saved and asks the server for nothing. */
function useSource<T extends Doc>(given: Source, paused = false) {
  const { watches } = useSync();
  const source = useSameData(given);
  const { key } = source;
  const entry = useEntry<T>(key);
  // Waiting and live look alike, so a listener's first answer redraws nothing unless it brings news.
  const state = useStore(watches.states, (states) => SHOWN_STATES.find((shown) => shown === states[key]));
  const online = useOnline();
  const live = useIsLive() && !paused;
  useEffect(() => (live ? watches.watch(source) : undefined), [watches, source, live]);

  const waitingStatus = state === 'failed' ? 'failed' : 'loading';
  const status: LoadStatus = entry ? 'ready' : online ? waitingStatus : 'offline';
  return {
    listKey: key,
    allDocs: entry?.docs ?? NO_DOCS,
    status,
    retry: useCallback(() => watches.retry(key), [watches, key]),
    hasMore: entry?.hasMore ?? false,
    loadingMore: online && state === 'paging',
    loadMore: useCallback(() => watches.loadMore(key), [watches, key]),
  };
}

/** A live, paged list. One that leaves out blocked people pages on until it has something to show. */
export function useList<T extends Doc>(
  { hideBlocked, ...source }: ListDescriptor<T>,
  { paused = false } = {},
): LiveList<T> {
  const { access } = useMember();
  const list = useSource<T>(source as Source, paused);
  const { allDocs, hasMore, loadMore } = list;
  const docs = useMemo(
    () => (hideBlocked ? withoutBlocked(access, allDocs, (doc) => doc[hideBlocked]) : allDocs),
    [access, allDocs, hideBlocked],
  );

  const pageSize = source.queries[0]?.limit ?? 0;
  const hiddenAtEnd = allDocs.length - 1 - allDocs.indexOf(docs.at(-1)!);
  const isThinnedOut = docs.length < allDocs.length && (docs.length < pageSize || hiddenAtEnd >= pageSize);
  useEffect(() => {
    if (hasMore && isThinnedOut) loadMore();
  }, [hasMore, isThinnedOut, allDocs, loadMore]);

  return { ...list, docs };
}

/** The function starts on a list whose screen is about to open, so that the server works while that is drawn. */
export function useReadAhead() {
  const { watches } = useSync();
  return <T extends Doc>({ hideBlocked, ...source }: ListDescriptor<T>) => {
    // A watch lingers once it is let go.
    watches.watch(source as Source)();
  };
}

/** A live document. Once 'ready', no `doc` means that it is gone or not the member's to see. */
export function useDocument<T extends Doc>(path: DocPath<T>, retention?: Retention, { paused = false } = {}) {
  const { allDocs, status, retry } = useSource<T>({ key: path, ...retention }, paused);
  return { doc: allDocs[0], status, retry };
}

/** Props for a list that is keyed by id, so that its listeners don't pile up as it scrolls. */
export function useReadingPlace(listKey: string) {
  const { watches } = useSync();
  return useMemo(
    () => ({
      viewabilityConfig: { minimumViewTime: 0 },
      onViewableItemsChanged: ({ viewableItems: [first] }: { viewableItems: { key: string }[] }) =>
        first && watches.readAt(listKey, first.key),
    }),
    [watches, listKey],
  );
}
