import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';

import { addGroup, addRule, occurrenceStates, ruleVersion } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

test.beforeEach(({ sandbox }) => sandbox.setTime('2027-02-10T09:00Z'));

const plan = (invitees: Identified[] = [], ruleCount = 0) => ({
  groupId: randomUUID(),
  name: 'Book club',
  inviteeIds: invitees.map(({ id }) => id),
  rules: Array.from({ length: ruleCount }, () => ruleVersion()),
});

async function addPeerOf(sandbox: Sandbox, member: Identified) {
  const peer = await sandbox.addMember();
  await sandbox.makePeers(member, peer);
  return peer;
}

const invitesTo = async (sandbox: Sandbox, { id }: Identified) =>
  (await sandbox.all(paths.inbox(id))).filter(({ kind }) => kind === 'groupInvite');

test('creating a group, once or twice, seats its creator, invites peers and starts its rules', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const ben = await addPeerOf(sandbox, ann);
  const input = { ...plan([ben, ben], 1), name: ' 読書会 📚 ' };
  const { groupId } = input;
  const createdAt = sandbox.now();
  await sandbox.command(ann, 'createGroup', input);
  sandbox.advance(HOUR);
  await sandbox.command(ann, 'createGroup', input);

  expect(await sandbox.all(paths.groups)).toEqual([
    {
      id: groupId,
      name: '読書会 📚',
      creatorId: ann.id,
      createdAt,
      memberIds: [ann.id],
      seatIds: [ann.id, ben.id],
    },
  ]);
  expect(
    await Promise.all([ann, ben].map(({ id }) => sandbox.get(paths.members(groupId).doc(id)))),
  ).toMatchObject([
    { role: 'creator', status: 'active', joinedAt: createdAt },
    { role: 'member', status: 'invited', joinedAt: null },
  ]);
  expect(await sandbox.get(paths.access.doc(ann.id))).toMatchObject({
    groupIds: [groupId],
    joinedAt: { [groupId]: createdAt },
  });
  expect(await sandbox.get(paths.access.doc(ben.id))).toMatchObject({ groupIds: [] });
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ ownerId: ann.id, groupId }]);
  expect(await invitesTo(sandbox, ben)).toMatchObject([{ actorId: ann.id, groupId, subject: '読書会 📚' }]);
});

test('a group that breaks a limit is refused whole, with the cause', async ({ sandbox }) => {
  const [ann, stranger] = [await sandbox.addMember(), await sandbox.addMember()];
  const refused = {
    'Group is full.': plan(['a', 'b', 'c', 'd', 'e'].map((id) => ({ id }))),
    'You can invite only your peers.': plan([await addPeerOf(sandbox, ann), stranger], 1),
    'A group can have up to 10 recurring commitments.': plan([], 11),
    'Keep the name to 40 characters.': { ...plan(), name: 'a'.repeat(41) },
    'Enter a name.': { ...plan(), name: '  ' },
  };
  for (const [message, input] of Object.entries(refused)) {
    await expect(sandbox.command(ann, 'createGroup', input)).rejects.toThrow(message);
  }
  expect([await sandbox.all(paths.groups), await sandbox.all(paths.commitments)]).toEqual([[], []]);
});

test("accepting, once or twice, brings access and those of today's occurrences that leave time", async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const ben = await addPeerOf(sandbox, ann);
  const input = { ...plan([ben]), rules: ['12:10', '12:11'].map((dueTime) => ruleVersion({ dueTime })) };
  const { groupId } = input;
  await sandbox.command(ann, 'createGroup', input);
  sandbox.setTime('2027-02-10T12:00Z');
  await sandbox.command(ben, 'answerInvite', { groupId, accept: true });
  await sandbox.command(ben, 'answerInvite', { groupId, accept: true });
  await sandbox.command(ann, 'inviteToGroup', { groupId, personId: ben.id });

  expect(await sandbox.all(paths.groups)).toMatchObject([
    { memberIds: [ann.id, ben.id], seatIds: [ann.id, ben.id] },
  ]);
  expect(await sandbox.get(paths.members(groupId).doc(ben.id))).toMatchObject({
    status: 'active',
    joinedAt: sandbox.now(),
  });
  expect(await sandbox.get(paths.access.doc(ben.id))).toMatchObject({ groupIds: [groupId] });
  expect(await occurrenceStates(sandbox, ben)).toEqual(['2027-02-10 open']);
  expect(await invitesTo(sandbox, ben)).toEqual([]);
});

test('a declined or withdrawn invitation frees its seat, leaves the inbox and can no longer be accepted', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const ben = await addPeerOf(sandbox, ann);
  const groupId = await addGroup(sandbox, ann);
  const decline = () => sandbox.command(ben, 'answerInvite', { groupId, accept: false });
  const withdraw = () => sandbox.command(ann, 'withdrawInvite', { groupId, personId: ben.id });

  for (const end of [decline, withdraw]) {
    await sandbox.command(ann, 'inviteToGroup', { groupId, personId: ben.id });
    expect(await invitesTo(sandbox, ben)).toHaveLength(1);
    await end();
    await end();
    expect(await sandbox.all(paths.groups)).toMatchObject([{ seatIds: [ann.id] }]);
    expect(await sandbox.all(paths.members(groupId))).toMatchObject([{ id: ann.id }]);
    expect(await invitesTo(sandbox, ben)).toEqual([]);
    await expect(sandbox.command(ben, 'answerInvite', { groupId, accept: true })).rejects.toMatchObject({
      code: 'invite-gone',
    });
  }
});

test('of two invitations to the last seat, one succeeds and the other finds the group full', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const groupId = await addGroup(sandbox, ann, [await sandbox.addMember(), await sandbox.addMember()]);
  const invite = ({ id }: Identified) => sandbox.command(ann, 'inviteToGroup', { groupId, personId: id });
  await invite(await addPeerOf(sandbox, ann));

  const rivals = [await addPeerOf(sandbox, ann), await addPeerOf(sandbox, ann)];
  const results = await Promise.allSettled(rivals.map(invite));
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'Group is full.' } },
  ]);
  expect((await sandbox.get(paths.groups.doc(groupId)))?.seatIds).toHaveLength(5);
  expect(await sandbox.all(paths.members(groupId))).toHaveLength(5);
});

test('only the creator renames, invites, removes and sets the rules', async ({ sandbox }) => {
  const [ann, ben, outsider] = [
    await sandbox.addMember(),
    await sandbox.addMember(),
    await sandbox.addMember(),
  ];
  const groupId = await addGroup(sandbox, ann, [ben]);
  const { id: ruleId } = await addRule(sandbox, ann, groupId);
  for (const [code, caller] of Object.entries({ 'creator-only': ben, 'group-gone': outsider })) {
    const attempts = await Promise.allSettled([
      sandbox.command(caller, 'renameGroup', { groupId, name: 'Mine' }),
      sandbox.command(caller, 'inviteToGroup', { groupId, personId: outsider.id }),
      sandbox.command(caller, 'removeFromGroup', { groupId, personId: ann.id }),
      sandbox.command(caller, 'saveRule', { ...ruleVersion({}, ruleId), groupId, shown: null }),
      sandbox.command(caller, 'endRule', { groupId, ruleId }),
    ]);
    expect(attempts).toMatchObject(Array(5).fill({ reason: { code } }));
    await expect(sandbox.command(caller, 'createGroup', { ...plan(), groupId })).rejects.toMatchObject({
      code: 'group-gone',
    });
  }

  await sandbox.command(ann, 'renameGroup', { groupId, name: 'Night owls' });
  expect(await sandbox.all(paths.groups)).toMatchObject([
    { name: 'Night owls', creatorId: ann.id, seatIds: [ann.id, ben.id] },
  ]);
});

test('a person is in 20 groups at most, by creating, accepting or being invited', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const ben = await addPeerOf(sandbox, ann);
  const invitation = plan([ann]);
  await sandbox.command(ben, 'createGroup', invitation);
  for (let count = 0; count < 19; count++) await addGroup(sandbox, ann);
  await expect(sandbox.command(ben, 'createGroup', plan([ann]))).rejects.toMatchObject({
    code: 'their-groups-full',
  });

  const results = await Promise.allSettled([addGroup(sandbox, ann), addGroup(sandbox, ann)]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'too-many-groups' } },
  ]);
  await expect(
    sandbox.command(ann, 'answerInvite', { groupId: invitation.groupId, accept: true }),
  ).rejects.toMatchObject({ code: 'too-many-groups' });

  await sandbox.command(ann, 'deleteAccount', { handle: ann.handle });
  expect(await sandbox.all(paths.groups)).toMatchObject([{ seatIds: [ben.id] }]);
});
