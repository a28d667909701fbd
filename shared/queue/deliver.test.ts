import { HOUR } from '@/domain/time';
import { sampleCommitment } from '@/tests/support/domainSamples';

import { deliverer } from './deliver';

const commitment = sampleCommitment({ visibility: 'private' });

/** What the create would write, given what is stored. */
async function decision(stored: unknown, { now = commitment.createdAt, folded = {} }) {
  let change;
  const remote = { write: async (_, decide) => void (change = await decide(stored)) } as never;
  const deliver = deliverer({ memberId: 'ann', remote, now: () => now, uploadPhoto: async () => {} });
  await deliver({ kind: 'create', payload: { commitment, folded } }, async () => true);
  return change;
}

test('a create that the server already has carries only the edits that were folded into it', async () => {
  const stored = { ...commitment, visibility: 'peers', note: 'From another device' };
  expect(await decision(stored, {})).toBeNull();
  expect(await decision(stored, { folded: { visibility: 'private' } })).toEqual({
    update: { visibility: 'private' },
  });
});

test('a create from a clock that was set ahead is refused by that name', async () => {
  expect(await decision(undefined, {})).toEqual({ set: commitment });
  await expect(decision(undefined, { now: commitment.createdAt - HOUR })).rejects.toThrow('clock');
});
