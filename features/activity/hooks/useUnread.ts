import { useEffect, useMemo } from 'react';

import { MAX_UNREAD_COUNTED } from '@/domain/input/limits';
import { isAccepted, isActivityEvent } from '@/domain/social/notices';
import { cursorAt } from '@/domain/store/query';
import { useEntry, useList, useSameData } from '@/shared/hooks/useList';
import { useMember, useSync } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';
import { reportUnexpected } from '@/shared/services/registry';
import { unreadList, unreadRequestsList } from '@/shared/sync/queries/social';

/** The newest of what others have done since the member last looked. */
export function useUnread() {
  const member = useMember();
  const seenAt = member.preferences.activitySeenAt;
  const { docs } = useList(unreadList(member));
  return useMemo(
    () =>
      docs
        .filter(isActivityEvent)
        .filter((event) => event.createdAt > seenAt && !isAccepted(event, member.access)),
    [docs, seenAt, member.access],
  );
}

/** Holds one total, whose id is the time of the look that it follows. */
const OLDER_KEY = 'activity/unread/older';

/** How many more are unread. They are counted, and read only if one may be a request that was accepted. */
export function useOlderUnreadCount() {
  const member = useMember();
  const { cache, remote } = useSync();
  const online = useOnline();
  const id = String(member.preferences.activitySeenAt);
  const { allDocs, hasMore, loadMore } = useList(unreadList(member));
  const listed = allDocs.length;
  const last = hasMore && listed < MAX_UNREAD_COUNTED ? allDocs.at(-1) : undefined;
  const older = useSameData(
    [...unreadList(member).queries, ...unreadRequestsList(member).queries].flatMap((query) =>
      last ? { ...query, after: cursorAt(last, query.orderBy!), limit: MAX_UNREAD_COUNTED - listed } : [],
    ),
  );

  useEffect(() => {
    if (!online || older.length === 0) return;
    let isCurrent = true;
    Promise.all(older.map((page) => remote.count(page))).then(([all, requests]) => {
      if (!isCurrent) return;
      const counted = { id, total: listed + all! - requests! };
      cache.put(OLDER_KEY, { docs: [counted], hasMore: false, keep: 'always' });
      if (requests) loadMore();
    }, reportUnexpected);
    return () => void (isCurrent = false);
  }, [older, listed, online, id, cache, remote, loadMore]);

  const saved = useEntry<{ id: string; total: number }>(OLDER_KEY)?.docs[0];
  return last && saved?.id === id ? Math.max(0, saved.total - listed) : 0;
}
