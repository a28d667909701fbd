import { at, sampleCommitment } from '@/tests/support/domainSamples';

import { agendaOf } from './agenda';
import { restingWords } from './restingWords';

const MIDNIGHT = at('2027-02-11T00:00Z');

const open = [
  sampleCommitment({ id: 'late tonight', deadline: MIDNIGHT - 1 }),
  sampleCommitment({ id: 'at noon', deadline: at('2027-02-11T12:00Z') }),
];
const missed = sampleCommitment({ id: 'missed', state: 'failed' });

test('today comes first, then what is upcoming, then the outcomes', () => {
  const agenda = agendaOf({ open, outcomesToday: [missed], hasMore: true }, MIDNIGHT);
  expect(agenda.map(({ key }) => key)).toEqual([
    'day',
    'late tonight',
    'Upcoming',
    'at noon',
    'more',
    'Today’s outcomes',
    'missed',
  ]);
  expect(agenda[0]).toMatchObject({ tally: { open: 1, done: 0, failed: 1 } });
});

test('after midnight what was upcoming is today’s', () => {
  const agenda = agendaOf(
    { open: open.slice(1), outcomesToday: [], hasMore: false },
    at('2027-02-12T00:00Z'),
  );
  expect(agenda.map(({ key }) => key)).toEqual(['day', 'at noon']);
});

test.each([
  [2, 0, 'All done for today'],
  [2, 1, 'That’s all for today'],
  [0, 1, 'Today isn’t over'],
  [0, 0, 'Nothing due today'],
])('a day of %i kept and %i missed says “%s”', (done, failed, title) => {
  expect(restingWords({ done, failed }).title).toBe(title);
});
