import { type Challenge, raceOf } from '@/domain/groups/challenge';
import type { Group } from '@/domain/groups/group';
import { standingsWith } from '@/domain/groups/progress';
import { useMinute } from '@/shared/hooks/useClock';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { standingsList } from '@/shared/sync/queries/groups';

import { useRecentOccurrences } from './useGroupToday';

/** How a challenge stands. It reads what the leaderboard does, on any day. */
export function useRace(group: Group, challenge: Challenge) {
  const { docs, status, retry } = useList(standingsList(useMember(), group));
  const { occurrences } = useRecentOccurrences();
  return { runners: raceOf(challenge, standingsWith(group, docs, occurrences, useMinute())), status, retry };
}
