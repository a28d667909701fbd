import { useMemo } from 'react';

import { isAccepted, isActivityEvent } from '@/domain/social/notices';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { unreadList } from '@/shared/sync/queries/social';

/** What others have done since the member last looked. */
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
