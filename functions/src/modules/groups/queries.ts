import type { Commitment } from '@/domain/commitments/commitment';
import type { ChallengeResult } from '@/domain/groups/challenge';
import type { Standing } from '@/domain/groups/leaderboard';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

export const anOccurrenceIn = (groupId: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [['groupId', '==', groupId]],
  limit: 1,
});

export const openOccurrencesIn = (groupId: string, memberId: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', memberId],
    ['groupId', '==', groupId],
    ['state', '==', 'open'],
  ],
  limit: 500,
});

/** Former members' too. */
export const standingsIn = (groupId: string): QuerySpec<Standing> => ({
  from: paths.standings(groupId),
  limit: 1000,
});

export const resultsIn = (groupId: string): QuerySpec<ChallengeResult> => ({
  from: paths.results(groupId),
  limit: 2000,
});
