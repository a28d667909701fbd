import type { Action } from './actions';
import { type Completion, failedFields, openCommitment } from './commitment';
import { occurrenceOn } from './occurrences';
import { overlayComments, overlayCommitments, overlayRules, overlayStreak } from './overlay';
import { newRule, type RuleVersion } from './recurring';
import { streakOn } from './streak';
import { dayEnd, HOUR } from './time';

const terms = { title: 'Run', note: '', visibility: 'peers', requiresProof: false } as const;
const commitment = openCommitment({ ...terms, id: 'run', ownerId: 'ann', createdAt: 0, deadline: HOUR });
const completion = { id: 'first', completedAt: 5, date: '2027-02-10' } as Completion;
const comment = { id: 'c', commitmentId: 'run', userId: 'ann', body: 'Phew', createdAt: 6 };
const complete: Action = { kind: 'complete', payload: { commitment, completion } };

test('laying actions over data that already has them changes nothing', () => {
  const actions: Action[] = [
    { kind: 'create', payload: { commitment } },
    { kind: 'edit', payload: { commitment, changes: { title: 'Run 5 km' } } },
    complete,
    { kind: 'react', payload: { commitmentId: 'run', emoji: '🔥' } },
    { kind: 'comment', payload: { commitmentId: 'run', comment, countAfter: 1 } },
  ];
  const once = overlayCommitments([], actions, 'ann');
  expect(once).toMatchObject([
    { title: 'Run 5 km', state: 'done', reactions: { ann: '🔥' }, commentCount: 1 },
  ]);
  expect(overlayCommitments(once, actions, 'ann')).toEqual(once);
  expect(overlayComments([comment], actions, 'run')).toEqual([comment]);
});

test("a waiting completion shows over the server's miss, but not over another device's completion", () => {
  const failed = { ...commitment, ...failedFields(commitment) };
  const done = { ...commitment, state: 'done' as const, completion: { ...completion, id: 'other' } };
  expect(overlayCommitments([failed], [complete], 'ann')).toMatchObject([{ state: 'done', resolvedAt: 5 }]);
  expect(overlayCommitments([done], [complete], 'ann')).toEqual([done]);
});

test('a waiting reaction does not bring back an item that is no longer visible', () => {
  expect(
    overlayCommitments([], [{ kind: 'react', payload: { commitmentId: 'run', emoji: '👏' } }], 'bo'),
  ).toEqual([]);
});

test('a waiting completion counts toward the streak', () => {
  const record = { runs: [{ from: '2027-02-04', to: '2027-02-09' }], best: 6 };
  expect(streakOn(overlayStreak(record, [complete, complete]), '2027-02-10')).toEqual({
    current: 7,
    best: 7,
  });
});

test('a pause that has waited since yesterday leaves the occurrence that the server will make today', () => {
  const version = {
    ...terms,
    id: 'v1',
    savedAt: 0,
    cadence: 'daily',
    dueTime: '20:00',
    active: true,
  } as RuleVersion;
  const rule = newRule({ id: 'rule', holderId: 'ann', groupId: null }, version);
  const paused = { ...version, id: 'v2', active: false, savedAt: Date.parse('2027-02-09T12:00Z') };
  const pause: Action = { kind: 'saveRoutine', payload: { ruleId: 'rule', version: paused } };
  const [shown] = overlayRules([rule], [pause], 'ann', dayEnd('2027-02-10', 'UTC'));
  const ann = { id: 'ann', joinedAt: {}, timezone: 'UTC', formerZones: [] };
  expect(occurrenceOn('2027-02-10', shown, ann, Infinity)).toMatchObject({ title: 'Run' });
  expect(occurrenceOn('2027-02-11', shown, ann, Infinity)).toBeNull();
});
