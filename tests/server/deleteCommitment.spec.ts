import { dropCommitment } from '@/domain/actions/effects';
import { paths } from '@/domain/store/paths';
import { chunksOf } from '@/domain/store/query';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { transact } from '@/functions/src/platform/store';

import { addRule } from '../support/groups';
import { comment, create, remove, unsent } from '../support/intents';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

test.beforeEach(({ sandbox }) => sandbox.setTime('2027-02-10T09:00Z'));

async function discussedCommitment(sandbox: Sandbox, comments: number) {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ben, ann);
  const run = await sandbox.addCommitment(ann, { warnAt: null });
  const thread = Array.from({ length: comments }, () => comment(run));
  for (const batch of chunksOf(thread, 100)) await sandbox.send(ben, ...batch);
  await sandbox.react(ben, run, '💪');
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
    notices: [...thread.map(({ kind }) => kind), 'nudge', 'peerAccepted', 'reaction'],
  });
  return { ann, run, stored };
}

const NO_TRACE = { commitments: 0, comments: 0, reactions: 0, notices: ['peerAccepted'] };

test('deleting takes a long thread and its notices along, and can be repeated after the deadline', async ({
  sandbox,
}) => {
  const { ann, run, stored } = await discussedCommitment(sandbox, 160);
  await sandbox.act(ann, remove(run));
  expect(await stored()).toEqual(NO_TRACE);

  sandbox.setTime(run.deadline);
  await sandbox.act(ann, remove(run));
  expect(await sandbox.all(paths.tombstones(ann.id))).toEqual([{ id: run.id }]);
});

test('the job clears the thread of a deletion that stopped half-way', async ({ sandbox }) => {
  const { run, stored } = await discussedCommitment(sandbox, 1);
  await transact(sandbox.db, async (tx) => dropCommitment(tx, run, sandbox.now()));
  await sandbox.runJob(sandbox.now() + MINUTE);
  expect(await stored()).toEqual(NO_TRACE);
});

test('a deleted commitment stays deleted, whether its create came first or was overtaken', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const [sent, overtaken] = [await sandbox.addCommitment(ann), unsent(ann, sandbox.now())];
  for (const commitment of [sent, overtaken]) {
    await sandbox.act(ann, remove(commitment));
    await sandbox.act(ann, create(commitment));
  }
  expect(await sandbox.all(paths.commitments)).toEqual([]);
});

test("nobody can take a deleted commitment's id while its thread is still there", async ({ sandbox }) => {
  const { run } = await discussedCommitment(sandbox, 1);
  const stranger = await sandbox.addMember();
  await transact(sandbox.db, async (tx) => dropCommitment(tx, run, sandbox.now()));

  await sandbox.send(stranger, create(run));
  await expect(sandbox.complete({ id: run.id, ownerId: stranger.id })).rejects.toMatchObject({
    code: 'commitment-deleted',
  });
  expect(await sandbox.all(paths.commitments)).toEqual([]);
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
    await expect(sandbox.act(ann, remove({ id }))).rejects.toMatchObject({
      code,
    });
  }
  expect(await sandbox.all(paths.commitments)).toHaveLength(4);
});

test('a deletion after the first hour tells those who nudged, reacted or commented, while they are peers', async ({
  sandbox,
}) => {
  const { addMember, command } = sandbox;
  const [ann, nudger, reactor, commenter, onlooker] = await Promise.all([
    addMember(),
    addMember(),
    addMember(),
    addMember(),
    addMember(),
  ]);
  const friends = [nudger, reactor, commenter, onlooker];
  await sandbox.makePeers(ann, ...friends);
  const titlesTold = () =>
    Promise.all(
      friends.map(async ({ id }) =>
        (await sandbox.all(paths.inbox(id)))
          .flatMap((notice) => (notice.kind === 'deleted' ? notice.titles : []))
          .join(),
      ),
    );
  async function deleteAfter(wait: number, title: string) {
    const item = await sandbox.addCommitment(ann, { title, deadline: sandbox.now() + DAY });
    await command(nudger, 'nudge', { commitmentId: item.id });
    await sandbox.react(reactor, item, '💪');
    await sandbox.comment(commenter, item, 'Go!');
    sandbox.advance(wait);
    await sandbox.act(ann, remove(item));
  }

  await deleteAfter(HOUR, 'A slip');
  expect(await titlesTold()).toEqual(['', '', '', '']);
  await deleteAfter(HOUR + 1, 'Run');
  await sandbox.update(paths.settings.doc(reactor.id), { activitySeenAt: sandbox.now() });
  await deleteAfter(HOUR + 1, 'Swim');
  expect(await titlesTold()).toEqual(['Swim,Run', 'Swim', 'Swim,Run', '']);

  await command(ann, 'removePeer', { personId: nudger.id });
  await command(commenter, 'block', { personId: ann.id });
  expect(await titlesTold()).toEqual(['', 'Swim', '', '']);
});
