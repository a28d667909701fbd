import { requiredLine } from '../input/fields';
import { TEXT_LIMITS } from '../input/limits';
import { Refusal } from '../input/refusals';
import type { Challenge } from './challenge';

export type Group = {
  id: string;
  name: string;
  creatorId: string;
  createdAt: number;
  /** Active members, longest-standing first. */
  memberIds: string[];
  /** Active and invited members. */
  seatIds: string[];
  /** The one that is coming, running or waiting for late syncs. */
  challenge?: Challenge | null;
  /** When the job next looks whether that challenge is final. */
  challengeDueAt?: number | null;
  /** The latest challenge to become final. */
  lastResult?: { id: string; settledAt: number };
};

/** Its id is the member's. */
export type GroupMember = {
  id: string;
  role: 'creator' | 'member';
  status: 'invited' | 'active';
  joinedAt: number | null;
};

export const invitedIds = ({ seatIds, memberIds }: Group) => seatIds.filter((id) => !memberIds.includes(id));

export const groupNameField = requiredLine('name', TEXT_LIMITS.groupName);

/** The group, provided that this member is its creator. */
export function creatorsGroup(group: Group | undefined, memberId: string): Group {
  if (!group?.memberIds.includes(memberId)) throw new Refusal('group-gone');
  if (group.creatorId !== memberId) throw new Refusal('creator-only');
  return group;
}
