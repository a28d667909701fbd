import { useMemo } from 'react';

import type { Group } from '@/domain/groups/group';
import { countedToday, todayIn } from '@/domain/groups/progress';
import { useMinute } from '@/shared/hooks/useClock';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useAsShown, useOwnCommitments } from '@/shared/hooks/useOwnCommitments';
import { useOnline } from '@/shared/services/device/online';
import { groupsTodayList } from '@/shared/sync/queries/groups';

/** Everyone's occurrences in all of the member's groups, on the days that overlap the member's own. */
export function useRecentOccurrences() {
  const member = useMember();
  const { id } = member;
  const online = useOnline();
  const { docs, status, retry } = useList(groupsTodayList(member));
  const own = useOwnCommitments().all;
  const shown = useAsShown(useMemo(() => [...docs, ...own], [docs, own]));

  // Offline, a deadline that passes says nothing of whether someone else kept it.
  const occurrences = online
    ? shown
    : [...shown.filter(({ ownerId }) => ownerId === id), ...docs.filter(({ ownerId }) => ownerId !== id)];
  return { occurrences, status, retry };
}

export function useGroupToday(group: Group) {
  const { occurrences, ...loading } = useRecentOccurrences();
  const now = useMinute();
  const todays = todayIn(group, occurrences, now, useMember());
  return { ...loading, occurrences: todays, counted: countedToday(todays, now) };
}
