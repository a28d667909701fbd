import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { isActivityEvent } from '@/domain/social/notices';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { useOnline } from '@/shared/services/device/online';
import { activityList } from '@/shared/sync/queries/social';

import { useUnread } from './useUnread';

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

  return { ...list, notices, newAfter };
}
