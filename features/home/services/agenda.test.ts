import { at, sampleCommitment } from '@/tests/support/domainSamples';

import { agendaOf } from './agenda';
import { restingWords } from './restingWords';

const MIDNIGHT = at('2027-02-11T00:00Z');

const atMidnight = sampleCommitment({ id: 'first', deadline: MIDNIGHT });
const atNoon = sampleCommitment({ id: 'second', deadline: at('2027-02-11T12:00Z') });

test('what is due by midnight is today’s, and only that counts toward the day', () => {
  expect(agendaOf([atMidnight, atNoon], [sampleCommitment({ state: 'failed' })], MIDNIGHT)).toEqual({
    dueToday: [atMidnight],
    upcoming: [atNoon],
    tally: { open: 1, done: 0, failed: 1 },
  });
});

test.each([
  [2, 0, 'All done for today'],
  [2, 1, 'That’s all for today'],
  [0, 1, 'Today isn’t over'],
  [0, 0, 'Nothing due today'],
])('a day of %i kept and %i missed says “%s”', (done, failed, title) => {
  expect(restingWords({ done, failed }).title).toBe(title);
});
