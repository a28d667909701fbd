import { requiredText } from '../input/fields';
import { TEXT_LIMITS } from '../input/limits';

export const EMOJI = ['🔥', '👏', '💪', '😬', '❤️'] as const;

export type Emoji = (typeof EMOJI)[number];

/** Its id is its author's, so each member has one at most. */
export type Reaction = { id: string; userId: string; emoji: Emoji };

export type Comment = {
  id: string;
  commitmentId: string;
  /** Format 1 lacks it. */
  postOwnerId?: string;
  userId: string;
  body: string;
  createdAt: number;
};

/** A member who is not to be told of a thread's comments. Its id is theirs. */
export type Mute = { id: string; userId: string };

export const commentField = requiredText('comment', TEXT_LIMITS.comment);

/** A deleted commitment whose thread and notices are yet to be cleared away. Its id is the commitment's. */
export type ThreadSweep = { id: string; ownerId: string; dueAt: number; isPrivate?: true };

export const commentNoticeId = (commitmentId: string, commentId: string) =>
  `comment_${commitmentId}_${commentId}`;
