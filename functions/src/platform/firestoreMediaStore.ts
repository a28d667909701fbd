import type { Firestore } from 'firebase-admin/firestore';

import { PHOTO_MAX_BYTES } from '@/domain/input/limits';
import { collectionAt } from '@/domain/store/paths';

import type { MediaStore } from './context';
import { reader, writer } from './store';

/** A document holds 1 MiB, its name and field names included. */
const CHUNK_BYTES = 1_000_000;
const MAX_CHUNKS = Math.ceil(PHOTO_MAX_BYTES / CHUNK_BYTES);

const mediaChunks = collectionAt<{ id: string; bytes: Buffer }>('mediaChunks');

const chunkIds = (key: string) => Array.from({ length: MAX_CHUNKS }, (_, index) => `${key}_${index}`);

export function createFirestoreMediaStore(db: Firestore): MediaStore {
  /** One batch fills or empties every chunk of the key, so nobody meets half a photo. */
  async function replace(key: string, content: Buffer) {
    if (content.length > MAX_CHUNKS * CHUNK_BYTES) throw new RangeError(`${key} is too large to store.`);
    const batch = db.batch();
    const { set, remove } = writer(db, batch);
    chunkIds(key).forEach((id, index) => {
      const bytes = content.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      if (bytes.length > 0) set(mediaChunks.doc(id), { id, bytes });
      else remove(mediaChunks.doc(id));
    });
    await batch.commit();
  }

  return {
    put: replace,
    async get(key) {
      const chunks = await reader(db).getAll(...chunkIds(key).map(mediaChunks.doc));
      return chunks[0] ? Buffer.concat(chunks.flatMap((chunk) => (chunk ? [chunk.bytes] : []))) : null;
    },
    remove: (key) => replace(key, Buffer.alloc(0)),
  };
}
