import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import type { SharedStreak } from '@/domain/streaks/streak';

import { inShards } from '../../platform/shards';

export const lapsedStreaks = (shards: number[], now: number): QuerySpec<SharedStreak> => ({
  from: paths.streaks,
  where: [inShards(shards), ['lapsesAt', '<=', now]],
  orderBy: ['lapsesAt', 'asc'],
  limit: 200,
});
