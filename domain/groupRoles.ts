import type { Group } from './groups';
import { Refusal } from './refusals';

/** The group, provided that this member is its creator. */
export function creatorsGroup(group: Group | undefined, memberId: string): Group {
  if (!group?.memberIds.includes(memberId)) throw new Refusal('group-gone');
  if (group.creatorId !== memberId) throw new Refusal('creator-only');
  return group;
}
