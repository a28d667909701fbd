import { at, sampleCommitment } from '@/tests/support/domainSamples';

import type { Commitment } from '../commitments/commitment';
import { countedToday, leaderboardWith, todayIn } from './progress';

const NOW = at('2027-02-10T20:00Z');
const club = { id: 'club', memberIds: ['ann', 'bo', 'cy'] };

const occurrence = (id: string, fields?: Partial<Commitment>) =>
  sampleCommitment({ id, groupId: 'club', dayEndsAt: NOW + 1, ...fields });

test("today holds each member's current day, and nothing of a former member or another group", () => {
  const occurrences = [
    occurrence('later', { deadline: NOW }),
    occurrence('sooner', { ownerId: 'bo' }),
    occurrence('ended', { ownerId: 'cy', dayEndsAt: NOW }),
    occurrence('former', { ownerId: 'dee' }),
    occurrence('elsewhere', { groupId: 'choir' }),
  ];
  expect(todayIn(club, occurrences, NOW).map(({ id }) => id)).toEqual(['sooner', 'later']);
});

test('outcomes that the server has yet to record count, and open or foreign ones do not', () => {
  const occurrences = [
    occurrence('missed', { state: 'failed' }),
    occurrence('kept', { ownerId: 'bo', state: 'done' }),
    occurrence('open', { ownerId: 'cy' }),
    occurrence('elsewhere', { ownerId: 'cy', state: 'done', groupId: 'choir' }),
  ];
  expect(leaderboardWith(club, [], occurrences, NOW)).toMatchObject([
    { id: 'bo', percent: 100, streak: 1 },
    { id: 'ann', percent: 0 },
    { id: 'cy', percent: null },
  ]);
});

test.each([
  ['a recorded completion counts once', true, 'done'],
  ['a waiting completion repairs a recorded miss', false, 'done'],
  ['a stale miss leaves a recorded completion alone', true, 'failed'],
] as const)('%s', (_, done, state) => {
  const shown = occurrence('run', { state });
  const standing = { id: 'ann', outcomes: { run: { deadline: shown.deadline, done } } };
  expect(leaderboardWith(club, [standing], [shown], NOW)[0]).toMatchObject({ id: 'ann', done: 1, failed: 0 });
});

test('a member who has met two dates in two zones is shown one, with their week', () => {
  const [thursday, friday, week] = ['read_ann_2027-02-11', 'read_ann_2027-02-12', 'swim_ann_2027-02-14-1'];
  const occurrences = [
    occurrence(thursday),
    occurrence(friday),
    occurrence(week, { week: { target: 2, keptOn: [], days: ['2027-02-08', '2027-02-14'] } }),
  ];
  const seenBy = (id: string, today: string) =>
    todayIn(club, occurrences, NOW, { id, today }).map((one) => one.id);

  expect(seenBy('ann', '2027-02-12')).toEqual([friday, week]);
  expect(seenBy('ann', '2027-02-11')).toEqual([thursday, week]);
  expect(seenBy('bo', '2027-02-11')).toEqual([friday, week]);
});

test('a weekly target is one line of a member’s day, and counts only with no day to spare', () => {
  const saturday = Date.parse('2027-02-13T12:00Z');
  const weekly = (turn: number, target: number, keptOn: string[], fields: Partial<Commitment> = {}) =>
    occurrence(`gym_ann_2027-02-14-${turn}`, {
      deadline: Date.parse('2027-02-14T21:00Z'),
      dayEndsAt: Date.parse('2027-02-15T00:00Z'),
      week: { target, keptOn, days: ['2027-02-12', '2027-02-13', '2027-02-14'] },
      ...fields,
    });
  expect(countedToday([weekly(1, 1, []), weekly(1, 2, [])], saturday)).toMatchObject([
    { week: { target: 2 } },
  ]);

  const done = weekly(1, 2, ['2027-02-13'], { state: 'done' });
  const group = { id: 'club', memberIds: ['ann'] };
  expect(todayIn(group, [done, weekly(2, 2, ['2027-02-13'])], saturday)).toEqual([done]);
});
