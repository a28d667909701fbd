import type { Account } from '@/domain/accounts/account';
import type { RecurringRule } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

export const rulesEndedBy = (instant: number): QuerySpec<RecurringRule> => ({
  from: paths.recurring({ holderId: '*', groupId: null }),
  collectionGroup: true,
  where: [['endedAt', '<=', instant]],
  orderBy: ['endedAt', 'asc'],
  limit: 200,
});

export const accountsWithDayDue = (shard: number, now: number): QuerySpec<Account> => ({
  from: paths.accounts,
  where: [
    ['shard', '==', shard],
    ['dayDueAt', '<=', now],
  ],
  orderBy: ['dayDueAt', 'asc'],
  limit: 100,
});
