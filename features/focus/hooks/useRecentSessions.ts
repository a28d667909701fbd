import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { payloadsOf } from '@/domain/actions/payloadsOf';
import type { Commitment } from '@/domain/commitments/commitment';
import type { StoredFocusSession } from '@/domain/commitments/focus';
import { bestProof } from '@/domain/commitments/focusTimer';
import { paths } from '@/domain/store/paths';
import { useEntry, useList } from '@/shared/hooks/useList';
import { useMember, useSync } from '@/shared/hooks/useMember';
import { useOverlaid } from '@/shared/hooks/useQueue';
import { laidOver } from '@/shared/sync/openOverlay';
import { recentSessionsList } from '@/shared/sync/queries/focus';
import { isApplied } from '@/shared/sync/queue/queuedAction';

export const SESSIONS = { from: paths.focusSessions };

const newestFirst = (sessions: StoredFocusSession[]) =>
  [...sessions].sort((a, b) => b.startedAt - a.startedAt);

export function useRecentSessions() {
  const list = useList(recentSessionsList(useMember()));
  const sessions = useOverlaid(list.docs, SESSIONS);
  return { ...list, docs: useMemo(() => newestFirst(sessions), [sessions]) };
}

/** The recent sessions as this device last knew them. It costs no read. */
export const useSavedSessions = () => useEntry<StoredFocusSession>(recentSessionsList(useMember()).key)?.docs;

/** The function looks for a commitment's proof among the sessions that this device knows of. */
export function useSavedProof() {
  const { cache, overlay } = useSync();
  const { key } = recentSessionsList(useMember());
  return (commitment: Commitment) => {
    const saved = cache.get<StoredFocusSession>(key)?.docs ?? [];
    return bestProof(laidOver(saved, overlay.getState().expected.focusSessions, SESSIONS), commitment);
  };
}

/** Adds each session that the server has taken to the saved list, to which only the Focus screen listens. */
export function useSaveDeliveredSessions() {
  const { cache, overlay, queue } = useSync();
  const { key, keep } = recentSessionsList(useMember());
  const changes = useStore(overlay, ({ applied }) => applied.focusSessions);
  const ids = useStore(
    queue.store,
    useShallow(({ actions }) =>
      payloadsOf(actions.filter(isApplied), 'focus').map(({ session }) => session.id),
    ),
  );

  useEffect(() => {
    if (!changes && ids.length === 0) return;
    // A listener that hears of the session before the reply comes leaves the overlay nothing to add.
    const heard = ids.flatMap((id) => cache.documents.get(paths.focusSessions.doc(id)) ?? []);
    const { docs = [], hasMore = false } = cache.get<StoredFocusSession>(key) ?? {};
    cache.put(key, {
      keep,
      hasMore,
      docs: newestFirst(laidOver([...docs, ...heard], changes ?? {}, SESSIONS)),
    });
  }, [cache, changes, ids, key, keep]);
}
