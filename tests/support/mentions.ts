import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Every stored document by its path, also those whose parent is gone. */
export async function everyDocument(parent: Firestore | DocumentReference): Promise<Record<string, object>> {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const trees = await Promise.all(
    refs.map(async (ref) => {
      const [snapshot, beneath] = await Promise.all([ref.get(), everyDocument(ref)]);
      return snapshot.exists ? { [ref.path]: snapshot.data(), ...beneath } : beneath;
    }),
  );
  return Object.assign({}, ...trees);
}

/** The documents whose path or content holds any of the words. */
export async function pathsMentioning(db: Firestore, words: string[]) {
  return Object.entries(await everyDocument(db))
    .filter((entry) => words.some((word) => JSON.stringify(entry).includes(word)))
    .map(([path]) => path)
    .sort();
}
