import type { Commitment } from '@/domain/commitments/commitment';
import type { Access } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import { type Decision, decisions } from '@/functions/src/modules/safety/decisions';
import { type Report, reports } from '@/functions/src/modules/safety/reports';

/** A report is stored until it is decided. */
export const oldestReports = (): QuerySpec<Report> => ({
  from: reports,
  orderBy: ['createdAt', 'asc'],
  limit: 200,
});

export const latestDecisions = (): QuerySpec<Decision> => ({
  from: decisions,
  orderBy: ['createdAt', 'desc'],
  limit: 200,
});

export const everyOccurrenceOf = (ruleId: string): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [['recurringId', '==', ruleId]],
  limit: 100,
});

/** A page is as many as Firebase Authentication looks up at once. */
export const activeAccounts = (): QuerySpec<Access> => ({
  from: paths.access,
  where: [['active', '==', true]],
  limit: 100,
});
