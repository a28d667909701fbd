import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import { shiftSession } from '@/domain/commitments/focus';
import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '@/domain/input/limits';
import { occurrenceId } from '@/domain/recurrence/occurrences';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { at } from '../support/domainSamples';
import { complete, focus, madeAt, startedSession } from '../support/intents';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

const START = at('2027-02-10T20:00Z');
const PLANNED_END = START + 25 * MINUTE;
const FINISHED = { state: 'finished', endedAt: PLANNED_END } as const;

test.beforeEach(({ sandbox }) => sandbox.setTime(START));

const running = (owner: Identified, fields?: object) => startedSession(owner, START, fields);

test('a session ends within its planned time, whether or not its start was sent first', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  sandbox.advance(HOUR);
  for (const [state, claimedEnd, endedAt] of [
    ['finished', PLANNED_END - 1, PLANNED_END],
    ['finished', PLANNED_END + 1, PLANNED_END],
    ['interrupted', START + MINUTE, START + MINUTE],
    ['interrupted', START + DAY, PLANNED_END],
    ['interrupted', null, START],
    ['abandoned', START - 1, START],
    ['running', PLANNED_END, null],
  ] as const) {
    const [inTwo, whole] = [running(ann), running(ann)];
    await sandbox.act(ann, focus(inTwo));
    for (const session of [inTwo, whole]) {
      await sandbox.act(ann, focus({ ...session, state, endedAt: claimedEnd }));
      expect(await sandbox.get(paths.focusSessions.doc(session.id))).toMatchObject({ state, endedAt });
    }
  }
});

test("a session's link, start and length never change, and its end is final", async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const session = running(ann);
  await sandbox.act(ann, focus(session));
  sandbox.advance(HOUR);
  const changes = { commitmentId: randomUUID(), startedAt: START + 1, plannedMinutes: 90, ownerId: 'ben' };

  await sandbox.act(ann, focus({ ...session, ...changes }));
  await sandbox.act(ann, focus({ ...session, ...changes, state: 'abandoned', endedAt: changes.startedAt }));
  await sandbox.send(ann, focus(session), focus({ ...session, ...FINISHED }));
  expect(await sandbox.all(paths.focusSessions)).toEqual([
    { ...session, state: 'abandoned', endedAt: START },
  ]);
});

test('a clock that is moved on finishes no session early, and gives no proof', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const essay = await sandbox.addCommitment(ann, { requiresProof: true });
  const started = running(ann, { commitmentId: essay.id });
  await sandbox.act(ann, focus(started));
  const finished = { ...started, ...FINISHED };
  const jumpedAt = START + 22 * SECOND;

  for (const arrival of [jumpedAt, PLANNED_END + MINUTE]) {
    sandbox.setTime(arrival);
    for (const session of [finished, shiftSession(finished, -25 * MINUTE)]) {
      const batch = sandbox.send(ann, madeAt(jumpedAt, focus(session)), complete(essay, { session }));
      expect(await resultsOf(batch)).toEqual(['session-unfinished', 'session-unfit']);
    }
  }
  expect([await sandbox.all(paths.focusSessions), await sandbox.all(paths.ledger(ann.id))]).toEqual([
    [started],
    [],
  ]);
});

test('a session with a malformed or missing field is refused, and the form sets its lengths', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const start = (...variants: object[]) =>
    resultsOf(sandbox.send(ann, ...variants.map((fields) => focus(running(ann, fields)))));
  const flaws = [
    ...[MIN_FOCUS_MINUTES - 1, 25.5, MAX_FOCUS_MINUTES + 1, '25'].map((plannedMinutes) => ({
      plannedMinutes,
    })),
    ...Object.keys(running(ann)).map((field) => ({ [field]: undefined })),
    { state: 'paused' },
    { commitmentId: 'one/comments/other' },
  ];

  expect(await start(...flaws)).toEqual(flaws.map(() => 'invalid-input'));
  expect(await start({ plannedMinutes: MIN_FOCUS_MINUTES }, { plannedMinutes: MAX_FOCUS_MINUTES })).toEqual([
    'applied',
    'applied',
  ]);
});

test("a session may link to an occurrence that isn't made yet, but can't forge a field", async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const session = running(ann, { commitmentId: occurrenceId(randomUUID(), ann.id, '2027-02-11') });
  const claims = {
    ownerId: 'ben',
    startedAt: START + HOUR,
    photo: { key: `ben_${randomUUID()}`, width: 1, height: 1 },
    usedAsProof: true,
    tallied: true,
  };
  await sandbox.act(ann, focus({ ...session, ...claims }));
  expect(await sandbox.all(paths.focusSessions)).toEqual([session]);
});

test("nobody ends another's session", async ({ sandbox }) => {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  const session = running(ann);
  await sandbox.act(ann, focus(session));
  expect(await resultsOf(sandbox.send(ben, focus({ ...session, state: 'abandoned' })))).toEqual([
    'not-allowed',
  ]);
  expect(await sandbox.all(paths.focusSessions)).toEqual([session]);
});

test("a finished session's minutes reach the ledger once, on its owner's day, and no other's do", async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember({ timezone: 'Asia/Tokyo' });
  sandbox.setTime(PLANNED_END);
  const states = ['finished', 'finished', 'running', 'interrupted', 'abandoned'];
  const sessions = states.map((state) => focus(running(ann, { ...FINISHED, state })));
  await sandbox.send(ann, ...sessions);
  await sandbox.send(ann, ...sessions);
  expect(await sandbox.all(paths.ledger(ann.id))).toEqual([
    { id: '2027', days: { '2027-02-11': { focusMinutes: 50 } } },
  ]);
});
