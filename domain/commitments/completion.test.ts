import { at, sampleCommitment, sampleSession } from '@/tests/support/domainSamples';

import { type Commitment, proofRefusal } from './commitment';
import { type FocusSession, sessionProves } from './focus';

const commitment = sampleCommitment();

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
