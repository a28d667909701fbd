import { reactorsSeenBy } from './reactions';

test('those who reacted are the member, then peers, then others, and nobody blocked', () => {
  const access = { id: 'me', peerIds: ['zoe'], blockedIds: ['rex'] };
  expect(reactorsSeenBy(access, { rex: '😬', cy: '👏', abe: '👏', zoe: '🔥', me: '❤️' })).toEqual([
    { id: 'me', emoji: '❤️' },
    { id: 'zoe', emoji: '🔥' },
    { id: 'abe', emoji: '👏' },
    { id: 'cy', emoji: '👏' },
  ]);
});
