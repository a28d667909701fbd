import type { Identified } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';
import { DAY, MINUTE } from '@/domain/time';
import { previewGroup } from '@/functions/src/modules/joining/groupLinks';

import { addGroup, addRule, occurrenceStates } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

/** Ann's group, with a daily rule and a link, and Ben, who is a stranger to her. */
async function linkedClub(sandbox: Sandbox, mateCount = 0) {
  sandbox.setTime('2027-02-10T09:00Z');
  const [ann, ben] = [await sandbox.addMember({ displayName: 'Ann Lee' }), await sandbox.addMember()];
  const mates = await Promise.all(Array.from({ length: mateCount }, () => sandbox.addMember()));
  const groupId = await addGroup(sandbox, ann, mates);
  await addRule(sandbox, ann, groupId, { title: 'Read', note: 'At 12 Elm Street' });
  const { token } = await sandbox.command(ann, 'makeGroupLink', { groupId });
  return {
    ann,
    ben,
    mates,
    groupId,
    token,
    join: (holder: Identified) => verdictOf(sandbox.command(holder, 'joinByLink', { token })),
    answer: ({ id }: Identified, accept = true) =>
      verdictOf(sandbox.command(ann, 'answerRequest', { personId: id, accept })),
    preview: (typed = token) => previewGroup(sandbox.context(), { token: typed }),
    accessOf: ({ id }: Identified) => sandbox.get(paths.access.doc(id)),
  };
}

const NOTHING = { peerIds: [], groupIds: [] };

test('a link shows names, commitments and seats, and no note or id', async ({ sandbox }) => {
  const { ann, groupId, token, preview } = await linkedClub(sandbox);
  await (await addRule(sandbox, ann, groupId, { title: 'Ended' })).end();
  const shown = await preview(` ${token.toUpperCase()}).`);
  expect(shown).toEqual({
    creatorName: 'Ann Lee',
    groupName: 'Book club',
    rules: [expect.objectContaining({ title: 'Read', note: '' })],
    seatsLeft: 4,
  });
  expect(JSON.stringify(shown)).not.toContain(groupId);
  await expect(preview(token.slice(0, 20))).rejects.toThrow('This link isn’t whole.');
  expect(await sandbox.command(ann, 'makeGroupLink', { groupId })).toMatchObject({ token });
});

test('one request and one Accept make a peer and a member, also when each is sent twice', async ({
  sandbox,
}) => {
  const { ann, ben, mates, groupId, join, answer, accessOf } = await linkedClub(sandbox, 1);
  await sandbox.command(ben, 'requestPeer', { personId: ann.id });
  sandbox.advance(MINUTE);
  expect([await join(ben), await join(ben)]).toEqual(['ok', 'ok']);
  expect(await accessOf(ben)).toMatchObject(NOTHING);
  const fromBen = async ({ id }: Identified) =>
    (await sandbox.all(paths.inbox(id))).filter((notice) => 'actorId' in notice && notice.actorId === ben.id);
  expect(await fromBen(ann)).toMatchObject([{ kind: 'peerRequest', subject: 'Book club' }]);

  expect([await answer(ben), await answer(ben)]).toEqual(['ok', 'ok']);
  expect(await accessOf(ben)).toMatchObject({ peerIds: [ann.id], groupIds: [groupId] });
  expect(await occurrenceStates(sandbox, ben)).toEqual(['2027-02-10 open']);
  expect(await sandbox.all(paths.inbox(ben.id))).toMatchObject([{ change: 'admitted', actorId: ann.id }]);
  expect(await fromBen(mates[0]!)).toMatchObject([{ change: 'joined' }]);
});

test("the creator's peer, someone invited, and someone whom she has asked all join at once", async ({
  sandbox,
}) => {
  const { ann, ben, groupId, join, accessOf } = await linkedClub(sandbox);
  const [invited, asked] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, ben, invited);
  await sandbox.command(ann, 'inviteToGroup', { groupId, personId: invited.id });
  await sandbox.command(ann, 'requestPeer', { personId: asked.id });
  for (const holder of [invited, ben, asked, ann]) expect(await join(holder)).toBe('ok');

  const ids = [ann.id, invited.id, ben.id, asked.id];
  expect(await sandbox.get(paths.groups.doc(groupId))).toMatchObject({ memberIds: ids, seatIds: ids });
  expect(await accessOf(asked)).toMatchObject({ peerIds: [ann.id], groupIds: [groupId] });
});

test('a sixth seat is refused, whether asked for, accepted or taken by a peer', async ({ sandbox }) => {
  const { ann, ben, join, answer, accessOf, preview } = await linkedClub(sandbox, 3);
  const [cat, dan] = [await sandbox.addMember(), await sandbox.addMember()];
  expect([await join(ben), await join(cat), await answer(ben)]).toEqual(['ok', 'ok', 'ok']);
  expect([await answer(cat), await join(dan)]).toEqual(['group-full', 'group-full']);
  expect(await accessOf(cat)).toMatchObject(NOTHING);
  await sandbox.makePeers(ann, dan);
  expect(await join(dan)).toBe('group-full');
  expect(await preview()).toMatchObject({ seatsLeft: 0 });
});

test('a link lasts seven days, and only the creator makes or revokes one', async ({ sandbox }) => {
  const { ann, ben, mates, groupId, join, preview } = await linkedClub(sandbox, 1);
  for (const name of ['makeGroupLink', 'revokeGroupLink'] as const) {
    expect(await verdictOf(sandbox.command(mates[0]!, name, { groupId }))).toBe('creator-only');
    expect(await verdictOf(sandbox.command(ben, name, { groupId }))).toBe('group-gone');
  }
  sandbox.advance(7 * DAY - 1);
  expect(await verdictOf(preview())).toBe('ok');
  sandbox.advance(1);
  expect([await verdictOf(preview()), await join(ben)]).toEqual(['link-expired', 'link-expired']);

  const { token } = await sandbox.command(ann, 'makeGroupLink', { groupId });
  expect([await verdictOf(preview()), await verdictOf(preview(token))]).toEqual(['link-gone', 'ok']);
  await sandbox.command(ann, 'revokeGroupLink', { groupId });
  expect(await verdictOf(preview(token))).toBe('link-gone');
});

test('a link gets nobody past a decline, a block or their removal', async ({ sandbox }) => {
  const { ann, ben, mates, groupId, token, join, answer } = await linkedClub(sandbox, 1);
  expect([await join(ben), await answer(ben, false), await join(ben)]).toEqual([
    'ok',
    'ok',
    'request-too-soon',
  ]);
  await sandbox.command(ann, 'block', { personId: ben.id });
  expect(await join(ben)).toBe('link-gone');
  await sandbox.command(ben, 'block', { personId: ann.id });
  await expect(sandbox.command(ben, 'openGroupLink', { token })).rejects.toThrow(
    "You've blocked this person.",
  );

  await sandbox.command(ann, 'removeFromGroup', { groupId, personId: mates[0]!.id });
  expect(await join(mates[0]!)).toBe('link-gone');
});

test("a second group's link leaves the first request as it is", async ({ sandbox }) => {
  const { ann, ben, groupId, join } = await linkedClub(sandbox);
  await join(ben);
  const other = await sandbox.command(ann, 'makeGroupLink', { groupId: await addGroup(sandbox, ann) });
  expect(await verdictOf(sandbox.command(ben, 'joinByLink', other))).toBe('request-waiting');
  expect(await sandbox.all(paths.peerLinks)).toMatchObject([{ status: 'pending', groupId }]);
});

test('when the creator leaves, her invitations, her link and its requests lapse', async ({ sandbox }) => {
  const { ann, ben, mates, groupId, join, answer } = await linkedClub(sandbox, 1);
  const invited = await sandbox.addMember();
  await sandbox.makePeers(invited, ann);
  await sandbox.command(ann, 'inviteToGroup', { groupId, personId: invited.id });
  await join(ben);
  await sandbox.command(ann, 'leaveGroup', { groupId });

  const heirId = mates[0]!.id;
  expect(await sandbox.get(paths.groups.doc(groupId))).toMatchObject({
    creatorId: heirId,
    seatIds: [heirId],
  });
  expect(await sandbox.all(paths.members(groupId))).toMatchObject([{ id: heirId, role: 'creator' }]);
  expect((await sandbox.all(paths.inbox(invited.id))).map(({ kind }) => kind)).not.toContain('groupInvite');
  expect([await answer(ben), await join(ben)]).toEqual(['request-gone', 'link-gone']);
});

test('a suggested handle is free, and made from the name where it can be', async ({ sandbox }) => {
  const newcomer = await sandbox.addNewcomer();
  const suggest = async (displayName: string) =>
    (await sandbox.command(newcomer, 'suggestHandle', { displayName })).handle;
  expect(await suggest('Łukasz O’Neil')).toBe('lukasz');
  await sandbox.addMember({ handle: 'lukasz' });
  expect(await suggest('Łukasz O’Neil')).toBe('lukasz_oneil');
  expect(await suggest('Lukasz')).toMatch(/^lukasz\d\d$/);
  expect(await suggest('Bo')).toMatch(/^bo\d\d$/);
  expect(await suggest('w'.repeat(40))).toMatch(/^w{12}\d\d$/);
  expect(await suggest('美咲 🌸')).toMatch(/^friend\d\d$/);
});
