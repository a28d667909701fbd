import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { StoredFocusSession } from '@/domain/focus';
import { paths } from '@/domain/paths';
import { useEntry, useLiveList } from '@/shared/data/useLive';
import { useOverlaid } from '@/shared/queue/useQueue';
import { useSync } from '@/shared/session/MemberProvider';
import { laidOver } from '@/shared/sync/openOverlay';

import { recentSessions } from '../queries';

const KEY = 'focus/recent';
const RETENTION = { keep: 'always' } as const;

export const SESSIONS = { from: paths.focusSessions };

const newestFirst = (sessions: StoredFocusSession[]) =>
  [...sessions].sort((a, b) => b.startedAt - a.startedAt);

export function useRecentSessions() {
  const list = useLiveList(KEY, [recentSessions(useSync().memberId)], RETENTION);
  const sessions = useOverlaid(list.docs, SESSIONS);
  return { ...list, docs: useMemo(() => newestFirst(sessions), [sessions]) };
}

/** The recent sessions as this device last knew them. It costs no read. */
export const useSavedSessions = () => useEntry<StoredFocusSession>(KEY)?.docs;

/** Adds each session that the server has taken to the saved list, to which only the Focus screen listens. */
export function useSaveDeliveredSessions() {
  const { cache, overlay } = useSync();
  const taken = useStore(overlay, ({ applied }) => applied.focusSessions);

  useEffect(() => {
    if (!taken) return;
    const { docs = [], hasMore = false } = cache.get<StoredFocusSession>(KEY) ?? {};
    cache.put(KEY, { ...RETENTION, hasMore, docs: newestFirst(laidOver(docs, taken, SESSIONS)) });
  }, [cache, taken]);
}
