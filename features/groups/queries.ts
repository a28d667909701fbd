import type { Commitment } from '@/domain/commitment';
import type { Standing } from '@/domain/leaderboard';
import { GROUP_SEATS, MAX_GROUP_RULES, MAX_GROUPS } from '@/domain/limits';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

/** One member's day overlaps two days of a member in another zone. */
export const occurrencesOfDaysAfter = (groupIds: string[], instant: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['groupId', 'in', groupIds],
    ['visibility', '==', 'group'],
    ['dayEndsAt', '>', instant],
  ],
  orderBy: ['dayEndsAt', 'desc'],
  limit: 2 * MAX_GROUPS * GROUP_SEATS * MAX_GROUP_RULES,
});

export const standingsOf = (groupId: string, memberIds: string[]): QuerySpec<Standing> => ({
  from: paths.standings(groupId),
  where: [['id', 'in', memberIds]],
  limit: GROUP_SEATS,
});
