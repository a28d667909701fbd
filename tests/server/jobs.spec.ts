import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';
import { failOverdue } from '@/functions/src/modules/outcomes/failOverdue';
import { openDaysAsFound } from '@/functions/src/modules/recurring/openDays';
import { accountsWithDayDue } from '@/functions/src/modules/recurring/queries';
import { deadlineWarnings, morningReminders } from '@/functions/src/modules/reminders/steps';
import { MEMBERS_TURN, runSteps } from '@/functions/src/platform/jobs';
import { setShardCount, shardOf } from '@/functions/src/platform/shards';
import { pagesOf } from '@/functions/src/platform/store';
import { runMinuteJob } from '@/functions/src/registry';

import { addRule } from '../support/groups';
import { expect, test } from '../support/server';

test.beforeEach(({ sandbox }) => sandbox.setTime('2027-02-10T06:00Z'));

for (const [from, to] of [
  [1, 3],
  [3, 1],
] as const) {
  test(`from ${from} functions to ${to}, each miss is counted once, and what is open moves to its new shard`, async ({
    sandbox,
  }) => {
    const { db } = sandbox;
    const runAll = (count: number) =>
      Promise.all(Array.from({ length: count }, (_, shard) => runMinuteJob(sandbox.context(), shard)));
    setShardCount(db, from);
    await runAll(from);
    const members = await Promise.all(Array.from({ length: 6 }, () => sandbox.addMember()));
    for (const member of members) {
      await sandbox.addCommitment(member);
      await sandbox.addCommitment(member, { deadline: sandbox.now() + DAY });
    }

    setShardCount(db, to);
    sandbox.advance(HOUR);
    await runAll(to);
    await runAll(to);

    for (const { id } of members) {
      expect(await sandbox.all(paths.ledger(id))).toMatchObject([{ days: { '2027-02-10': { failed: 1 } } }]);
    }
    const { docs } = await db.collection(paths.commitments.path).where('state', '==', 'open').get();
    expect(docs.map((doc) => doc.get('shard') === shardOf(doc.get('ownerId'), to))).toEqual(
      Array(6).fill(true),
    );
  });
}

test("a function handles only its own members' work, and all together handle each thing once", async ({
  sandbox,
}) => {
  setShardCount(sandbox.db, 4);
  const members = await Promise.all(Array.from({ length: 6 }, () => sandbox.addMember()));
  for (const member of members) await addRule(sandbox, member, null);
  sandbox.setTime('2027-02-11T08:00Z');
  const run = (shard: number) => runMinuteJob(sandbox.context(), shard);
  const first = shardOf(members[0]!.id, 4);

  async function expectHandled(handled: typeof members) {
    const ids = handled.map(({ id }) => id).sort();
    const commitments = await sandbox.all(paths.commitments);
    const missed = commitments.filter(({ state }) => state === 'failed');
    const opened = commitments.filter(({ deadline }) => deadline > sandbox.now());
    for (const some of [missed, opened]) expect(some.map(({ ownerId }) => ownerId).sort()).toEqual(ids);
    expect(sandbox.notices.map(({ userId }) => userId).sort()).toEqual(ids);
  }

  await run(first);
  await expectHandled(members.filter(({ id }) => shardOf(id, 4) === first));
  await Promise.all([0, 1, 2, 3].map(run));
  await expectHandled(members);
});

test("one member's backlog waits for everyone else's work, even a later step's", async ({ sandbox }) => {
  const [busy, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const deadline = sandbox.now() + 3 * HOUR;
  const backlog = MEMBERS_TURN + 5;
  for (let made = 0; made < backlog; made++) await sandbox.addCommitment(busy, { deadline: deadline - 1 });
  await sandbox.addCommitment(bob, { deadline });
  await sandbox.runJob('2027-02-10T08:00Z');

  const sent = sandbox.notices.map(
    ({ userId, notice }) => `${userId === bob.id ? 'bob' : 'busy'} ${notice.kind}`,
  );
  expect(sent.indexOf('bob deadline')).toBeLessThan(MEMBERS_TURN);
  expect(sent.slice(MEMBERS_TURN + 1, -5).sort()).toEqual(['bob morning', 'busy morning']);
  expect(sent.slice(-5)).toEqual(Array(5).fill('busy deadline'));
});

test('a run whose time is up starts nothing new, and the next takes the rest', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const deadline = sandbox.now() + 3 * HOUR;
  const missed = await sandbox.addCommitment(ann);
  for (let made = 0; made < 3; made++) await sandbox.addCommitment(ann, { deadline });
  sandbox.setTime('2027-02-10T08:00Z');
  const sent = () => sandbox.notices.map(({ notice }) => notice.kind);

  const steps = { failOverdue, deadlineWarnings, morningReminders };
  await runSteps(steps, sandbox.context(), 0, () => sent().length === 0);
  expect(await sandbox.get(paths.commitments.doc(missed.id))).toMatchObject({ state: 'failed' });
  expect(sent()).toEqual(['deadline']);

  await sandbox.runJob();
  expect(sent()).toEqual(['deadline', 'deadline', 'deadline', 'morning']);
});

test('opening a day keeps an occurrence that is already stored, and heeds a change since the query', async ({
  sandbox,
}) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  for (const member of [ann, bob]) await addRule(sandbox, member, null);
  const yesterdays = (await sandbox.all(paths.commitments)).find(({ ownerId }) => ownerId === ann.id)!;
  sandbox.setTime('2027-02-11T00:01Z');
  const { value: found } = await pagesOf(sandbox.db, accountsWithDayDue(0, sandbox.now())).next();

  const id = yesterdays.id.replace('2027-02-10', '2027-02-11');
  const todays = { ...yesterdays, id, deadline: yesterdays.deadline + DAY, commentCount: 1 };
  await sandbox.set(paths.commitments.doc(id), todays);
  await sandbox.update(paths.accounts.doc(bob.id), {
    absences: [{ from: '2027-02-11', until: '2027-02-11', only: null }],
  });
  for (const account of found!) await openDaysAsFound(sandbox.context(), account);

  const commitments = await sandbox.all(paths.commitments);
  expect(commitments.filter(({ deadline }) => deadline > sandbox.now())).toEqual([todays]);
  const opened = { dayDueAt: Date.parse('2027-02-12T00:00Z') };
  expect(await sandbox.all(paths.accounts)).toMatchObject([opened, opened]);
});
