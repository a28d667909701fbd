import { requiredText } from './fields';
import { TEXT_LIMITS } from './limits';

export const EMOJI = ['🔥', '👏', '💪', '😬', '❤️'] as const;

export type Emoji = (typeof EMOJI)[number];

/** Its id is its author's, so each member has one at most. */
export type Reaction = { id: string; userId: string; emoji: Emoji } & Partial<ReactionAddress>;

/** Lets a commitment's owner listen for new reactions to all their posts at once. Release 1.0 stored none. */
type ReactionAddress = { commitmentId: string; ownerId: string; sentAt: number };

export type Comment = { id: string; commitmentId: string; userId: string; body: string; createdAt: number };

export const commentField = requiredText('comment', TEXT_LIMITS.comment);
