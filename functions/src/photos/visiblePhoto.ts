import { canSee } from '@/domain/access';
import { paths } from '@/domain/paths';
import { photoKeyField, type PhotoRecord } from '@/domain/photo';

import { reader } from '../store/reader';
import type { MemberContext } from '../subject';

async function maySee({ db, uid, access }: MemberContext, { ownerId, use }: PhotoRecord) {
  if (ownerId === uid || use?.kind === 'avatar') return true;
  if (use?.kind !== 'proof') return false;
  const commitment = await reader(db).get(paths.commitments.doc(use.commitmentId));
  // While an account is purged, someone else could make a commitment under an id that it has freed.
  return commitment?.ownerId === ownerId && canSee(access, commitment);
}

/** Null alike for a photo that is missing and for one that the member may not see. */
export async function visiblePhoto(ctx: MemberContext, key: string): Promise<Buffer | null> {
  if (!photoKeyField.safeParse(key).success) return null;
  const record = await reader(ctx.db).get(paths.photos.doc(key));
  return record && (await maySee(ctx, record)) ? ctx.services.media.get(key) : null;
}
