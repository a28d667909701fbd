import type { QuerySpec } from '@/domain/store/query';

import { type Report, reports } from './reports';

export const unmailedReports = (now: number): QuerySpec<Report> => ({
  from: reports,
  where: [['mailDueAt', '<=', now]],
  orderBy: ['mailDueAt', 'asc'],
  limit: 10,
});
