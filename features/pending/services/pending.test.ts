import type { Action } from '@/domain/actions';
import { type Commitment, type CommitmentTerms, type Completion, editRefusal } from '@/domain/commitment';
import { completionMoment } from '@/domain/completion';
import { at, sampleCommitment } from '@/tests/support/domainSamples';

import { withoutPhoto } from './remedies';
import { syncBy } from './syncBy';

const NOON = at('2027-02-10T12:00Z');

function completing(commitment: Commitment, fields: Partial<Completion> = {}): Action {
  const completion = {
    id: 'done',
    caption: 'Made it',
    context: '',
    photo: { key: 'ann_photo', width: 4, height: 3 },
    focusSessionId: null,
    focusMinutes: null,
    completedAt: NOON,
    date: '2027-02-10',
    syncedLate: false,
    ...fields,
  };
  return { kind: 'complete', payload: { commitment, completion } };
}

test.each([
  ['2027-02-10T18:00Z', '2027-02-11T12:00Z'],
  ['2027-02-14T18:00Z', '2027-02-14T18:00Z'],
])('a completion at noon of what is due %s must sync by %s, as the server judges it', (deadline, limit) => {
  const commitment = sampleCommitment({ deadline: at(deadline) });
  const counts = (arrival: number) => completionMoment(commitment, NOON, arrival) < commitment.deadline;
  expect(syncBy(completing(commitment))).toBe(at(limit));
  expect([counts(at(limit) - 1), counts(at(limit) + 1)]).toEqual([true, false]);
});

test.each<Partial<CommitmentTerms>>([
  { note: 'Slowly' },
  { title: 'Walk' },
  { deadline: at('2027-02-10T09:30Z') },
])('the edit %j must sync by the moment that it would be refused', (changes) => {
  const commitment = sampleCommitment();
  const limit = syncBy({ kind: 'edit', payload: { commitment, changes } })!;
  expect(editRefusal(commitment, changes, limit - 1)).toBeNull();
  expect(editRefusal(commitment, changes, limit + 1)).not.toBeNull();
});

test('a completion can go without its photo unless that is its only proof', () => {
  const plain = sampleCommitment();
  const strict = sampleCommitment({ requiresProof: true });
  expect(withoutPhoto(completing(plain))).toEqual(completing(plain, { photo: null }));
  expect(withoutPhoto(completing(strict, { focusMinutes: 25 }))).not.toBeNull();
  expect(withoutPhoto(completing(strict))).toBeNull();
  expect(withoutPhoto(completing(plain, { photo: null }))).toBeNull();
});
