import { requiredText } from './fields';
import { TEXT_LIMITS } from './limits';

export type Group = {
  id: string;
  name: string;
  creatorId: string;
  createdAt: number;
  /** Active members, longest-standing first. */
  memberIds: string[];
  /** Active and invited members. */
  seatIds: string[];
};

/** Its id is the member's. */
export type GroupMember = {
  id: string;
  role: 'creator' | 'member';
  status: 'invited' | 'active';
  joinedAt: number | null;
};

export const groupNameField = requiredText('name', TEXT_LIMITS.groupName);
