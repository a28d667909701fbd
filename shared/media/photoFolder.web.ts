import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type * as native from './photoFolder';

export const photoFolder: typeof native.photoFolder = (name) => {
  const store = createStore(`upheld-${name}`, 'photos');
  const urls = new Map<string, string>();

  return {
    put: (key, bytes) => set(key, bytes, store),
    async uriOf(key) {
      const bytes = urls.has(key) ? undefined : await get<Uint8Array<ArrayBuffer>>(key, store);
      if (bytes) urls.set(key, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
      return urls.get(key) ?? null;
    },
    keys: () => keys<string>(store),
    remove(unwanted) {
      for (const key of unwanted) {
        URL.revokeObjectURL(urls.get(key) ?? '');
        urls.delete(key);
      }
      return delMany(unwanted, store);
    },
  };
};

export const readBytes: typeof native.readBytes = async (localUri) =>
  new Uint8Array(await (await fetch(localUri)).arrayBuffer());
