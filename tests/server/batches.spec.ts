import { randomUUID } from 'node:crypto';

import { type ActionKind, ACTIONS, type Intent } from '@/domain/actions';
import { MAX_BATCH_SIZE } from '@/domain/actions/batch';
import { CLOCK_TOLERANCE } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { at } from '../support/domainSamples';
import { comment, complete, create, edit, photoAt, react, rename, unsent } from '../support/intents';
import { addPhoto, newPhotoKey } from '../support/photos';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

const START = at('2027-02-10T09:00Z');

test.beforeEach(({ sandbox }) => sandbox.setTime(START));

/** As a queue holds them: each keeps its id and time however often it is sent. */
const queued = (...intents: Intent[]) =>
  intents.map((intent) => ({ ...intent, id: randomUUID(), madeAt: START }));

test('a batch that is sent twice, even at once, is applied once and answered the same', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const run = unsent(ann, START);
  const actions = queued(create(run), comment(run), complete(run), complete(run));
  const [first, second] = await Promise.all([sandbox.send(ann, ...actions), sandbox.send(ann, ...actions)]);
  sandbox.advance(3 * DAY);

  expect(first.map(({ status }) => status)).toEqual(['applied', 'applied', 'applied', 'refused']);
  expect([second, await sandbox.send(ann, ...actions)]).toEqual([first, first]);
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ state: 'done', commentCount: 1 }]);
  expect(await sandbox.all(paths.streakDays)).toMatchObject([{ completions: 1 }]);
});

test('a late repeat undoes nothing that was done since', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const run = await sandbox.addCommitment(ann, { visibility: 'private' });
  const earlier = queued(rename('Annie'), react(run, '🔥'), edit(run, { note: 'Old', visibility: 'peers' }));
  await sandbox.send(ann, ...earlier);
  await sandbox.send(ann, rename('Ann'), react(run, null), edit(run, { note: '', visibility: 'private' }));

  expect(await resultsOf(sandbox.send(ann, ...earlier))).toEqual(['applied', 'applied', 'applied']);
  expect(await sandbox.all(paths.commitments)).toEqual([run]);
  expect(await sandbox.all(paths.profiles)).toMatchObject([{ displayName: 'Ann' }]);
});

test('a device whose time is wrong has its actions put off, not refused, until it is right', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const actions = queued(create(unsent(ann, START)));
  const sendOffBy = (error: number) =>
    resultsOf(sandbox.command(ann, 'sendActions', { actions, deviceTime: START + error }));

  for (const error of [-HOUR, -7 * MINUTE, CLOCK_TOLERANCE + 1, 12 * HOUR]) {
    expect(await sendOffBy(error)).toEqual(['deferred']);
  }
  expect(await sandbox.all(paths.commitments)).toEqual([]);
  expect(await sendOffBy(CLOCK_TOLERANCE)).toEqual(['applied']);
});

test('a missing photo holds back only the actions that depend on its completion', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const [run, swim] = [await sandbox.addCommitment(ann), await sandbox.addCommitment(ann)];
  const key = newPhotoKey(ann);
  const actions = queued(complete(run, { photo: photoAt(key) }), comment(run), complete(swim));

  expect(await resultsOf(sandbox.send(ann, ...actions))).toEqual(['needsPhoto', 'deferred', 'applied']);
  expect(await sandbox.get(paths.commitments.doc(run.id))).toEqual(run);

  await sandbox.runJob(START + 2 * HOUR);
  await addPhoto(sandbox, ann, key);
  expect(await resultsOf(sandbox.send(ann, ...actions))).toEqual(['applied', 'applied', 'applied']);
  expect(await sandbox.all(paths.ledger(ann.id))).toMatchObject([
    { days: { '2027-02-10': { done: 2, failed: 0 } } },
  ]);
});

test('no photo is asked for where the completion can only be refused', async ({ sandbox }) => {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  const hopeless = {
    'already-done': await sandbox.addCommitment(ann, { state: 'done' }),
    'deadline-passed': await sandbox.addCommitment(ann, { deadline: START }),
    'session-missing': await sandbox.addCommitment(ann, { focusMinutes: 25 }),
    'commitment-gone': await sandbox.addCommitment(ben),
  };
  const attempts = Object.values(hopeless).map((item) =>
    complete(item, { photo: photoAt(newPhotoKey(ann)) }),
  );
  expect(await resultsOf(sandbox.send(ann, ...attempts))).toEqual(Object.keys(hopeless));
});

test('a malformed action of any kind is refused in one sentence, and costs no other', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const kinds = [...Object.keys(ACTIONS), 'constructor'] as ActionKind[];
  const malformed = kinds.flatMap((kind) => [null, {}].map((payload) => ({ kind, payload }) as Intent));

  expect(await sandbox.send(ann, ...malformed, rename('Annie'))).toMatchObject([
    ...malformed.map(() => ({ code: 'invalid-input', message: expect.stringMatching(/^.{10,80}\.$/) })),
    { status: 'applied' },
  ]);
});

test('the deployed function takes a full batch of the longest actions, and no more', async ({ live }) => {
  const ann = await live.addMember();
  const words = { title: '🔥'.repeat(80), note: '🔥'.repeat(500) };
  const run = await live.addCommitment(ann, words);
  const edits = Array.from({ length: MAX_BATCH_SIZE }, () => edit(run, words));

  expect(await resultsOf(live.send(ann, ...edits))).toEqual(edits.map(() => 'applied'));
  await expect(live.send(ann, ...edits, rename('Annie'))).rejects.toThrow(
    `at most ${MAX_BATCH_SIZE} actions`,
  );
});
