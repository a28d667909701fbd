import type { RuleTerms } from '@/domain/recurrence/rule';
import { at, sampleTerms } from '@/tests/support/domainSamples';

import { firstDue } from './firstDue';

const ann = { id: 'ann', timezone: 'Europe/Berlin', formerZones: [], joinedAt: {} };

const savedOnWednesday = (time: string, terms?: Partial<RuleTerms>) =>
  firstDue(sampleTerms({ dueTime: '18:00', ...terms }), ann, at(`2027-02-10T${time}+01:00`));

test('a routine begins today only if that leaves more than 10 minutes', () => {
  expect(savedOnWednesday('17:49')).toBe(at('2027-02-10T17:00Z'));
  expect(savedOnWednesday('17:50')).toBe(at('2027-02-11T17:00Z'));
});

test('a weekly routine waits for its day, a whole week if need be', () => {
  expect(savedOnWednesday('09:00', { cadence: 'weekly', weekdays: [1, 5] })).toBe(at('2027-02-12T17:00Z'));
  expect(savedOnWednesday('19:00', { cadence: 'weekly', weekdays: [3] })).toBe(at('2027-02-17T17:00Z'));
  expect(savedOnWednesday('09:00', { cadence: 'weekly', weekdays: [] })).toBeNull();
});
