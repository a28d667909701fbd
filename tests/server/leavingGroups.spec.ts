import { rankMembers } from '@/domain/groups/leaderboard';
import { paths } from '@/domain/store/paths';
import { MINUTE } from '@/domain/time';

import { at } from '../support/domainSamples';
import { addGroup, addRule, occurrenceStates } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

/** Ann's group with Ben, on the morning of 10 February, with a rule due daily at 18:00. */
async function bookClub(sandbox: Sandbox) {
  sandbox.setTime('2027-02-10T09:00Z');
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  const groupId = await addGroup(sandbox, ann, [ben]);
  return {
    ann,
    ben,
    groupId,
    rule: await addRule(sandbox, ann, groupId),
    bensPlace: async () =>
      rankMembers([ben.id], await sandbox.all(paths.standings(groupId)), sandbox.now())[0],
    async benRejoins() {
      sandbox.advance(MINUTE);
      await sandbox.command(ann, 'inviteToGroup', { groupId, personId: ben.id });
      await sandbox.command(ben, 'answerInvite', { groupId, accept: true });
    },
    async inviteSomeone() {
      const invited = await sandbox.addMember();
      await sandbox.makePeers(ann, invited);
      await sandbox.command(ann, 'inviteToGroup', { groupId, personId: invited.id });
      return invited;
    },
  };
}

test('a removed member loses access, their open occurrence with its thread, and gets no more', async ({
  sandbox,
}) => {
  const { ann, ben, groupId, rule } = await bookClub(sandbox);
  const open = rule.on('2027-02-10', ben);
  await sandbox.comment(ann, open, 'Coming?');
  await sandbox.command(ann, 'removeFromGroup', { groupId, personId: ben.id });

  const access = await sandbox.get(paths.access.doc(ben.id));
  expect([access?.groupIds, access?.joinedAt]).toEqual([[], {}]);
  expect(await sandbox.all(paths.groups)).toMatchObject([{ memberIds: [ann.id], seatIds: [ann.id] }]);
  expect(await sandbox.all(paths.comments(open.id))).toEqual([]);

  await sandbox.runJob('2027-02-11T09:00Z');
  expect(await occurrenceStates(sandbox, ben)).toEqual([]);
  expect(await occurrenceStates(sandbox, ann)).toEqual(['2027-02-10 failed', '2027-02-11 open']);
  expect(await sandbox.get(paths.accounts.doc(ben.id))).toMatchObject({ dayDueAt: null });
});

test('leaving dodges no miss while the job is late, and a completion made in time still repairs one', async ({
  sandbox,
}) => {
  const { ben, groupId, rule, bensPlace } = await bookClub(sandbox);
  sandbox.setTime('2027-02-12T09:00Z');
  await sandbox.command(ben, 'leaveGroup', { groupId });
  await sandbox.command(ben, 'leaveGroup', { groupId });
  expect(await occurrenceStates(sandbox, ben)).toEqual(['2027-02-10 failed', '2027-02-11 failed']);
  expect(await sandbox.all(paths.ledger(ben.id))).toMatchObject([
    { days: { '2027-02-10': { failed: 1 }, '2027-02-11': { failed: 1 } } },
  ]);

  await sandbox.complete(rule.on('2027-02-11', ben), { completedAt: at('2027-02-11T17:00Z') });
  expect(await bensPlace()).toMatchObject({ done: 1, failed: 1, streak: 1 });
});

test('rejoining brings outcomes back and gives no date a second occurrence', async ({ sandbox }) => {
  const { ben, groupId, rule, bensPlace, benRejoins } = await bookClub(sandbox);
  await sandbox.command(ben, 'leaveGroup', { groupId });
  await benRejoins();
  expect(await occurrenceStates(sandbox, ben)).toEqual(['2027-02-10 open']);

  await sandbox.complete(rule.on('2027-02-10', ben));
  await sandbox.command(ben, 'leaveGroup', { groupId });
  await benRejoins();
  await sandbox.command(ben, 'leaveGroup', { groupId });
  sandbox.setTime('2027-02-13T09:00Z');
  await benRejoins();
  await sandbox.runJob();
  expect(await occurrenceStates(sandbox, ben)).toEqual(['2027-02-10 done', '2027-02-13 open']);
  expect(await bensPlace()).toMatchObject({ percent: 100, streak: 1 });
});

test("a leaver's posts take no new comments or reactions until they rejoin", async ({ sandbox }) => {
  const { ann, ben, groupId, rule, benRejoins } = await bookClub(sandbox);
  const post = rule.on('2027-02-10', ben);
  const annJoinsIn = async () => [
    await verdictOf(sandbox.comment(ann, post, 'Well done')),
    await verdictOf(sandbox.react(ann, post, '👏')),
  ];
  await sandbox.complete(post);
  await sandbox.react(ann, post, '🔥');
  await sandbox.command(ben, 'leaveGroup', { groupId });

  expect(await annJoinsIn()).toEqual(['thread-closed', 'thread-closed']);
  await sandbox.react(ann, post, null);
  expect(await sandbox.all(paths.reactions(post.id))).toEqual([]);
  await benRejoins();
  expect(await annJoinsIn()).toEqual(['ok', 'ok']);
});

test('the group passes to the member who joined first, not to whoever was invited first', async ({
  sandbox,
}) => {
  const { ann, ben, groupId, inviteSomeone, benRejoins } = await bookClub(sandbox);
  await inviteSomeone();
  const heir = await inviteSomeone();
  await sandbox.command(heir, 'answerInvite', { groupId, accept: true });
  await sandbox.command(ben, 'leaveGroup', { groupId });
  await benRejoins();
  await sandbox.command(ann, 'leaveGroup', { groupId });

  expect(await sandbox.all(paths.groups)).toMatchObject([
    { creatorId: heir.id, memberIds: [heir.id, ben.id] },
  ]);
  const creators = (await sandbox.all(paths.members(groupId))).filter(({ role }) => role === 'creator');
  expect(creators).toMatchObject([{ id: heir.id }]);
});

test('when the last two leave at once the group ends, their outcomes stay, and its id stays closed', async ({
  sandbox,
}) => {
  const { ann, ben, groupId, rule, inviteSomeone } = await bookClub(sandbox);
  const invited = await inviteSomeone();
  await sandbox.complete(rule.on('2027-02-10'));
  sandbox.setTime('2027-02-10T19:00Z');
  await Promise.all([ann, ben].map((member) => sandbox.command(member, 'leaveGroup', { groupId })));
  await sandbox.complete(rule.on('2027-02-10', ben), { completedAt: at('2027-02-10T17:00Z') });

  expect(await sandbox.all(paths.groups)).toEqual([]);
  expect(await sandbox.db.doc(paths.groups.doc(groupId)).listCollections()).toEqual([]);
  expect(await sandbox.all(paths.inbox(invited.id))).not.toContainEqual(expect.objectContaining({ groupId }));
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ state: 'done' }, { state: 'done' }]);
  await expect(
    sandbox.command(invited, 'createGroup', { groupId, name: 'Again', inviteeIds: [], rules: [] }),
  ).rejects.toMatchObject({ code: 'group-gone' });
});

test('deleting an account leaves its groups at once, and takes its standing along', async ({ sandbox }) => {
  const { ann, ben, groupId, rule } = await bookClub(sandbox);
  await sandbox.complete(rule.on('2027-02-10'));
  await sandbox.runJob('2027-02-11T09:00Z');
  await sandbox.command(ann, 'deleteAccount', { handle: ann.handle });

  expect(await sandbox.all(paths.groups)).toMatchObject([
    { creatorId: ben.id, memberIds: [ben.id], seatIds: [ben.id] },
  ]);
  expect(await sandbox.all(paths.standings(groupId))).toMatchObject([{ id: ben.id }]);
  expect(await occurrenceStates(sandbox, ann)).not.toContain('2027-02-11 open');
});

test('a member who leaves keeps the group’s name, if they have an outcome that needs it', async ({
  sandbox,
}) => {
  const { ben, groupId, rule, benRejoins } = await bookClub(sandbox);
  async function namesAfterLeaving() {
    await sandbox.command(ben, 'leaveGroup', { groupId });
    return (await sandbox.get(paths.accounts.doc(ben.id)))?.formerGroups;
  }
  expect(await namesAfterLeaving()).toBeUndefined();

  await benRejoins();
  await sandbox.complete(rule.on('2027-02-10', ben));
  expect(await namesAfterLeaving()).toEqual([{ id: groupId, name: 'Book club' }]);
  await benRejoins();
  expect(await namesAfterLeaving()).toHaveLength(1);
});

test('withdrawing a request or an invitation that has been accepted ends nothing', async ({ sandbox }) => {
  const { ann, ben, groupId } = await bookClub(sandbox);
  expect(await verdictOf(sandbox.command(ben, 'withdrawRequest', { personId: ann.id }))).toBe(
    'request-accepted',
  );
  expect(await verdictOf(sandbox.command(ann, 'withdrawInvite', { groupId, personId: ben.id }))).toBe(
    'invite-accepted',
  );
  expect(await sandbox.get(paths.access.doc(ben.id))).toMatchObject({
    peerIds: [ann.id],
    groupIds: [groupId],
  });
});

test('an invitation lapses when either side removes the other as a peer, and a membership stays', async ({
  sandbox,
}) => {
  const { ann, ben, groupId, inviteSomeone } = await bookClub(sandbox);
  const [cat, dan] = [await inviteSomeone(), await inviteSomeone()];
  for (const { id } of [ben, cat]) await sandbox.command(ann, 'removePeer', { personId: id });
  await sandbox.command(dan, 'removePeer', { personId: ann.id });
  expect(await sandbox.get(paths.groups.doc(groupId))).toMatchObject({ seatIds: [ann.id, ben.id] });
  expect(await verdictOf(sandbox.command(cat, 'answerInvite', { groupId, accept: true }))).toBe(
    'invite-gone',
  );
});
