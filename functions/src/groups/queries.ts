import type { Commitment } from '@/domain/commitment';
import type { Group } from '@/domain/groups';
import type { Standing } from '@/domain/leaderboard';
import { MAX_GROUPS } from '@/domain/limits';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

/** A person's groups and invitations. One who is invited first can still make a full number of groups. */
export const groupsSeating = (personId: string): QuerySpec<Group> => ({
  from: paths.groups,
  where: [['seatIds', 'array-contains', personId]],
  limit: 2 * MAX_GROUPS,
});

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
