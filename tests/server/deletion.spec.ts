import type { Member } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';
import { HOUR, MINUTE } from '@/domain/time';
import { deletions } from '@/functions/src/modules/deletion/deletions';
import { purge, resumePurges } from '@/functions/src/modules/deletion/purge';
import { codeRecordId, codeRecords } from '@/functions/src/modules/signIn/codeRecords';
import { requestCode } from '@/functions/src/modules/signIn/requestCode';
import type { ServerContext } from '@/functions/src/platform/context';
import { runSteps } from '@/functions/src/platform/jobs';
import { runCommand } from '@/functions/src/registry';

import { NETWORK } from '../support/addresses';
import { addFullAccount } from '../support/fullAccount';
import { everyDocument, pathsMentioning } from '../support/mentions';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

const outage = () => Promise.reject(new Error('The service is down.'));

const tracesOf = async ({ db, files }: Sandbox, { id, email, handle, displayName }: Member) => [
  ...(await pathsMentioning(db, [id, email, handle, displayName])),
  ...files.keys(),
];

const bookkeeping = ({ id }: Member) => [paths.access.doc(id), deletions.doc(id)];

test('deleting an account needs its own handle', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember({ handle: 'ann' }), await sandbox.addMember()];
  expect(await verdictOf(sandbox.command(ann, 'deleteAccount', { handle: bob.handle }))).toBe(
    'handle-mismatch',
  );
  expect(await verdictOf(sandbox.command(ann, 'deleteAccount', { handle: ' @ANN' }))).toBe('ok');
});

test("a deleted account leaves nothing behind, and takes nothing of anyone else's", async ({ sandbox }) => {
  const { ann, bob, bobsItem } = await addFullAccount(sandbox);
  expect(await tracesOf(sandbox, ann)).toContain(paths.reactions(bobsItem.id).doc(ann.id));
  await sandbox.command(ann, 'deleteAccount', { handle: ann.handle });

  expect(await tracesOf(sandbox, ann)).toEqual(bookkeeping(ann));
  expect(await verdictOf(sandbox.auth.getUserByEmail(ann.email))).toBe('auth/user-not-found');
  expect(await sandbox.all(codeRecords)).toMatchObject([{ id: codeRecordId(sandbox.context(), NETWORK) }]);
  const his = { creatorId: bob.id, seatIds: [bob.id] };
  expect(await sandbox.all(paths.groups)).toMatchObject([his, his]);
  expect(await sandbox.all(paths.commitments)).toHaveLength(3);
  expect(await sandbox.all(paths.comments(bobsItem.id))).toMatchObject([{ userId: bob.id }]);

  await sandbox.addCommitment(ann, { title: 'A write that was still in flight' });
  await sandbox.runJob(sandbox.now() + 2 * HOUR);
  expect(await tracesOf(sandbox, ann)).toEqual([]);
});

test('a deletion that crashes at its start, and then after every page, still finishes', async ({
  sandbox,
}) => {
  const { ann, bob } = await addFullAccount(sandbox);
  const auth: ServerContext['auth'] = Object.assign(Object.create(sandbox.auth), { deleteUser: outage });
  const attempt = runCommand({ ...sandbox.context(), auth }, ann.id, 'deleteAccount', { handle: ann.handle });
  await expect(attempt).rejects.toThrow('The service is down.');
  expect(await verdictOf(sandbox.command(ann, 'checkIn', {}))).toBe('no-account');
  expect(await sandbox.get(paths.access.doc(bob.id))).toMatchObject({ peerIds: [] });

  let restarts = 0;
  while ((await sandbox.get(deletions.doc(ann.id)))?.dueAt === sandbox.now()) {
    await purge(sandbox.context(), ann.id, 1);
    restarts += 1;
  }
  expect(restarts).toBeGreaterThan(10);
  expect(await tracesOf(sandbox, ann)).toEqual(bookkeeping(ann));
  await sandbox.runJob(sandbox.now() + 2 * HOUR);
  expect(await verdictOf(sandbox.auth.getUser(ann.id))).toBe('auth/user-not-found');
});

test('overlapping job runs finish a purge that the media store broke off', async ({ sandbox }) => {
  const { ann } = await addFullAccount(sandbox);
  const { media } = sandbox.services;
  sandbox.services.media = { ...media, remove: outage };
  await sandbox.command(ann, 'deleteAccount', { handle: ann.handle });
  await expect(sandbox.runJob(sandbox.now() + 2 * HOUR)).rejects.toThrow('resumePurges');
  expect(sandbox.files.size).toBe(2);

  sandbox.services.media = media;
  await Promise.all([sandbox.runJob(), sandbox.runJob()]);
  expect(await tracesOf(sandbox, ann)).toEqual([]);
});

test('a long history is purged in part before the reply, and the rest by the job', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  await Promise.all(Array.from({ length: 230 }, () => sandbox.addCommitment(ann)));
  await sandbox.command(ann, 'deleteAccount', { handle: ann.handle });
  expect(await sandbox.all(paths.commitments)).toHaveLength(30);

  await sandbox.runJob(sandbox.now() + MINUTE);
  expect(await tracesOf(sandbox, ann)).toEqual(bookkeeping(ann));
});

test('an old token brings nothing back, and a new account with the same names stays whole', async ({
  sandbox,
}) => {
  const old = await sandbox.addMember();
  const { email, handle } = old;
  const revive = () => verdictOf(sandbox.command(old, 'onboard', { ...old, handle: 'revived' }));
  await sandbox.command(old, 'deleteAccount', { handle });
  expect(await revive()).toBe('no-account');

  await requestCode(sandbox.context(), { email }, NETWORK);
  await sandbox.complete(await sandbox.addCommitment(await sandbox.addMember({ email, handle })));
  const expected = await everyDocument(sandbox.db);
  for (const path of bookkeeping(old)) delete expected[path];
  sandbox.advance(2 * HOUR);
  await runSteps({ resumePurges }, sandbox.context());

  expect(await everyDocument(sandbox.db)).toEqual(expected);
  expect(await revive()).toBe('no-account');
});

test("the tallies on a peer's item are right after its commenter is deleted", async ({ live }) => {
  const [ann, bob] = [await live.addMember(), await live.addMember()];
  await live.makePeers(ann, bob);
  const item = await live.addCommitment(bob);
  async function tallies() {
    const stored = await live.get(paths.commitments.doc(item.id));
    return [stored?.commentCount, stored?.reactions];
  }
  for (const author of [ann, bob]) {
    await live.react(author, item, '👏');
    await live.comment(author, item, 'Well done');
  }
  expect(await tallies()).toEqual([2, { [ann.id]: '👏', [bob.id]: '👏' }]);

  await live.command(ann, 'deleteAccount', { handle: ann.handle });
  expect(await tallies()).toEqual([1, { [bob.id]: '👏' }]);
  expect(await live.all(paths.inbox(bob.id))).toEqual([]);
});

test('overlapping purges take a comment out of the count once, also one that its post does not list', async ({
  sandbox,
}) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, bob);
  const item = await sandbox.addCommitment(bob);
  for (const author of [ann, bob, bob]) await sandbox.comment(author, item, 'Well done');
  await sandbox.set(paths.commitments.doc(item.id), { ...item, commentCount: 3 });

  await Promise.all([1, 2].map(() => purge(sandbox.context(), ann.id, Infinity)));
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ commentCount: 2 }]);
});
