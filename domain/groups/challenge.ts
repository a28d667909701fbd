import { z } from 'zod/v3';

import type { ZoneHistory } from '../accounts/account';
import { cleanedField, dateField, optionalText } from '../input/fields';
import { SYNC_WINDOW, TEXT_LIMITS } from '../input/limits';
import { plainLine } from '../input/text';
import { addDays, datesFrom, dayEnd, daysBetween, dayStart, type LocalDate } from '../time';
import { exactRate, type Standing, type Tally, talliesByDate, withRanks } from './leaderboard';

export const MIN_CHALLENGE_DAYS = 3;
export const MAX_CHALLENGE_DAYS = 100;
const MAX_DAYS_AHEAD = 60;

export const challengeFields = z.object({
  firstDate: dateField,
  lastDate: dateField,
  stake: cleanedField(plainLine, optionalText('stake', TEXT_LIMITS.stake)),
});

export type ChallengeTerms = z.infer<typeof challengeFields>;

type Dates = Pick<ChallengeTerms, 'firstDate' | 'lastDate'>;

/** Its dates are read on each member's own calendar. */
export type Challenge = ChallengeTerms & { id: string };

export type ChallengePlace = Tally & { id: string; rank: number };

/** A finished challenge. It changes only when an account is deleted, whose place then stays empty. */
export type ChallengeResult = Challenge & {
  settledAt: number;
  places: ChallengePlace[];
  /** Who has a place, so that one query finds a member's results. */
  memberIds: string[];
};

export const lengthOf = ({ firstDate, lastDate }: Dates) => daysBetween(firstDate, lastDate) + 1;

export const latestFirstDate = (today: LocalDate) => addDays(today, MAX_DAYS_AHEAD);

/** The terms that a creator may set on their date `today`. */
export const challengeTermsSchema = (today: LocalDate) =>
  challengeFields
    .refine(({ firstDate }) => firstDate >= today && firstDate <= latestFirstDate(today), {
      path: ['firstDate'],
      message: `Start today, or within ${MAX_DAYS_AHEAD} days.`,
    })
    .refine((dates) => lengthOf(dates) >= MIN_CHALLENGE_DAYS && lengthOf(dates) <= MAX_CHALLENGE_DAYS, {
      path: ['lastDate'],
      message: `A challenge lasts ${MIN_CHALLENGE_DAYS} to ${MAX_CHALLENGE_DAYS} days.`,
    });

/** Once every member's last day is over, in any zone that they met it in, and no late sync can still count. */
export function finalAt({ lastDate }: Dates, members: ZoneHistory[]) {
  const zones = members.flatMap(({ timezone, formerZones }) => [
    timezone,
    ...formerZones.filter(({ zone, until }) => until > dayStart(lastDate, zone)).map(({ zone }) => zone),
  ]);
  return Math.max(...zones.map((zone) => dayEnd(lastDate, zone))) + SYNC_WINDOW;
}

/** A place, with the number kept by the end of each date. */
export type Runner = ChallengePlace & { keptByDay: number[] };

/** Ranks by the number kept, then the share. Equals share a place. */
export function raceOf(dates: Dates, standings: Standing[]): Runner[] {
  const runners = standings.map((standing) => {
    const tallies = talliesByDate(standing);
    const runner = { id: standing.id, done: 0, failed: 0, keptByDay: [] as number[] };
    for (const date of datesFrom(dates.firstDate, lengthOf(dates))) {
      runner.done += tallies[date]?.done ?? 0;
      runner.failed += tallies[date]?.failed ?? 0;
      runner.keptByDay.push(runner.done);
    }
    return runner;
  });
  return withRanks(runners, (a, b) => b.done - a.done || exactRate(b) - exactRate(a));
}

/** Someone who had nothing due took no part, and has no place. */
export function resultOf(challenge: Challenge, standings: Standing[], settledAt: number): ChallengeResult {
  const places = raceOf(challenge, standings)
    .filter(({ done, failed }) => done + failed > 0)
    .map(({ id, rank, done, failed }) => ({ id, rank, done, failed }));
  return { ...challenge, settledAt, places, memberIds: places.map(({ id }) => id) };
}
