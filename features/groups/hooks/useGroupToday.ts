import { todayIn } from '@/domain/groupProgress';
import type { Group } from '@/domain/groups';
import { useMinute } from '@/features/commitments/hooks/useMinute';

import { useRecentOccurrences } from './useRecentOccurrences';

export function useGroupToday(group: Group) {
  const { occurrences, ...loading } = useRecentOccurrences();
  return { ...loading, occurrences: todayIn(group, occurrences, useMinute()) };
}
