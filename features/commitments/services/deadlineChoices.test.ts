import { deadlineRefusal } from '@/domain/commitments/commitment';
import { addDays, zonedInstant } from '@/domain/time';
import { at } from '@/tests/support/domainSamples';

import { deadlinePresets, lastDateOffered, suggestedDeadline } from './deadlineChoices';

const KOLKATA = 'Asia/Kolkata';

test('Tonight and Tomorrow end the member’s own days, and Tonight is suggested', () => {
  const now = at('2027-02-10T20:00Z');
  expect(deadlinePresets(now, KOLKATA)).toEqual([
    { label: 'In 1 hour', value: 'in-an-hour' },
    { label: 'Tonight', value: at('2027-02-11T18:29Z') },
    { label: 'Tomorrow', value: at('2027-02-12T18:29Z') },
  ]);
  expect(suggestedDeadline(now, KOLKATA)).toBe(at('2027-02-11T18:29Z'));
});

test.each([
  ['23:30', ['In 1 hour', 'Tonight', 'Tomorrow']],
  ['23:49', ['In 1 hour', 'Tomorrow']],
  ['23:55', ['In 1 hour', 'Tomorrow']],
])('at %s an hour is suggested, and only what could be saved is offered', (time, labels) => {
  const now = at(`2027-02-10T${time}+05:30`);
  expect(suggestedDeadline(now, KOLKATA)).toBe('in-an-hour');
  expect(deadlinePresets(now, KOLKATA).map(({ label }) => label)).toEqual(labels);
});

test('Tomorrow follows a clock change', () => {
  expect(deadlinePresets(at('2027-03-27T12:00Z'), 'Europe/Berlin').at(-1)?.value).toBe(
    at('2027-03-28T21:59Z'),
  );
});

test.each(['00:00', '12:00', '23:58'])(
  'at %s the last date offered is the last whose every time is allowed',
  (time) => {
    const now = at(`2027-02-10T${time}+05:30`);
    const last = lastDateOffered(now, KOLKATA);
    const refusalOn = (date: string) => deadlineRefusal(zonedInstant(date, '23:59', KOLKATA), now);
    expect([last, addDays(last, 1)].map(refusalOn)).toEqual([null, 'deadline-too-far']);
  },
);
