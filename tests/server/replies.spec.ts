import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import type { Commitment } from '@/domain/commitments/commitment';
import { paths } from '@/domain/store/paths';
import { DAY } from '@/domain/time';

import { addGroup } from '../support/groups';
import { comment, edit, mute, remove, uncomment } from '../support/intents';
import { pathsMentioning } from '../support/mentions';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

/** Ben and Cat are Ann's peers and group mates, and not each other's peers. */
async function annsPost(sandbox: Sandbox, visibility: 'peers' | 'group' = 'peers') {
  const [ann, ben, cat] = await Promise.all([sandbox.addMember(), sandbox.addMember(), sandbox.addMember()]);
  const groupId = await addGroup(sandbox, ann, [ben, cat]);
  const run = await sandbox.addCommitment(ann, visibility === 'group' ? { visibility, groupId } : {});

  /** Who has a notice of the comment, and of what kind. */
  async function toldOf({ id }: Identified) {
    const told: Record<string, string> = {};
    for (const [name, member] of Object.entries({ ann, ben, cat })) {
      const notice = (await sandbox.all(paths.inbox(member.id))).find((one) => one.id.endsWith(id));
      if (notice) told[name] = notice.kind;
    }
    return told;
  }
  const say = async (author: Identified) => toldOf(await sandbox.comment(author, run, 'Go!'));
  return { ann, ben, cat, groupId, run, toldOf, say };
}

/** A comment as format 1 stored it: counted, but with neither its author listed nor its post's owner named. */
async function addFormerComment(sandbox: Sandbox, author: Identified, { id: commitmentId }: Commitment) {
  const id = randomUUID();
  const { commentCount } = (await sandbox.get(paths.commitments.doc(commitmentId)))!;
  await sandbox.update(paths.commitments.doc(commitmentId), { commentCount: commentCount + 1 });
  const fields = { id, commitmentId, userId: author.id, body: 'Of old', createdAt: sandbox.now() - DAY };
  return sandbox.set(paths.comments(commitmentId).doc(id), fields);
}

test('a comment reaches the owner and all who have commented, and its words are stored once', async ({
  sandbox,
}) => {
  const { ann, ben, cat, run, say, toldOf } = await annsPost(sandbox);
  expect(await say(ben)).toEqual({ ann: 'comment' });
  expect(await say(cat)).toEqual({ ann: 'comment', ben: 'reply' });

  const thanks = await sandbox.comment(ann, run, 'Thank you both');
  expect(await toldOf(thanks)).toEqual({ ben: 'reply', cat: 'reply' });
  expect(await pathsMentioning(sandbox.db, [thanks.body])).toEqual([paths.comments(run.id).doc(thanks.id)]);
});

test('someone who commented in format 1 hears of replies, which can be taken back', async ({ sandbox }) => {
  const { ann, ben, run, toldOf } = await annsPost(sandbox);
  await addFormerComment(sandbox, ben, run);
  const reply = await sandbox.comment(ann, run, 'Thanks');
  expect(await toldOf(reply)).toEqual({ ben: 'reply' });
  await sandbox.act(ann, uncomment(run, reply.id));
  expect(await toldOf(reply)).toEqual({});
});

test('a muted thread tells that member nothing until they unmute it', async ({ sandbox }) => {
  const { ann, ben, cat, run, say } = await annsPost(sandbox);
  await say(ben);
  for (const member of [ann, ben]) await sandbox.act(member, mute(run));
  expect(await say(cat)).toEqual({});
  await sandbox.act(ben, mute(run, false));
  expect(await say(cat)).toEqual({ ben: 'reply' });
  expect(await resultsOf(sandbox.send(await sandbox.addMember(), mute(run)))).toEqual(['commitment-gone']);
});

test('a removed peer hears no more, and nobody does once the post is private', async ({ sandbox }) => {
  const { ann, ben, cat, run, say } = await annsPost(sandbox);
  for (const member of [ben, cat]) await say(member);
  await sandbox.command(ann, 'removePeer', { personId: ben.id });
  expect(await say(ann)).toEqual({ cat: 'reply' });
  await sandbox.act(ann, edit(run, { visibility: 'private' }));
  expect(await say(ann)).toEqual({});
});

test('no reply crosses a block, or reaches someone who has left the group', async ({ sandbox }) => {
  const { ann, ben, cat, groupId, say } = await annsPost(sandbox, 'group');
  for (const member of [ben, cat]) await say(member);
  await sandbox.command(ben, 'block', { personId: cat.id });
  expect([await say(ben), await say(cat)]).toEqual([{ ann: 'comment' }, { ann: 'comment' }]);
  await sandbox.command(cat, 'leaveGroup', { groupId });
  expect(await say(ann)).toEqual({ ben: 'reply' });
});

test('notices go with their comment, with the reader’s last comment, and with the post', async ({
  sandbox,
}) => {
  const { ann, ben, cat, run, say, toldOf } = await annsPost(sandbox);
  const bens = await sandbox.comment(ben, run, 'Go!');
  await say(cat);
  const [first, second] = [await sandbox.comment(ann, run, 'One'), await sandbox.comment(ann, run, 'Two')];
  await sandbox.act(ann, uncomment(run, first.id));
  expect(await toldOf(first)).toEqual({});
  await sandbox.act(ben, uncomment(run, bens.id));
  expect(await toldOf(second)).toEqual({ cat: 'reply' });

  await sandbox.act(cat, mute(run));
  await sandbox.act(ann, remove(run));
  expect(await pathsMentioning(sandbox.db, [run.id])).toEqual([paths.tombstones(ann.id).doc(run.id)]);
});

test('after a block, that person’s comments can be removed from the blocker’s posts and no others', async ({
  sandbox,
}) => {
  const { ann, ben, cat, run } = await annsPost(sandbox);
  await sandbox.makePeers(cat, ben);
  const [swim, catsOwn] = [await sandbox.addCommitment(ann), await sandbox.addCommitment(cat)];
  const kind = await sandbox.comment(cat, run, 'Well done');
  await addFormerComment(sandbox, ben, swim);
  await addFormerComment(sandbox, ben, catsOwn);
  await sandbox.send(ben, comment(catsOwn), ...Array.from({ length: 60 }, () => comment(run)));

  const block = () => sandbox.command(ann, 'block', { personId: ben.id });
  expect(await block()).toEqual({ hasComments: true });
  await sandbox.command(ann, 'removeCommentsBy', { personId: ben.id });

  const counts = [run, swim, catsOwn].map(
    async ({ id }) => (await sandbox.get(paths.commitments.doc(id)))?.commentCount,
  );
  expect(await Promise.all(counts)).toEqual([1, 0, 2]);
  expect(await sandbox.all(paths.comments(run.id))).toEqual([kind]);
  expect((await sandbox.all(paths.inbox(cat.id))).map((notice) => notice.kind)).not.toContain('reply');
  expect(await block()).toEqual({ hasComments: false });
});
