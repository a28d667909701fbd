import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Doc, DocPath } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import type { Entry, Retention } from '@/shared/cache/entry';
import { entryKey } from '@/shared/cache/openCache';
import type { Source } from '@/shared/cache/watchEntry';
import { useOnline } from '@/shared/device/connection';
import { useSync } from '@/shared/session/MemberProvider';

import { useIsLive } from './LiveOnceSeen';

/** 'ready' as soon as there is something to show, from the cache or the server. */
export type LoadStatus = 'ready' | 'loading' | 'offline' | 'failed';

export type LiveList<T> = {
  docs: T[];
  status: LoadStatus;
  retry(): void;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
};

const NO_DOCS: never[] = [];

export const useEntry = <T extends Doc>(key: string) =>
  useQuery<Entry<T>>({ queryKey: entryKey(key), queryFn: skipToken }).data;

/** The same object for as long as the plain data is the same. */
export function useSameData<Value>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as Value, [json]);
}

function useSource<T extends Doc>({ audience, ...rest }: Source): LiveList<T> {
  const { watches } = useSync();
  // A whole commitment may be given as the audience, and its words must not be saved with the entry.
  const source = useSameData<Source>({
    ...rest,
    audience: audience && {
      ownerId: audience.ownerId,
      visibility: audience.visibility,
      groupId: audience.groupId,
    },
  });
  const { key } = source;
  const entry = useEntry<T>(key);
  const state = useStore(watches.states, (states) => states[key]);
  const online = useOnline();
  const live = useIsLive();
  useEffect(() => (live ? watches.watch(source) : undefined), [watches, source, live]);

  const waitingStatus = state === 'failed' ? 'failed' : 'loading';
  return {
    docs: entry?.docs ?? NO_DOCS,
    status: entry ? 'ready' : online ? waitingStatus : 'offline',
    retry: useCallback(() => watches.retry(key), [watches, key]),
    hasMore: entry?.hasMore ?? false,
    loadingMore: online && state === 'paging',
    loadMore: useCallback(() => watches.loadMore(key), [watches, key]),
  };
}

/** A live, paged list. Everything on screen that uses one key must give it the same specs. */
export const useLiveList = <T extends Doc>(key: string, specs: QuerySpec<T>[], retention?: Retention) =>
  useSource<T>({ key, specs: specs as QuerySpec<Doc>[], ...retention });

/** A live document. Once 'ready', no `doc` means that it is gone or not the member's to see. */
export function useLiveDoc<T extends Doc>(path: DocPath<T>, retention?: Retention) {
  const { docs, status, retry } = useSource<T>({ key: path, ...retention });
  return { doc: docs[0], status, retry };
}
