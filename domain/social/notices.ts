import type { Access, Audience } from './access';
import type { Emoji } from './thread';

export type ReminderKind = 'morning' | 'evening' | 'deadline' | 'inactivity';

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
 * What another member did. It holds their id, so their new name shows. `subject` is the title of the reader's own
 * commitment, or a group's name. Comments and other people's commitments are only named by id: a device reads
 * their words under the security rules, so no copy outlasts them or the reader's access.
 */
export type ActivityEvent = { actorId: string } & (
  | { kind: 'reaction'; commitmentId: string; subject: string; emoji: Emoji }
  // Format 1 has no `commentId`.
  | { kind: 'comment'; commitmentId: string; subject: string; commentId?: string }
  // A comment on someone else's post, on which the reader has commented too.
  | { kind: 'reply'; commitmentId: string; ownerId: string; commentId: string }
  | { kind: 'nudge'; commitmentId: string; subject: string }
  // The actor kept a commitment that the reader had nudged.
  | { kind: 'kept'; commitmentId: string }
  // The actor deleted commitments, whose titles are now nowhere else. It goes with the two members' link.
  | ({ kind: 'deleted'; titles: string[] } & Audience)
  | { kind: 'thinkingOfYou' }
  // One that came by a group's link names that group, and accepting it also gives a seat.
  | { kind: 'peerRequest'; subject?: string }
  | { kind: 'peerAccepted' }
  | { kind: 'groupInvite'; groupId: string; subject: string }
  | { kind: 'groupChange'; groupId: string; subject: string; change: GroupChange; ruleTitle?: string }
);

export type ReminderText = {
  kind: ReminderKind;
  commitmentId: string | null;
  title: string;
  body: string;
  /** What a warning warns of, so that a device can show the time as it shows all others. */
  deadline?: number;
};

/** An entry in a member's inbox. Its id is made of its cause, so one cause makes one entry. */
export type Notice = { id: string; createdAt: number } & (ActivityEvent | ReminderText);

export const ACTIVITY_KINDS: ActivityEvent['kind'][] = [
  'reaction',
  'comment',
  'reply',
  'nudge',
  'kept',
  'deleted',
  'thinkingOfYou',
  'peerRequest',
  'peerAccepted',
  'groupInvite',
  'groupChange',
];

export const isActivityEvent = (notice: Notice): notice is Notice & ActivityEvent => 'actorId' in notice;

export const ANSWERABLE_KINDS: ActivityEvent['kind'][] = ['peerRequest', 'groupInvite'];

/** Whether it is a request or an invitation that the reader has accepted. One that they decline is removed. */
export const isAccepted = (event: ActivityEvent, { peerIds, groupIds }: Access) =>
  (event.kind === 'peerRequest' && peerIds.includes(event.actorId)) ||
  (event.kind === 'groupInvite' && groupIds.includes(event.groupId));

export const deletedNoticeId = (ownerId: string) => `deleted_${ownerId}`;

/** The screen that a notice opens. */
export function placeOf(notice: ActivityEvent | ReminderText) {
  switch (notice.kind) {
    case 'peerRequest':
      return '/peers';
    case 'peerAccepted':
    case 'deleted':
    case 'thinkingOfYou':
      return `/people/${notice.actorId}`;
    case 'groupInvite':
      return '/groups';
    case 'groupChange':
      return notice.change === 'removed' ? '/groups' : `/groups/${notice.groupId}`;
    case 'comment':
    case 'reply':
      return `/commitments/${notice.commitmentId}${notice.commentId ? `?comment=${notice.commentId}` : ''}`;
    default:
      return notice.commitmentId ? `/commitments/${notice.commitmentId}` : '/';
  }
}
