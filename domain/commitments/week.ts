import type { LocalDate } from '../time';
import type { Commitment } from './commitment';

// A weekly target's occurrences take turns: each is made when the one before it is done. So one at most is
// open, and it stands for all that are left. That makes a week one row, one warning and one missed post.

type Weekly = Pick<Commitment, 'week'>;

/** How many misses it counts as if it fails. */
export const missCount = ({ week }: Weekly) => (week ? week.target - week.keptOn.length : 1);

export const isKeptOn = ({ week }: Weekly, date: LocalDate) => week?.keptOn.includes(date) ?? false;

function hasNoDayToSpare(commitment: Weekly, date: LocalDate) {
  const daysLeft = commitment.week?.days.filter((day) => day >= date) ?? [];
  return daysLeft[0] === date && daysLeft.length <= missCount(commitment);
}

/** Whether an open commitment has to be kept on the date that ends at `endsAt`. Midnight is still that day's. */
export const mustBeKeptOn = (commitment: Commitment, date: LocalDate, endsAt: number) =>
  !isKeptOn(commitment, date) && (commitment.deadline <= endsAt || hasNoDayToSpare(commitment, date));
