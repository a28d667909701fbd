import type { Access } from '@/domain/access';
import type { Commitment } from '@/domain/commitment';
import type { Emoji } from '@/domain/thread';
import { plural } from '@/shared/format/plural';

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
  return Object.entries(reactions)
    .map(([id, emoji]) => ({ id, emoji }))
    .filter(({ id }) => !blockedIds.includes(id))
    .sort((a, b) => distance(a) - distance(b) || (a.id < b.id ? -1 : 1));
}

/** "Ann", "You and Ann" or "You, Ann and 3 others". */
export function listNames(names: string[], total: number): string {
  const parts = total > names.length ? [...names, plural(total - names.length, 'other')] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
