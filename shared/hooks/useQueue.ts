import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Action, ActionKind } from '@/domain/actions';
import { Refusal } from '@/domain/input/refusals';
import type { Doc } from '@/domain/store/paths';
import { collectionName, type QuerySpec } from '@/domain/store/query';
import { showToast } from '@/shared/components/feedback/toast';
import { laidOver } from '@/shared/sync/openOverlay';
import { isHeld, isRefused, isWaiting, type QueuedAction } from '@/shared/sync/queue/queuedAction';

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
export const isPending = (action: QueuedAction) => isWaiting(action) && action.kind !== 'prefer';

export const useWaitingActions = () =>
  useStore(
    useSync().queue.store,
    useShallow(({ actions }) => actions.filter(isPending)),
  );

export const useRefusedActions = () =>
  useStore(
    useSync().queue.store,
    useShallow(({ actions }) => actions.filter(isRefused)),
  );

/** The completions that were made with one tap and can still be undone here, oldest first. */
export function useHeldCompletions() {
  const { queue } = useSync();
  return useStore(
    queue.store,
    useShallow(({ actions }): Action<'complete'>[] =>
      actions.filter(queue.holds.isHeldHere).filter((action) => action.kind === 'complete'),
    ),
  );
}

/** Whether the member has lately done one of these on this device, and can no longer undo it. */
export const useHasQueued = (...kinds: ActionKind[]) =>
  useStore(useSync().queue.store, ({ actions }) =>
    actions.some((action) => kinds.includes(action.kind) && !isRefused(action) && !isHeld(action)),
  );

const NO_ROOM = "This device couldn't save that. Free up some space and try again.";

/** The function resolves to false, and says why, if the action would be refused or could not be stored. */
export function useEnqueue() {
  const { queue } = useSync();
  return useCallback(
    async (...action: Parameters<typeof queue.add>) => {
      try {
        await queue.add(...action);
        return true;
      } catch (error) {
        showToast(error instanceof Refusal ? error.message : NO_ROOM, 'error');
        return false;
      }
    },
    [queue],
  );
}
