import { createStore } from 'zustand/vanilla';

import type { ListenerPool } from './listenerPool';
import type { Cache } from './openCache';
import { type Source, watchEntry, type WatchState } from './watchEntry';

type Watch = ReturnType<typeof watchEntry> & { key: string; users: number };

/** Shares one watch, and its paging, among all the screens that ask for the same source. */
export function watchRegistry(parts: { cache: Cache; pool: ListenerPool }) {
  const watches = new Map<string, Watch>();
  const states = createStore<Record<string, WatchState>>(() => ({}));
  const under = (key: string) => [...watches.values()].filter((watch) => watch.key === key);

  function setState(key: string, state: WatchState) {
    if (states.getState()[key] !== state) states.setState({ [key]: state });
  }

  function release(key: string) {
    if (under(key).length > 0) return;
    const rest = { ...states.getState() };
    delete rest[key];
    states.setState(rest, true);
    parts.cache.release(key);
  }

  /** One commit reaches the watches in turn, so a commitment is gone only once none of them has it. */
  function dropMissing(ids: string[]) {
    for (const id of new Set(ids)) {
      if ([...watches.values()].some((watch) => watch.hears(id))) continue;
      watches.forEach((watch) => watch.forget(id));
      parts.cache.dropCommitment(id);
    }
  }

  return {
    states,
    anyFailed: () => Object.values(states.getState()).includes('failed'),
    watch(source: Source) {
      const { key } = source;
      const id = JSON.stringify(source);
      const watch = watches.get(id) ?? {
        key,
        users: 0,
        ...watchEntry(source, parts, (state) => setState(key, state), dropMissing),
      };
      watches.set(id, watch);
      if (++watch.users === 1) watch.follow();
      return () => {
        if (--watch.users > 0) return;
        watch.stop();
        watches.delete(id);
        release(key);
      };
    },
    loadMore: (key: string) => under(key).forEach((watch) => watch.loadMore()),
    readAt: (key: string, id: string) => under(key).forEach((watch) => watch.readAt(id)),
    retry(key: string) {
      setState(key, 'waiting');
      under(key).forEach((watch) => watch.follow());
    },
    close: () => watches.forEach((watch) => watch.stop()),
  };
}
