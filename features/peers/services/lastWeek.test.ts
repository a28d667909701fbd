import { sampleCommitment } from '@/tests/support/domainSamples';

import { lastWeekOf } from './lastWeek';

const outcome = (state: 'done' | 'failed', at: string) =>
  sampleCommitment({ state, resolvedAt: Date.parse(at) });

test('a day is kept if anything was, and is dated on the reader’s calendar', () => {
  const outcomes = [
    outcome('done', '2027-02-09T16:00Z'),
    outcome('failed', '2027-02-08T09:00Z'),
    outcome('done', '2027-02-08T08:00Z'),
    outcome('failed', '2027-02-08T07:00Z'),
    outcome('failed', '2027-02-03T15:00Z'),
    outcome('done', '2027-02-03T14:59Z'),
  ];
  expect(
    lastWeekOf(outcomes, '2027-02-10', 'Asia/Tokyo')
      .map(({ mark }) => mark)
      .join(' '),
  ).toBe('missed empty empty empty kept empty kept');
});
