import { attachPhoto } from '@/domain/attachPhoto';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusals';

import { runDraft } from '../store/runDraft';
import { transact } from '../store/transact';
import type { Handler } from '../subject';
import { withdrawPhoto } from './loosePhotos';
import { removePhoto } from './removePhoto';

export const setAvatar: Handler<'setAvatar'> = async (ctx, { photoKey }) => {
  const { db, uid, now } = ctx;
  const replacedKey = await transact(db, async (tx) => {
    const [access, profile] = await tx.getAll(paths.access.doc(uid), paths.profiles.doc(uid));
    if (!access?.active || !profile) throw new Refusal('no-account');
    if (profile.avatarKey === photoKey) return null;

    if (photoKey) await runDraft(tx, (docs) => attachPhoto(docs, uid, photoKey, { kind: 'avatar' }));
    if (profile.avatarKey) withdrawPhoto(tx, profile.avatarKey, now);
    tx.update(paths.profiles.doc(uid), { avatarKey: photoKey });
    return profile.avatarKey;
  });
  if (replacedKey) await removePhoto(ctx, replacedKey);
};
