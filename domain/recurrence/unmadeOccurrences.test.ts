import { at, sampleRule } from '@/tests/support/domainSamples';

import { unmadeOccurrences } from './occurrences';

const START = at('2027-02-01T09:00Z');
const ann = { id: 'ann', timezone: 'UTC', formerZones: [], joinedAt: { club: START } };
const rule = sampleRule(START);

test("a day that the server has not opened has its occurrences worked out, and an opened one hasn't", () => {
  const member = { ...ann, dayDueAt: at('2027-02-10T00:00Z') };
  expect(unmadeOccurrences('2027-02-09', [rule], member)).toEqual([]);
  for (const date of ['2027-02-10', '2027-02-13']) {
    expect(unmadeOccurrences(date, [rule], member)).toMatchObject([
      { id: `read_ann_${date}`, deadline: at(`${date}T18:00Z`), state: 'open' },
    ]);
  }
});

test('a date that is met again after flying west does not ask for its occurrence twice', () => {
  const member = {
    ...ann,
    timezone: 'America/Los_Angeles',
    formerZones: [{ zone: 'Asia/Tokyo', until: at('2027-02-10T02:00Z') }],
    dayDueAt: at('2027-02-10T08:00Z'),
  };
  expect(unmadeOccurrences('2027-02-10', [rule], member)).toEqual([]);
  expect(unmadeOccurrences('2027-02-11', [rule], member)).toHaveLength(1);
});

test('a group that the member has left gives none', () => {
  expect(unmadeOccurrences('2027-02-10', [rule], { ...ann, joinedAt: {}, dayDueAt: START })).toEqual([]);
});
