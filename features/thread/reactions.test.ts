import { listNames, reactorsSeenBy } from './reactions';

test('those who reacted are the member, then peers, then others, and nobody blocked', () => {
  const access = { id: 'me', peerIds: ['zoe'], blockedIds: ['rex'] };
  expect(reactorsSeenBy(access, { rex: '😬', cy: '👏', abe: '👏', zoe: '🔥', me: '❤️' })).toEqual([
    { id: 'me', emoji: '❤️' },
    { id: 'zoe', emoji: '🔥' },
    { id: 'abe', emoji: '👏' },
    { id: 'cy', emoji: '👏' },
  ]);
});

test.each([
  [['Ann'], 1, 'Ann'],
  [['You', 'Ann'], 2, 'You and Ann'],
  [['You', 'Ann'], 3, 'You, Ann and 1 other'],
  [['You', 'Ann'], 150, 'You, Ann and 148 others'],
])('%j of %i read "%s"', (names, total, sentence) => {
  expect(listNames(names, total)).toBe(sentence);
});
