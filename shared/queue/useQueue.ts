import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Action } from '@/domain/actions';
import { showToast } from '@/shared/feedback/toast';
import { useSync } from '@/shared/session/MemberProvider';

/** All that is to be laid over the server's data. */
export const usePendingActions = () => useStore(useSync().queue.store, ({ actions }) => actions);

/** What the member would count as waiting to sync. Preferences are left out: the app also sets them by itself. */
export function useWaitingActions() {
  const actions = usePendingActions();
  return useMemo(() => actions.filter(({ delivered, kind }) => !delivered && kind !== 'prefer'), [actions]);
}

/** The function resolves to false, and tells the member, if the device could not store the action. */
export function useEnqueue() {
  const { queue } = useSync();
  return useCallback(
    async (action: Action) => {
      try {
        await queue.add(action);
        return true;
      } catch {
        showToast("This device couldn't save that. Free up some space and try again.", 'error');
        return false;
      }
    },
    [queue],
  );
}
