import type { Commitment } from '@/domain/commitment';
import type { Group } from '@/domain/groups';
import { MAX_GROUPS } from '@/domain/limits';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import { MAX_STORED_RULES, type RecurringRule } from '@/domain/recurring';

export const ownOpenCommitments = (memberId: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', memberId],
    ['state', '==', 'open'],
  ],
  orderBy: ['deadline', 'asc'],
  limit: 60,
});

export const ownOutcomesSince = (memberId: string, since: number, limit: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', memberId],
    ['resolvedAt', '>=', since],
  ],
  orderBy: ['resolvedAt', 'desc'],
  limit,
});

export const groupsWithSeatFor = (memberId: string): QuerySpec<Group> => ({
  from: paths.groups,
  where: [['seatIds', 'array-contains', memberId]],
  limit: 2 * MAX_GROUPS,
});

export const rulesHeldBy = (memberId: string, groupIds: string[]): QuerySpec<RecurringRule> => ({
  from: paths.recurring({ holderId: memberId, groupId: null }),
  everywhere: true,
  where: [['holderId', 'in', [memberId].concat(groupIds)]],
  limit: (1 + MAX_GROUPS) * MAX_STORED_RULES,
});
