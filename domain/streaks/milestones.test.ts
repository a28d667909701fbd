import fc from 'fast-check';

import { addDays } from '../time';
import { isEarned, type Milestone, milestoneToCelebrate, nextMilestone } from './milestones';
import { NO_STREAK, withCountedDate } from './streak';

const day = (number: number) => addDays('2026-12-31', number);
const span = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const recordOf = (days: number[]) => days.map(day).reduce(withCountedDate, NO_STREAK);

/** The celebrations that play as these days are counted, in this order. */
function played(days: number[]) {
  const shown: Milestone[] = [];
  let record = NO_STREAK;
  let today = 0;
  for (const number of days) {
    record = withCountedDate(record, day(number));
    today = Math.max(today, number);
    const due = milestoneToCelebrate(record, day(today), shown.at(-1) ?? null);
    if (due) shown.push(due);
  }
  return shown.map(({ milestone }) => milestone);
}

test('the milestones are 7, 30 and every 100 days', () => {
  expect([0, 6, 7, 29, 30, 99, 100, 199, 1000].map(nextMilestone)).toEqual([
    7, 7, 30, 30, 100, 100, 200, 200, 1100,
  ]);
  expect(played(span(1, 365))).toEqual([7, 30, 100, 200, 300]);
});

test('every run plays each milestone that it reaches, once', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 40 }), { maxLength: 8 }), (lengths) => {
      const days = lengths.flatMap((length, run) => span(run * 41 + 1, run * 41 + length));
      expect(played(days)).toEqual(
        lengths.flatMap((length) => [7, 30].filter((milestone) => milestone <= length)),
      );
    }),
    { seed: 7 },
  );
});

test('a repair that jumps over a milestone plays it', () => {
  expect(played([...span(1, 6), 8, 7, 9])).toEqual([7]);
  expect(played([...span(1, 29), 31, 30, 32])).toEqual([7, 30]);
});

test('joining two runs replays nothing that either has had', () => {
  expect(played([...span(1, 8), 10, 9, 11])).toEqual([7]);
  expect(played([1, 2, ...span(4, 10), 3, 11])).toEqual([7]);
});

test('a run that has lapsed is not celebrated', () => {
  expect(milestoneToCelebrate(recordOf(span(1, 7)), day(8), null)).toEqual({ milestone: 7, date: day(7) });
  expect(milestoneToCelebrate(recordOf(span(1, 7)), day(9), null)).toBeNull();
});

test('a reverted day neither replays a lower milestone nor blocks the next run’s', () => {
  const celebrated = { milestone: 30, date: day(30) };
  expect(isEarned(recordOf(span(1, 30)), celebrated)).toBe(true);
  expect(isEarned(recordOf(span(1, 29)), celebrated)).toBe(false);
  expect(milestoneToCelebrate(recordOf(span(1, 29)), day(30), celebrated)).toBeNull();

  const split = recordOf([...span(1, 28), ...span(30, 36)]);
  expect(isEarned(split, celebrated)).toBe(false);
  expect(milestoneToCelebrate(split, day(36), celebrated)).toEqual({ milestone: 7, date: day(36) });
});
