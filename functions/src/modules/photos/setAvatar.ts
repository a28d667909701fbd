import { attachPhoto, withdrawPhoto } from '@/domain/actions/effects';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';

import type { Handler } from '../../platform/module';
import { runChangeSet } from '../../platform/runChangeSet';
import { transact } from '../../platform/store';
import { removePhoto } from './loosePhotos';

export const setAvatar: Handler<'setAvatar'> = async (ctx, { photoKey }) => {
  const { db, uid, now } = ctx;
  const replacedKey = await transact(db, async (tx) => {
    const [access, profile] = await tx.getAll(paths.access.doc(uid), paths.profiles.doc(uid));
    if (!access?.active || !profile) throw new Refusal('no-account');
    if (profile.avatarKey === photoKey) return null;

    if (photoKey) await runChangeSet(tx, (docs) => attachPhoto(docs, uid, photoKey, { kind: 'avatar' }));
    if (profile.avatarKey) withdrawPhoto(tx, profile.avatarKey, now);
    tx.update(paths.profiles.doc(uid), { avatarKey: photoKey });
    return profile.avatarKey;
  });
  if (replacedKey) await removePhoto(ctx, replacedKey);
};
