import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { isAccepted, isActivityEvent } from '@/domain/social/notices';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { useOnline } from '@/shared/services/device/online';
import { activityList } from '@/shared/sync/queries/social';

import { entriesOf } from '../services/entries';
import { useUnread } from './useUnread';

/** Enough to fill a screen, whose scrolling then asks for more. */
const LEAST_ENTRIES = 10;

/** The inbox, which counts as seen once it is on screen. What was new stays marked for the visit. */
export function useActivity() {
  const member = useMember();
  const enqueue = useEnqueue();
  const list = useList(activityList(member));
  const [unread] = useState(useUnread());
  const online = useOnline();
  const notices = useMemo(() => {
    // Offline, the bell may hold newer entries than the saved list does.
    const listedThrough = online ? Infinity : (list.docs[0]?.createdAt ?? 0);
    return [...unread.filter(({ createdAt }) => createdAt > listedThrough), ...list.docs];
  }, [unread, online, list.docs]);

  const seenAt = member.preferences.activitySeenAt;
  const [newAfter] = useState(seenAt);
  const newest = list.allDocs.find(isActivityEvent)?.createdAt ?? 0;
  useFocusEffect(
    useCallback(() => {
      if (newest > seenAt) void enqueue({ kind: 'prefer', payload: { changes: { activitySeenAt: newest } } });
    }, [newest, seenAt, enqueue]),
  );

  const { access } = member;
  const entries = useMemo(
    () =>
      entriesOf(
        notices,
        (one) => isActivityEvent(one) && one.createdAt > newAfter && !isAccepted(one, access),
      ),
    [notices, newAfter, access],
  );
  const { hasMore, loadMore } = list;
  useEffect(() => {
    if (hasMore && entries.length < LEAST_ENTRIES) loadMore();
  }, [hasMore, entries, loadMore]);

  return { ...list, entries };
}
