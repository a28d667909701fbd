import type { TalliedOutcome } from '../commitments/commitment';
import { parseOccurrenceId, turnIds } from '../recurrence/occurrences';
import { DAY, type LocalDate, localDate } from '../time';

const WINDOW = 30 * DAY;

/** Room for the longest challenge, and for a job that is late in settling it. */
const TALLY_MEMORY = 120 * DAY;

export type Tally = { done: number; failed: number };

type Outcome = { deadline: number; done: boolean };

/** A member's record in one group. Its id is the member's, and it outlasts their leaving. */
export type Standing = {
  id: string;
  /** Recent outcomes by occurrence id, so recording one twice changes nothing. */
  outcomes: Record<string, Outcome>;
  /** The group streak that the outcomes no longer listed had reached. */
  carried?: number;
  /** Those outcomes, by the date they were due on. A challenge counts from here, so it costs no further reads. */
  days?: Record<LocalDate, Tally>;
};

export type LeaderboardPlace = {
  id: string;
  rank: number;
  done: number;
  failed: number;
  streak: number;
  /** Null for a member with no outcome in the last 30 days. */
  percent: number | null;
};

/** A weekly target's completion is placed when it was made, and its miss is that of every turn that was left. */
function outcomesOf({ id, deadline, state, week, resolvedAt }: TalliedOutcome): [string, Outcome][] {
  const done = state === 'done';
  if (!week) return [[id, { deadline, done }]];
  if (done) return [[id, { deadline: resolvedAt ?? deadline, done }]];
  const { ruleId, memberId, date } = parseOccurrenceId(id)!;
  const missed = turnIds(ruleId, memberId, date).slice(week.keptOn.length, week.target);
  return missed.map((turnId) => [turnId, { deadline, done }]);
}

/** Of two due together, the miss comes last: it happened at the deadline, and the other before. */
const streakThrough = (outcomes: Outcome[], carried = 0) =>
  [...outcomes]
    .sort((a, b) => a.deadline - b.deadline || Number(b.done) - Number(a.done))
    .reduce((streak, { done }) => (done ? streak + 1 : 0), carried);

/** All that a standing remembers, by the date that each was due on the member's own calendar. */
export function talliesByDate({ outcomes, days }: Omit<Standing, 'id'>) {
  const tallies = { ...days };
  for (const [id, outcome] of Object.entries(outcomes)) {
    const date = parseOccurrenceId(id)?.date;
    if (!date) continue;
    const { done, failed } = tallies[date] ?? { done: 0, failed: 0 };
    tallies[date] = outcome.done ? { done: done + 1, failed } : { done, failed: failed + 1 };
  }
  return tallies;
}

/** Folds the outcomes that have left the window into the carried streak and the tallies. */
function compactStanding({ id, outcomes, carried, days }: Standing, now: number): Required<Standing> {
  const isRecent = ([, { deadline }]: [string, Outcome]) => deadline > now - WINDOW;
  const older = Object.fromEntries(Object.entries(outcomes).filter((entry) => !isRecent(entry)));
  const tallies = Object.entries(talliesByDate({ outcomes: older, days }));
  const firstRemembered = localDate(now - TALLY_MEMORY, 'UTC');
  return {
    id,
    outcomes: Object.fromEntries(Object.entries(outcomes).filter(isRecent)),
    carried: streakThrough(Object.values(older), carried),
    days: Object.fromEntries(tallies.filter(([date]) => date >= firstRemembered)),
  };
}

/** A member's standing with these occurrences recorded. One that is not done is a miss. */
export function withOutcomes(
  id: string,
  standing: Standing | undefined,
  occurrences: TalliedOutcome[],
  now: number,
) {
  const added = Object.fromEntries(occurrences.flatMap(outcomesOf));
  return compactStanding({ ...standing, id, outcomes: { ...standing?.outcomes, ...added } }, now);
}

/** Never 100 with a miss, nor 0 with a completion. */
export function keptPercent(done: number, failed: number): number | null {
  if (done + failed === 0) return null;
  const percent = Math.round((100 * done) / (done + failed));
  return Math.min(Math.max(percent, done ? 1 : 0), failed ? 99 : 100);
}

type Score = Pick<LeaderboardPlace, 'done' | 'failed' | 'streak'>;

export const exactRate = ({ done, failed }: Tally) => (done + failed === 0 ? -1 : done / (done + failed));

const byMerit = (a: Score, b: Score) => exactRate(b) - exactRate(a) || b.streak - a.streak;

/** Best first. Equals share a rank, and the next rank leaves room for them all. */
export const withRanks = <T>(scores: T[], compare: (a: T, b: T) => number) =>
  [...scores]
    .sort(compare)
    .map((score) => ({ ...score, rank: 1 + scores.filter((other) => compare(other, score) < 0).length }));

/** Ranks by the exact 30-day rate, then the group streak. */
export function rankMembers(memberIds: string[], standings: Standing[], now: number): LeaderboardPlace[] {
  const scores = memberIds.map((id) => {
    const standing = standings.find((candidate) => candidate.id === id) ?? { id, outcomes: {} };
    const { outcomes, carried } = compactStanding(standing, now);
    const recent = Object.values(outcomes);
    const done = recent.filter((outcome) => outcome.done).length;
    const failed = recent.length - done;
    return { id, done, failed, streak: streakThrough(recent, carried), percent: keptPercent(done, failed) };
  });
  return withRanks(scores, byMerit);
}
