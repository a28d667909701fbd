import { talliesByDate } from '@/domain/groups/leaderboard';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';

import { addChallenge, addGroup, addRule, catchUp, goAway, ledgerTotals } from '../support/groups';
import { expect, test } from '../support/server';

// The expectation is plain arithmetic on a table of offsets, and shares no code with the server.
// Day 0 is Monday 1 March 2027, and times are hours since it began in UTC.
const instant = (hours: number) => Date.UTC(2027, 2, 1) + hours * HOUR;
const dateOf = (day: number) => new Date(instant(0) + day * DAY).toISOString().slice(0, 10);
const range = (first: number, length: number) => Array.from({ length }, (_, index) => first + index);

/** An hour at which it is that day for everyone. */
const during = (day: number) => day * 24 + 10.5;
const [START, FLIGHT, END] = [during(0), 17 * 24 + 16, during(42)];
const [RAISED_ON, PAUSED_DAYS] = [16, [29, 30]];
/** From a Wednesday to a Wednesday, so that it cuts a week at each end. */
const RACE_DAYS = range(2, 36);

/** `offsetOn` is the hours ahead of UTC from dawn on that day. `goesOn` is when they do what is asked, at noon. */
const CAST = [
  {
    timezone: 'America/New_York',
    offsetOn: (day: number) => (day < 13 ? -5 : -4),
    goesOn: (day: number) => day % 3 === 0,
  },
  {
    timezone: 'Europe/Berlin',
    offsetOn: (day: number) => (day < 27 ? 1 : 2),
    goesOn: (day: number) => day % 2 === 1,
    away: range(25, 4),
  },
  // She switches to Los Angeles on a Thursday. That week stays due on Kolkata's clock.
  {
    timezone: 'Asia/Kolkata',
    offsetOn: (day: number) => (day < 18 ? 5.5 : -7),
    goesOn: (day: number) => day % 7 > 3,
  },
  {
    timezone: 'Australia/Sydney',
    offsetOn: (day: number) => (day < 34 ? 11 : 10),
    goesOn: (day: number) => day % 11 === 1,
    joinsOn: 10,
  },
  {
    timezone: 'Pacific/Honolulu',
    offsetOn: () => -10,
    goesOn: (day: number) => day % 5 !== 2,
    away: range(7, 4),
  },
];

function expectedOf({ offsetOn, goesOn, away = [], joinsOn = 0 }: (typeof CAST)[number]) {
  const noonOn = (day: number) => day * 24 + 12 - offsetOn(day);
  const isThere = (day: number) => day >= joinsOn && !away.includes(day);
  const keeps = (day: number) => goesOn(day) && noonOn(day) > during(joinsOn);

  const weeks = range(0, 6).map((week) => {
    const [monday, sunday] = [week * 7, week * 7 + 6];
    const days = range(monday, 7).filter((day) => isThere(day) && !PAUSED_DAYS.includes(day));
    const target = Math.floor(((monday > RAISED_ON ? 5 : 3) * days.length) / 7 + 0.5);
    const hasFlown = Math.abs(offsetOn(sunday) - offsetOn(monday)) > 1;
    const due = sunday * 24 + 21 - offsetOn(hasFlown ? monday : sunday);
    const kept = days.filter((day) => keeps(day) && noonOn(day) < due).slice(0, target);
    return { due, kept, missed: Array<number>(target - kept.length).fill(sunday) };
  });
  const thursdays = range(0, 42).filter((day) => day % 7 === 3 && isThere(day));
  const gym = {
    kept: weeks.flatMap(({ kept }) => kept),
    missed: weeks.flatMap(({ missed }) => missed),
    away,
  };
  const swim = { kept: thursdays.filter(keeps), missed: thursdays.filter((day) => !keeps(day)), away };
  const inRace = (mark: 'kept' | 'missed') =>
    [...gym[mark].map((day) => day - (day % 7) + 6), ...swim[mark]].filter((due) => RACE_DAYS.includes(due))
      .length;
  return { noonOn, weeks, gym, swim, race: { done: inRace('kept'), failed: inRace('missed') } };
}

test('five members in five zones keep a weekly target through six weeks of clock changes, travel and time away', async ({
  sandbox,
}) => {
  test.slow();
  sandbox.setTime(instant(START));
  const members = await Promise.all(
    CAST.map(async (part) => ({
      ...part,
      ...expectedOf(part),
      ...(await sandbox.addMember({ timezone: part.timezone })),
    })),
  );
  const [ann, ben, cat, dan, eve] = members;
  const groupId = await addGroup(sandbox, ann, [ben, cat, eve]);
  await sandbox.makePeers(ann, dan);
  await sandbox.command(ann, 'inviteToGroup', { groupId, personId: dan.id });
  const gym = await addRule(sandbox, ann, groupId, { cadence: 'target', timesAWeek: 3, dueTime: '21:00' });
  const swim = await addRule(sandbox, ann, groupId, { cadence: 'weekly', weekdays: [4], dueTime: '23:00' });
  await addChallenge(sandbox, ann, groupId, [dateOf(RACE_DAYS[0]), dateOf(RACE_DAYS.at(-1)!)]);

  const events: [hour: number, happen: () => Promise<unknown>][] = [
    [during(dan.joinsOn!), () => sandbox.command(dan, 'answerInvite', { groupId, accept: true })],
    [during(RAISED_ON), () => gym.save({ timesAWeek: 5 })],
    [FLIGHT, () => sandbox.command(cat, 'setTimezone', { timezone: 'America/Los_Angeles' })],
    [during(PAUSED_DAYS[0] - 1), () => gym.save({ timesAWeek: 5, active: false })],
    [during(PAUSED_DAYS[1]), () => gym.save({ timesAWeek: 5 })],
  ];
  for (let hour = START; hour < END; hour += 17) events.push([hour, () => sandbox.runJob()]);
  for (const member of members) {
    const { away, noonOn, weeks } = member;
    if (away)
      events.push([
        during(away[0] - 2),
        () => goAway(sandbox, member, dateOf(away[0]), dateOf(away.at(-1)!)),
      ]);

    // A Sunday's completion syncs on Monday.
    const keep = (day: number, occurrence: ReturnType<typeof swim.on>) =>
      events.push([
        Math.min(noonOn(day) + (day % 7 === 6 ? 20 : 0), END),
        () => sandbox.complete(occurrence, { completedAt: instant(noonOn(day)) }),
      ]);
    for (const { kept } of weeks)
      kept.forEach((day, index) => keep(day, gym.turn(dateOf(day), index + 1, member)));
    for (const day of member.swim.kept) keep(day, swim.on(dateOf(day), member));
  }
  for (const [hour, happen] of events.sort(([a], [b]) => a - b)) {
    sandbox.setTime(instant(hour));
    await happen();
  }
  await catchUp(sandbox, instant(END));

  const [{ places }] = await sandbox.all(paths.results(groupId));
  const posts = await sandbox.all(paths.commitments);
  for (const member of members) {
    const { id, timezone, weeks } = member;
    for (const [rule, expected] of [
      [gym, member.gym],
      [swim, member.swim],
    ] as const) {
      const months = Object.entries((await rule.record(member))!.months).sort();
      for (const mark of ['kept', 'missed', 'away'] as const) {
        const dates = months.flatMap(([month, marks]) =>
          (marks[mark] ?? []).map((day) => `${month}-${`${day}`.padStart(2, '0')}`),
        );
        expect(dates, `${mark} in ${timezone}`).toEqual(expected[mark].map(dateOf));
      }
    }

    const shortWeeks = posts.filter(
      ({ ownerId, week, state }) => ownerId === id && week && state === 'failed',
    );
    expect(
      shortWeeks.map(({ deadline }) => deadline),
      `missed posts in ${timezone}`,
    ).toEqual(weeks.filter(({ missed }) => missed.length > 0).map(({ due }) => instant(due)));

    const count = (mark: 'kept' | 'missed') => member.gym[mark].length + member.swim[mark].length;
    const totals = { done: count('kept'), failed: count('missed') };
    const tallies = Object.values(talliesByDate((await sandbox.get(paths.standings(groupId).doc(id)))!));
    const standing = tallies.reduce((sum, { done, failed }) => ({
      done: sum.done + done,
      failed: sum.failed + failed,
    }));
    expect([await ledgerTotals(sandbox, member), standing], timezone).toEqual([totals, totals]);

    const { done, failed } = member.race;
    const ahead = members.filter(
      ({ race }) => race.done > done || (race.done === done && race.failed < failed),
    );
    expect(places, `the challenge in ${timezone}`).toContainEqual({
      id,
      rank: ahead.length + 1,
      done,
      failed,
    });
  }
});
