import { at, sampleCommitment, sampleSession } from '@/tests/support/domainSamples';

import type { Commitment } from './commitment';
import { completionMoment, proofRefusal, sessionProves } from './completion';
import type { FocusSession } from './focus';

const commitment = sampleCommitment();

test.each([
  ["the device's time stands for 24 hours", '2027-02-10T12:00Z', '2027-02-11T12:00Z', '2027-02-10T12:00Z'],
  ['after that the arrival stands', '2027-02-10T12:00Z', '2027-02-11T12:00:01Z', '2027-02-11T12:00:01Z'],
  [
    'a completion is never later than its arrival',
    '2027-02-10T19:00Z',
    '2027-02-10T12:00Z',
    '2027-02-10T12:00Z',
  ],
  ['nor earlier than its commitment', '2027-02-09T23:00Z', '2027-02-10T12:00Z', '2027-02-10T09:00Z'],
])('%s', (_, deviceTime, arrival, moment) => {
  expect(completionMoment(commitment, at(deviceTime), at(arrival))).toBe(at(moment));
});

test.each<[string, Partial<FocusSession>, boolean]>([
  ['fits exactly between creation and completion', {}, true],
  ['was interrupted', { state: 'interrupted' }, false],
  ['is still running', { state: 'running' }, false],
  ["is another member's", { ownerId: 'ben' }, false],
  ['is linked to nothing', { commitmentId: null }, false],
  ['is linked to another commitment', { commitmentId: 'swim' }, false],
  ['began before the commitment', { startedAt: commitment.createdAt - 1 }, false],
  ['ends after the completion', { plannedMinutes: 26 }, false],
])('a session that %s', (_, fields, proves) => {
  expect(sessionProves(sampleSession(commitment, fields), commitment, at('2027-02-10T09:25Z'))).toBe(proves);
});

test.each<[Partial<Commitment>, boolean, number | null, string | null]>([
  [{}, false, null, null],
  [{ requiresProof: true }, false, null, 'proof-missing'],
  [{ requiresProof: true }, true, null, null],
  [{ requiresProof: true }, false, 5, null],
  [{ focusMinutes: 25 }, true, null, 'session-missing'],
  [{ focusMinutes: 25 }, false, 24, 'session-missing'],
  [{ focusMinutes: 25 }, false, 25, null],
])(
  '%j with photo %s and session minutes %s is refused as %s',
  (fields, hasPhoto, sessionMinutes, refusal) => {
    expect(proofRefusal(sampleCommitment(fields), { hasPhoto, sessionMinutes })).toBe(refusal);
  },
);
