import { createHash } from 'node:crypto';

import { noteLoose, withdrawPhoto } from '@/domain/actions/effects';
import { type Photo, photoId, photoKeyField, photoOwner } from '@/domain/commitments/photo';
import type { Size } from '@/domain/commitments/photoSize';
import { PHOTO_LONG_EDGE, PHOTO_MAX_BYTES, RENDITION_MAX_BYTES } from '@/domain/input/limits';
import { parseInput } from '@/domain/input/parse';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';

import type { CallerContext } from '../../platform/module';
import { limitRate, type Rate } from '../../platform/rateLimits';
import { transact } from '../../platform/store';
import { checkByteQuota } from './byteQuota';
import { jpegSize } from './jpegSize';
import { removePhoto } from './loosePhotos';

/** More than a photo for each of a day's occurrences at every limit, all sent on one reconnect. */
export const UPLOAD_RATE: Rate = { calls: 300, per: HOUR };

/** How long an upload waits to be attached. */
export const UPLOAD_LIFETIME = 3 * DAY;

const keyTaken = () => new Refusal('not-allowed', 'Another photo was already uploaded in its place.');

function measure(bytes: Buffer, maxBytes: number): Size {
  const size = bytes.length <= maxBytes && jpegSize(bytes);
  const fits = (edge: number) => edge > 0 && edge <= PHOTO_LONG_EDGE;
  if (!size || !fits(size.width) || !fits(size.height)) throw new Refusal('photo-invalid');
  return size;
}

/** Holds the key for these bytes, so that two uploads at once can't store different ones. */
function reserve({ db, now, uid }: CallerContext, key: string, bytes: Buffer) {
  const digest = createHash('sha256').update(bytes).digest('hex');
  return transact(db, async (tx) => {
    const [record, loose, tombstone] = await tx.getAll(
      paths.photos.doc(key),
      paths.loosePhotos.doc(key),
      paths.tombstones(uid).doc(photoId(key)),
    );
    if (tombstone) return 'taken-down';
    if (record) {
      if (!record.use) tx.update(paths.photos.doc(key), { expiresAt: now + UPLOAD_LIFETIME });
      return 'already-stored';
    }
    // A fault and not a refusal: the device tries again, and finds the key free.
    if (loose?.arriving === null) throw new Error(`${key} is still being cleared away.`);
    if (loose && loose.arriving !== digest) throw keyTaken();
    noteLoose(tx, key, digest, now);
    return 'reserved';
  });
}

function register({ db, now, uid }: CallerContext, key: string, size: Size, rendition?: Buffer) {
  return transact(db, async (tx) => {
    const path = paths.photos.doc(key);
    const [access, record, loose] = await tx.getAll(paths.access.doc(uid), path, paths.loosePhotos.doc(key));
    if (record) return 'stored';
    if (!access?.active || !loose?.arriving) {
      withdrawPhoto(tx, key, now);
      return 'withdrawn';
    }
    const expiresAt = now + UPLOAD_LIFETIME;
    const unused = { id: key, ownerId: uid, use: null };
    tx.set(path, { ...unused, ...size, createdAt: now, expiresAt });
    if (rendition) tx.set(paths.renditions.doc(key), { ...unused, groupId: null, bytes: rendition });
    tx.remove(paths.loosePhotos.doc(key));
    return 'stored';
  });
}

/** A key names one photo and one rendition for good. Sending the photo again only gives it longer to be attached. */
export async function storeUpload(
  ctx: CallerContext,
  key: string,
  bytes: Buffer,
  rendition?: Buffer,
): Promise<Photo> {
  const { media } = ctx.services;
  if (photoOwner(parseInput(photoKeyField, key)) !== ctx.uid) throw new Refusal('not-allowed');
  const size = measure(bytes, PHOTO_MAX_BYTES);
  if (rendition) measure(rendition, RENDITION_MAX_BYTES.card);
  const countBytes = await checkByteQuota(ctx, 'uploads');
  await limitRate(ctx, ctx.uid, 'upload', UPLOAD_RATE);
  await countBytes(bytes.length + (rendition?.length ?? 0));

  const reservation = await reserve(ctx, key, bytes);
  // No refusal: the device goes on to learn that its action was applied long ago.
  if (reservation === 'taken-down') return { key, ...size };
  if (reservation === 'already-stored') {
    if (!(await media.get(key))?.equals(bytes)) throw keyTaken();
    return { key, ...size };
  }

  await media.put(key, bytes);
  if ((await register(ctx, key, size, rendition)) === 'withdrawn') {
    await removePhoto(ctx, key);
    throw new Error(`${key} or its account was removed during the upload.`);
  }
  return { key, ...size };
}
