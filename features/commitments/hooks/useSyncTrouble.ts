import { useStore } from 'zustand';

import { SECOND } from '@/domain/time';
import { useClock } from '@/shared/clock/clock';
import { useOnline } from '@/shared/device/connection';
import { useSync } from '@/shared/session/MemberProvider';

/** An attempt is counted as it begins, so the third means that two have failed. */
const ATTEMPTS_WHEN_FAILING = 3;
const ORDINARY_WAIT = 15 * SECOND;

type SyncTrouble = 'offline' | 'failing' | 'slow';

/** The action that is being sent, and holds up all the others. */
export const useHeadAction = () =>
  useStore(useSync().queue.store, ({ actions }) => actions.find(({ delivered }) => !delivered));

/** Why actions have to wait. It stays null through an ordinary write, which is not worth a word. */
export function useSyncTrouble(): SyncTrouble | null {
  const online = useOnline();
  const head = useHeadAction();
  const slow = useClock((now) => head !== undefined && now - head.createdAt > ORDINARY_WAIT);
  if (!online) return 'offline';
  if (head && head.attempts >= ATTEMPTS_WHEN_FAILING) return 'failing';
  return slow ? 'slow' : null;
}

/** Whether a change to the commitment itself is being held up. */
export function useIsHeldUp(commitmentId: string) {
  const waiting = useStore(useSync().queue.store, ({ actions }) =>
    actions.some(
      ({ delivered, payload }) =>
        !delivered && 'commitment' in payload && payload.commitment.id === commitmentId,
    ),
  );
  return useSyncTrouble() !== null && waiting;
}
