import { createMutex } from '@/shared/utils/mutex';

import { type Bytes, photoFolder } from './photoFolder';

export const MAX_COPIES_SIZE = 60_000_000;

/** Leaves room, so that the folder is not listed again for every new photo. */
const SIZE_AFTER_TRIM = 0.8 * MAX_COPIES_SIZE;

export const copiesFolder = () => photoFolder('photos', { lasting: false });

/** This device's copies of photos. The oldest make room for the newest. */
export function photoCopies() {
  const folder = copiesFolder();
  const exclusively = createMutex();
  const awaited = new Set<{ key: string }>();
  const located = new Map<string, string>();
  let totalSize = Infinity;

  async function locate(key: string) {
    const uri = await folder.uriOf(key);
    if (uri) located.set(key, uri);
    else located.delete(key);
    return uri;
  }

  function remove(keys: string[]) {
    keys.forEach((key) => located.delete(key));
    return folder.remove(keys);
  }

  async function trim() {
    const oldestFirst = (await folder.list()).sort((a, b) => a.savedAt - b.savedAt);
    const unwanted: string[] = [];
    totalSize = oldestFirst.reduce((sum, { size }) => sum + size, 0);
    for (const { key, size } of oldestFirst) {
      if (totalSize <= SIZE_AFTER_TRIM) break;
      unwanted.push(key);
      totalSize -= size;
    }
    await remove(unwanted);
  }

  async function save(key: string, bytes: Bytes) {
    if (totalSize + bytes.length > MAX_COPIES_SIZE) await trim();
    await folder.put(key, bytes);
    totalSize += bytes.length;
  }

  return {
    uriOf: (key: string) => exclusively(() => locate(key)),

    /** What `uriOf` last gave, unless the copy has been removed since. */
    knownUriOf: (key: string) => located.get(key),

    /** Saves the bytes once they have arrived, unless the photo was forgotten in the meantime. */
    async keep(key: string, arriving: Promise<Bytes>) {
      const place = { key };
      awaited.add(place);
      try {
        const bytes = await arriving;
        await exclusively(async () => awaited.has(place) && save(key, bytes));
      } finally {
        awaited.delete(place);
      }
    },

    forget(keys?: string[]) {
      for (const place of awaited) if (!keys || keys.includes(place.key)) awaited.delete(place);
      return exclusively(async () => remove(keys ?? (await folder.list()).map(({ key }) => key)));
    },
  };
}
