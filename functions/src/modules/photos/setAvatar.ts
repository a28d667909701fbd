import { attachPhoto, withdrawPhoto } from '@/domain/actions/effects';
import { RENDITION_MAX_BYTES } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';

import type { Handler } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact, type Tx } from '../../platform/store';
import { removePhoto } from './loosePhotos';

/** Gives the photo's rendition as a profile holds it, if it has one that is small enough. */
async function attachAvatar(tx: Tx, uid: string, key: string) {
  const { result: bytes } = await runChangeSet(tx, (docs) => {
    attachPhoto(docs, uid, key, { kind: 'avatar' });
    return docs.get(paths.renditions.doc(key))?.bytes;
  });
  return bytes && bytes.length <= RENDITION_MAX_BYTES.avatar ? Buffer.from(bytes).toString('base64') : null;
}

export const setAvatar: Handler<'setAvatar'> = async (ctx, { photoKey }) => {
  const { db, uid, now } = ctx;
  const replacedKey = await transact(db, async (tx) => {
    const [access, profile] = await tx.getAll(paths.access.doc(uid), paths.profiles.doc(uid));
    if (!access?.active || !profile) throw new Refusal('no-account');
    if (profile.avatarKey === photoKey) return null;

    const smallAvatar = photoKey && (await attachAvatar(tx, uid, photoKey));
    if (profile.avatarKey) withdrawPhoto(tx, profile.avatarKey, now);
    tx.update(paths.profiles.doc(uid), { avatarKey: photoKey, smallAvatar });
    return profile.avatarKey;
  });
  if (replacedKey) await removePhoto(ctx, replacedKey);
};
