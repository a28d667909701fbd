import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

import { doc, getDoc } from 'firebase/firestore';

import type { Identified, Member } from '@/dev/seed/actions';
import type { CommandInput } from '@/domain/api/commands';
import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';
import { visiblePhoto } from '@/functions/src/modules/photos/endpoints';
import { decisions } from '@/functions/src/modules/safety/decisions';
import { createFirestoreMediaStore } from '@/functions/src/platform/firestoreMediaStore';

import { addFullAccount } from '../support/fullAccount';
import { addRule } from '../support/groups';
import { greyJpeg } from '../support/jpeg';
import { pathsMentioning } from '../support/mentions';
import { operatorOf, runScript } from '../support/operator';
import { addPhoto, addPhotoWithRendition, RENDITION } from '../support/photos';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

test.beforeEach(({ sandbox }) => void (sandbox.services.media = createFirestoreMediaStore(sandbox.db)));

async function addPeers(sandbox: Sandbox) {
  const ann = await sandbox.addMember({ handle: 'ann' });
  const rex = await sandbox.addMember({ handle: 'rex', displayName: 'Rude Name' });
  await sandbox.makePeers(ann, rex);
  return { ann, rex, operator: operatorOf(sandbox) };
}

async function report(sandbox: Sandbox, by: Identified, target: CommandInput<'report'>['target']) {
  const reportId = randomUUID();
  await sandbox.command(by, 'report', {
    reportId,
    target,
    reason: 'harassment',
    details: 'See\nfor yourself',
  });
  return `${by.id}_${reportId}`;
}

/** The tool is on the real clock, and the sandbox's may be on either side of it. */
const runJobLater = (sandbox: Sandbox, wait = 0) =>
  sandbox.runJob(Math.max(sandbox.now(), Date.now()) + wait);

async function mailFor(sandbox: Sandbox, { email }: Member) {
  await runJobLater(sandbox);
  return sandbox.mails.flatMap(({ to, text }) => (to === email ? text : [])).join('\n');
}

test('neither tool has a project to fall back on', async () => {
  await expect(runScript('operator', 'reports')).rejects.toThrow('Name the project with --project.');
  await expect(runScript('smoke')).rejects.toThrow('Name the project with --project.');
});

test("a post's photo and words are shown, and then removed, and its outcome stands", async ({ sandbox }) => {
  const { ann, rex, operator } = await addPeers(sandbox);
  const post = await sandbox.addCommitment(rex, { title: 'A nasty title', note: 'A nasty note' });
  const photoKey = await addPhotoWithRendition(sandbox, rex);
  await sandbox.complete(post, { photoKey, caption: 'A nasty caption', context: 'A nasty context' });
  const id = await report(sandbox, ann, { kind: 'post', commitmentId: post.id });

  const shown = await operator('show', id);
  expect(shown).toContain("caption: 'A nasty caption'");
  expect(shown).toContain(String.raw`details: 'See\nfor yourself'`);
  const [, file] = /photo: '(.+)'/.exec(shown)!;
  expect(await readFile(file)).toEqual(greyJpeg());
  expect(await readFile(/shownInLists: '(.+)'/.exec(shown)![1])).toEqual(RENDITION);
  await rm(dirname(file), { recursive: true });

  await expect(operator('remove', id, 'photo')).rejects.toThrow('Say why with --reason.');
  await expect(operator('remove', id, 'name', '--reason', 'Abuse')).rejects.toThrow('photo, caption, title');
  await operator('remove', id, 'photo', 'caption', 'title', '--reason', 'It mocks a member');

  expect(await mailFor(sandbox, rex)).toMatch(
    /the photo, caption, and title of one of your posts[^]*It mocks a member/,
  );
  expect(await mailFor(sandbox, ann)).toContain('we have acted on it');
  expect(await pathsMentioning(sandbox.db, ['A nasty', photoKey])).toEqual([]);
  expect(await sandbox.get(paths.commitments.doc(post.id))).toMatchObject({
    title: 'Removed by Upheld',
    state: 'done',
    completion: { photoRemoved: true },
  });
  expect(await operator('log')).toContain('remove photo caption title  @rex  It mocks a member');
  await expect(operator('dismiss', id, '--reason', 'Again')).rejects.toThrow('There is no open report');
});

test("a routine's title is removed from its other days, and from those to come", async ({ sandbox }) => {
  sandbox.setTime('2027-02-10T09:00Z');
  const { ann, rex, operator } = await addPeers(sandbox);
  const routine = await addRule(sandbox, rex, null, { title: 'A nasty title', visibility: 'peers' });
  await sandbox.runJob('2027-02-11T09:00Z');
  const id = await report(sandbox, ann, { kind: 'post', commitmentId: routine.on('2027-02-10').id });

  await operator('remove', id, 'title', '--reason', 'Abuse');
  await sandbox.runJob('2027-02-12T09:00Z');
  expect((await sandbox.all(paths.commitments)).map(({ title }) => title)).toEqual(
    Array(3).fill('Removed by Upheld'),
  );
});

test("a person's name and photo are removed, and their export leaves out a dismissed report", async ({
  sandbox,
}) => {
  const { ann, rex, operator } = await addPeers(sandbox);
  const photoKey = await addPhotoWithRendition(sandbox, rex);
  await sandbox.command(rex, 'setAvatar', { photoKey });
  const reportRex = () => report(sandbox, ann, { kind: 'person', personId: rex.id });

  await operator('dismiss', await reportRex(), '--reason', 'A quarrel');
  expect(await mailFor(sandbox, ann)).toContain('found nothing to remove');
  expect(await mailFor(sandbox, rex)).not.toContain('report');

  await operator('remove', await reportRex(), 'name', 'photo', '--reason', 'Abuse');
  expect(await sandbox.get(paths.profiles.doc(rex.id))).toMatchObject({
    displayName: 'rex',
    avatarKey: null,
    smallAvatar: null,
  });
  expect(await sandbox.services.media.get(photoKey)).toBeNull();

  let page = await sandbox.command(rex, 'exportPage', { cursor: null });
  while (page.part !== 'decisions') page = await sandbox.command(rex, 'exportPage', { cursor: page.next });
  expect(page.docs).toMatchObject([{ act: 'remove', reason: 'Abuse' }]);
});

test('a suspended member can only read their own, export and leave, until they are restored', async ({
  sandbox,
  deviceOf,
}) => {
  const { ann, rex, operator } = await addPeers(sandbox);
  const asked = await sandbox.addMember();
  await sandbox.command(rex, 'requestPeer', { personId: asked.id });
  const [hers, his] = [await sandbox.addCommitment(ann), await sandbox.addCommitment(rex)];
  const photoKey = await addPhoto(sandbox, ann);
  await sandbox.complete(hers, { photoKey });
  const device = deviceOf(rex);
  const read = ({ id }: Identified) => verdictOf(getDoc(doc(device, paths.commitments.doc(id))));
  async function download() {
    const access = (await sandbox.get(paths.access.doc(rex.id)))!;
    return visiblePhoto({ ...sandbox.context(), uid: rex.id, access }, photoKey);
  }

  await expect(operator('suspend', '@nobody', '--reason', 'Abuse')).rejects.toThrow('No member is @nobody.');
  await expect(operator('suspend', '@rex', '--reason', 'No', 'quotes')).rejects.toThrow('Usage');
  await operator('suspend', '@Rex', '--reason', 'Threats');
  expect(await mailFor(sandbox, rex)).toMatch(/We suspended your account[^]*Threats/);
  expect(await verdictOf(sandbox.comment(rex, hers, 'Still here'))).toBe('suspended');
  expect(await verdictOf(sandbox.command(rex, 'searchPeople', { prefix: 'ann' }))).toBe('suspended');
  expect([await read(hers), await read(his), await download()]).toEqual(['permission-denied', 'ok', null]);
  expect(await verdictOf(sandbox.command(rex, 'exportPage', { cursor: null }))).toBe('ok');

  expect(await sandbox.command(asked, 'searchPeople', { prefix: 'rex' })).toEqual([]);
  const answer = (accept: boolean) =>
    verdictOf(sandbox.command(asked, 'answerRequest', { personId: rex.id, accept }));
  expect([await answer(true), await answer(false)]).toEqual(['request-gone', 'ok']);

  await operator('restore', rex.id, '--reason', 'Your appeal');
  expect(await mailFor(sandbox, rex)).toContain('Your suspension is over');
  await sandbox.comment(rex, hers, 'Sorry');
  expect([await read(hers), await download()]).toEqual(['ok', greyJpeg()]);
});

test("an account that is deleted on request leaves only the deletion's record", async ({ sandbox }) => {
  const { ann } = await addFullAccount(sandbox);
  const operator = operatorOf(sandbox);
  await operator('suspend', ann.id, '--reason', 'Spam');
  const order = ['delete', ann.email.toUpperCase(), '--reason', 'You asked us to'];

  await expect(operator(...order)).rejects.toThrow(`Add --yes to delete @${ann.handle} for good.`);
  await runJobLater(sandbox);
  expect(await sandbox.get(paths.access.doc(ann.id))).toMatchObject({ active: true });

  await operator(...order, '--yes');
  await sandbox.runJob(Date.now());
  expect(await mailFor(sandbox, ann)).toContain('We deleted your Upheld account.');
  expect(await verdictOf(sandbox.auth.getUser(ann.id))).toBe('auth/user-not-found');

  await runJobLater(sandbox, 2 * HOUR);
  const records = await sandbox.all(decisions);
  expect(records).toMatchObject([{ act: 'delete' }]);
  expect(await pathsMentioning(sandbox.db, [ann.id, ann.email, ann.handle])).toEqual([
    decisions.doc(records[0].id),
  ]);
});

test('after a restore, accounts that were deleted since the backup are deleted again', async ({
  sandbox,
}) => {
  const { ann, rex, operator } = await addPeers(sandbox);
  await sandbox.addCommitment(rex);
  // This is how a restore leaves him. He has also come back, under the same address.
  await sandbox.auth.deleteUser(rex.id);
  const returned = await sandbox.addNewcomer({ email: rex.email });

  await expect(operator('purge-deleted')).rejects.toThrow('Add --yes');
  expect(await operator('purge-deleted', '--yes')).toContain('Accounts whose sign-in is gone: 1');
  expect(await mailFor(sandbox, returned)).toBe('');
  expect(await sandbox.all(paths.profiles)).toMatchObject([{ id: ann.id }]);
  expect(await sandbox.all(paths.commitments)).toEqual([]);
  expect(await verdictOf(sandbox.auth.getUser(returned.id))).toBe('ok');
});
