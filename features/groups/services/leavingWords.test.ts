import { leavingWords } from './leavingWords';

const wordsFor = (leaver: string, memberIds: string[], invitedIds: string[] = []) =>
  leavingWords(
    {
      id: 'club',
      name: 'Club',
      createdAt: 0,
      creatorId: 'Ann',
      memberIds,
      seatIds: [...invitedIds, ...memberIds],
    },
    leaver,
    (id) => id,
  );

test('only the creator is told who takes over, and that is the longest-standing member', () => {
  expect(wordsFor('Ann', ['Ann', 'Bo', 'Cy'], ['Dee'])).toMatch(/^Bo takes over/);
  expect(wordsFor('Bo', ['Ann', 'Bo', 'Cy'])).toMatch(/^Your open commitments in it are dropped/);
});

test('the last member is told that the group goes, with any invitations', () => {
  expect(wordsFor('Ann', ['Ann'])).toContain('deleted with its leaderboard.');
  expect(wordsFor('Ann', ['Ann'], ['Dee'])).toContain('deleted with its leaderboard and invitations.');
});
