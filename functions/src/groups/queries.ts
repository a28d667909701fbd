import type { Commitment } from '@/domain/commitment';
import type { Standing } from '@/domain/leaderboard';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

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
