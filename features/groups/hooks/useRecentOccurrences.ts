import { useMemo } from 'react';

import { dayStart } from '@/domain/time';
import { useOwnCommitments } from '@/shared/data/OwnCommitmentsProvider';
import { useAsShown } from '@/shared/data/useAsShown';
import { useLiveList } from '@/shared/data/useLive';
import { useOnline } from '@/shared/device/connection';
import { useMember } from '@/shared/session/MemberProvider';

import { occurrencesOfDaysAfter } from '../queries';

/** Everyone's occurrences in all of the member's groups, on the days that overlap the member's own. */
export function useRecentOccurrences() {
  const { id, access, today, zone } = useMember();
  const online = useOnline();
  const { groupIds } = access;
  const specs = groupIds.length > 0 ? [occurrencesOfDaysAfter(groupIds, dayStart(today, zone))] : [];
  // Each occurrence names its own audience, by which the cache drops it.
  const { docs, status, retry } = useLiveList('groups:today', specs, { keep: 'always' });
  const own = useOwnCommitments().all;
  const shown = useAsShown(useMemo(() => [...docs, ...own], [docs, own]));

  // Offline, a deadline that passes says nothing of whether someone else kept it.
  const occurrences = online
    ? shown
    : [...shown.filter(({ ownerId }) => ownerId === id), ...docs.filter(({ ownerId }) => ownerId !== id)];
  return { occurrences, status, retry };
}
