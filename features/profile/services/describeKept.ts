import type { Totals } from '@/domain/accounts/insights';
import { keptPercent } from '@/domain/groups/leaderboard';

/** "75% kept, 3 of 4". */
export function describeKept({ done, failed }: Totals) {
  const percent = keptPercent(done, failed);
  return percent === null ? 'no outcomes' : `${percent}% kept, ${done} of ${done + failed}`;
}
