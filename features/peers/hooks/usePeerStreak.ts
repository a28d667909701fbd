import { peersOf } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { sharedStreakAt } from '@/domain/streaks/streak';
import { useClock } from '@/shared/hooks/useClock';
import { useDocument } from '@/shared/hooks/useList';

/** Undefined until it has loaded. It falls to 0 at the peer's midnight, with or without the server. */
export function usePeerStreak(peerId: string) {
  const { doc, status } = useDocument(paths.streaks.doc(peerId), {
    keep: 'recent',
    audience: peersOf(peerId),
  });
  const current = useClock((now) => (doc ? sharedStreakAt(doc, now) : 0));
  return status === 'ready' ? { current, best: doc?.best ?? 0 } : undefined;
}
