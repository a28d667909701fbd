import { at, sampleRule, sampleTerms } from '@/tests/support/domainSamples';

import { type RecurringRule, type RuleTerms, sameTerms, withChange } from './rule';
import { ruleStatus } from './ruleStatus';

const START = at('2027-02-01T09:00Z');
const EVENING = at('2027-02-10T19:00Z');

const changed = (rule: RecurringRule, terms: Partial<RuleTerms>) =>
  withChange(rule, terms, { id: `v${rule.versions.length}`, savedAt: EVENING });

const todayAndTomorrow = (rule: RecurringRule, joined = START) =>
  ['2027-02-10', '2027-02-11'].map(
    (date) =>
      ruleStatus(rule, { id: 'ann', timezone: 'UTC', formerZones: [], joinedAt: { club: joined } }, date)
        .kind,
  );

const running = sampleRule(START);

test.each([
  ['an edit', changed(running, { dueTime: '22:00' }), ['changing', 'running']],
  ['a pause', changed(running, { active: false }), ['pausing', 'paused']],
  ['resuming', changed(sampleRule(START, { active: false }), { active: true }), ['resuming', 'running']],
  [
    'a pause that is taken back',
    changed(changed(running, { active: false }), { active: true }),
    ['running', 'running'],
  ],
  ['a new rule with time left', sampleRule(EVENING, { dueTime: '22:00' }), ['running', 'running']],
  ['a new rule past its time', sampleRule(EVENING), ['starting', 'running']],
])('%s is told as it stands today and tomorrow', (_, rule, statuses) => {
  expect(todayAndTomorrow(rule)).toEqual(statuses);
});

test('for someone who joins after the due time, a rule starts tomorrow', () => {
  expect(todayAndTomorrow(running, EVENING)).toEqual(['starting', 'running']);
});

describe('a status names the day on which the member will notice', () => {
  const ann = { id: 'ann', timezone: 'UTC', formerZones: [], joinedAt: { club: START } };
  const SUN_AND_MON: Partial<RuleTerms> = { cadence: 'weekly', weekdays: [7, 1] };
  const thrice = sampleRule(START, { cadence: 'target', timesAWeek: 3 });

  test.each([
    ['resuming', '14', changed(sampleRule(START, { ...SUN_AND_MON, active: false }), { active: true })],
    ['starting', '14', sampleRule(EVENING, SUN_AND_MON)],
    ['changing', '14', changed(running, SUN_AND_MON)],
    ['changing', '15', changed(thrice, { timesAWeek: 4 })],
    ['changing', '11', changed(thrice, { title: 'Gym' })],
  ])('on Wednesday the 10th, %s on the %sth', (kind, day, rule) => {
    expect(ruleStatus(rule, ann, '2027-02-10')).toEqual({ kind, date: `2027-02-${day}` });
  });

  test('also across time away', () => {
    const away = { ...ann, absences: [{ from: '2027-02-11', until: '2027-02-20', only: null }] };
    expect(ruleStatus(sampleRule(EVENING), away, '2027-02-10')).toEqual({
      kind: 'starting',
      date: '2027-02-21',
    });
    expect(ruleStatus(running, away, '2027-02-11')).toEqual({ kind: 'away', date: '2027-02-20' });
  });
});

test('weekdays count in any order, and only for a weekly rule', () => {
  const weekly = (...weekdays: number[]) => sampleTerms({ cadence: 'weekly', weekdays });
  expect(sameTerms(weekly(1, 3), weekly(3, 1))).toBe(true);
  expect(sameTerms(weekly(1, 3), weekly(1))).toBe(false);
  expect(sameTerms(sampleTerms(), sampleTerms({ weekdays: [2] }))).toBe(true);
});
