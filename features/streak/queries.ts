import type { Month } from '@/domain/calendar';
import { paths, type StreakDay } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

export const countedDaysIn = (memberId: string, month: Month): QuerySpec<StreakDay> => ({
  from: paths.streakDays,
  where: [
    ['userId', '==', memberId],
    ['date', '>=', `${month}-01`],
    ['date', '<=', `${month}-31`],
  ],
  orderBy: ['date', 'asc'],
  limit: 31,
});
