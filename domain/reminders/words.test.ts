import { morningWords } from './words';

test('the morning reminder names the first few, and counts only as far as the server reads', () => {
  expect(morningWords(['Run'])).toEqual({ title: '1 commitment due today', body: 'Run' });
  expect(morningWords(['A', 'B', 'C', 'D'])).toEqual({
    title: '4 commitments due today',
    body: 'A · B · C · and more',
  });
  expect(morningWords(Array(21).fill('A'))).toEqual(morningWords(Array(50).fill('A')));
});
