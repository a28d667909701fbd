import { sampleCommitment } from '@/tests/support/domainSamples';

import { DAY, HOUR, MINUTE } from '../time';
import { asOf, changedTerms, changeRefusal, deadlineRefusal, editedFields, editRefusal } from './commitment';

const commitment = sampleCommitment();
const { createdAt, deadline } = commitment;

test('an open commitment shows as failed from its deadline on, and a done one stays done', () => {
  expect(asOf(commitment, deadline - 1)).toBe(commitment);
  expect(asOf(commitment, deadline)).toMatchObject({ state: 'failed', resolvedAt: deadline });
  expect(asOf(sampleCommitment({ state: 'done' }), deadline).state).toBe('done');
});

test('a deadline lies more than 10 minutes and at most 365 days ahead', () => {
  const leads = [10 * MINUTE, 10 * MINUTE + 1, 365 * DAY, 365 * DAY + 1];
  expect(leads.map((lead) => deadlineRefusal(createdAt + lead, createdAt))).toEqual([
    'deadline-too-soon',
    null,
    null,
    'deadline-too-far',
  ]);
});

test('only an open one-off can be changed', () => {
  expect(changeRefusal(commitment, deadline - 1)).toBeNull();
  expect(changeRefusal(commitment, deadline)).toBe('deadline-passed');
  expect(changeRefusal(sampleCommitment({ state: 'done' }), createdAt)).toBe('already-done');
  expect(changeRefusal(sampleCommitment({ recurringId: 'read' }), createdAt)).toBe('occurrence-fixed');
});

test('after the first hour only the note can be edited, until the deadline', () => {
  expect(editRefusal(commitment, { title: 'Walk' }, createdAt + HOUR)).toBeNull();
  expect(editRefusal(commitment, { title: 'Walk' }, createdAt + HOUR + 1)).toBe('edit-window-closed');
  expect(editRefusal(commitment, { note: 'By the river' }, deadline - 1)).toBeNull();
  expect(editRefusal(commitment, { note: 'By the river' }, deadline)).toBe('deadline-passed');
});

test('an edited deadline must again be over ten minutes ahead, and takes its warning along', () => {
  const changes = { deadline: createdAt + 40 * MINUTE };
  expect(editRefusal(commitment, changes, createdAt + 29 * MINUTE)).toBeNull();
  expect(editRefusal(commitment, changes, createdAt + 30 * MINUTE)).toBe('deadline-too-soon');
  const deadline = createdAt + 4 * HOUR;
  expect(editedFields({ deadline }, 180, createdAt)).toEqual({ deadline, warnAt: deadline - 3 * HOUR });
  expect(editedFields({ deadline }, 180, createdAt + HOUR)).toEqual({ deadline, warnAt: deadline - HOUR });
  expect(editedFields(changes, 180, createdAt)).toEqual({ ...changes, warnAt: null });
  expect(editedFields({ note: 'Slowly' }, 180, createdAt)).toEqual({ note: 'Slowly' });
});

test('terms that were left alone are no change', () => {
  expect(changedTerms(commitment, { title: commitment.title, deadline, note: 'Slowly' })).toEqual({
    note: 'Slowly',
  });
});
