import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** A document as a query found it, or as the last update left it. */
export type Found<T> = Pick<QueryDocumentSnapshot<T>, 'ref' | 'updateTime' | 'data'>;

/**
 * As safe as a transaction on one document, without its second read: the write holds only if the document is
 * as it was found, and otherwise `change` runs again on what is there. Null if it is gone or `change` declines.
 */
export async function updateAsFound<T extends object>(
  found: Found<T>,
  change: (doc: T) => Partial<T> | null | Promise<Partial<T> | null>,
): Promise<Found<T> | null> {
  const { ref, updateTime } = found;
  const doc = found.data();
  const fields = await change(doc);
  if (!fields) return null;
  try {
    const { writeTime } = await ref.update(fields as object, { lastUpdateTime: updateTime });
    return { ref, updateTime: writeTime, data: () => ({ ...doc, ...fields }) };
  } catch (error) {
    const fresh = await ref.get();
    if (fresh.updateTime?.isEqual(updateTime)) throw error;
    return fresh.exists ? updateAsFound(fresh as QueryDocumentSnapshot<T>, change) : null;
  }
}
