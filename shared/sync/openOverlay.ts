import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { type Changes, withChanges } from '@/domain/store/changeSet';
import type { Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import { SECOND } from '@/domain/time';

import type { Cache } from './cache/openCache';
import { forecast, type Knowledge } from './queue/forecast';
import type { Queue } from './queue/openQueue';
import { isWaiting } from './queue/queuedAction';

/** The changes to the collections of one name, by path. Plain data, so what stays the same keeps its identity. */
export type CollectionChanges = Record<string, Doc | null>;

type ByCollection = Record<string, CollectionChanges | undefined>;

/** One commit reaches the cache list by list. The overlay waits for all, or an item could vanish in between. */
const SETTLE_TIME = 30;

function byCollection(...layers: Changes[]) {
  const grouped: ByCollection = {};
  for (const [path, doc] of layers.flatMap((changes) => [...changes])) {
    (grouped[path.split('/').at(-2)!] ??= {})[path] = doc;
  }
  return grouped;
}

export const laidOver = <T extends Doc>(
  docs: T[],
  changes: CollectionChanges | undefined,
  source: Pick<QuerySpec<T>, 'from' | 'collectionGroup'>,
) => (changes ? withChanges(docs, new Map(Object.entries(changes)), source) : docs);

type Parts = Knowledge & { cache: Cache; queue: Queue; now(): number };

/** What the screens lay over the cache: the documents as they would be if the queue reached the server now. */
export function openOverlay({ cache, queue, now, ...knowledge }: Parts) {
  const actions = () => queue.store.getState().actions;

  function workOut() {
    const { applied, expected } = forecast(knowledge, actions(), now());
    return {
      applied: byCollection(applied.changes),
      expected: byCollection(applied.changes, expected.changes),
    };
  }

  const store = createStore(workOut);
  let settling: ReturnType<typeof setTimeout> | undefined;

  function update() {
    clearTimeout(settling);
    settling = undefined;
    store.setState(replaceEqualDeep(store.getState(), workOut()), true);
  }

  // What would be accepted now may be too late a second on.
  const ticks = setInterval(() => !settling && actions().some(isWaiting) && update(), SECOND);
  const stops = [
    queue.store.subscribe((after, before) => {
      if (!settling || after.actions.length > before.actions.length) update();
    }),
    cache.onChange(() => {
      if (actions().length > 0) settling ??= setTimeout(update, SETTLE_TIME);
    }),
  ];

  return {
    store,
    close() {
      stops.forEach((stop) => stop());
      clearInterval(ticks);
      clearTimeout(settling);
    },
  };
}
