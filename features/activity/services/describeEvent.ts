import { isolate } from '@/domain/input/text';
import type { ActivityEvent, GroupChange } from '@/domain/social/notices';

const GROUP_DEEDS: Record<GroupChange, string> = {
  admitted: 'accepted your request to join',
  removed: 'removed you from a group',
  joined: 'joined your group',
  left: 'is no longer in your group',
  ruleAdded: 'added a group commitment',
  ruleChanged: 'changed a group commitment',
  rulePaused: 'paused a group commitment',
  ruleResumed: 'resumed a group commitment',
  ruleEnded: 'ended a group commitment',
  challengeSet: 'set a challenge',
  challengeCalledOff: 'called off the challenge',
  rematchAsked: 'wants a rematch',
};

/** `deed` follows the actor's name. */
export function describeEvent(event: ActivityEvent): { deed: string; detail: string } {
  switch (event.kind) {
    case 'reaction':
      return { deed: `reacted ${event.emoji}`, detail: event.subject };
    case 'comment':
      return { deed: 'commented', detail: event.subject };
    case 'reply':
      return { deed: 'replied', detail: 'On a post that you commented on.' };
    case 'nudge':
      return { deed: 'nudged you', detail: event.subject };
    case 'kept':
      return { deed: 'kept it after your nudge', detail: 'A cheer would go down well.' };
    case 'deleted':
      return {
        deed: `deleted ${event.titles.length > 1 ? 'commitments' : 'a commitment'} that you backed`,
        detail: event.titles.map(isolate).join(' · '),
      };
    case 'thinkingOfYou':
      return { deed: 'is thinking of you', detail: 'One small commitment is enough to start again.' };
    case 'peerRequest':
      if (event.subject) return { deed: 'asked to be your peer and join your group', detail: event.subject };
      return { deed: 'asked to be your peer', detail: 'Peers see each other’s commitments.' };
    case 'peerAccepted':
      return { deed: 'is now your peer', detail: 'See what they’ve committed to.' };
    case 'groupInvite':
      return { deed: 'invited you to a group', detail: event.subject };
    case 'groupChange':
      return {
        deed: GROUP_DEEDS[event.change],
        detail: event.ruleTitle ? `${isolate(event.ruleTitle)} · ${isolate(event.subject)}` : event.subject,
      };
  }
}
