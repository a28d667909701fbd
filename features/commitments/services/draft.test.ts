import { DAY, HOUR, MINUTE } from '@/domain/time';
import { at, sampleTerms } from '@/tests/support/domainSamples';

import { type Draft, draftSchema, newDraft } from './draft';

const NOW = at('2027-02-10T09:00Z');

function check(fields: Partial<Draft>, standingDeadline?: number) {
  const draft = { ...newDraft('in-an-hour'), title: ' Read ', ...fields };
  const { data, error } = draftSchema(draft.repeats, NOW, standingDeadline).safeParse(draft);
  return data ?? error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
}

test('a one-off gives only its own terms, and its hour counts from the save', () => {
  expect(check({ cadence: 'weekly', weekdays: [] })).toEqual({
    repeats: false,
    savedAt: NOW,
    terms: { title: 'Read', note: '', deadline: NOW + HOUR, visibility: 'peers', requiresProof: false },
  });
});

test('a routine is not held to the deadline that it hides', () => {
  expect(check({ repeats: true, deadline: NOW })).toEqual({
    repeats: true,
    savedAt: NOW,
    terms: sampleTerms({ title: 'Read', dueTime: '21:00', timesAWeek: 3 }),
  });
});

test('a deadline is over 10 minutes and at most 365 days away, and is judged along with the rest', () => {
  expect(check({ title: '', deadline: NOW + 10 * MINUTE })).toEqual([
    'title: Enter a title.',
    'deadline: Pick a deadline more than 10 minutes from now.',
  ]);
  expect(check({ deadline: NOW + 10 * MINUTE + 1 })).toHaveProperty('terms');
  expect(check({ deadline: NOW + 365 * DAY })).toHaveProperty('terms');
  expect(check({ deadline: NOW + 365 * DAY + 1 })).toEqual(['deadline: Pick a deadline within 365 days.']);
});

test('an edit may leave a near deadline as it is, but not choose another', () => {
  const standing = NOW + MINUTE;
  expect(check({ deadline: standing }, standing)).toHaveProperty('terms.deadline', standing);
  expect(check({ deadline: standing + MINUTE }, standing)).toHaveLength(1);
});
