import { editedFields } from '@/domain/commitments/commitment';
import { occurrenceOn } from '@/domain/recurrence/occurrences';
import type { Situation } from '@/domain/reminders/plan';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';
import { at, sampleCommitment, sampleRule } from '@/tests/support/domainSamples';
import { CLOCK_CHANGES, reminderLine, sampleMember } from '@/tests/support/reminders';

import { deviceSchedule, type PlanMemory } from './deviceSchedule';

const NOW = at('2027-02-10T09:00Z');

const dueAt = (deadline: number, leadMinutes = 60) => editedFields({ deadline }, leadMinutes, NOW);

function plan(situation: Partial<Situation>, now = NOW, before: PlanMemory = { visitedAt: 0, given: [] }) {
  const planned = deviceSchedule(
    { member: sampleMember(), commitments: [], rules: [], ...situation },
    before,
    now,
  );
  return { ...planned, lines: planned.reminders.map((one) => reminderLine(one.kind, one.at)) };
}

test('an open item gets one morning reminder and one warning, and a finished one gets none', () => {
  const member = sampleMember({ timezone: 'Asia/Tokyo' });
  const item = sampleCommitment(dueAt(at('2027-02-11T09:00Z')));
  const now = at('2027-02-10T22:30Z');
  expect(plan({ member, commitments: [item] }, now).lines).toEqual([
    'morning 02-10T23:00',
    'deadline 02-11T08:00',
  ]);
  expect(plan({ member, commitments: [{ ...item, state: 'done' }] }, now).lines).toEqual([]);
});

test.each(CLOCK_CHANGES)(
  'as the clocks change in %s, %s rings once',
  (timezone, reminderTime, due, rings) => {
    const commitments = [sampleCommitment({ deadline: at(due), warnAt: null })];
    const { lines } = plan(
      { member: sampleMember({ timezone, reminderTime }), commitments },
      at(due) - 3 * DAY,
    );
    expect(lines).toEqual([reminderLine('morning', at(rings))]);
  },
);

test('an item that is over by the morning is not in its reminder', () => {
  const early = sampleCommitment(dueAt(at('2027-02-11T08:00Z')));
  expect(plan({ commitments: [early] }).lines).toEqual(['deadline 02-11T07:00']);
});

test('a week of occurrences is planned from the rules, without today’s finished one or an ended rule’s', () => {
  const member = sampleMember({ dayDueAt: at('2027-02-10T00:00Z') });
  const rule = sampleRule(0, { cadence: 'weekly', weekdays: [3, 5] });
  const todays = occurrenceOn('2027-02-10', rule, member, NOW)!;
  const later = ['morning 02-12T08:00', 'deadline 02-12T17:00', 'morning 02-17T08:00'];

  expect(plan({ member, rules: [rule] }).lines).toEqual(['deadline 02-10T17:00', ...later]);
  expect(plan({ member, rules: [rule], commitments: [{ ...todays, state: 'done' }] }).lines).toEqual(later);
  // The server has made today's, so one that isn't among the open ones is finished.
  expect(plan({ member: { ...member, dayDueAt: at('2027-02-11T00:00Z') }, rules: [rule] }).lines).toEqual(
    later,
  );
  expect(plan({ member, rules: [{ ...rule, endedAt: NOW }] }).lines).toEqual(['deadline 02-10T17:00']);
});

test('a reminder that has rung does not come back when a setting moves it, but a new deadline warns again', () => {
  const item = sampleCommitment(dueAt(at('2027-02-10T18:00Z'), 180));
  const first = plan({ member: sampleMember({ warnLeadMinutes: 180 }), commitments: [item] }, NOW - 2 * HOUR);
  expect(first.lines).toEqual(['morning 02-10T08:00', 'deadline 02-10T15:00']);

  const [member, afternoon] = [sampleMember({ reminderTime: '16:00' }), at('2027-02-10T15:30Z')];
  const second = plan({ member, commitments: [item] }, afternoon, first.memory);
  expect(second.lines).toEqual([]);
  const moved = { ...item, ...dueAt(at('2027-02-10T21:00Z')) };
  expect(plan({ member, commitments: [moved] }, afternoon, second.memory).lines).toEqual([
    'deadline 02-10T20:00',
  ]);
});

test('a lead made longer after its time keeps the later warning', () => {
  const commitments = [sampleCommitment({ warnAt: at('2027-02-10T17:00Z') })];
  const { lines } = plan(
    { member: sampleMember({ warnLeadMinutes: 180 }), commitments },
    at('2027-02-10T16:00Z'),
  );
  expect(lines).toEqual(['deadline 02-10T17:00']);
});

test('what is due at the midnight that ends a day is in that day’s morning reminder', () => {
  const commitments = [sampleCommitment(dueAt(at('2027-02-12T00:00Z')))];
  expect(plan({ commitments }).lines).toEqual(['morning 02-11T08:00', 'deadline 02-11T23:00']);
});

test.each([
  ['a new zone', { timezone: 'America/New_York' }, { timezone: 'Europe/London' }, '08:30'],
  ['a new time', {}, { reminderTime: '07:00' }, '07:30'],
])('a morning that %s puts in the past still rings, once', (_, before, after, time) => {
  const now = at(`2027-02-10T${time}Z`);
  const commitments = [sampleCommitment({ deadline: at('2027-02-10T11:00Z'), warnAt: null })];
  const changed = { member: sampleMember(after), commitments };
  const first = plan(changed, now, plan({ member: sampleMember(before), commitments }, now).memory);
  const again = plan(changed, now + SECOND, first.memory);
  expect([first.lines, again.reminders]).toEqual([[`morning 02-10T${time}`], first.reminders]);
  expect(plan(changed, now + MINUTE, again.memory).lines).toEqual([]);
});

test('a commitment made after the morning brings no late reminder', () => {
  expect(plan({ commitments: [sampleCommitment()] }, NOW, plan({}).memory).lines).toEqual([
    'deadline 02-10T17:00',
  ]);
});

test('with a lead of 3 hours, a routine due at 02:30 gets the 1-hour warning, which names its time', () => {
  const member = sampleMember({ warnLeadMinutes: 180 });
  const { reminders } = plan({ member, rules: [sampleRule(0, { dueTime: '02:30' })] });
  expect(reminders[0]).toMatchObject({ at: at('2027-02-11T01:30Z'), title: 'Due at 02:30' });
});

test.each([
  ['rings today for a streak that is not yet counted', '09', {}, ['evening 02-10T20:00']],
  ['waits for tomorrow once today counts', '10', { eveningTime: '21:15' }, ['evening 02-11T21:15']],
  ['is silent for a streak that has ended', '08', {}, []],
  ['is silent when it is off', '09', { eveningOn: false }, []],
])('the evening reminder %s', (_, lastDay, choices, expected) => {
  const streak = { runs: [{ from: '2027-02-01', to: `2027-02-${lastDay}` }], best: 10 };
  expect(plan({ member: sampleMember({ streak, ...choices }) }).lines).toEqual(expected);
});

test('inactivity is counted from the last visit on any device, and rings every three days', () => {
  const member = sampleMember({ inactivityOn: true });
  const offlineVisit = { visitedAt: NOW + HOUR, given: [] };
  expect(plan({ member }).lines).toEqual(['inactivity 02-13T09:00', 'inactivity 02-16T09:00']);
  expect(plan({ member }, NOW + 4 * DAY, offlineVisit).lines).toEqual([
    'inactivity 02-16T10:00',
    'inactivity 02-19T10:00',
  ]);
});

test('only the soonest 60 are scheduled', () => {
  const commitments = Array.from({ length: 80 }, (_, index) =>
    sampleCommitment({
      id: `item${index}`,
      ...dueAt(at('2027-02-10T20:00Z') - index * MINUTE),
    }),
  );
  const { lines } = plan({ commitments });
  expect([lines.length, lines[0], lines.at(-1)]).toEqual([
    60,
    'deadline 02-10T17:41',
    'deadline 02-10T18:40',
  ]);
});
