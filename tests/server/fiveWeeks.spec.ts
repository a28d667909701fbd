import { rankMembers } from '@/domain/groups/leaderboard';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';

import { addGroup, addRule, catchUp } from '../support/groups';
import { expect, test } from '../support/server';

// The expectation is plain arithmetic on a table of offsets, and shares no calendar code with the server.
// Times are hours since 00:00 UTC on day 0, which is Monday 1 March 2027.
const hourOf = (day: number, hour: number) => day * 24 + hour;
const instant = (hours: number) => Date.UTC(2027, 2, 1) + hours * HOUR;
const dateOf = (day: number) => new Date(instant(0) + day * DAY).toISOString().slice(0, 10);

const START = hourOf(0, 10);
const FLIGHT = hourOf(17, 20);
const END = hourOf(35, 10);

/** `offsetOn` is the hours ahead of UTC from dawn on that day. At midnight the day before's still holds. */
const CAST = [
  {
    handle: 'ann',
    timezone: 'America/New_York',
    offsetOn: (day: number) => (day < 13 ? -5 : -4),
    missesEvery: 9,
  },
  { handle: 'ben', timezone: 'Europe/Berlin', offsetOn: (day: number) => (day < 27 ? 1 : 2), missesEvery: 4 },
  // She switches to Los Angeles when day 18 has begun in Kolkata, and so meets its midnight twice.
  {
    handle: 'cat',
    timezone: 'Asia/Kolkata',
    offsetOn: (day: number) => (day < 19 ? 5.5 : -7),
    missesEvery: 14,
  },
  {
    handle: 'dan',
    timezone: 'Australia/Sydney',
    offsetOn: (day: number) => (day < 34 ? 11 : 10),
    missesEvery: 6,
    joins: hourOf(9, 1),
  },
  {
    handle: 'eve',
    timezone: 'Pacific/Honolulu',
    offsetOn: () => -10,
    missesEvery: 3,
    leaves: hourOf(23, 22),
  },
];

const RULES = [
  {
    dueHour: 21,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    terms: { title: 'Read', cadence: 'daily', dueTime: '21:00' },
  },
  { dueHour: 7.5, weekdays: [1, 3, 7], terms: { title: 'Swim', cadence: 'weekly', dueTime: '07:30' } },
] as const;

/** Each is kept two hours before it is due, but for every so-manyth of a member's. */
const EXPECTED = CAST.flatMap(({ handle, offsetOn, missesEvery, joins = START, leaves = Infinity }) =>
  Array.from({ length: 37 }, (_, day) => day)
    .filter((day) => hourOf(day, -offsetOn(day - 1)) <= END)
    .flatMap((day) =>
      RULES.filter(({ weekdays }) => weekdays.some((weekday) => weekday === (day % 7) + 1)).map(
        ({ dueHour, terms }) => ({
          handle,
          title: terms.title,
          date: dateOf(day),
          due: hourOf(day, dueHour - offsetOn(day)),
        }),
      ),
    )
    .filter(({ due }) => due > joins + 1 / 6 && due <= leaves)
    .sort((a, b) => a.due - b.due)
    .map((occurrence, index) => {
      const kept = (index + 1) % missesEvery !== 0 && occurrence.due - 2 < END;
      return { ...occurrence, state: kept ? 'done' : occurrence.due <= END ? 'failed' : 'open' };
    }),
);

function expectedScore(handle: string) {
  const outcomes = EXPECTED.filter((one) => one.handle === handle && one.state !== 'open');
  const recent = outcomes.filter(({ due }) => due > END - 30 * 24);
  const done = recent.filter(({ state }) => state === 'done').length;
  const streak = outcomes.length - 1 - outcomes.map(({ state }) => state).lastIndexOf('failed');
  return {
    handle,
    done,
    failed: recent.length - done,
    percent: Math.round((100 * done) / recent.length),
    streak,
  };
}

test('five members in five zones keep a true record through 35 days of clock changes, travel and a fitful job', async ({
  sandbox,
}) => {
  sandbox.setTime(instant(START));
  const members = await Promise.all(
    CAST.map(({ handle, timezone }) => sandbox.addMember({ handle, timezone })),
  );
  const member = (handle: string) => members.find((one) => one.handle === handle)!;
  const handleOf = (id: string) => members.find((one) => one.id === id)?.handle;
  const [ann, dan] = [member('ann'), member('dan')];
  const groupId = await addGroup(sandbox, ann, ['ben', 'cat', 'eve'].map(member));
  await sandbox.makePeers(ann, dan);
  await sandbox.command(ann, 'inviteToGroup', { groupId, personId: dan.id });

  const events: [hour: number, happen: () => Promise<unknown>][] = [
    [FLIGHT, () => sandbox.command(member('cat'), 'setTimezone', { timezone: 'America/Los_Angeles' })],
  ];
  for (const { handle, joins, leaves } of CAST) {
    if (joins)
      events.push([joins, () => sandbox.command(member(handle), 'answerInvite', { groupId, accept: true })]);
    if (leaves) events.push([leaves, () => sandbox.command(member(handle), 'leaveGroup', { groupId })]);
  }
  for (const { terms, weekdays } of RULES) {
    const rule = await addRule(sandbox, ann, groupId, { ...terms, weekdays: [...weekdays] });
    EXPECTED.filter(({ title, state }) => title === terms.title && state === 'done').forEach(
      ({ handle, date, due }, index) => {
        const arrival = index % 5 === 0 ? Math.min(due + 15, END) : due - 2;
        events.push([
          arrival,
          () => sandbox.complete(rule.on(date, member(handle)), { completedAt: instant(due - 2) }),
        ]);
      },
    );
  }
  const daysWithNoJob = [12, 13, 17, 22, 23];
  for (let hour = START; hour < END; hour += 11) {
    if (!daysWithNoJob.includes(Math.floor(hour / 24))) events.push([hour, () => sandbox.runJob()]);
  }
  for (const day of [14, 27])
    events.push([hourOf(day, 0), () => Promise.all([sandbox.runJob(), sandbox.runJob()])]);

  for (const [hour, happen] of events.sort(([a], [b]) => a - b)) {
    sandbox.setTime(instant(hour));
    await happen();
  }
  await catchUp(sandbox, instant(END));

  const stored = await sandbox.all(paths.commitments);
  expect(
    stored
      .map(({ ownerId, id, title, deadline, state }) =>
        [handleOf(ownerId), id.slice(-10), title, deadline, state].join(' '),
      )
      .sort(),
  ).toEqual(
    EXPECTED.map(({ handle, date, title, due, state }) =>
      [handle, date, title, instant(due), state].join(' '),
    ).sort(),
  );

  const group = await sandbox.get(paths.groups.doc(groupId));
  const places = rankMembers(
    group?.memberIds ?? [],
    await sandbox.all(paths.standings(groupId)),
    instant(END),
  );
  expect(places.map(({ id, ...place }) => ({ ...place, handle: handleOf(id) }))).toEqual(
    ['cat', 'ann', 'dan', 'ben'].map((handle, index) => ({ ...expectedScore(handle), rank: index + 1 })),
  );

  for (const { id, handle } of members) {
    const days = Object.values((await sandbox.get(paths.ledger(id).doc('2027')))?.days ?? {});
    for (const figure of ['done', 'failed'] as const) {
      const expected = EXPECTED.filter((one) => one.handle === handle && one.state === figure);
      expect(
        days.reduce((sum, day) => sum + (day[figure] ?? 0), 0),
        `${handle} ${figure}`,
      ).toBe(expected.length);
    }
  }
});
