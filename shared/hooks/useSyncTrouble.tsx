import { createContext, type ReactNode, use } from 'react';
import { useStore } from 'zustand';

import { type Intent, subjectOf } from '@/domain/actions';
import { paths } from '@/domain/store/paths';
import { SECOND } from '@/domain/time';
import { useTick } from '@/shared/services/clock/clock';
import { useOnline } from '@/shared/services/device/online';
import { isHeld } from '@/shared/sync/queue/queuedAction';

import { useClock } from './useClock';
import { useDayAndTime } from './useDayAndTime';
import { useSync } from './useMember';
import { isPending } from './useQueue';

/** One failure is not worth a word. */
const FAILURES_WHEN_FAILING = 2;
const ORDINARY_WAIT = 10 * SECOND;

type SyncTrouble = 'offline' | 'outdated' | 'failing' | 'slow';

const Context = createContext<SyncTrouble | null>(null);

/** One set of subscriptions for all the rows and cards that ask. */
export function SyncTroubleProvider({ children }: { children: ReactNode }) {
  const { queue, connection } = useSync();
  const online = useOnline();
  const outdated = useStore(connection, ({ appOutdated }) => appOutdated);

  function findDelay(now: number) {
    const due = queue.store.getState().actions.filter((action) => isPending(action) && !isHeld(action));
    const progress = queue.progress.getState();
    if (due.some(({ id }) => (progress[id]?.failures ?? 0) >= FAILURES_WHEN_FAILING)) return 'failing';
    return due.some(({ madeAt, releasedAt = madeAt }) => now - releasedAt > ORDINARY_WAIT) ? 'slow' : null;
  }

  // Each subscription selects the answer itself, and an ordinary write redraws nothing.
  useClock(findDelay);
  useStore(queue.progress, () => findDelay(useTick.getState()));
  const delay = useStore(queue.store, () => findDelay(useTick.getState()));
  const whileOnline = outdated ? 'outdated' : delay;
  return <Context value={online ? whileOnline : 'offline'}>{children}</Context>;
}

/** Why actions have to wait. It stays null through an ordinary write. */
export const useSyncTrouble = () => use(Context);

/** Whether a change to the commitment itself is being held up. */
export function useIsHeldUp(commitmentId: string) {
  const { memberId, queue } = useSync();
  const path = paths.commitments.doc(commitmentId);
  const waits = useStore(queue.store, ({ actions }) =>
    actions.some(
      (action) => isPending(action) && !('post' in action.payload) && subjectOf(action, memberId) === path,
    ),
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
