import type { Commitment } from '@/domain/commitments/commitment';
import { type Access, withoutBlocked } from '@/domain/social/access';
import type { Emoji } from '@/domain/social/thread';

export const EMOJI_NAMES: Record<Emoji, string> = {
  '🔥': 'Fire',
  '👏': 'Applause',
  '💪': 'Strong',
  '😬': 'Ouch',
  '❤️': 'Love',
};

export type Reactor = { id: string; emoji: Emoji };

/** Who reacted, as this member sees it: themselves first, then their peers, and nobody they have blocked. */
export function reactorsSeenBy(
  { id: memberId, peerIds, blockedIds }: Pick<Access, 'id' | 'peerIds' | 'blockedIds'>,
  reactions: Commitment['reactions'],
): Reactor[] {
  const distance = ({ id }: Reactor) => (id === memberId ? 0 : peerIds.includes(id) ? 1 : 2);
  return withoutBlocked({ blockedIds }, Object.entries(reactions), ([id]) => id)
    .map(([id, emoji]) => ({ id, emoji }))
    .sort((a, b) => distance(a) - distance(b) || (a.id < b.id ? -1 : 1));
}
