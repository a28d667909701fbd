import type { RuleTerms } from '@/domain/recurrence/rule';
import { sampleTerms } from '@/tests/support/domainSamples';

import { describeSchedule } from './describeSchedule';

jest.mock('@/shared/utils/format/deviceHabits', () => ({
  uses24HourClock: () => true,
  firstWeekday: () => 1,
}));

test.each<[Partial<RuleTerms>, string]>([
  [{ weekdays: [3] }, 'Every day by 18:00'],
  [{ cadence: 'weekly', weekdays: [5, 1], requiresProof: true }, 'Mon, Fri by 18:00 · with proof'],
  [
    { cadence: 'weekly', weekdays: [1, 2, 3, 4, 5], focusMinutes: 25, requiresProof: true },
    'Weekdays by 18:00 · 25 min focus',
  ],
])('%j reads "%s"', (terms, words) => {
  expect(describeSchedule(sampleTerms(terms))).toBe(words);
});
