import type { Action } from '@/domain/actions';
import { HOUR } from '@/domain/time';
import { sampleCommitment } from '@/tests/support/domainSamples';

import { deliverer } from './deliver';

const commitment = sampleCommitment({ visibility: 'private' });

/** What the action would write, given what is stored. */
async function changeBy(action: Action, stored: unknown, now: number) {
  let change;
  const remote = { write: async (_, decide) => void (change = await decide(stored)) } as never;
  const deliver = deliverer({ memberId: 'ann', remote, now: () => now, uploadPhoto: async () => {} });
  await deliver(action, async () => true);
  return change;
}

const decision = (stored: unknown, { now = commitment.createdAt, folded = {} }) =>
  changeBy({ kind: 'create', payload: { commitment, folded } }, stored, now);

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

test('a reaction is addressed to the owner, unless a release that named none has queued it', async () => {
  const payload = { commitmentId: 'run', emoji: '🔥' } as const;
  const plain = { id: 'ann', userId: 'ann', emoji: '🔥' };
  expect(await changeBy({ kind: 'react', payload }, undefined, 5)).toStrictEqual({ set: plain });
  expect(await changeBy({ kind: 'react', payload: { ...payload, ownerId: 'bo' } }, undefined, 5)).toEqual({
    set: { ...plain, commitmentId: 'run', ownerId: 'bo', sentAt: 5 },
  });
});

test('a note that was written as private makes its commitment private first, also after the first hour', async () => {
  let stored = { ...commitment, visibility: 'peers' };
  const states = [];
  async function write(_, decide) {
    states.push((stored = { ...stored, ...(await decide(stored))?.update }));
  }
  const now = () => commitment.createdAt + 2 * HOUR;
  const deliver = deliverer({ memberId: 'ann', remote: { write } as never, now, async uploadPhoto() {} });
  await deliver({ kind: 'edit', payload: { commitment, changes: { note: 'Secret' } } }, async () => true);
  expect(states).toMatchObject([
    { visibility: 'private', note: '' },
    { visibility: 'private', note: 'Secret' },
  ]);
});
