import type { ScopedStorage } from '@/shared/services/storage';

import type { Entry } from './entry';

export type SavedEntry = { entry: Entry; size: number; savedAt: number };

// In UTF-16 units. The cache must leave the queue room in the 5 or 6 MB that a device gives both.
const ENTRY_BUDGET = 120_000;
/** A day at every limit, with the longest titles and notes. It still fits in one of Android's 2 MB rows. */
const WHOLE_ENTRY_BUDGET = 600_000;
const RECENT_BUDGET = 400_000;

/** A long list keeps its head. */
function fit(entry: Entry, savedAt: number): SavedEntry {
  const budget = entry.keep === 'whole' ? WHOLE_ENTRY_BUDGET : ENTRY_BUDGET;
  let size = JSON.stringify({ ...entry, docs: [] }).length;
  for (const [index, doc] of entry.docs.entries()) {
    const grown = size + JSON.stringify(doc).length;
    if (grown > budget) {
      return { entry: { ...entry, docs: entry.docs.slice(0, index), hasMore: true }, size, savedAt };
    }
    size = grown;
  }
  return { entry, size, savedAt };
}

/** The entries that outlast a restart, within a fixed size. */
export async function openDiskCache(storage: ScopedStorage<SavedEntry>, now: () => number) {
  const restored = [...(await storage.all())].sort(([, a], [, b]) => a.savedAt - b.savedAt);
  /** Oldest first. */
  const recentSizes = new Map<string, number>();

  function note(key: string, saved?: SavedEntry) {
    recentSizes.delete(key);
    if (saved?.entry.keep === 'recent') recentSizes.set(key, key.length + saved.size);
  }

  function remove(...keys: string[]) {
    keys.forEach((key) => note(key));
    return storage.remove(...keys);
  }

  function overflow() {
    let total = 0;
    return [...recentSizes]
      .reverse()
      .flatMap(([key, size]) => ((total += size) > RECENT_BUDGET ? [key] : []));
  }

  restored.forEach(([key, saved]) => note(key, saved));

  return {
    restored,
    remove,
    async save(key: string, entry: Entry) {
      const saved = fit(entry, now());
      note(key, saved);
      const crowdedOut = overflow();
      try {
        await Promise.all([crowdedOut.length > 0 && remove(...crowdedOut), storage.put(key, saved)]);
      } catch (error) {
        // The older copy may hold what the member can no longer see.
        await remove(key);
        throw error;
      }
    },
  };
}
