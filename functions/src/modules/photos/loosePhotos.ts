import { collectionAt, paths } from '@/domain/store/paths';
import { MINUTE } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import { type Writer, writer } from '../../platform/store';

/**
 * The media store can't join a transaction, yet a photo's record promises that its bytes are there.
 * So bytes on their way in or out are noted here instead, and the hourly job clears what a crash leaves.
 */
export type LoosePhoto = {
  id: string;
  /** The SHA-256 of the bytes that are arriving. Null for bytes on their way out. */
  arriving: string | null;
  abandonedAt: number;
};

export const loosePhotos = collectionAt<LoosePhoto>('loosePhotos');

/** Longer than any function runs, so whoever wrote the note has stopped by then. */
const PATIENCE = 10 * MINUTE;

export const noteLoose = (tx: Writer, key: string, arriving: LoosePhoto['arriving'], now: number) =>
  tx.set(loosePhotos.doc(key), { id: key, arriving, abandonedAt: now + PATIENCE });

/** From here on the photo can't be fetched or attached. `removePhoto` finishes the work. */
export function withdrawPhoto(tx: Writer, key: string, now: number) {
  tx.remove(paths.photos.doc(key));
  noteLoose(tx, key, null, now);
}

/** For a photo that nothing can attach any more. The bytes go first, so a crash leaves a trace to retry from. */
export async function removePhoto({ db, services }: ServerContext, key: string) {
  await services.media.remove(key);
  const batch = db.batch();
  const { remove } = writer(db, batch);
  remove(paths.photos.doc(key));
  remove(loosePhotos.doc(key));
  await batch.commit();
}
