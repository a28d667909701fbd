import type { Commitment } from '@/domain/commitments/commitment';
import { raceOf } from '@/domain/groups/challenge';
import { rankMembers } from '@/domain/groups/leaderboard';
import { paths } from '@/domain/store/paths';
import { sharedStreakAt, streakOn } from '@/domain/streaks/streak';
import { DAY } from '@/domain/time';

import type { Compare, Records } from './records';
import type { World } from './world';

// The expected figures are worked out from the outcomes alone, with none of domain/'s arithmetic.

const dateIn = (timeZone: string, instant: number) =>
  new Date(instant).toLocaleDateString('sv', { timeZone });

const dayBefore = (date: string) => new Date(Date.parse(date) - DAY).toISOString().slice(0, 10);

function totals(amounts: [key: string, amount: number][]) {
  const sums: Record<string, number> = {};
  for (const [key, amount] of amounts) if (amount !== 0) sums[key] = (sums[key] ?? 0) + amount;
  return sums;
}

/** A short week's one miss counts for all that was not kept of it. */
const missesIn = ({ week, recurringId, deadline }: Commitment, all: Commitment[]) =>
  week
    ? week.target -
      all.filter((one) => one.recurringId === recurringId && one.deadline === deadline && one.completion)
        .length
    : 1;

export function recountMembers({ people }: Records, now: number, compare: Compare) {
  for (const { id, timezone, commitments, sessions, ...stored } of people.values()) {
    const on = (instant: number | null, amount = 1): [string, number] => [
      dateIn(timezone, instant ?? 0),
      amount,
    ];
    const expected = {
      done: totals(commitments.flatMap(({ completion }) => (completion ? [on(completion.completedAt)] : []))),
      failed: totals(
        commitments
          .filter(({ state }) => state === 'failed')
          .map((miss) => on(miss.deadline, missesIn(miss, commitments))),
      ),
      focusMinutes: totals(
        sessions
          .filter(({ state }) => state === 'finished')
          .map((one) => on(one.endedAt, one.plannedMinutes)),
      ),
    };
    const days = stored.ledger.flatMap((year) => Object.entries(year.days));
    for (const figure of ['done', 'failed', 'focusMinutes'] as const) {
      const found = totals(days.map(([date, tally]) => [date, tally[figure] ?? 0]));
      compare(`The ledger's ${figure} of ${id}`, found, expected[figure]);
    }
    compare(
      `Streak days of ${id}`,
      totals(stored.streakDays.map((day) => [day.date, day.completions])),
      expected.done,
    );

    const marks = stored.trackRecords.flatMap((record) =>
      Object.values(record.months).flatMap(({ kept = [], missed = [] }): [string, number][] => [
        [`${record.id} done`, kept.length],
        [`${record.id} failed`, missed.length],
      ]),
    );
    const outcomes = commitments
      .filter(({ recurringId, state }) => recurringId && state !== 'open')
      .map((one): [string, number] => [
        `${one.recurringId}_${id} ${one.state}`,
        one.completion ? 1 : missesIn(one, commitments),
      ]);
    compare(`Track records of ${id}`, totals(marks), totals(outcomes));

    const runTo = (date: string): number => (expected.done[date] ? 1 + runTo(dayBefore(date)) : 0);
    const today = dateIn(timezone, now);
    const current = runTo(today) || runTo(dayBefore(today));
    const best = Math.max(0, ...Object.keys(expected.done).map(runTo));
    const { account, streak } = stored;
    compare(`The streak of ${id}`, account && streakOn(account.streak, today), { current, best });
    compare(`The shared streak of ${id}`, streak && [sharedStreakAt(streak, now), streak.best], [
      current,
      best,
    ]);
  }
}

export function recountCommitments(records: Records, jobRanAt: number, compare: Compare) {
  for (const { id, state, deadline, completion, reactions, commentCount } of records.commitments.values()) {
    const emoji = Object.fromEntries(
      records.reactionsTo(id).map((reaction) => [reaction.userId, reaction.emoji]),
    );
    compare(`Reactions to ${id}`, reactions, emoji);
    compare(`Comments on ${id}`, commentCount, records.commentsOn(id).length);
    compare(`Completions of ${id}`, records.completionsOf(id), state === 'done' ? [completion] : []);
    if (deadline <= jobRanAt) compare(`The outcome of ${id}`, state, completion ? 'done' : 'failed');
    if (deadline > Date.now()) compare(`The state of ${id}`, state, completion ? 'done' : 'open');
  }
  for (const notice of [...records.people.values()].flatMap(({ inbox }) => inbox)) {
    // A deleted commitment's notices may be waiting for their sweep.
    if (!('commentId' in notice) || !records.commitments.has(notice.commitmentId)) continue;
    const stands = records.commentsOn(notice.commitmentId).some(({ id }) => id === notice.commentId);
    compare(`The comment behind ${notice.id}`, stands, true);
  }
}

function scoreOf(id: string, occurrences: Commitment[]) {
  const [kept, missed] = ['done', 'failed'].map((state) => occurrences.filter((one) => one.state === state));
  const lastMiss = Math.max(0, ...missed.map(({ deadline }) => deadline));
  const streak = kept.filter(({ deadline }) => deadline > lastMiss).length;
  return { id, done: kept.length, failed: missed.length, streak };
}

export async function recountGroups(world: World, records: Records, compare: Compare) {
  const { groups, server, start, daysOfHistory } = world;
  for (const { id: groupId, creator, others, ruleIds } of groups) {
    const occurrences = [...records.commitments.values()].filter((one) => one.groupId === groupId);
    const ownedBy = (id: string) => occurrences.filter(({ ownerId }) => ownerId === id);
    // Those who were removed keep their standing.
    const ids = [...new Set(occurrences.map(({ ownerId }) => ownerId))];
    const standings = await server.all(paths.standings(groupId));
    const places = rankMembers(ids, standings, Date.now());
    compare(
      `The leaderboard of ${groupId}`,
      places.map(({ id, done, failed, streak }) => ({ id, done, failed, streak })),
      ids
        .map((id) => scoreOf(id, ownedBy(id)))
        .sort((a, b) => b.done * a.failed - a.done * b.failed || b.streak - a.streak),
    );

    const challenge = (await server.get(paths.groups.doc(groupId)))!.challenge!;
    for (const { id, done, failed } of raceOf(challenge, standings)) {
      const { timezone } = records.people.get(id)!;
      const expected = scoreOf(
        id,
        ownedBy(id).filter(({ deadline }) => {
          const date = dateIn(timezone, deadline);
          return date >= challenge.firstDate && date <= challenge.lastDate;
        }),
      );
      compare(`The race of ${id} in ${groupId}`, [done, failed], [expected.done, expected.failed]);
    }

    for (const { id, timezone } of [creator, ...others]) {
      const joinedOn = dateIn(timezone, start - daysOfHistory * DAY);
      for (let date = dateIn(timezone, start); date > joinedOn; date = dayBefore(date)) {
        const due = ownedBy(id).filter(({ deadline }) => dateIn(timezone, deadline) === date);
        compare(
          `Occurrences of ${id} in ${groupId} on ${date}`,
          due.length,
          world.daysAway.get(id) === date ? 0 : ruleIds.length,
        );
      }
    }
  }
}
