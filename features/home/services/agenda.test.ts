import { datesFrom } from '@/domain/time';
import { at, sampleCommitment } from '@/tests/support/domainSamples';

import { agendaOf } from './agenda';
import { restingWords } from './restingWords';

const DAY = { today: '2027-02-10', zone: 'UTC' };
const MIDNIGHT = at('2027-02-11T00:00Z');

const atMidnight = sampleCommitment({ id: 'first', deadline: MIDNIGHT });
const atNoon = sampleCommitment({ id: 'second', deadline: at('2027-02-11T12:00Z') });

test('what is due by midnight is today’s, and only that counts toward the day', () => {
  const outcomes = [sampleCommitment({ state: 'failed' })];
  expect(agendaOf([atMidnight, atNoon], outcomes, DAY, [])).toEqual({
    dueToday: [atMidnight],
    upcoming: [atNoon],
    outcomes,
    tally: { open: 1, done: 0, failed: 1 },
  });
});

test('what can still be undone counts as kept, and keeps its place', () => {
  const ticked = { ...atMidnight, state: 'done' as const };
  expect(agendaOf([atNoon], [ticked], DAY, [ticked.id])).toEqual({
    dueToday: [ticked],
    upcoming: [atNoon],
    outcomes: [],
    tally: { open: 0, done: 1, failed: 0 },
  });
});

test.each([
  [2, 0, 'All done for today'],
  [2, 1, 'That’s all for today'],
  [0, 1, 'Today isn’t over'],
  [0, 0, 'Nothing due today'],
])('a day of %i kept and %i missed says “%s”', (done, failed, title) => {
  expect(restingWords({ done, failed }, done > 0).title).toBe(title);
});

test('a date that was counted in another zone asks for nothing more', () => {
  expect(restingWords({ done: 0, failed: 0 }, true).message).toBe('This day already counts.');
});

test('those due together keep the order in which they, or their rules, were made', () => {
  const inOrder = [
    sampleCommitment({ id: 'd', createdAt: 50, ruleCreatedAt: 1 }),
    sampleCommitment({ id: 'c', createdAt: 50, ruleCreatedAt: 2 }),
    sampleCommitment({ id: 'b', createdAt: 3 }),
    sampleCommitment({ id: 'a', createdAt: 4 }),
  ];
  expect(agendaOf([...inOrder].reverse(), [], DAY, []).dueToday).toEqual(inOrder);
});

describe('a weekly target, on a Wednesday', () => {
  const weekly = (target: number, keptOn: string[] = []) =>
    sampleCommitment({
      id: `turn-${keptOn.length}`,
      deadline: at('2027-02-14T21:00Z'),
      week: { target, keptOn, days: datesFrom('2027-02-08', 7) },
    });

  test('counts toward the day only when no day is left to spare', () => {
    expect(agendaOf([weekly(4)], [], DAY, [])).toMatchObject({ upcoming: [{}], tally: { open: 0 } });
    expect(agendaOf([weekly(5)], [], DAY, [])).toMatchObject({ dueToday: [{}], tally: { open: 1 } });
  });

  test('stays one row in its place when it is ticked', () => {
    const next = weekly(5, [DAY.today]);
    const ticked = { ...next, id: 'ticked', state: 'done' as const };
    expect(agendaOf([next], [ticked], DAY, [ticked.id])).toMatchObject({ dueToday: [ticked], upcoming: [] });
  });
});
