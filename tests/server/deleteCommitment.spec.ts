import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/paths';
import { MINUTE } from '@/domain/time';
import { dropCommitment } from '@/functions/src/outcomes/dropCommitment';
import { transact } from '@/functions/src/store/transact';
import { tallyReaction } from '@/functions/src/tallies/threadTallies';

import { addRule } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

test.beforeEach(({ sandbox }) => sandbox.setTime('2027-02-10T09:00Z'));

async function discussedCommitment(sandbox: Sandbox, comments: number) {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ben, ann);
  const run = await sandbox.addCommitment(ann, { warnAt: null });
  await Promise.all(Array.from({ length: comments }, () => sandbox.comment(ben, run, 'Go!')));
  await sandbox.react(ben, run, '💪');
  await tallyReaction(sandbox.context(), run.id, ben.id);
  await sandbox.command(ben, 'nudge', { commitmentId: run.id });

  const stored = async () => ({
    commitments: (await sandbox.all(paths.commitments)).length,
    comments: (await sandbox.all(paths.comments(run.id))).length,
    reactions: (await sandbox.all(paths.reactions(run.id))).length,
    notices: (await sandbox.all(paths.inbox(ann.id))).map(({ kind }) => kind).sort(),
  });
  expect(await stored()).toEqual({
    commitments: 1,
    comments,
    reactions: 1,
    notices: ['nudge', 'peerAccepted', 'reaction'],
  });
  return { ann, run, stored };
}

const NO_TRACE = { commitments: 0, comments: 0, reactions: 0, notices: ['peerAccepted'] };

test('deleting takes a long thread and its notices along, and can be repeated after the deadline', async ({
  sandbox,
}) => {
  const { ann, run, stored } = await discussedCommitment(sandbox, 160);
  await sandbox.command(ann, 'deleteCommitment', { commitmentId: run.id });
  expect(await stored()).toEqual(NO_TRACE);

  sandbox.setTime(run.deadline);
  await sandbox.command(ann, 'deleteCommitment', { commitmentId: run.id });
  expect(await sandbox.all(paths.tombstones(ann.id))).toEqual([{ id: run.id }]);
});

test('the job clears the thread of a deletion that stopped half-way', async ({ sandbox }) => {
  const { run, stored } = await discussedCommitment(sandbox, 1);
  await transact(sandbox.db, async (tx) => dropCommitment(tx, run, sandbox.now()));
  await sandbox.runJob(sandbox.now() + MINUTE);
  expect(await stored()).toEqual(NO_TRACE);
});

test('a deletion that overtakes its create leaves a tombstone', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const commitmentId = randomUUID();
  await sandbox.command(ann, 'deleteCommitment', { commitmentId });
  expect(await sandbox.all(paths.tombstones(ann.id))).toEqual([{ id: commitmentId }]);
});

test("outcomes, occurrences and other people's commitments can't be deleted", async ({ sandbox }) => {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  const refused = {
    'already-done': await sandbox.addCommitment(ann),
    'deadline-passed': await sandbox.addCommitment(ann, { deadline: sandbox.now() }),
    'occurrence-fixed': (await addRule(sandbox, ann, null)).on('2027-02-10'),
    'commitment-gone': await sandbox.addCommitment(ben),
  };
  await sandbox.complete(refused['already-done']);

  for (const [code, { id }] of Object.entries(refused)) {
    await expect(sandbox.command(ann, 'deleteCommitment', { commitmentId: id })).rejects.toMatchObject({
      code,
    });
  }
  expect(await sandbox.all(paths.commitments)).toHaveLength(4);
});
