import type { Account } from '@/domain/account';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import type { RecurringRule } from '@/domain/recurring';

export const rulesEndedBy = (instant: number): QuerySpec<RecurringRule> => ({
  from: paths.recurring({ holderId: '*', groupId: null }),
  everywhere: true,
  where: [['endedAt', '<=', instant]],
  orderBy: ['endedAt', 'asc'],
  limit: 200,
});

export const accountsWithDayDue = (now: number): QuerySpec<Account> => ({
  from: paths.accounts,
  where: [['dayDueAt', '<=', now]],
  orderBy: ['dayDueAt', 'asc'],
  limit: 100,
});
