import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ActionKind, Intent } from '@/domain/actions';
import { Refusal } from '@/domain/input/refusals';
import type { Doc } from '@/domain/store/paths';
import { collectionName, type QuerySpec } from '@/domain/store/query';
import { showToast } from '@/shared/components/feedback/toast';
import type { ClockReading } from '@/shared/services/clock/createClock';
import { laidOver } from '@/shared/sync/openOverlay';
import { isRefused, isWaiting } from '@/shared/sync/queue/queuedAction';

import { useSync } from './useMember';

/** Documents with what the queue will do to their collection, in no order. `source` must keep its identity. */
export function useOverlaid<T extends Doc>(
  docs: T[],
  source: Pick<QuerySpec<T>, 'from' | 'collectionGroup'>,
) {
  const changes = useStore(useSync().overlay, ({ expected }) => expected[collectionName(source.from)]);
  return useMemo(() => laidOver(docs, changes, source), [docs, changes, source]);
}

/** What the member would count as waiting to sync. Preferences are left out: the app also sets them by itself. */
export const useWaitingActions = () =>
  useStore(
    useSync().queue.store,
    useShallow(({ actions }) => actions.filter((action) => isWaiting(action) && action.kind !== 'prefer')),
  );

export const useRefusedActions = () =>
  useStore(
    useSync().queue.store,
    useShallow(({ actions }) => actions.filter(isRefused)),
  );

/** Whether the member has lately done one of these on this device. */
export const useHasQueued = (...kinds: ActionKind[]) =>
  useStore(useSync().queue.store, ({ actions }) =>
    actions.some((action) => kinds.includes(action.kind) && !isRefused(action)),
  );

const NO_ROOM = "This device couldn't save that. Free up some space and try again.";

/** The function resolves to false, and says why, if the action would be refused or could not be stored. */
export function useEnqueue() {
  const { queue } = useSync();
  return useCallback(
    async (intent: Intent, reading?: ClockReading) => {
      try {
        await queue.add(intent, reading);
        return true;
      } catch (error) {
        showToast(error instanceof Refusal ? error.message : NO_ROOM, 'error');
        return false;
      }
    },
    [queue],
  );
}
