import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import type { SharedStreak } from '@/domain/streak';

export const lapsedStreaks = (now: number): QuerySpec<SharedStreak> => ({
  from: paths.streaks,
  where: [['lapsesAt', '<=', now]],
  orderBy: ['lapsesAt', 'asc'],
  limit: 200,
});
