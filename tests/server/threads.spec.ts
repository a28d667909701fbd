import { randomUUID } from 'node:crypto';

import { MAX_COMMENTS } from '@/domain/input/limits';
import { EMOJI } from '@/domain/social/thread';
import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';

import { addGroup } from '../support/groups';
import { comment, forged, react, remove, uncomment } from '../support/intents';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

const postNotices = async (sandbox: Sandbox, ownerId: string) =>
  (await sandbox.all(paths.inbox(ownerId))).filter((notice) => 'commitmentId' in notice);

/** Ben and Cat are Ann's peers. */
async function annsPost(sandbox: Sandbox) {
  const [ann, ben, cat] = await Promise.all([sandbox.addMember(), sandbox.addMember(), sandbox.addMember()]);
  await sandbox.makePeers(ann, ben, cat);
  const run = await sandbox.addCommitment(ann);
  return {
    ann,
    ben,
    cat,
    run,
    post: () => sandbox.get(paths.commitments.doc(run.id)),
    comments: () => sandbox.all(paths.comments(run.id)),
    reactions: () => sandbox.all(paths.reactions(run.id)),
    inbox: () => postNotices(sandbox, ann.id),
  };
}

test('the tally and the one notice follow a reaction as it is set, changed and taken back', async ({
  sandbox,
}) => {
  const { ben, run, post, reactions, inbox } = await annsPost(sandbox);
  for (const emoji of EMOJI) {
    await sandbox.react(ben, run, emoji);
    expect((await post())?.reactions).toEqual({ [ben.id]: emoji });
    expect(await inbox()).toMatchObject([
      { kind: 'reaction', actorId: ben.id, commitmentId: run.id, subject: run.title, emoji },
    ]);
  }

  await sandbox.react(ben, run, null);
  await sandbox.react(ben, run, null);
  expect([await post(), await reactions(), await inbox()]).toEqual([run, [], []]);
});

test('comments and reactions that come at once or twice are counted right', async ({ sandbox }) => {
  const { ben, cat, run, post, inbox } = await annsPost(sandbox);
  const [kept, regretted] = [comment(run), comment(run, 'Hm')];
  await Promise.all([
    sandbox.send(ben, kept, kept, react(run, '🔥')),
    sandbox.send(cat, regretted, react(run, '👏')),
  ]);
  expect(await post()).toMatchObject({ commentCount: 2, reactions: { [ben.id]: '🔥', [cat.id]: '👏' } });

  const takeBack = uncomment(run, regretted.payload.commentId);
  for (const intent of [takeBack, takeBack, regretted]) await sandbox.act(cat, intent);
  expect(await post()).toMatchObject({ commentCount: 1 });
  expect((await inbox()).filter(({ kind }) => kind === 'comment')).toMatchObject([{ actorId: ben.id }]);
});

test('a malformed comment or reaction is refused, and neither can name its author or time', async ({
  sandbox,
}) => {
  const { ann, ben, run, comments, reactions } = await annsPost(sandbox);
  const malformed = [
    ...[{ emoji: '👎' }, { emoji: undefined }, { post: undefined }].map((flaw) =>
      forged(react(run, '🔥'), flaw),
    ),
    ...[{ body: ['Go!'] }, { body: undefined }, { commentId: 'first' }].map((flaw) =>
      forged(comment(run), flaw),
    ),
    comment({ ...run, id: `${run.id}/comments/other` }),
  ];
  expect(await resultsOf(sandbox.send(ben, ...malformed))).toEqual(malformed.map(() => 'invalid-input'));

  const id = randomUUID();
  const claims = { id: ann.id, userId: ann.id, createdAt: sandbox.now() + HOUR, extra: true };
  await sandbox.send(ben, forged(comment(run, 'Go!', id), claims), forged(react(run, '🔥'), claims));
  expect(await comments()).toEqual([
    { id, commitmentId: run.id, postOwnerId: ann.id, userId: ben.id, body: 'Go!', createdAt: sandbox.now() },
  ]);
  expect(await reactions()).toEqual([{ id: ben.id, userId: ben.id, emoji: '🔥' }]);
});

test('exactly those who may see a commitment can comment on it and react to it', async ({ sandbox }) => {
  const { ann, ben: peer } = await annsPost(sandbox);
  const [mate, asking] = [await sandbox.addMember(), await sandbox.addMember()];
  const groupId = await addGroup(sandbox, ann, [mate]);
  await sandbox.command(ann, 'removePeer', { personId: mate.id });
  await sandbox.command(ann, 'inviteToGroup', { groupId, personId: peer.id });
  await sandbox.command(asking, 'requestPeer', { personId: ann.id });

  for (const [visibility, guest] of [
    ['peers', peer],
    ['group', mate],
    ['private', null],
  ] as const) {
    const item = await sandbox.addCommitment(ann, { visibility, groupId });
    for (const member of [ann, peer, mate, asking]) {
      const result = member === ann || member === guest ? 'applied' : 'commitment-gone';
      expect(await resultsOf(sandbox.send(member, comment(item), react(item, '💪')))).toEqual([
        result,
        result,
      ]);
    }
  }
});

test("a post's owner can remove any comment on it, for good, and a third person can't touch it", async ({
  sandbox,
}) => {
  const { ann, ben, cat, run, post, comments, inbox } = await annsPost(sandbox);
  const rude = await sandbox.comment(ben, run, 'Rude');
  const meddling = sandbox.send(
    cat,
    uncomment({ ...run, ownerId: cat.id }, rude.id),
    comment(run, 'Reworded', rude.id),
  );
  expect(await resultsOf(meddling)).toEqual(['not-allowed', 'not-allowed']);
  await sandbox.send(ben, comment(run, 'Reworded', rude.id));
  expect(await comments()).toEqual([rude]);

  await sandbox.act(ann, uncomment(run, rude.id));
  await sandbox.act(ben, comment(run, rude.body, rude.id));
  expect([(await post())?.commentCount, await comments(), await inbox()]).toEqual([0, [], []]);
});

test('a removed peer can still take back their comment and reaction', async ({ sandbox }) => {
  const { ann, ben, run, post, comments, reactions } = await annsPost(sandbox);
  const { id } = await sandbox.comment(ben, run, 'Go!');
  await sandbox.react(ben, run, '🔥');
  await sandbox.command(ann, 'removePeer', { personId: ben.id });

  await sandbox.send(ben, uncomment(run, id), react(run, null));
  expect([await post(), await comments(), await reactions()]).toEqual([
    { ...run, commentAuthors: {} },
    [],
    [],
  ]);
});

test('an owner is not told of their own comments and reactions', async ({ sandbox }) => {
  const { ann, run, post, inbox } = await annsPost(sandbox);
  await sandbox.send(ann, comment(run), react(run, '🔥'));
  expect(await post()).toMatchObject({ commentCount: 1, reactions: { [ann.id]: '🔥' } });
  expect(await inbox()).toEqual([]);
});

test('a blocked group mate is refused in the same words as anyone at a full thread', async ({ sandbox }) => {
  const [ann, ben, cat] = await Promise.all([sandbox.addMember(), sandbox.addMember(), sandbox.addMember()]);
  const inGroup = { visibility: 'group', groupId: await addGroup(sandbox, ann, [ben, cat]) } as const;
  const item = await sandbox.addCommitment(ann, inGroup);
  const full = await sandbox.addCommitment(ann, { ...inGroup, commentCount: MAX_COMMENTS });
  await sandbox.command(ann, 'block', { personId: ben.id });

  const [refusal] = await sandbox.send(cat, comment(full));
  expect(refusal).toMatchObject({ code: 'thread-closed' });
  expect(await sandbox.send(ben, comment(item), react(item, '😬'))).toEqual([refusal, refusal]);
  expect(await sandbox.get(paths.commitments.doc(item.id))).toEqual(item);
  expect([await sandbox.all(paths.comments(item.id)), await postNotices(sandbox, ann.id)]).toEqual([[], []]);
  expect(await resultsOf(sandbox.send(cat, comment(item)))).toEqual(['applied']);
});

test('nothing stays beneath a deleted commitment, or brings it back', async ({ sandbox }) => {
  const { ann, ben, run, post, comments, reactions, inbox } = await annsPost(sandbox);
  const joinIn = () => resultsOf(sandbox.send(ben, comment(run), react(run, '🔥')));
  await Promise.all([joinIn(), sandbox.act(ann, remove(run))]);

  expect(await joinIn()).toEqual(['commitment-gone', 'commitment-gone']);
  expect([await post(), await comments(), await reactions(), await inbox()]).toEqual([undefined, [], [], []]);
});

test('nothing is written for an account that is no longer active', async ({ sandbox }) => {
  const { ann, ben, run, post, inbox } = await annsPost(sandbox);
  await sandbox.update(paths.access.doc(ann.id), { active: false });
  expect(await resultsOf(sandbox.send(ben, comment(run), react(run, '🔥')))).toEqual([
    'thread-closed',
    'thread-closed',
  ]);
  expect([await post(), await inbox()]).toEqual([run, []]);
});
