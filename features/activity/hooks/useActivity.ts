import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { isHappening } from '@/domain/notices';
import { useLiveList } from '@/shared/data/useLive';
import { useOnline } from '@/shared/device/connection';
import { useEnqueue } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import { latestNotices } from '../queries';
import { useUnread } from './useUnread';

/** The inbox, which counts as seen once it is on screen. What was new stays marked for the visit. */
export function useActivity() {
  const { id, access, preferences } = useMember();
  const enqueue = useEnqueue();
  const list = useLiveList('activity', [latestNotices(id)], { keep: 'always' });
  const [unread] = useState(useUnread());
  const online = useOnline();
  const docs = useMemo(() => {
    // Offline, the bell may hold newer entries than the saved list does.
    const listedThrough = online ? Infinity : (list.docs[0]?.createdAt ?? 0);
    return [...unread.filter(({ createdAt }) => createdAt > listedThrough), ...list.docs];
  }, [unread, online, list.docs]);
  const notices = useMemo(
    () => docs.filter((notice) => !(isHappening(notice) && access.blockedIds.includes(notice.actorId))),
    [docs, access],
  );

  const seenAt = preferences.activitySeenAt;
  const [newAfter] = useState(seenAt);
  const newest = docs.find(isHappening)?.createdAt ?? 0;
  useFocusEffect(
    useCallback(() => {
      if (newest > seenAt) void enqueue({ kind: 'prefer', payload: { changes: { activitySeenAt: newest } } });
    }, [newest, seenAt, enqueue]),
  );

  return { ...list, notices, newAfter };
}
