import type { ActivityEvent } from '@/domain/social/notices';

/** `deed` follows the actor's name. */
export function describeEvent(event: ActivityEvent): { deed: string; detail: string } {
  switch (event.kind) {
    case 'reaction':
      return { deed: `reacted ${event.emoji}`, detail: event.subject };
    case 'comment':
      return { deed: 'commented', detail: event.subject };
    case 'nudge':
      return { deed: 'nudged you', detail: event.subject };
    case 'peerRequest':
      return { deed: 'asked to be your peer', detail: 'Peers see each other’s commitments.' };
    case 'peerAccepted':
      return { deed: 'is now your peer', detail: 'See what they’ve committed to.' };
    case 'groupInvite':
      return { deed: 'invited you to a group', detail: event.subject };
  }
}
