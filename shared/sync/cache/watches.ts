import { createStore } from 'zustand/vanilla';

import { MINUTE } from '@/domain/time';
import type { Remote } from '@/shared/services/firebase/remote';

import type { Cache } from './openCache';
import { type Source, watchEntry, type WatchState } from './watchEntry';

/** Going back to a screen within this time costs no reads. */
const LINGER = 2 * MINUTE;
const MAX_LINGERING_LISTENERS = 20;

type Watch = ReturnType<typeof watchEntry> & { users: number; mayLinger: boolean };

/** One watch for each key, however many screens show it. So a key never has two queries at once. */
export function openWatches({ cache, remote }: { cache: Cache; remote: Pick<Remote, 'listen'> }) {
  const watches = new Map<string, Watch>();
  /** Those that no screen uses, oldest first. */
  const lingering = new Map<string, ReturnType<typeof setTimeout>>();
  const states = createStore<Record<string, WatchState>>(() => ({}));

  function setState(key: string, state: WatchState) {
    if (states.getState()[key] !== state) states.setState({ [key]: state });
  }

  /** One commit reaches the watches in turn, so a commitment is gone only once none of them has it. */
  function dropMissing(ids: string[]) {
    for (const id of new Set(ids)) {
      if ([...watches.values()].some((watch) => watch.hears(id))) continue;
      watches.forEach((watch) => watch.forget(id));
      cache.dropCommitment(id);
    }
  }

  function start(source: Source): Watch {
    const onState = (state: WatchState) => setState(source.key, state);
    return {
      ...watchEntry(source, { cache, remote, onState, onMissing: dropMissing }),
      users: 0,
      mayLinger: true,
    };
  }

  function stopLingering(key: string) {
    clearTimeout(lingering.get(key));
    lingering.delete(key);
  }

  function end(key: string) {
    stopLingering(key);
    watches.get(key)?.stop();
    watches.delete(key);
    const { [key]: _ended, ...others } = states.getState();
    states.setState(others, true);
    cache.release(key);
  }

  function linger(key: string) {
    lingering.set(
      key,
      setTimeout(() => end(key), LINGER),
    );
    let listeners = 0;
    for (const newer of [...lingering.keys()].reverse()) {
      listeners += watches.get(newer)!.listeners().length;
      if (listeners > MAX_LINGERING_LISTENERS) end(newer);
    }
  }

  return {
    states,
    /** Keeps the source's entry up to date, until the result is called. */
    watch(source: Source) {
      const { key } = source;
      const watch = watches.get(key) ?? start(source);
      watches.set(key, watch);
      stopLingering(key);
      watch.users++;
      watch.setSource(source);
      watch.listen();

      return () => {
        if (--watch.users > 0 || watches.get(key) !== watch) return;
        const isSound = watch.listeners().every(({ error }) => !error);
        if (watch.mayLinger && isSound) linger(key);
        else end(key);
      };
    },
    loadMore: (key: string) => watches.get(key)?.loadMore(),
    readAt: (key: string, id: string) => watches.get(key)?.readAt(id),
    retry(key: string) {
      setState(key, 'waiting');
      watches.get(key)?.listen();
    },
    /** Whether every watch is hearing from the server. */
    caughtUp: () =>
      !Object.values(states.getState()).includes('failed') &&
      [...watches.values()].every((watch) => watch.listeners().every(({ isCurrent }) => isCurrent)),
    /** After access is revoked: what the watches have heard so far goes as soon as no screen shows it. */
    expire() {
      watches.forEach((watch) => (watch.mayLinger = false));
      [...lingering.keys()].forEach(end);
    },
    close: () => [...watches.keys()].forEach(end),
  };
}
