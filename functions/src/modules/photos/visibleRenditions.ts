import { z } from 'zod/v3';

import { photoKeyField, type Rendition } from '@/domain/commitments/photo';
import { RENDITIONS_A_REQUEST } from '@/domain/input/limits';
import { parseInput } from '@/domain/input/parse';
import { type Access, canSee, membersOf, peersOf } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';

import type { MemberContext } from '../../platform/module';
import { reader } from '../../platform/store';
import { checkByteQuota } from './byteQuota';
import { sharedAmong } from './queries';

const keysField = z.array(photoKeyField).max(RENDITIONS_A_REQUEST);

const NONE = new Uint8Array();

/** The commitment that shows the member this proof of someone else's, unless it is private. */
function postShowing(access: Access, { ownerId, use, groupId }: Rendition) {
  if (ownerId === access.id || use?.kind !== 'proof') return null;
  return canSee(access, groupId ? membersOf(groupId) : peersOf(ownerId)) ? use.commitmentId : null;
}

/** Empty for each that is missing or not surely the member's to see. The app then asks for the photo itself. */
export async function visibleRenditions(ctx: MemberContext, keys: string[]) {
  const { db, access } = ctx;
  const [renditions, countBytes] = await Promise.all([
    reader(db).getAll(...parseInput(keysField, keys).map(paths.renditions.doc)),
    checkByteQuota(ctx, 'downloads'),
  ]);

  // A post's owner and group never change, but it can be made private. One count answers for all the posts.
  const postIds = [...new Set(renditions.flatMap((one) => (one && postShowing(access, one)) ?? []))];
  const areShared = postIds.length > 0 && (await reader(db).count(sharedAmong(postIds))) === postIds.length;
  const maySee = (one: Rendition) =>
    one.ownerId === access.id ||
    one.use?.kind === 'avatar' ||
    (areShared && postShowing(access, one) !== null);

  const files = renditions.map((one) => (one && maySee(one) ? one.bytes : NONE));
  const total = files.reduce((sum, { length }) => sum + length, 0);
  if (total > 0) await countBytes(total);
  return files;
}
