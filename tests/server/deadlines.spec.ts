import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';
import { failOverdue } from '@/functions/src/modules/outcomes/failOverdue';
import { overdueCommitments } from '@/functions/src/modules/outcomes/queries';
import { recordMisses } from '@/functions/src/modules/outcomes/recordMisses';
import { runSteps } from '@/functions/src/platform/jobs';
import { transact, writer } from '@/functions/src/platform/store';

import { addGroup, addRule, catchUp } from '../support/groups';
import { expect, test } from '../support/server';

test.beforeEach(({ sandbox }) => sandbox.setTime('2027-02-10T09:00Z'));

test("the job fails a commitment at its deadline, and counts the miss on its owner's day", async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember({ timezone: 'Pacific/Kiritimati' });
  const run = await sandbox.addCommitment(ann);
  await sandbox.runJob(run.deadline - 1);
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ state: 'open' }]);

  await sandbox.runJob(run.deadline);
  await sandbox.runJob(run.deadline + DAY);
  expect(await sandbox.all(paths.commitments)).toEqual([
    { ...run, state: 'failed', resolvedAt: run.deadline, warnAt: null },
  ]);
  expect(await sandbox.all(paths.ledger(ann.id))).toEqual([
    { id: '2027', days: { '2027-02-11': { failed: 1 } } },
  ]);
});

test('overlapping runs count each of several pages of misses once', async ({ sandbox }) => {
  const members = [await sandbox.addMember(), await sandbox.addMember()];
  const each = overdueCommitments(0, 0).limit / 2 + 50;
  const batch = sandbox.db.batch();
  for (const member of members) {
    const first = await sandbox.addCommitment(member);
    for (let made = 1; made < each; made++) {
      const id = `${first.id}-${made}`;
      writer(sandbox.db, batch).set(paths.commitments.doc(id), { ...first, id });
    }
  }
  await batch.commit();
  sandbox.advance(HOUR);
  await Promise.all([
    runSteps({ failOverdue }, sandbox.context()),
    runSteps({ failOverdue }, sandbox.context()),
  ]);

  expect((await sandbox.all(paths.commitments)).filter(({ state }) => state === 'failed')).toHaveLength(
    2 * each,
  );
  for (const { id } of members) {
    expect(await sandbox.all(paths.ledger(id))).toMatchObject([{ days: { '2027-02-10': { failed: each } } }]);
  }
});

test('a completion that lands after the job found it overdue stays done, and the rest still fail', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const [kept, missed] = [await sandbox.addCommitment(ann), await sandbox.addCommitment(ann)];
  sandbox.setTime(kept.deadline);
  const { db } = sandbox;
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = async (work) => {
    db.runTransaction = runTransaction;
    await sandbox.complete(kept, { completedAt: kept.deadline - 1 });
    return runTransaction(work);
  };
  await runSteps({ failOverdue }, sandbox.context());

  const stored = await Promise.all([kept, missed].map(({ id }) => sandbox.get(paths.commitments.doc(id))));
  expect(stored).toMatchObject([{ state: 'done' }, { state: 'failed' }]);
  expect(await sandbox.all(paths.ledger(ann.id))).toMatchObject([
    { days: { '2027-02-10': { done: 1, failed: 1 } } },
  ]);
});

test("a damaged account fails the run, after everyone else's misses and the later steps", async ({
  sandbox,
}) => {
  const [ann, damaged, cat] = [
    await sandbox.addMember(),
    await sandbox.addMember(),
    await sandbox.addMember(),
  ];
  const overdue = await Promise.all([ann, damaged, cat].map((member) => sandbox.addCommitment(member)));
  await sandbox.update(paths.accounts.doc(damaged.id), { timezone: 'Mars/Olympus' });
  await sandbox.update(paths.streaks.doc(ann.id), { current: 3, lapsesAt: sandbox.now() });
  await expect(sandbox.runJob(sandbox.now() + HOUR)).rejects.toThrow('The job failed at: deadlines.');

  const stored = await Promise.all(overdue.map(({ id }) => sandbox.get(paths.commitments.doc(id))));
  expect(stored.map((commitment) => commitment?.state)).toEqual(['failed', 'open', 'failed']);
  expect(await sandbox.get(paths.streaks.doc(ann.id))).toMatchObject({ current: 0 });
});

test('the job writes nothing for an account that is no longer active', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  await addRule(sandbox, ann, null);
  await sandbox.update(paths.access.doc(ann.id), { active: false });
  await sandbox.runJob('2027-02-12T09:00Z');

  expect(await sandbox.all(paths.commitments)).toMatchObject([{ state: 'open' }]);
  expect(await sandbox.all(paths.ledger(ann.id))).toEqual([]);
});

test('the standing of a member who only ever misses holds 30 days and no more', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const groupId = await addGroup(sandbox, ann);
  await addRule(sandbox, ann, groupId);
  for (let run = 0; run < 9; run++) await catchUp(sandbox, sandbox.now() + 5 * DAY);

  expect((await sandbox.all(paths.commitments)).filter(({ state }) => state === 'failed')).toHaveLength(45);
  const standing = await sandbox.get(paths.standings(groupId).doc(ann.id));
  expect(Object.values(standing?.outcomes ?? {}).map(({ done }) => done)).toEqual(Array(30).fill(false));
});

test("a miss is added to a track record without a query for the rule's history", async ({ sandbox }) => {
  await addRule(sandbox, await sandbox.addMember(), null);
  await sandbox.runJob(sandbox.now() + DAY);
  const open = (await sandbox.all(paths.commitments)).filter(({ state }) => state === 'open');
  const list = () => Promise.reject(new Error('It made a query.'));
  await transact(sandbox.db, (tx) => recordMisses({ ...tx, list }, open, sandbox.now() + DAY));

  expect(await sandbox.all(paths.trackRecords)).toMatchObject([
    { months: { '2027-02': { missed: [10, 11] } } },
  ]);
});
