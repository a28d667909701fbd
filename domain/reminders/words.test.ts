import { HOUR, MINUTE, SECOND } from '../time';
import { morningWords, warningWords } from './words';

test('the morning reminder names the first few, and counts only as far as the server reads', () => {
  expect(morningWords(['Run'])).toEqual({ title: '1 commitment due today', body: 'Run' });
  expect(morningWords(['A', 'B', 'C', 'D'])).toEqual({
    title: '4 commitments due today',
    body: 'A · B · C · and more',
  });
  expect(morningWords(Array(21).fill('A'))).toEqual(morningWords(Array(50).fill('A')));
});

test.each([
  [3 * HOUR, 'Due in 3 hours'],
  [HOUR - 70 * SECOND, 'Due in 1 hour'],
  [170 * MINUTE, 'Due in 2 hours'],
  [40 * MINUTE, 'Due in 40 minutes'],
  [SECOND, 'Due in 1 minute'],
])('a warning with %i ms left says "%s"', (timeLeft, title) => {
  expect(warningWords('Run', timeLeft)).toEqual({ title, body: 'Run' });
});
