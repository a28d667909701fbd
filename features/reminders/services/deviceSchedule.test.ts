import { editedFields } from '@/domain/commitments/commitment';
import { occurrenceOn } from '@/domain/recurrence/occurrences';
import type { Situation } from '@/domain/reminders/plan';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { at, sampleCommitment, sampleRule } from '@/tests/support/domainSamples';
import { CLOCK_CHANGES, reminderLine, sampleMember } from '@/tests/support/reminders';

import { deviceSchedule, type PlanMemory } from './deviceSchedule';

const NOW = at('2027-02-10T09:00Z');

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
  const item = sampleCommitment(editedFields({ deadline: at('2027-02-11T09:00Z') }));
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
  const early = sampleCommitment(editedFields({ deadline: at('2027-02-11T08:00Z') }));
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
  const item = sampleCommitment({ createdAt: 0 });
  const first = plan({ member: sampleMember({ warnLeadMinutes: 180 }), commitments: [item] }, NOW - 2 * HOUR);
  expect(first.lines).toEqual(['morning 02-10T08:00', 'deadline 02-10T15:00']);

  const [member, afternoon] = [sampleMember({ reminderTime: '16:00' }), at('2027-02-10T15:30Z')];
  const second = plan({ member, commitments: [item] }, afternoon, first.memory);
  expect(second.lines).toEqual([]);
  const moved = { ...item, ...editedFields({ deadline: at('2027-02-10T21:00Z') }) };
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
      ...editedFields({ deadline: at('2027-02-10T20:00Z') - index * MINUTE }),
    }),
  );
  const { lines } = plan({ commitments });
  expect([lines.length, lines[0], lines.at(-1)]).toEqual([
    60,
    'deadline 02-10T17:41',
    'deadline 02-10T18:40',
  ]);
});
