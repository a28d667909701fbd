import { addDays, dayEnd, daysBetween, type LocalDate } from '../time';

/** Consecutive counted dates, both ends included. */
export type Run = { from: LocalDate; to: LocalDate };

/** All that the streak needs of a history of any length: the newest runs, oldest first, and the best one. */
export type StreakRecord = { runs: Run[]; best: number };

/** What peers see. It is right at midnight without the server, as it says when it lapses. */
export type SharedStreak = { id: string; current: number; best: number; lapsesAt: number | null };

export const NO_STREAK: StreakRecord = { runs: [], best: 0 };

/** A late sync and a zone switch together reach back three dates, which can touch no more runs than this. */
const RUNS_KEPT = 4;

export const runLength = ({ from, to }: Run) => daysBetween(from, to) + 1;

/** Counting a date twice, or out of order, gives the same record. */
export function withCountedDate({ runs, best }: StreakRecord, date: LocalDate): StreakRecord {
  const before = runs.filter(({ to }) => to < addDays(date, -1));
  const after = runs.filter(({ from }) => from > addDays(date, 1));
  const joined = runs
    .slice(before.length, runs.length - after.length)
    .reduce(
      (run, { from, to }) => ({ from: from < run.from ? from : run.from, to: to > run.to ? to : run.to }),
      { from: date, to: date },
    );
  return { runs: [...before, joined, ...after].slice(-RUNS_KEPT), best: Math.max(best, runLength(joined)) };
}

/** The newest run, unless a whole day has passed without a completion. */
export function liveRun({ runs }: StreakRecord, today: LocalDate): Run | null {
  const newest = runs.at(-1);
  return newest && newest.to >= addDays(today, -1) ? newest : null;
}

export const isCounted = ({ runs }: StreakRecord, date: LocalDate) =>
  runs.some(({ from, to }) => from <= date && date <= to);

export function streakOn(record: StreakRecord, today: LocalDate) {
  const run = liveRun(record, today);
  return { current: run ? runLength(run) : 0, best: record.best };
}

export const streakOf = (countedDates: Iterable<LocalDate>, today: LocalDate) =>
  streakOn([...countedDates].sort().reduce(withCountedDate, NO_STREAK), today);

export function sharedStreak(id: string, record: StreakRecord, today: LocalDate, zone: string): SharedStreak {
  const run = liveRun(record, today);
  return { id, ...streakOn(record, today), lapsesAt: run && dayEnd(addDays(run.to, 1), zone) };
}

export const sharedStreakAt = ({ current, lapsesAt }: SharedStreak, now: number) =>
  lapsesAt !== null && now < lapsesAt ? current : 0;
