import { randomUUID } from 'node:crypto';

import { focusMinutesField, type FocusSession } from '@/domain/focus';
import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '@/domain/limits';
import { occurrenceId } from '@/domain/occurrences';
import { paths } from '@/domain/paths';
import { HOUR, MINUTE } from '@/domain/time';

import { allowedAmong, type Attempts, expect, misshapen, test } from './cast';
import { sampleSession } from './samples';

const pathOf = ({ id }: FocusSession) => paths.focusSessions.doc(id);

const create = (device: Attempts, session: FocusSession) => device.createIfMissing(pathOf(session), session);

const startedAt = Date.now() - HOUR;
const plannedEnd = startedAt + 25 * MINUTE;

const ENDINGS: Record<string, object> = {
  finished: { state: 'finished', endedAt: plannedEnd },
  interrupted: { state: 'interrupted', endedAt: startedAt + MINUTE },
  abandoned: { state: 'abandoned', endedAt: startedAt },
  'finished early': { state: 'finished', endedAt: plannedEnd - 1 },
  'finished late': { state: 'finished', endedAt: plannedEnd + 1 },
  'ended before its start': { state: 'abandoned', endedAt: startedAt - 1 },
  'ended in the future': { state: 'interrupted', endedAt: Date.now() + HOUR },
  'ended at no time': { state: 'interrupted', endedAt: null },
  'ended but running': { state: 'running', endedAt: plannedEnd },
  'an unknown state': { state: 'paused', endedAt: plannedEnd },
};

test('a session ends in one of three ways, whether or not its start was sent first', async ({
  as: { owner },
}) => {
  const sentWhole = (ending: object) => create(owner, sampleSession({ startedAt, ...ending }));
  async function sentInTwo(ending: object) {
    const session = sampleSession({ startedAt });
    expect(await create(owner, session)).toBe(true);
    return owner.update(pathOf(session), ending);
  }

  expect(await allowedAmong(ENDINGS, sentWhole)).toEqual(['finished', 'interrupted', 'abandoned']);
  expect(await allowedAmong(ENDINGS, sentInTwo)).toEqual(['finished', 'interrupted', 'abandoned']);
});

test("a session's end is final", async ({ as: { owner } }) => {
  const session = sampleSession({ startedAt, ...ENDINGS.interrupted });
  expect(await create(owner, session)).toBe(true);

  const changes = { ...ENDINGS, resumed: { state: 'running', endedAt: null } };
  expect(await allowedAmong(changes, (change) => owner.update(pathOf(session), change))).toEqual([]);
});

test("a session can't be finished before its minutes have passed", async ({ as: { owner } }) => {
  const finishingIn = (wait: number) => {
    const endedAt = Date.now() + wait;
    return create(owner, sampleSession({ state: 'finished', startedAt: endedAt - 25 * MINUTE, endedAt }));
  };
  expect(await finishingIn(5 * MINUTE)).toBe(true);
  expect(await finishingIn(6 * MINUTE)).toBe(false);
});

test("a session's link, start and length never change", async ({ as: { owner } }) => {
  const session = sampleSession({ startedAt });
  expect(await create(owner, session)).toBe(true);
  const changes = {
    commitmentId: randomUUID(),
    startedAt: startedAt - 1,
    plannedMinutes: 90,
    ownerId: 'peer',
    tallied: true,
  };

  expect(
    await allowedAmong(changes, (value, field) =>
      owner.update(pathOf(session), { ...ENDINGS.abandoned, [field]: value }),
    ),
  ).toEqual([]);
});

test('the rules accept exactly the lengths that the form does', async ({ as: { owner } }) => {
  for (const plannedMinutes of [
    MIN_FOCUS_MINUTES - 1,
    MIN_FOCUS_MINUTES,
    25.5,
    MAX_FOCUS_MINUTES,
    MAX_FOCUS_MINUTES + 1,
  ]) {
    expect(await create(owner, sampleSession({ plannedMinutes })), `${plannedMinutes} minutes`).toBe(
      focusMinutesField.safeParse(plannedMinutes).success,
    );
  }
});

test("a session may link to an occurrence that isn't made yet, but can't forge a field", async ({
  as: { owner },
}) => {
  const session = sampleSession({ commitmentId: occurrenceId(randomUUID(), 'owner', '2027-01-01') });
  const write = (data: object) => owner.set(pathOf(session), data);
  const forged = {
    id: randomUUID(),
    ownerId: 'peer',
    commitmentId: 'one/comments/other',
    plannedMinutes: '25',
    startedAt: Date.now() + HOUR,
    photo: { key: `peer_${randomUUID()}`, width: 1, height: 1 },
    usedAsProof: true,
    tallied: true,
  };

  expect(await allowedAmong(forged, (value, field) => write({ ...session, [field]: value }))).toEqual([]);
  expect(await allowedAmong(misshapen(session), write)).toEqual([]);
  expect(await write(session)).toBe(true);
});
