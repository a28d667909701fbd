import type { Emoji } from './thread';

export type ReminderKind = 'morning' | 'deadline' | 'inactivity';

/**
 * What another member did. It holds their id and none of their words, so their new name shows, and
 * nothing of them outlasts their account. `subject` is the commitment's title or the group's name.
 */
export type ActivityEvent = { actorId: string } & (
  | { kind: 'reaction'; commitmentId: string; subject: string; emoji: Emoji }
  | { kind: 'comment' | 'nudge'; commitmentId: string; subject: string }
  | { kind: 'peerRequest' | 'peerAccepted' }
  | { kind: 'groupInvite'; groupId: string; subject: string }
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
    default:
      return notice.commitmentId ? `/commitments/${notice.commitmentId}` : '/';
  }
}
