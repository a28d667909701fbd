import type { Account } from '@/domain/account';
import { MAX_GROUP_RULES } from '@/domain/limits';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import type { RecurringRule } from '@/domain/recurring';

const everyRule = { from: paths.recurring({ holderId: '*', groupId: null }), everywhere: true } as const;

export const rulesWithIds = (ruleIds: string[]): QuerySpec<RecurringRule> => ({
  ...everyRule,
  where: [['id', 'in', ruleIds]],
  limit: MAX_GROUP_RULES,
});

export const rulesEndedBy = (instant: number): QuerySpec<RecurringRule> => ({
  ...everyRule,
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
