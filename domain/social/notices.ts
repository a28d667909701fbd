import type { Emoji } from './thread';

export type ReminderKind = 'morning' | 'deadline' | 'inactivity';

/** `admitted` and `removed` happened to the reader, and `joined` and `left` to the actor. */
export type GroupChange =
  | 'admitted'
  | 'removed'
  | 'joined'
  | 'left'
  | 'ruleAdded'
  | 'ruleChanged'
  | 'rulePaused'
  | 'ruleResumed'
  | 'ruleEnded'
  | 'challengeSet'
  | 'challengeCalledOff'
  | 'rematchAsked';

/**
 * What another member did. It holds their id and none of their words, so their new name shows, and
 * nothing of them outlasts their account. `subject` is the commitment's title or the group's name.
 */
export type ActivityEvent = { actorId: string } & (
  | { kind: 'reaction'; commitmentId: string; subject: string; emoji: Emoji }
  | { kind: 'comment' | 'nudge'; commitmentId: string; subject: string }
  // One that came by a group's link names that group, and accepting it also gives a seat.
  | { kind: 'peerRequest'; subject?: string }
  | { kind: 'peerAccepted' }
  | { kind: 'groupInvite'; groupId: string; subject: string }
  | { kind: 'groupChange'; groupId: string; subject: string; change: GroupChange; ruleTitle?: string }
);

export type ReminderText = { kind: ReminderKind; commitmentId: string | null; title: string; body: string };

/** An entry in a member's inbox. Its id is made of its cause, so one cause makes one entry. */
export type Notice = { id: string; createdAt: number } & (ActivityEvent | ReminderText);

export const ACTIVITY_KINDS: ActivityEvent['kind'][] = [
  'reaction',
  'comment',
  'nudge',
  'peerRequest',
  'peerAccepted',
  'groupInvite',
  'groupChange',
];

export const isActivityEvent = (notice: Notice): notice is Notice & ActivityEvent => 'actorId' in notice;

/** The screen that a notice opens. */
export function placeOf(notice: ActivityEvent | ReminderText) {
  switch (notice.kind) {
    case 'peerRequest':
      return '/peers';
    case 'peerAccepted':
      return `/people/${notice.actorId}`;
    case 'groupInvite':
      return '/groups';
    case 'groupChange':
      return notice.change === 'removed' ? '/groups' : `/groups/${notice.groupId}`;
    default:
      return notice.commitmentId ? `/commitments/${notice.commitmentId}` : '/';
  }
}
