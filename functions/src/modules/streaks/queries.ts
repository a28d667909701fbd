import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import type { SharedStreak } from '@/domain/streaks/streak';

export const lapsedStreaks = (now: number): QuerySpec<SharedStreak> => ({
  from: paths.streaks,
  where: [['lapsesAt', '<=', now]],
  orderBy: ['lapsesAt', 'asc'],
  limit: 200,
});
