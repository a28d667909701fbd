import type { Identified } from '@/dev/seed/actions';
import type { Notice } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import { DAY } from '@/domain/time';

import { addGroup } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

const nudge = (sandbox: Sandbox, caller: Identified, { id }: Identified) =>
  verdictOf(sandbox.command(caller, 'nudge', { commitmentId: id }));

const noticesTo = async (sandbox: Sandbox, { id }: Identified, wanted: Notice['kind'] = 'nudge') =>
  (await sandbox.all(paths.inbox(id))).filter(({ kind }) => kind === wanted);

test('a peer nudges a commitment once, however often they ask', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, bob);
  const run = await sandbox.addCommitment(ann);

  expect([await nudge(sandbox, bob, run), await nudge(sandbox, bob, run)]).toEqual(['ok', 'ok']);
  expect(await sandbox.get(paths.commitments.doc(run.id))).toMatchObject({ nudgerIds: [bob.id] });
  expect(await noticesTo(sandbox, ann)).toMatchObject([
    { actorId: bob.id, commitmentId: run.id, subject: run.title },
  ]);
});

test("a nudge needs another's visible, open commitment, and an owner who wants nudges", async ({
  sandbox,
}) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const [open, done] = [await sandbox.addCommitment(ann), await sandbox.addCommitment(ann)];
  const hidden = await sandbox.addCommitment(ann, { visibility: 'private' });
  const due = await sandbox.addCommitment(ann, { deadline: sandbox.now() });
  await sandbox.complete(done);
  expect(await nudge(sandbox, bob, open)).toBe('commitment-gone');

  await sandbox.makePeers(ann, bob);
  expect(await nudge(sandbox, ann, open)).toBe('not-allowed');
  expect(await nudge(sandbox, bob, hidden)).toBe('commitment-gone');
  expect(await nudge(sandbox, bob, done)).toBe('nudge-too-late');
  expect(await nudge(sandbox, bob, due)).toBe('nudge-too-late');
  await sandbox.update(paths.settings.doc(ann.id), { nudgesOn: false });
  expect(await nudge(sandbox, bob, open)).toBe('nudges-off');
  expect(await noticesTo(sandbox, ann)).toEqual([]);
});

test('a blocked group mate’s nudge looks sent to them, and reaches nobody', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const groupId = await addGroup(sandbox, await sandbox.addMember(), [ann, bob]);
  const hers = await sandbox.addCommitment(ann, { visibility: 'group', groupId });
  const his = await sandbox.addCommitment(bob, { visibility: 'group', groupId });

  await sandbox.command(ann, 'block', { personId: bob.id });
  expect(await nudge(sandbox, bob, hers)).toBe('ok');
  expect(await sandbox.get(paths.commitments.doc(hers.id))).toMatchObject({ nudgerIds: [bob.id] });
  expect(await noticesTo(sandbox, ann)).toEqual([]);
  expect(await nudge(sandbox, ann, his)).toBe('person-gone');
  await sandbox.command(ann, 'unblock', { personId: bob.id });
  expect(await nudge(sandbox, ann, his)).toBe('ok');
  expect(await noticesTo(sandbox, bob)).toHaveLength(1);
});

test('a nudge is not sent again once its notice has been cleared', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, bob);
  const run = await sandbox.addCommitment(ann);
  await nudge(sandbox, bob, run);
  const [notice] = await noticesTo(sandbox, ann);
  await sandbox.db.doc(paths.inbox(ann.id).doc(notice!.id)).delete();

  await nudge(sandbox, bob, run);
  expect(await noticesTo(sandbox, ann)).toEqual([]);
});

test('a nudger hears that it was kept, if they can still see it', async ({ sandbox }) => {
  const [ann, bob, cat] = await Promise.all([sandbox.addMember(), sandbox.addMember(), sandbox.addMember()]);
  await sandbox.makePeers(ann, bob, cat);
  const run = await sandbox.addCommitment(ann);
  for (const friend of [bob, cat]) await nudge(sandbox, friend, run);
  await sandbox.command(ann, 'removePeer', { personId: cat.id });
  await sandbox.complete(run);

  expect(await noticesTo(sandbox, bob, 'kept')).toMatchObject([{ actorId: ann.id, commitmentId: run.id }]);
  expect(await noticesTo(sandbox, cat, 'kept')).toEqual([]);
});

test('a "thinking of you" goes to a peer who takes nudges, once in three days', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const think = () => verdictOf(sandbox.command(bob, 'thinkOf', { personId: ann.id }));
  expect(await think()).toBe('not-allowed');
  await sandbox.makePeers(ann, bob);

  const start = sandbox.now();
  for (const [askedAt, createdAt] of [
    [start, start],
    [start + 3 * DAY - 1, start],
    [start + 3 * DAY, start + 3 * DAY],
  ] as const) {
    sandbox.setTime(askedAt);
    await think();
    expect(await noticesTo(sandbox, ann, 'thinkingOfYou')).toMatchObject([{ actorId: bob.id, createdAt }]);
  }
  sandbox.advance(3 * DAY);
  await sandbox.update(paths.settings.doc(ann.id), { nudgesOn: false });
  expect(await think()).toBe('nudges-off');
});
