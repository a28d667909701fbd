import type { Identified } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';

import { addGroup } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

const nudge = (sandbox: Sandbox, caller: Identified, { id }: Identified) =>
  verdictOf(sandbox.command(caller, 'nudge', { commitmentId: id }));

const nudgesTo = async (sandbox: Sandbox, { id }: Identified) =>
  (await sandbox.all(paths.inbox(id))).filter(({ kind }) => kind === 'nudge');

test('a peer nudges a commitment once, however often they ask', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, bob);
  const run = await sandbox.addCommitment(ann);

  expect([await nudge(sandbox, bob, run), await nudge(sandbox, bob, run)]).toEqual(['ok', 'ok']);
  expect(await sandbox.get(paths.commitments.doc(run.id))).toMatchObject({ nudgerIds: [bob.id] });
  expect(await nudgesTo(sandbox, ann)).toMatchObject([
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
  expect(await nudgesTo(sandbox, ann)).toEqual([]);
});

test('group mates nudge each other, but never across a block', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const groupId = await addGroup(sandbox, await sandbox.addMember(), [ann, bob]);
  const hers = await sandbox.addCommitment(ann, { visibility: 'group', groupId });
  const his = await sandbox.addCommitment(bob, { visibility: 'group', groupId });

  await sandbox.command(ann, 'block', { personId: bob.id });
  expect(await nudge(sandbox, bob, hers)).toBe('person-gone');
  expect(await nudge(sandbox, ann, his)).toBe('person-gone');
  await sandbox.command(ann, 'unblock', { personId: bob.id });
  expect(await nudge(sandbox, bob, hers)).toBe('ok');
});
