import { at, sampleRule, sampleTerms } from '@/tests/support/domainSamples';

import { type RecurringRule, type RuleTerms, sameTerms, withChange } from './rule';
import { ruleStatus } from './ruleStatus';

const START = at('2027-02-01T09:00Z');
const EVENING = at('2027-02-10T19:00Z');

const changed = (rule: RecurringRule, terms: Partial<RuleTerms>) =>
  withChange(rule, terms, { id: `v${rule.versions.length}`, savedAt: EVENING });

const todayAndTomorrow = (rule: RecurringRule, joined = START) =>
  ['2027-02-10', '2027-02-11'].map((date) =>
    ruleStatus(rule, { id: 'ann', timezone: 'UTC', formerZones: [], joinedAt: { club: joined } }, date),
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

test('weekdays count in any order, and only for a weekly rule', () => {
  const weekly = (...weekdays: number[]) => sampleTerms({ cadence: 'weekly', weekdays });
  expect(sameTerms(weekly(1, 3), weekly(3, 1))).toBe(true);
  expect(sameTerms(weekly(1, 3), weekly(1))).toBe(false);
  expect(sameTerms(sampleTerms(), sampleTerms({ weekdays: [2] }))).toBe(true);
});
