import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/paths';
import { EMOJI } from '@/domain/thread';
import { DAY, HOUR } from '@/domain/time';

import { ACCESS, allowedAmong, expect, misshapen, test } from './cast';
import { sampleComment } from './samples';

test("a reaction is one of the five, under its author's id", async ({ sandbox, as: { peer } }) => {
  const reactions = paths.reactions((await sandbox.addCommitment(ACCESS.owner, { state: 'failed' })).id);
  const reaction = { id: 'peer', userId: 'peer', emoji: '🔥' };
  const write = (data: object) => peer.set(reactions.doc('peer'), data);
  const forged = { id: 'owner', userId: 'owner', emoji: '👎' };

  expect(await allowedAmong(forged, (value, field) => write({ ...reaction, [field]: value }))).toEqual([]);
  expect(await allowedAmong(misshapen(reaction), write)).toEqual([]);
  expect(await peer.set(reactions.doc('second'), { ...reaction, id: 'second' })).toBe(false);
  for (const emoji of EMOJI) expect(await write({ ...reaction, emoji }), emoji).toBe(true);
});

test("a reaction is addressed to its commitment's owner, who alone can listen for it", async ({
  sandbox,
  as,
}) => {
  const { id: commitmentId } = await sandbox.addCommitment(ACCESS.owner, { state: 'done' });
  const reaction = {
    id: 'peer',
    userId: 'peer',
    emoji: '🔥',
    commitmentId,
    ownerId: 'owner',
    sentAt: Date.now(),
  };
  const write = (data: object) => as.peer.set(paths.reactions(commitmentId).doc('peer'), data);
  const forged = { commitmentId: randomUUID(), ownerId: 'stranger', sentAt: 'now', userId: 'owner' };

  expect(await allowedAmong(forged, (value, field) => write({ ...reaction, [field]: value }))).toEqual([]);
  expect(await allowedAmong(misshapen(reaction), write)).toEqual([]);
  expect(await write(reaction)).toBe(true);

  const whoFinds = (ownerId: string) =>
    allowedAmong(as, (device) => device.listEverywhere('reactions', ['ownerId', '==', ownerId]));
  expect(await whoFinds('owner')).toEqual(['owner']);
  expect(await whoFinds('deleted')).toEqual([]);
});

test('a comment is refused with any field forged, missing or added', async ({ sandbox, as: { peer } }) => {
  const { id } = await sandbox.addCommitment(ACCESS.owner, { state: 'done' });
  const comment = sampleComment(id, { userId: 'peer', createdAt: Date.now() - DAY });
  const write = (data: object) => peer.set(paths.comments(id).doc(comment.id), data);
  const forged = {
    id: randomUUID(),
    commitmentId: randomUUID(),
    userId: 'owner',
    body: ['Well done'],
    createdAt: Date.now() + HOUR,
  };

  expect(await allowedAmong(forged, (value, field) => write({ ...comment, [field]: value }))).toEqual([]);
  expect(await allowedAmong(misshapen(comment), write)).toEqual([]);
  expect(await peer.set(paths.comments(id).doc('first'), { ...comment, id: 'first' })).toBe(false);
  expect(await write(comment)).toBe(true);
});

test('adding or taking back a comment, and clearing a reaction, can be sent twice', async ({
  sandbox,
  as: { peer },
}) => {
  const { id } = await sandbox.addCommitment(ACCESS.owner);
  const comment = sampleComment(id, { userId: 'peer' });
  const twice = async (send: () => Promise<boolean>) => (await send()) && send();

  expect(await twice(() => peer.createIfMissing(paths.comments(id).doc(comment.id), comment))).toBe(true);
  expect(await sandbox.all(paths.comments(id))).toEqual([comment]);
  expect(await twice(() => peer.delete(paths.comments(id).doc(comment.id)))).toBe(true);
  expect(await twice(() => peer.delete(paths.reactions(id).doc('peer')))).toBe(true);
});

test("a comment that is sent again stays deleted under its author's tombstone", async ({
  sandbox,
  as: { peer },
}) => {
  const comment = sampleComment((await sandbox.addCommitment(ACCESS.owner)).id, { userId: 'peer' });
  const { id, commitmentId } = comment;
  const bury = (data: object) => peer.set(paths.tombstones('peer').doc(id), data);

  expect(await allowedAmong(misshapen({ id }), bury)).toEqual([]);
  expect(await bury({ id })).toBe(true);
  expect(await peer.createIfMissing(paths.comments(commitmentId).doc(id), comment)).toBe(false);
});

test('nothing can be added beneath a commitment that is gone', async ({ as: { owner } }) => {
  const id = randomUUID();
  const comment = sampleComment(id);

  expect(await owner.set(paths.comments(id).doc(comment.id), comment)).toBe(false);
  expect(
    await owner.set(paths.reactions(id).doc('owner'), { id: 'owner', userId: 'owner', emoji: '🔥' }),
  ).toBe(false);
  expect(await owner.list(paths.comments(id).path)).toBe(false);
});
