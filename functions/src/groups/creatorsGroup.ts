import type { Group } from '@/domain/groups';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusals';

import type { Reader } from '../store/reader';

/** The group, provided that the caller is its creator. */
export async function creatorsGroup(read: Reader, uid: string, groupId: string): Promise<Group> {
  const group = await read.get(paths.groups.doc(groupId));
  if (!group?.memberIds.includes(uid)) throw new Refusal('group-gone');
  if (group.creatorId !== uid) throw new Refusal('creator-only');
  return group;
}
