import type { Intent } from '@/domain/actions';
import type { Commitment } from '@/domain/commitments/commitment';
import { sampleCommitment, sampleSession } from '@/tests/support/domainSamples';

import { withoutPhoto } from './remedies';

function completing(commitment: Commitment, fields: Partial<Intent<'complete'>['payload']> = {}): Intent {
  const proof = { photo: { key: 'ann_photo', width: 4, height: 3 }, session: null };
  return {
    kind: 'complete',
    payload: { commitment, completionId: 'done', caption: 'Made it', context: '', ...proof, ...fields },
  };
}

test('a completion can go without its photo unless that is its only proof', () => {
  const plain = sampleCommitment();
  const strict = sampleCommitment({ requiresProof: true });
  expect(withoutPhoto(completing(plain))).toEqual(completing(plain, { photo: null }));
  expect(withoutPhoto(completing(strict, { session: sampleSession(strict) }))).not.toBeNull();
  expect(withoutPhoto(completing(strict))).toBeNull();
  expect(withoutPhoto(completing(plain, { photo: null }))).toBeNull();
});
