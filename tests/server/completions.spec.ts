import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { at } from '../support/domainSamples';
import { expect, test } from '../support/server';

test.beforeEach(({ sandbox }) => sandbox.setTime('2027-02-10T09:00Z'));

test('a completion whose reply was lost is recorded once, however late it is sent again', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const run = await sandbox.addCommitment(ann, { visibility: 'private' });
  const sent = {
    completionId: randomUUID(),
    completedAt: sandbox.now(),
    caption: ' Done 🎉 ',
    context: 'Rain',
  };
  await sandbox.complete(run, sent);
  await sandbox.complete(run, sent);
  sandbox.advance(2 * DAY);
  await sandbox.complete(run, sent);

  const completion = {
    id: sent.completionId,
    caption: 'Done 🎉',
    context: 'Rain',
    photo: null,
    focusSessionId: null,
    focusMinutes: null,
    completedAt: sent.completedAt,
    date: '2027-02-10',
    syncedLate: false,
  };
  expect(await sandbox.all(paths.commitments)).toEqual([
    { ...run, state: 'done', resolvedAt: sent.completedAt, warnAt: null, completion },
  ]);
  expect(await sandbox.all(paths.completions(run.id))).toEqual([completion]);
  expect(await sandbox.all(paths.streakDays)).toMatchObject([
    { userId: ann.id, date: '2027-02-10', completions: 1 },
  ]);
  expect(await sandbox.all(paths.ledger(ann.id))).toEqual([
    { id: '2027', days: { '2027-02-10': { done: 1 } } },
  ]);
  expect(await sandbox.get(paths.streaks.doc(ann.id))).toMatchObject({ current: 1, best: 1 });
});

test('of two devices that complete at once, one stands and the other is told', async ({ sandbox }) => {
  const run = await sandbox.addCommitment(await sandbox.addMember());
  const captions = ['From the phone', 'From the tablet'];
  const results = await Promise.allSettled(captions.map((caption) => sandbox.complete(run, { caption })));

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'already-done' } },
  ]);
  const caption = captions[results.findIndex(({ status }) => status === 'fulfilled')];
  expect(await sandbox.all(paths.completions(run.id))).toMatchObject([{ caption }]);
  expect(await sandbox.all(paths.streakDays)).toMatchObject([{ completions: 1 }]);
});

test('a completion at the deadline is too late even before the job runs, and one just before counts', async ({
  sandbox,
}) => {
  const run = await sandbox.addCommitment(await sandbox.addMember());
  sandbox.setTime(run.deadline);
  await expect(sandbox.complete(run)).rejects.toThrow('Deadline passed — outcome is final.');
  expect(await sandbox.all(paths.streakDays)).toEqual([]);

  await sandbox.complete(run, { completedAt: run.deadline - 1 });
  await sandbox.runJob();
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    { state: 'done', completion: { syncedLate: true } },
  ]);
  expect(await sandbox.all(paths.ledger(run.ownerId))).toEqual([
    { id: '2027', days: { '2027-02-10': { done: 1 } } },
  ]);
});

for (const [name, made, arrival, moment] of [
  ["the device's time stands for 24 hours", '10T12:00', '11T12:00', '10T12:00'],
  ['after 24 hours the arrival stands', '10T12:00', '11T12:00:01', '11T12:00:01'],
  ['a completion is never later than its arrival', '10T19:00', '10T12:00', '10T12:00'],
  ['a completion is never earlier than its commitment', '09T23:00', '10T12:00', '10T09:00'],
] as const) {
  test(name, async ({ sandbox }) => {
    const inFebruary = (time: string) => at(`2027-02-${time}Z`);
    const run = await sandbox.addCommitment(await sandbox.addMember(), { deadline: inFebruary('12T18:00') });
    sandbox.setTime(inFebruary(arrival));
    await sandbox.complete(run, { completedAt: inFebruary(made) });
    expect(await sandbox.all(paths.completions(run.id))).toMatchObject([{ completedAt: inFebruary(moment) }]);
  });
}

test("a wrong clock can't move a completion to another day", async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  for (const error of [-3 * DAY, -20 * HOUR, 20 * HOUR]) {
    await sandbox.complete(await sandbox.addCommitment(ann), { completedAt: sandbox.now() + error });
  }
  expect(await sandbox.all(paths.streakDays)).toMatchObject([{ date: '2027-02-10', completions: 3 }]);
});

test('a repair keeps the thread, and takes the miss out of the ledger, across a new year too', async ({
  sandbox,
}) => {
  sandbox.setTime('2027-12-31T23:30Z');
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, ben);
  const run = await sandbox.addCommitment(ann);
  await sandbox.react(ben, run, '😬');
  const comment = await sandbox.comment(ben, run, 'Next time!');
  await sandbox.runJob(run.deadline);
  expect(await sandbox.all(paths.ledger(ann.id))).toEqual([
    { id: '2028', days: { '2028-01-01': { failed: 1 } } },
  ]);

  await sandbox.complete(run, { completedAt: run.createdAt + MINUTE });
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    { state: 'done', reactions: { [ben.id]: '😬' }, commentCount: 1, completion: { syncedLate: true } },
  ]);
  expect(await sandbox.all(paths.comments(run.id))).toEqual([comment]);
  expect(await sandbox.all(paths.ledger(ann.id))).toEqual([
    { id: '2027', days: { '2027-12-31': { done: 1 } } },
    { id: '2028', days: { '2028-01-01': { failed: 0 } } },
  ]);
});

test('a completion that races the job ends as done, with no miss counted', async ({ sandbox }) => {
  const run = await sandbox.addCommitment(await sandbox.addMember());
  await Promise.all([sandbox.runJob(run.deadline), sandbox.complete(run, { completedAt: run.deadline - 1 })]);

  expect(await sandbox.all(paths.commitments)).toMatchObject([{ state: 'done' }]);
  const ledger = await sandbox.get(paths.ledger(run.ownerId).doc('2027'));
  expect({ failed: 0, ...ledger?.days['2027-02-10'] }).toEqual({ done: 1, failed: 0 });
});

test("nobody completes a peer's commitment, or one under an id that no device makes", async ({ sandbox }) => {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, ben);
  const run = await sandbox.addCommitment(ann);
  for (const id of [run.id, 'mine']) {
    await expect(sandbox.complete({ id, ownerId: ben.id })).rejects.toMatchObject({
      code: 'commitment-gone',
    });
  }
  expect(await sandbox.all(paths.commitments)).toEqual([run]);
});

test('a caption takes 280 characters of any kind, and a longer one is refused whole', async ({ sandbox }) => {
  const run = await sandbox.addCommitment(await sandbox.addMember());
  await expect(sandbox.complete(run, { caption: '🔥'.repeat(281) })).rejects.toThrow(
    'Keep the caption to 280 characters.',
  );
  await sandbox.complete(run, { caption: '🔥'.repeat(280) });
  expect(await sandbox.all(paths.completions(run.id))).toMatchObject([{ caption: '🔥'.repeat(280) }]);
});

test('a completion that was written as private stays private, though the switch never arrived', async ({
  sandbox,
}) => {
  const run = await sandbox.addCommitment(await sandbox.addMember(), { visibility: 'peers' });
  await sandbox.complete(run, { caption: 'For my eyes', shown: { visibility: 'private' } });
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ state: 'done', visibility: 'private' }]);
});

test('a completion whose commitment never arrived is kept, and is no older than its account', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  await sandbox.complete(
    { id: randomUUID(), ownerId: ann.id },
    {
      caption: 'Kept',
      completedAt: sandbox.now() - 20 * HOUR,
      shown: { visibility: 'private', createdAt: 0 },
    },
  );
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    {
      state: 'done',
      visibility: 'private',
      createdAt: sandbox.now(),
      completion: { caption: 'Kept', date: '2027-02-10' },
    },
  ]);
});
