import { at, sampleRule, sampleTerms } from '@/tests/support/domainSamples';

import { DAY, HOUR, SECOND } from '../time';
import {
  changedRuleTerms,
  latestTerms,
  MAX_STORED_RULES,
  type RecurringRule,
  roomForRuleRefusal,
  type RuleTerms,
  termsAt,
  withChange,
} from './rule';
import { ruleTermsSchema } from './schemas';

const MADE = at('2027-02-01T09:00Z');

const edited = (rule: RecurringRule, savedAt: number, id = `saved-${savedAt}`) =>
  withChange(rule, {}, { id, savedAt });

test.each<[Partial<RuleTerms>, string | undefined]>([
  [{ cadence: 'weekly', weekdays: [1, 7], dueTime: '00:11', focusMinutes: 5 }, undefined],
  [{ cadence: 'weekly' }, 'Pick at least one day.'],
  [{ dueTime: '00:10' }, 'Pick a time more than 10 minutes after midnight.'],
  [{ dueTime: '25:00' }, 'Pick a time.'],
  [{ focusMinutes: 4 }, 'Choose 5 to 180 whole minutes.'],
  [{ focusMinutes: 181 }, 'Choose 5 to 180 whole minutes.'],
  [{ focusMinutes: 25.5 }, 'Choose 5 to 180 whole minutes.'],
  [{ title: ' ' }, 'Enter a title.'],
])('the terms %j get the message %s', (terms, message) => {
  expect(ruleTermsSchema.safeParse(sampleTerms(terms)).error?.issues[0]?.message).toBe(message);
});

test('weekdays outside 1 to 7 are refused', () => {
  const accepts = (day: number) => ruleTermsSchema.safeParse(sampleTerms({ weekdays: [day] })).success;
  expect([0, 1, 7, 8].filter(accepts)).toEqual([1, 7]);
});

test('a version holds from the instant it is saved', () => {
  const rule = edited(sampleRule(MADE), MADE + DAY, 'second');
  const heldAt = (instant: number) => termsAt(rule, instant).id;
  expect([MADE - 1, MADE + DAY - 1, MADE + DAY].map(heldAt)).toEqual(['first', 'first', 'second']);
  expect(latestTerms(rule).id).toBe('second');
});

test('a change that arrives late takes its place in time, and undoes no other term', () => {
  const renamed = withChange(sampleRule(MADE), { title: 'Write' }, { id: 'later', savedAt: MADE + DAY });
  expect(
    withChange(renamed, { active: false }, { id: 'earlier', savedAt: MADE + HOUR }).versions,
  ).toMatchObject([
    { id: 'first', title: 'Read ten pages', active: true },
    { id: 'earlier', title: 'Read ten pages', active: false },
    { id: 'later', title: 'Write', active: false },
  ]);
});

test('versions that ended over a week ago are forgotten', () => {
  const rule = edited(edited(sampleRule(MADE), MADE + DAY, 'second'), MADE + 9 * DAY, 'third');
  expect(rule.versions.map(({ id }) => id)).toEqual(['second', 'third']);
});

test('a flurry of edits leaves few versions, among them those that held at each midnight', () => {
  let rule = edited(sampleRule(MADE), MADE + DAY, 'second');
  for (let edit = 0; edit < 500; edit++) rule = edited(rule, MADE + 2 * DAY + edit * SECOND, `edit-${edit}`);
  expect(rule.versions.length).toBeLessThanOrEqual(20);
  expect(['02', '03', '04'].map((day) => termsAt(rule, at(`2027-02-${day}T00:00Z`)).id)).toEqual([
    'first',
    'second',
    'edit-499',
  ]);
});

test('a group has room for 10 rules and a member for 20, besides a bounded number of ended ones', () => {
  const rules = (count: number, endedAt: number | null = null) =>
    Array.from({ length: count }, () => ({ ...sampleRule(MADE), endedAt }));
  expect(roomForRuleRefusal([...rules(9), ...rules(5, MADE)], 'club')).toBeNull();
  expect(roomForRuleRefusal(rules(10), 'club')?.code).toBe('too-many-rules');
  expect(roomForRuleRefusal(rules(19), null)).toBeNull();
  expect(roomForRuleRefusal(rules(20), null)?.code).toBe('too-many-routines');
  expect(roomForRuleRefusal(rules(MAX_STORED_RULES, MADE), null)?.code).toBe('too-many-routines');
});

test('a change names only the terms that differ, and the cadence goes with its weekdays', () => {
  const weekly = sampleTerms({ cadence: 'weekly', weekdays: [1, 3] });
  expect(changedRuleTerms(weekly, { ...weekly, weekdays: [3, 1], note: 'Aloud' })).toEqual({ note: 'Aloud' });
  expect(changedRuleTerms(weekly, { ...weekly, weekdays: [1] })).toEqual({
    cadence: 'weekly',
    weekdays: [1],
  });
});
