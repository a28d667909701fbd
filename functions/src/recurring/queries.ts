import type { Account } from '@/domain/account';
import { MAX_GROUP_RULES, MAX_GROUPS } from '@/domain/limits';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import { MAX_STORED_RULES, type RecurringRule } from '@/domain/recurring';

const everyRule = { from: paths.recurring({ holderId: 'any', groupId: null }), everywhere: true } as const;

/** The holders are a member and their groups. */
export const rulesHeldBy = (holderIds: string[]): QuerySpec<RecurringRule> => ({
  ...everyRule,
  where: [['holderId', 'in', holderIds]],
  limit: (MAX_GROUPS + 1) * MAX_STORED_RULES,
});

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
