import { useMemo } from 'react';

import { isHappening } from '@/domain/notices';
import { useLiveList } from '@/shared/data/useLive';
import { useMember } from '@/shared/session/MemberProvider';

import { happeningsAfter } from '../queries';

/** What others have done since the member last looked. */
export function useUnread() {
  const { id, access, preferences } = useMember();
  const seenAt = preferences.activitySeenAt;
  const { docs } = useLiveList('activity/unread', [happeningsAfter(id, seenAt)], { keep: 'always' });
  return useMemo(
    () =>
      docs
        .filter(isHappening)
        .filter(({ createdAt, actorId }) => createdAt > seenAt && !access.blockedIds.includes(actorId)),
    [docs, seenAt, access],
  );
}
