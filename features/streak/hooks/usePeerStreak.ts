import { peersOf } from '@/domain/access';
import { paths } from '@/domain/paths';
import { sharedStreakAt } from '@/domain/streak';
import { useClock } from '@/shared/clock/clock';
import { useLiveDoc } from '@/shared/data/useLive';

/** Undefined until it has loaded. It falls to 0 at the peer's midnight, with or without the server. */
export function usePeerStreak(peerId: string) {
  const { doc, status } = useLiveDoc(paths.streaks.doc(peerId), {
    keep: 'recent',
    audience: peersOf(peerId),
  });
  const current = useClock((now) => (doc ? sharedStreakAt(doc, now) : 0));
  return status === 'ready' ? { current, best: doc?.best ?? 0 } : undefined;
}
