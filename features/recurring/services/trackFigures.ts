import { keptPercent } from '@/domain/groups/leaderboard';
import type { TrackRecord } from '@/domain/recurrence/trackRecord';

/** A run is of kept occurrences, so a day away or with nothing due doesn't end it. */
export function trackFigures({ months }: Pick<TrackRecord, 'months'>) {
  // The sort is stable, so a Sunday's miss follows its completion.
  const outcomes = Object.keys(months)
    .sort()
    .flatMap((month) => {
      const { kept = [], missed = [] } = months[month]!;
      const marks = [
        ...kept.map((day) => ({ day, done: true })),
        ...missed.map((day) => ({ day, done: false })),
      ];
      return marks.sort((a, b) => a.day - b.day);
    });

  let [run, best] = [0, 0];
  for (const { done } of outcomes) {
    run = done ? run + 1 : 0;
    best = Math.max(best, run);
  }
  const kept = outcomes.filter(({ done }) => done).length;
  return { run, best, percent: keptPercent(kept, outcomes.length - kept) };
}
