import type { Happening } from '@/domain/notices';

/** `deed` follows the actor's name. */
export function happeningWords(happening: Happening): { deed: string; detail: string } {
  switch (happening.kind) {
    case 'reaction':
      return { deed: `reacted ${happening.emoji}`, detail: happening.subject };
    case 'comment':
      return { deed: 'commented', detail: happening.subject };
    case 'nudge':
      return { deed: 'nudged you', detail: happening.subject };
    case 'peerRequest':
      return { deed: 'asked to be your peer', detail: 'Peers see each other’s commitments.' };
    case 'peerAccepted':
      return { deed: 'is now your peer', detail: 'See what they’ve committed to.' };
    case 'groupInvite':
      return { deed: 'invited you to a group', detail: happening.subject };
  }
}
