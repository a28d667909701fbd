import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import { paths } from '@/domain/paths';
import { tallyFocusSession } from '@/functions/src/tallies/tallyFocusSession';
import { tallyComment, tallyReaction } from '@/functions/src/tallies/threadTallies';

import { sampleSession } from '../support/domainSamples';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

async function annsPost(sandbox: Sandbox) {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  const run = await sandbox.addCommitment(ann);
  return {
    ann,
    ben,
    run,
    post: () => sandbox.get(paths.commitments.doc(run.id)),
    inbox: () => sandbox.all(paths.inbox(ann.id)),
    reactionChanged: ({ id }: Identified) => tallyReaction(sandbox.context(), run.id, id),
    commentChanged: ({ id }: Identified) => tallyComment(sandbox.context(), run.id, id),
  };
}

test('the tally and the one notice follow a reaction as it is set, changed and taken back', async ({
  sandbox,
}) => {
  const { ben, run, post, inbox, reactionChanged } = await annsPost(sandbox);
  for (const emoji of ['🔥', '❤️'] as const) {
    await reactionChanged(await sandbox.react(ben, run, emoji));
    await reactionChanged(ben);
    expect((await post())?.reactions).toEqual({ [ben.id]: emoji });
    expect(await inbox()).toMatchObject([
      { kind: 'reaction', actorId: ben.id, commitmentId: run.id, subject: run.title, emoji },
    ]);
  }

  await sandbox.db.doc(paths.reactions(run.id).doc(ben.id)).delete();
  await reactionChanged(ben);
  await reactionChanged(ben);
  expect([(await post())?.reactions, await inbox()]).toEqual([{}, []]);
});

test('comments and reactions whose triggers run at once, twice or late are counted right', async ({
  sandbox,
}) => {
  const { ben, run, post, inbox, reactionChanged, commentChanged } = await annsPost(sandbox);
  const cat = await sandbox.addMember();
  const [kept, regretted] = [await sandbox.comment(ben, run, 'Go!'), await sandbox.comment(cat, run, 'Hm')];
  await Promise.all([sandbox.react(ben, run, '🔥'), sandbox.react(cat, run, '👏')]);
  await Promise.all([...[regretted, kept].map(commentChanged), ...[ben, cat].map(reactionChanged)]);
  expect(await post()).toMatchObject({ commentCount: 2, reactions: { [ben.id]: '🔥', [cat.id]: '👏' } });

  await sandbox.db.doc(paths.comments(run.id).doc(regretted.id)).delete();
  for (const comment of [regretted, kept, regretted]) await commentChanged(comment);
  expect(await post()).toMatchObject({ commentCount: 1 });
  expect((await inbox()).filter(({ kind }) => kind === 'comment')).toMatchObject([{ actorId: ben.id }]);
});

test('a reaction taken back while its notice is on the way leaves no notice', async ({ sandbox }) => {
  const { ben, run, post, inbox, reactionChanged } = await annsPost(sandbox);
  const { push } = sandbox.services;
  sandbox.services.push = {
    async send(userId, notice) {
      expect((await post())?.reactions).toEqual({ [ben.id]: '🔥' });
      await sandbox.db.doc(paths.reactions(run.id).doc(ben.id)).delete();
      await reactionChanged(ben);
      await push.send(userId, notice);
    },
  };
  await reactionChanged(await sandbox.react(ben, run, '🔥'));
  expect(sandbox.notices).toHaveLength(1);
  expect(await inbox()).toEqual([]);
});

test('an owner is not told of their own acts, nor those of someone they blocked', async ({ sandbox }) => {
  const { ann, ben, run, post, reactionChanged, commentChanged } = await annsPost(sandbox);
  await sandbox.command(ann, 'block', { personId: ben.id });
  for (const actor of [ann, ben]) {
    await reactionChanged(await sandbox.react(actor, run, '🔥'));
    await commentChanged(await sandbox.comment(actor, run, 'Nice'));
  }
  expect(await post()).toMatchObject({ commentCount: 2 });
  expect(sandbox.notices).toEqual([]);
});

test('a late trigger does not bring a deleted commitment back', async ({ sandbox }) => {
  const { ann, ben, run, post, inbox, reactionChanged, commentChanged } = await annsPost(sandbox);
  const [reaction, comment] = [await sandbox.react(ben, run, '🔥'), await sandbox.comment(ben, run, 'Go!')];
  await Promise.all([
    sandbox.command(ann, 'deleteCommitment', { commitmentId: run.id }),
    reactionChanged(reaction),
  ]);
  await commentChanged(comment);
  expect([await post(), await inbox()]).toEqual([undefined, []]);
});

test("a finished session's minutes reach the ledger once, on its owner's day, and no other's do", async ({
  sandbox,
}) => {
  sandbox.setTime('2027-02-10T20:00Z');
  const ann = await sandbox.addMember({ timezone: 'Asia/Tokyo' });
  const essay = await sandbox.addCommitment(ann);
  for (const state of ['finished', 'finished', 'running', 'interrupted', 'abandoned'] as const) {
    const id = randomUUID();
    await sandbox.set(paths.focusSessions.doc(id), sampleSession(essay, { id, state }));
    await tallyFocusSession(sandbox.context(), id);
    await tallyFocusSession(sandbox.context(), id);
  }
  expect(await sandbox.all(paths.ledger(ann.id))).toEqual([
    { id: '2027', days: { '2027-02-11': { focusMinutes: 50 } } },
  ]);
});

test('no trigger writes for an account that is no longer active', async ({ sandbox }) => {
  const { ann, ben, run, post, inbox, reactionChanged, commentChanged } = await annsPost(sandbox);
  const session = await sandbox.set(paths.focusSessions.doc('focus'), sampleSession(run));
  await sandbox.update(paths.access.doc(ann.id), { active: false });
  await reactionChanged(await sandbox.react(ben, run, '🔥'));
  await commentChanged(await sandbox.comment(ben, run, 'Go!'));
  await tallyFocusSession(sandbox.context(), session.id);
  expect([await post(), await inbox(), await sandbox.all(paths.ledger(ann.id))]).toEqual([run, [], []]);
});

test('the deployed triggers tally reactions, comments and focus minutes', async ({ live }) => {
  const [ann, ben] = [await live.addMember(), await live.addMember()];
  const run = await live.addCommitment(ann);
  const post = () => live.get(paths.commitments.doc(run.id));
  await live.react(ben, run, '🔥');
  await expect.poll(post).toMatchObject({ reactions: { [ben.id]: '🔥' } });
  await live.comment(ben, run, 'Go!');
  await expect.poll(post).toMatchObject({ commentCount: 1 });

  const id = randomUUID();
  await live.set(paths.focusSessions.doc(id), sampleSession(run, { id }));
  const ledgerDays = async () =>
    (await live.all(paths.ledger(ann.id))).flatMap(({ days }) => Object.values(days));
  await expect.poll(ledgerDays).toEqual([{ focusMinutes: 25 }]);
});
