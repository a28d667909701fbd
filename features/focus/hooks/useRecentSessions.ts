import { useEffect, useMemo } from 'react';

import type { StoredFocusSession } from '@/domain/focus';
import { overlaySessions } from '@/domain/focusTimer';
import { useEntry, useLiveList } from '@/shared/data/useLive';
import { usePendingActions } from '@/shared/queue/useQueue';
import { useSync } from '@/shared/session/MemberProvider';

import { recentSessions } from '../queries';

const KEY = 'focus/recent';
const RETENTION = { keep: 'always' } as const;

export function useRecentSessions() {
  const list = useLiveList(KEY, [recentSessions(useSync().memberId)], RETENTION);
  const actions = usePendingActions();
  return { ...list, docs: useMemo(() => overlaySessions(list.docs, actions), [list.docs, actions]) };
}

/** The recent sessions as this device last knew them. It costs no read. */
export const useSavedSessions = () => useEntry<StoredFocusSession>(KEY)?.docs;

/** Adds each session that the server has taken to the saved list, to which only the Focus screen listens. */
export function useSaveDeliveredSessions() {
  const { cache } = useSync();
  const actions = usePendingActions();

  useEffect(() => {
    const taken = actions.filter(
      ({ delivered, kind }) => delivered && (kind === 'focus' || kind === 'sessionPhoto'),
    );
    if (taken.length === 0) return;
    const { docs = [], hasMore = false } = cache.get<StoredFocusSession>(KEY) ?? {};
    cache.put(KEY, { ...RETENTION, hasMore, docs: overlaySessions(docs, taken) });
  }, [cache, actions]);
}
