import fc from 'fast-check';

import { at, sampleCommitment } from '@/tests/support/domainSamples';

import { DAY, HOUR } from '../time';
import { keptPercent, rankMembers, type Standing, withOutcomes } from './leaderboard';

const NOW = at('2027-06-01T12:00Z');

const occurrence = (deadline: number, done: boolean, id = `due-${deadline}`) =>
  sampleCommitment({ id, deadline, state: done ? 'done' : 'failed' });

/** From marks such as '++-+', oldest first and an hour apart. */
const standing = (id: string, marks: string) =>
  withOutcomes(
    id,
    undefined,
    [...marks].map((mark, index) => occurrence(NOW - (marks.length - index) * HOUR, mark === '+')),
    NOW,
  );

const ranked = (standings: Standing[], now = NOW) =>
  rankMembers(
    standings.map(({ id }) => id),
    standings,
    now,
  );

test.each([
  [0, 0, null],
  [2, 1, 67],
  [299, 1, 99],
  [1, 299, 1],
  [5, 0, 100],
  [0, 5, 0],
])('%i done and %i missed shows as %s', (done, failed, percent) => {
  expect(keptPercent(done, failed)).toBe(percent);
});

test('members rank by rate, then by streak; equals share a rank, and no outcomes comes last', () => {
  const standings = [
    standing('zero', '--'),
    standing('cold', '++-'),
    standing('hot', '-++'),
    standing('twin', '-++'),
    standing('former', '+'),
  ];
  expect(rankMembers(['new', 'zero', 'cold', 'hot', 'twin'], standings, NOW)).toMatchObject([
    { id: 'hot', rank: 1, percent: 67, streak: 2 },
    { id: 'twin', rank: 1, percent: 67, streak: 2 },
    { id: 'cold', rank: 3, percent: 67, streak: 0 },
    { id: 'zero', rank: 4, percent: 0 },
    { id: 'new', rank: 5, percent: null },
  ]);
});

test('the exact rate decides between two that round alike', () => {
  const lower = standing('lower', '-' + '+'.repeat(19));
  const higher = standing('higher', '+'.repeat(20) + '-');
  expect(ranked([lower, higher])).toMatchObject([
    { id: 'higher', percent: 95 },
    { id: 'lower', percent: 95 },
  ]);
});

test('an outcome leaves the rate after 30 days, and stays in the streak', () => {
  const kept = withOutcomes('ann', undefined, [occurrence(NOW, true)], NOW);
  expect(ranked([kept], NOW + 30 * DAY - 1)).toMatchObject([{ percent: 100, streak: 1 }]);
  expect(ranked([kept], NOW + 30 * DAY)).toMatchObject([{ percent: null, streak: 1 }]);
});

test('a repaired miss mends the rate and the streak', () => {
  const repaired = withOutcomes('ann', standing('ann', '++-+'), [occurrence(NOW - 2 * HOUR, true)], NOW);
  expect(ranked([repaired])).toMatchObject([{ done: 4, failed: 0, streak: 4 }]);
});

test('of two due together, the miss ends the streak', () => {
  const both = [occurrence(NOW, false, 'a'), occurrence(NOW, true, 'b')];
  expect(ranked([withOutcomes('ann', undefined, both, NOW)])).toMatchObject([{ streak: 0 }]);
});

test('a standing holds 30 days at most, and scores like the whole history', () => {
  const mostlyKept = fc.noBias(fc.nat(40)).map((roll) => roll > 0);
  fc.assert(
    fc.property(fc.array(mostlyKept, { minLength: 1, maxLength: 120, size: 'max' }), (days) => {
      const record = days.reduce<Standing>(
        (before, done, day) =>
          withOutcomes('ann', before, [occurrence(NOW + day * DAY, done)], NOW + day * DAY),
        { id: 'ann', outcomes: {} },
      );
      expect(Object.keys(record.outcomes).length).toBeLessThanOrEqual(30);
      expect(ranked([record], NOW + (days.length - 1) * DAY)).toMatchObject([
        { done: days.slice(-30).filter(Boolean).length, streak: days.length - 1 - days.lastIndexOf(false) },
      ]);
    }),
    { seed: 4 },
  );
});
