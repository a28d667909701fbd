import { createStore } from 'zustand/vanilla';

import { photoOf } from '@/domain/actions';
import type { ScopedStorage } from '@/shared/services/storage';
import { createMutex } from '@/shared/utils/mutex';

import { isHeld, isWaiting, type QueuedAction } from './queuedAction';

export type JournalOptions = {
  storage: ScopedStorage<QueuedAction>;
  /** No queued action needs this photo any more. */
  releasePhoto(key: string): void;
  onStorageFault(error: unknown): void;
};

const photoKeysOf = (actions: QueuedAction[]) => actions.flatMap((action) => photoOf(action)?.key ?? []);

/**
 * The queued actions, in memory and on disk. Browser tabs share the disk, so it says which actions there are.
 * Two tabs may both send one, which the server's receipts make harmless.
 */
export async function openJournal({ storage, releasePhoto, onStorageFault }: JournalOptions) {
  const store = createStore(() => ({ actions: [] as QueuedAction[] }));
  const actions = () => store.getState().actions;
  const exclusively = createMutex();

  /** Takes in what other tabs have added or removed, and the holds that they have renewed or ended. */
  async function catchUp() {
    const onDisk = new Set(await storage.keys());
    const inMemory = new Map(actions().map((action) => [action.id, action]));
    const read = await storage.read(
      [...onDisk].filter((id) => !inMemory.has(id) || isHeld(inMemory.get(id)!)),
    );
    const news = [...read.values()].filter(
      ({ id, heldUntil }) => !inMemory.has(id) || inMemory.get(id)!.heldUntil !== heldUntil,
    );
    const kept = actions().filter(({ id }) => onDisk.has(id) && !news.some((fresh) => fresh.id === id));
    if (news.length === 0 && kept.length === inMemory.size) return;
    store.setState({ actions: [...kept, ...news].sort((a, b) => a.position - b.position) });
  }

  async function add(make: (position: number) => QueuedAction) {
    await catchUp();
    const action = make((actions().at(-1)?.position ?? 0) + 1);
    await storage.put(action.id, action);
    store.setState({ actions: [...actions(), action] });
  }

  function releaseUnusedPhotos(former: QueuedAction[]) {
    const used = photoKeysOf(actions());
    for (const key of photoKeysOf(former)) if (!used.includes(key)) releasePhoto(key);
  }

  async function update(change: (action: QueuedAction) => QueuedAction) {
    await catchUp();
    const before = actions();
    const after = before.map(change);
    const changed = after.filter((action, index) => action !== before[index]);
    if (changed.length === 0) return;
    store.setState({ actions: after });
    // If storage refuses, memory goes on. After a restart the action is sent again, and gets the same verdict.
    await Promise.all(changed.map((action) => storage.put(action.id, action))).then(
      () => releaseUnusedPhotos(before),
      onStorageFault,
    );
  }

  async function replace(id: string, make: (former: QueuedAction) => QueuedAction) {
    await catchUp();
    const former = actions().find((action) => action.id === id && isWaiting(action));
    if (!former) return;
    const successor = make(former);
    await storage.put(successor.id, successor);
    await storage.remove(id);
    await catchUp();
    releaseUnusedPhotos([former]);
  }

  async function remove(ids: string[]) {
    const before = actions();
    await storage.remove(...ids);
    store.setState({ actions: before.filter(({ id }) => !ids.includes(id)) });
    releaseUnusedPhotos(before);
  }

  await catchUp();

  return {
    store,
    catchUp: () => exclusively(catchUp).catch(onStorageFault),
    /** The action is on disk before any screen shows it. Rejects, changing nothing, if storage refuses. */
    add: (make: Parameters<typeof add>[0]) => exclusively(() => add(make)),
    /** `change` is given every action, and returns those that it leaves alone as they are. */
    update: (change: Parameters<typeof update>[0]) => exclusively(() => update(change)).catch(onStorageFault),
    /** Does nothing if that action is no longer waiting. */
    replace: (...change: Parameters<typeof replace>) =>
      exclusively(() => replace(...change)).catch(onStorageFault),
    remove: (ids: string[]) => exclusively(() => remove(ids)).catch(onStorageFault),
  };
}

export type Journal = Awaited<ReturnType<typeof openJournal>>;
