import { randomBytes } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { createMemoryMediaStore } from '@/dev/standIns/memoryMediaStore';
import { PHOTO_MAX_BYTES } from '@/domain/input/limits';
import type { MediaStore } from '@/functions/src/platform/context';
import { createFirestoreMediaStore } from '@/functions/src/platform/firestoreMediaStore';

import { expect, test } from '../support/server';

const STORES: Record<string, (db: Firestore) => MediaStore> = {
  Firestore: createFirestoreMediaStore,
  'in-memory': () => createMemoryMediaStore(),
};

for (const [name, createStore] of Object.entries(STORES)) {
  test(`the ${name} media store gives back exactly the bytes last put under a key`, async ({ sandbox }) => {
    const store = createStore(sandbox.db);
    for (const length of [1_000_001, PHOTO_MAX_BYTES, 1_000_000, 1]) {
      const bytes = randomBytes(length);
      await store.put('key', bytes);
      expect((await store.get('key'))?.equals(bytes), `${length} bytes`).toBe(true);
    }
  });

  test(`the ${name} media store removes one key, as often as it is asked`, async ({ sandbox }) => {
    const store = createStore(sandbox.db);
    expect(await store.get('key')).toBeNull();
    await store.put('key', Buffer.from('one'));
    await store.put('key_0', Buffer.from('other'));

    await store.remove('key');
    await store.remove('key');
    expect(await store.get('key')).toBeNull();
    expect(await store.get('key_0')).toEqual(Buffer.from('other'));
  });
}

test('the Firestore media store keeps each document under 1 MiB, and leaves none behind', async ({
  sandbox: { db },
}) => {
  const store = createFirestoreMediaStore(db);
  const chunkLengths = async () =>
    (await db.collection('mediaChunks').get()).docs.map((doc) => doc.get('bytes').length);

  await store.put('key', randomBytes(PHOTO_MAX_BYTES));
  await expect(store.put('key', randomBytes(2 * PHOTO_MAX_BYTES))).rejects.toThrow('too large');
  expect(await chunkLengths()).toEqual([1_000_000, 1_000_000]);

  await store.remove('key');
  expect(await chunkLengths()).toEqual([]);
});
