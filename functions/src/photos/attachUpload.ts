import { paths } from '@/domain/paths';
import type { Photo, PhotoRecord, PhotoUse } from '@/domain/photo';
import { Refusal } from '@/domain/refusals';

import type { Writer } from '../store/transact';

export const photoOf = ({ id, width, height }: PhotoRecord): Photo => ({ key: id, width, height });

/** Puts a member's unused upload to use, which ends its expiry. `record` was read in the same transaction. */
export function attachUpload(tx: Writer, uid: string, record: PhotoRecord | undefined, use: PhotoUse): Photo {
  if (record?.ownerId !== uid) throw new Refusal('photo-missing');
  if (record.use) throw new Refusal('not-allowed', 'That photo is already in use.');
  tx.update(paths.photos.doc(record.id), { use, expiresAt: null });
  return photoOf(record);
}
