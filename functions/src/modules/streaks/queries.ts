import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import type { SharedStreak } from '@/domain/streaks/streak';

export const lapsedStreaks = (shard: number, now: number): QuerySpec<SharedStreak> => ({
  from: paths.streaks,
  where: [
    ['shard', '==', shard],
    ['lapsesAt', '<=', now],
  ],
  orderBy: ['lapsesAt', 'asc'],
  limit: 200,
});
