import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import type { Intent } from '@/domain/actions';
import { paths } from '@/domain/store/paths';
import { chunksOf } from '@/domain/store/query';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { at, sampleSession } from '../support/domainSamples';
import { comment, complete, create, edit, focus, madeAt, react, unsent } from '../support/intents';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

const START = at('2027-02-10T09:00Z');

test.beforeEach(({ sandbox }) => sandbox.setTime(START));

/** Sends a long queue as a device does, and counts each result. */
async function drain(sandbox: Sandbox, member: Identified, queue: Intent[]) {
  const counts: Record<string, number> = {};
  for (const batch of chunksOf(queue, 50)) {
    for (const result of await resultsOf(sandbox.send(member, ...batch)))
      counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
}

test('of 300 comments at once 200 are taken, the limit is named, and the next day has room', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const run = await sandbox.addCommitment(ann);
  const flood = Array.from({ length: 300 }, () => comment(run));
  expect(await drain(sandbox, ann, flood)).toEqual({ applied: 200, 'quota-reached': 100 });
  await expect(sandbox.act(ann, comment(run))).rejects.toThrow('The limit is 200 comments a day.');
  await sandbox.complete(run);

  sandbox.advance(DAY);
  await sandbox.act(ann, comment(run));
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ state: 'done', commentCount: 201 }]);
});

test('of 500 creates at once 100 are taken, and the rest leave nothing behind', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const flood = Array.from({ length: 500 }, () => create(unsent(ann, START)));
  expect(await drain(sandbox, ann, flood)).toEqual({ applied: 100, 'quota-reached': 400 });
  expect(await sandbox.all(paths.commitments)).toHaveLength(100);
  expect(await sandbox.db.collection(`accounts/${ann.id}/receipts`).listDocuments()).toHaveLength(100);
});

test("a week's honest queue of 500 actions is taken whole", async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const week = Array.from({ length: 100 }, (_, index) => START + index * 100 * MINUTE).flatMap((instant) => {
    const run = unsent(ann, instant, { deadline: START + 8 * DAY });
    const taps = [create(run), edit(run, { note: 'Slowly' }), complete(run), comment(run), react(run, '💪')];
    return taps.map((intent) => madeAt(instant, intent));
  });
  sandbox.advance(7 * DAY);
  expect(await drain(sandbox, ann, week)).toEqual({ applied: 500 });
});

test('actions count toward the day on which they were made, not the day they arrive', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const creates = Array.from({ length: 150 }, (_, hour) =>
    create(unsent(ann, START + hour * HOUR, { deadline: START + 8 * DAY })),
  );
  sandbox.advance(7 * DAY);
  expect(await drain(sandbox, ann, creates)).toEqual({ applied: 150 });
});

for (const year of [1970, 9999]) {
  test(`nothing is stored with a date in ${year}`, async ({ sandbox }) => {
    const ann = await sandbox.addMember();
    const [run, never] = [unsent(ann, START), Date.UTC(year, 0)];
    const session = sampleSession(run, { id: randomUUID(), state: 'abandoned', startedAt: never });
    const misdated = [create(run), comment(run), complete(run)].map((intent) => madeAt(never, intent));
    const impossible = unsent(ann, never);
    await sandbox.send(
      ann,
      ...misdated,
      focus(session),
      create(impossible),
      madeAt(never, complete(impossible)),
    );

    expect(await sandbox.all(paths.commitments)).toMatchObject([
      { id: run.id, createdAt: START, resolvedAt: START },
    ]);
    expect(await sandbox.all(paths.comments(run.id))).toMatchObject([{ createdAt: START }]);
    expect(await sandbox.all(paths.streakDays)).toMatchObject([{ date: '2027-02-10' }]);
    expect((await sandbox.all(paths.focusSessions)).filter(({ startedAt }) => startedAt !== START)).toEqual(
      [],
    );
  });
}

test('at most 50 reminders a day are mailed, and the inbox has them all', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  await sandbox.command(ann, 'setReminders', { emailReminders: true });
  await Promise.all(
    Array.from({ length: 60 }, () => sandbox.addCommitment(ann, { deadline: START + 2 * HOUR })),
  );

  await sandbox.runJob(START + HOUR);
  expect(sandbox.mails).toHaveLength(50);
  expect(await sandbox.all(paths.inbox(ann.id))).toHaveLength(60);
  await sandbox.addCommitment(ann, { deadline: START + 2 * HOUR + DAY });
  await sandbox.update(paths.accounts.doc(ann.id), { morningDueAt: START + 2 * DAY });
  await sandbox.runJob(START + HOUR + DAY);
  expect(sandbox.mails).toHaveLength(51);
});
