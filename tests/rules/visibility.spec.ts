import { randomUUID } from 'node:crypto';

import { MAX_GROUPS, MAX_PEERS } from '@/domain/input/limits';
import { canSee } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { collectionName, inChunks } from '@/domain/store/query';

import { ACCESS, allowedAmong, type Attempts, attemptsOn, expect, type Filter, GROUP_ID, test } from './cast';
import { MATRIX } from './matrix';

const FOR_PEERS: Filter = ['visibility', '==', 'peers'];
const FOR_GROUP: Filter = ['visibility', '==', 'group'];

for (const visibility of ['peers', 'group', 'private'] as const) {
  test(`a ${visibility} commitment and its thread are open to those whom canSee names`, async ({
    sandbox,
    as,
  }) => {
    // The group's id alone must not open it to the group.
    const commitment = await sandbox.addCommitment(ACCESS.owner, { visibility, groupId: GROUP_ID });
    const { id } = commitment;
    const audience = Object.values(ACCESS).filter((access) => canSee(access, commitment));

    const uses: Record<string, (device: Attempts) => Promise<boolean>> = {
      get: (device) => device.get(paths.commitments.doc(id)),
      completions: (device) => device.list(paths.completions(id).path),
      comments: (device) => device.list(paths.comments(id).path),
      reactions: (device) => device.list(paths.reactions(id).path),
    };
    for (const [name, use] of Object.entries(uses)) {
      expect.soft(await allowedAmong(as, use), name).toEqual(audience.map((access) => access.id));
    }
  });
}

test('a member at every limit can query all their peers and groups, and nobody else', async ({
  sandbox,
  as: { owner },
}) => {
  const peerIds = Array.from({ length: MAX_PEERS }, (_, index) => `peer${index}`);
  const groupIds = Array.from({ length: MAX_GROUPS }, () => randomUUID());
  await sandbox.update(paths.access.doc('owner'), { peerIds, groupIds });

  for (const ids of inChunks(['owner', ...peerIds])) {
    expect(await owner.list('commitments', FOR_PEERS, ['ownerId', 'in', ids])).toBe(true);
    expect(await owner.list('profiles', ['id', 'in', ids])).toBe(true);
  }
  expect(await owner.list('commitments', FOR_GROUP, ['groupId', 'in', groupIds])).toBe(true);
  expect(await owner.listGroup('recurring', ['holderId', 'in', ['owner', ...groupIds]])).toBe(true);

  expect(await owner.list('commitments', FOR_PEERS, ['ownerId', 'in', ['peer0', 'stranger']])).toBe(false);
  expect(await owner.list('commitments', FOR_GROUP, ['groupId', 'in', [...groupIds, GROUP_ID]])).toBe(false);
  expect(await owner.list('commitments', FOR_GROUP, ['ownerId', '==', 'peer0'])).toBe(false);
  expect(await owner.list('commitments', ['groupId', 'in', groupIds])).toBe(false);
  expect(await owner.list('commitments', FOR_PEERS)).toBe(false);
  expect(await owner.list('profiles', ['id', 'in', ['peer0', 'stranger']])).toBe(false);
  expect(await owner.list('profiles', ['handle', '==', 'peer0'])).toBe(false);
  expect(await owner.listGroup('recurring', ['holderId', 'in', ['owner', 'peer0']])).toBe(false);
});

test('only a holder finds recurring commitments across collections', async ({ as }) => {
  const whoFinds = (holderId: string) =>
    allowedAmong(as, (device) => device.listGroup('recurring', ['holderId', 'in', [holderId]]));

  expect(await whoFinds('owner')).toEqual(['owner']);
  expect(await whoFinds(GROUP_ID)).toEqual(['owner', 'creator', 'groupMate']);
  expect(await whoFinds('deleted')).toEqual([]);
});

test('no collection can be listed whole', async ({ as: { owner } }) => {
  const names = Object.fromEntries(Object.values(MATRIX).map((row) => [row.in.path, collectionName(row.in)]));

  expect(await allowedAmong(names, (name) => owner.list(name))).toEqual([]);
  expect(await allowedAmong(names, (name) => owner.listGroup(name))).toEqual([]);
});

test('removing a peer closes both sides at once', async ({ sandbox, deviceOf }) => {
  const [ann, ben] = await Promise.all([sandbox.addMember(), sandbox.addMember()]);
  const sight = () =>
    Promise.all([
      attemptsOn(deviceOf(ann)).list('commitments', FOR_PEERS, ['ownerId', '==', ben.id]),
      attemptsOn(deviceOf(ben)).list('commitments', FOR_PEERS, ['ownerId', '==', ann.id]),
    ]);

  await sandbox.command(ann, 'requestPeer', { personId: ben.id });
  expect(await sight()).toEqual([false, false]);
  await sandbox.command(ben, 'answerRequest', { personId: ann.id, accept: true });
  expect(await sight()).toEqual([true, true]);
  await sandbox.command(ann, 'removePeer', { personId: ben.id });
  expect(await sight()).toEqual([false, false]);
});

test('a member can listen for a commitment or session that is not there, but not to a thread left behind', async ({
  sandbox,
  as,
}) => {
  const id = randomUUID();
  await sandbox.set(paths.reactions(id).doc('owner'), { id: 'owner', userId: 'owner', emoji: '🔥' });
  const active = Object.values(ACCESS)
    .filter((access) => access.active)
    .map((access) => access.id);

  for (const { doc } of [paths.commitments, paths.focusSessions]) {
    expect(await allowedAmong(as, (device) => device.get(doc(id)))).toEqual(active);
  }
  for (const { path } of [paths.comments(id), paths.reactions(id), paths.completions(id)]) {
    expect(await allowedAmong(as, (device) => device.list(path))).toEqual([]);
  }
});
