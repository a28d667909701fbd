import type { Commitment } from '../commitments/commitment';
import { DAY } from '../time';

const WINDOW = 30 * DAY;

type Outcome = { deadline: number; done: boolean };

/** A member's record in one group. Its id is the member's, and it outlasts their leaving. */
export type Standing = {
  id: string;
  /** Recent outcomes by occurrence id, so recording one twice changes nothing. */
  outcomes: Record<string, Outcome>;
  /** The group streak that the outcomes no longer listed had reached. */
  carried?: number;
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

const outcomeOf = ({ deadline, state }: Pick<Commitment, 'deadline' | 'state'>): Outcome => ({
  deadline,
  done: state === 'done',
});

/** Of two due together, the miss comes last: it happened at the deadline, and the other before. */
const streakThrough = (outcomes: Outcome[], carried = 0) =>
  [...outcomes]
    .sort((a, b) => a.deadline - b.deadline || Number(b.done) - Number(a.done))
    .reduce((streak, { done }) => (done ? streak + 1 : 0), carried);

/** Folds the outcomes that have left the window into the carried streak. */
function compactStanding({ id, outcomes, carried }: Standing, now: number): Required<Standing> {
  const isRecent = ({ deadline }: Outcome) => deadline > now - WINDOW;
  return {
    id,
    outcomes: Object.fromEntries(Object.entries(outcomes).filter(([, outcome]) => isRecent(outcome))),
    carried: streakThrough(
      Object.values(outcomes).filter((outcome) => !isRecent(outcome)),
      carried,
    ),
  };
}

/** A member's standing with these occurrences recorded. One that is not done is a miss. */
export function withOutcomes(
  id: string,
  standing: Standing | undefined,
  occurrences: Commitment[],
  now: number,
) {
  const added = Object.fromEntries(occurrences.map((occurrence) => [occurrence.id, outcomeOf(occurrence)]));
  return compactStanding({ ...standing, id, outcomes: { ...standing?.outcomes, ...added } }, now);
}

/** Never 100 with a miss, nor 0 with a completion. */
export function keptPercent(done: number, failed: number): number | null {
  if (done + failed === 0) return null;
  const percent = Math.round((100 * done) / (done + failed));
  return Math.min(Math.max(percent, done ? 1 : 0), failed ? 99 : 100);
}

type Score = Pick<LeaderboardPlace, 'done' | 'failed' | 'streak'>;

const exactRate = ({ done, failed }: Score) => (done + failed === 0 ? -1 : done / (done + failed));

const byMerit = (a: Score, b: Score) => exactRate(b) - exactRate(a) || b.streak - a.streak;

/** Ranks by the exact 30-day rate, then the group streak. Equals share a rank. */
export function rankMembers(memberIds: string[], standings: Standing[], now: number): LeaderboardPlace[] {
  const scores = memberIds.map((id) => {
    const standing = standings.find((candidate) => candidate.id === id) ?? { id, outcomes: {} };
    const { outcomes, carried } = compactStanding(standing, now);
    const recent = Object.values(outcomes);
    const done = recent.filter((outcome) => outcome.done).length;
    const failed = recent.length - done;
    return { id, done, failed, streak: streakThrough(recent, carried), percent: keptPercent(done, failed) };
  });
  return scores
    .sort(byMerit)
    .map((score) => ({ ...score, rank: 1 + scores.filter((other) => byMerit(other, score) < 0).length }));
}
