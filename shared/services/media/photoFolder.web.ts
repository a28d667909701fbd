import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

import type * as native from './photoFolder';

/** Each photo has a note beside it, so that listing the folder reads none of their bytes. */
const NOTE = '.note';

export const photoFolder: typeof native.photoFolder = (name) => {
  const store = createStore(`upheld-${name}`, 'photos');
  const urls = new Map<string, string>();

  return {
    put(key, bytes) {
      const note: native.SavedPhoto = { key, size: bytes.length, savedAt: Date.now() };
      return setMany(
        [
          [key, bytes],
          [key + NOTE, note],
        ],
        store,
      );
    },
    async uriOf(key) {
      const bytes = urls.has(key) ? undefined : await get<native.Bytes>(key, store);
      if (bytes && !urls.has(key))
        urls.set(key, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
      return urls.get(key) ?? null;
    },
    async list() {
      const noteKeys = (await keys<string>(store)).filter((key) => key.endsWith(NOTE));
      return (await getMany<native.SavedPhoto>(noteKeys, store)).filter((note) => note !== undefined);
    },
    remove(unwanted) {
      for (const key of unwanted) {
        URL.revokeObjectURL(urls.get(key) ?? '');
        urls.delete(key);
      }
      return delMany(
        unwanted.flatMap((key) => [key, key + NOTE]),
        store,
      );
    },
  };
};

export const readBytes: typeof native.readBytes = async (localUri) =>
  new Uint8Array(await (await fetch(localUri)).arrayBuffer());

export const dropWorkingCopy: typeof native.dropWorkingCopy = (localUri) => URL.revokeObjectURL(localUri);
