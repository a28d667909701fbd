import { randomUUID } from 'node:crypto';

import {
  type Commitment,
  type CommitmentTerms,
  deadlineRefusal,
  editedFields,
  editRefusal,
} from '@/domain/commitment';
import { EDIT_WINDOW, MAX_DEADLINE_LEAD, MIN_DEADLINE_LEAD } from '@/domain/limits';
import { occurrenceId } from '@/domain/occurrences';
import { paths } from '@/domain/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { dropCommitment } from '@/functions/src/outcomes/dropCommitment';
import { transact } from '@/functions/src/store/transact';

import { ACCESS, allowedAmong, type Attempts, expect, GROUP_ID, misshapen, test } from './cast';
import { sampleCommitment } from './samples';

const create = (device: Attempts, commitment: Commitment) =>
  device.createIfMissing(paths.commitments.doc(commitment.id), commitment);

/** A value for every field that neither a create nor an edit may write. */
const FORGED: Record<keyof Commitment, unknown> = {
  id: randomUUID(),
  ownerId: 'peer',
  title: 7,
  note: null,
  deadline: new Date(Date.now() + DAY),
  visibility: 'group',
  requiresProof: 'no',
  state: 'done',
  createdAt: Date.now() + HOUR,
  resolvedAt: 1,
  warnAt: null,
  groupId: GROUP_ID,
  recurringId: randomUUID(),
  dayEndsAt: 1,
  focusMinutes: 25,
  completion: { caption: 'Done' },
  reactions: { peer: '🔥' },
  commentCount: 3,
  nudgerIds: ['peer'],
};

test('a create is refused with any field forged, missing or added', async ({ as: { owner } }) => {
  const commitment = sampleCommitment();
  const write = (data: object) => owner.set(paths.commitments.doc(commitment.id), data);

  expect(await allowedAmong(FORGED, (value, field) => write({ ...commitment, [field]: value }))).toEqual([]);
  expect(await allowedAmong(misshapen(commitment), write)).toEqual([]);
  expect(await write(commitment)).toBe(true);
});

test("a device can't take an occurrence's id, or any that is not a UUID", async ({ as: { owner } }) => {
  const ids = {
    occurrence: occurrenceId(randomUUID(), 'owner', '2027-01-01'),
    prefixed: `a${randomUUID()}`,
    word: 'mine',
    uuid: randomUUID(),
  };
  expect(await allowedAmong(ids, (id) => create(owner, sampleCommitment({ id })))).toEqual(['uuid']);
});

test('a create made offline is judged by its own time, as deadlineRefusal judges it', async ({
  as: { owner },
}) => {
  const createdAt = Date.now() - 3 * DAY;
  for (const lead of [
    -HOUR,
    MIN_DEADLINE_LEAD,
    MIN_DEADLINE_LEAD + 1,
    MAX_DEADLINE_LEAD,
    MAX_DEADLINE_LEAD + 1,
  ]) {
    const deadline = createdAt + lead;
    expect(await create(owner, sampleCommitment({ createdAt, deadline })), `${lead} ms ahead`).toBe(
      deadlineRefusal(deadline, createdAt) === null,
    );
  }
});

test('a time of creation is a whole instant at most five minutes ahead', async ({ as: { owner } }) => {
  const now = Date.now();
  const times = { fast: now + 5 * MINUTE, ahead: now + 6 * MINUTE, fraction: now + 0.5, negative: -1 };
  expect(await allowedAmong(times, (createdAt) => create(owner, sampleCommitment({ createdAt })))).toEqual([
    'fast',
  ]);
});

test('a create that is sent again neither reopens nor brings back its commitment', async ({
  sandbox,
  as: { owner },
}) => {
  const commitment = sampleCommitment();
  const path = paths.commitments.doc(commitment.id);
  await create(owner, commitment);
  await sandbox.update(path, { state: 'done' });

  expect(await create(owner, commitment)).toBe(true);
  expect(await owner.set(path, commitment)).toBe(false);
  expect(await sandbox.get(path)).toMatchObject({ state: 'done' });

  const deleted = sampleCommitment();
  await create(owner, deleted);
  await sandbox.command(ACCESS.owner, 'deleteCommitment', { commitmentId: deleted.id });
  expect(await create(owner, deleted)).toBe(false);
});

test("nobody can take a deleted commitment's id while its thread is still there", async ({
  sandbox,
  as: { stranger },
}) => {
  const commitment = await sandbox.addCommitment(ACCESS.owner);
  await transact(sandbox.db, async (tx) => dropCommitment(tx, commitment, sandbox.now()));

  expect(await create(stranger, sampleCommitment({ ownerId: 'stranger', id: commitment.id }))).toBe(false);
  expect(await create(stranger, sampleCommitment({ ownerId: 'stranger' }))).toBe(true);
});

test('an edit is allowed exactly where editRefusal allows it, and a change to Private always', async ({
  sandbox,
  as: { owner },
}) => {
  const states: Record<string, (now: number) => Partial<Commitment>> = {
    fresh: () => ({}),
    'with a thread and a warning sent': () => ({ reactions: { peer: '🔥' }, commentCount: 2, warnAt: null }),
    'near the end of its hour': (now) => ({ createdAt: now - EDIT_WINDOW + MINUTE }),
    'past its hour': (now) => ({ createdAt: now - EDIT_WINDOW - 1 }),
    'due in five minutes': (now) => ({ createdAt: now - 30 * MINUTE, deadline: now + 5 * MINUTE }),
    'overdue before the job has run': (now) => ({ createdAt: now - 30 * MINUTE, deadline: now }),
    done: () => ({ state: 'done' }),
    failed: () => ({ state: 'failed' }),
    "a routine's occurrence": () => ({ recurringId: randomUUID() }),
  };
  const editsAt = (now: number): Partial<CommitmentTerms>[] => [
    { note: 'Before bed' },
    { title: 'Read two', note: 'Before bed' },
    { visibility: 'private' },
    { requiresProof: true },
    ...[MIN_DEADLINE_LEAD, MAX_DEADLINE_LEAD].flatMap((lead) => [
      { deadline: now + lead },
      { deadline: now + lead + MINUTE },
    ]),
  ];

  for (const [name, stateAt] of Object.entries(states)) {
    const now = Date.now();
    for (const changes of editsAt(now)) {
      const commitment = await sandbox.addCommitment(ACCESS.owner, stateAt(now));
      const allowed = await owner.update(paths.commitments.doc(commitment.id), editedFields(changes));
      expect
        .soft(allowed, `${name}: ${JSON.stringify(changes)}`)
        .toBe(changes.visibility ? !commitment.recurringId : !editRefusal(commitment, changes, now));
    }
  }
});

test("an edit can't forge a field, drop one, or move the deadline without its warning", async ({
  as: { owner },
}) => {
  const commitment = sampleCommitment();
  const path = paths.commitments.doc(commitment.id);
  expect(await create(owner, commitment)).toBe(true);

  expect(await allowedAmong(FORGED, (value, field) => owner.update(path, { [field]: value }))).toEqual([]);
  expect(await allowedAmong(misshapen(commitment), (data) => owner.set(path, data))).toEqual([]);
  expect(await owner.update(path, { deadline: commitment.deadline + HOUR })).toBe(false);
});
