import { addDays, type LocalDate } from '../time';
import { liveRun, runLength, type StreakRecord } from './streak';

/** A milestone, and the date on which its run grew that long. */
export type Milestone = { milestone: number; date: LocalDate };

const EARLY_MILESTONES = [7, 30];
const THEN_EVERY = 100;

const wholeHundreds = (days: number) => days - (days % THEN_EVERY);

export const nextMilestone = (days: number) =>
  EARLY_MILESTONES.find((early) => early > days) ?? wholeHundreds(days) + THEN_EVERY;

/** The highest that the live run has reached. */
export function latestMilestone(record: StreakRecord, today: LocalDate): Milestone | null {
  const run = liveRun(record, today);
  if (!run) return null;
  const days = runLength(run);
  const milestone = wholeHundreds(days) || EARLY_MILESTONES.filter((early) => early <= days).at(-1);
  return milestone ? { milestone, date: addDays(run.from, milestone - 1) } : null;
}

/** A new run reaches a milestone on a later date. Joining two runs can only bring that date forward. */
export function milestoneToCelebrate(record: StreakRecord, today: LocalDate, celebrated: Milestone | null) {
  const latest = latestMilestone(record, today);
  if (!latest || !celebrated) return latest;
  return latest.milestone > celebrated.milestone || latest.date > celebrated.date ? latest : null;
}

export const isEarned = ({ runs }: StreakRecord, { milestone, date }: Milestone) =>
  runs.some(({ from, to }) => date <= to && runLength({ from, to: date }) >= milestone);
