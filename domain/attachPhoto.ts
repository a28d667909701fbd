import type { Draft } from './draft';
import { paths } from './paths';
import { type Photo, photoOwner, type PhotoUse } from './photo';
import { Refusal } from './refusals';

/** Puts a member's upload to its one use, which ends its expiry. */
export function attachPhoto(docs: Draft, memberId: string, key: string, use: PhotoUse): Photo {
  if (photoOwner(key) !== memberId) throw new Refusal('not-allowed', "That photo isn't yours.");
  const record = docs.get(paths.photos.doc(key));
  if (!record) throw new Refusal('photo-missing');
  if (record.use) throw new Refusal('not-allowed', 'That photo is already in use.');
  docs.set(paths.photos.doc(key), { ...record, use, expiresAt: null });
  return { key, width: record.width, height: record.height };
}
