import { useStore } from 'zustand';

import { type Intent, subjectOf } from '@/domain/actions';
import { paths } from '@/domain/store/paths';
import { SECOND } from '@/domain/time';
import { useOnline } from '@/shared/services/device/online';

import { useClock } from './useClock';
import { useDayAndTime } from './useDayAndTime';
import { useSync } from './useMember';
import { useWaitingActions } from './useQueue';

/** One failure is not worth a word. */
const FAILURES_WHEN_FAILING = 2;
const ORDINARY_WAIT = 10 * SECOND;

type SyncTrouble = 'offline' | 'outdated' | 'failing' | 'slow';

/** Why actions have to wait. It stays null through an ordinary write. */
export function useSyncTrouble(): SyncTrouble | null {
  const { queue, connection } = useSync();
  const online = useOnline();
  const outdated = useStore(connection, ({ appOutdated }) => appOutdated);
  const waiting = useWaitingActions();
  const failing = useStore(queue.progress, (progress) =>
    waiting.some(({ id }) => (progress[id]?.failures ?? 0) >= FAILURES_WHEN_FAILING),
  );
  const slow = useClock((now) => waiting.some(({ madeAt }) => now - madeAt > ORDINARY_WAIT));
  if (!online) return 'offline';
  if (outdated) return 'outdated';
  if (failing) return 'failing';
  return slow ? 'slow' : null;
}

/** Whether a change to the commitment itself is being held up. */
export function useIsHeldUp(commitmentId: string) {
  const { memberId } = useSync();
  const waits = useWaitingActions().some(
    (action) =>
      !('post' in action.payload) && subjectOf(action, memberId) === paths.commitments.doc(commitmentId),
  );
  return useSyncTrouble() !== null && waits;
}

/** For an action that can't be sent at once, the function words the time by which it must be. */
export function useSyncDeadline() {
  const { queue } = useSync();
  const trouble = useSyncTrouble();
  const dayAndTime = useDayAndTime();
  return (intent: Intent) => {
    const limit = trouble && queue.preview(intent).syncBy;
    return limit ? dayAndTime(limit) : null;
  };
}
