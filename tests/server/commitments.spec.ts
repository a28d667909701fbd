import { randomUUID } from 'node:crypto';

import type { Commitment, CommitmentTerms } from '@/domain/commitments/commitment';
import { EDIT_WINDOW, MAX_DEADLINE_LEAD, MIN_DEADLINE_LEAD } from '@/domain/input/limits';
import { occurrenceId } from '@/domain/recurrence/occurrences';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { at } from '../support/domainSamples';
import { complete, create, edit, forged, madeAt, remove, unsent } from '../support/intents';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

const START = at('2027-02-10T09:00Z');

test.beforeEach(({ sandbox }) => sandbox.setTime(START));

const BAD_TERMS: Record<keyof CommitmentTerms, unknown> = {
  title: 7,
  note: null,
  deadline: START + DAY + 0.5,
  visibility: 'group',
  requiresProof: 'no',
};

const SERVER_FIELDS: Required<Omit<Commitment, keyof CommitmentTerms | 'completion'>> & {
  completion: object;
} = {
  id: randomUUID(),
  ownerId: 'ben',
  state: 'done',
  createdAt: START + HOUR,
  resolvedAt: 1,
  warnAt: null,
  groupId: randomUUID(),
  recurringId: randomUUID(),
  dayEndsAt: 1,
  focusMinutes: 25,
  completion: { caption: 'Done' },
  reactions: { ben: '🔥' },
  commentCount: 3,
  commentAuthors: { first: 'ben' },
  nudgerIds: ['ben'],
};

test('a create or an edit with a malformed term is refused, as is a create that lacks one', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const [stored, fresh] = [await sandbox.addCommitment(ann), unsent(ann, START)];
  const attempts = Object.entries(BAD_TERMS).flatMap(([term, value]) => [
    create({ ...fresh, [term]: value }),
    create({ ...fresh, [term]: undefined }),
    edit(stored, { [term]: value }),
  ]);

  expect(await resultsOf(sandbox.send(ann, ...attempts))).toEqual(attempts.map(() => 'invalid-input'));
  expect(await sandbox.all(paths.commitments)).toEqual([stored]);
});

test('a create and an edit write nothing but terms, and a new deadline moves its warning', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const run = unsent(ann, START);
  await sandbox.act(ann, forged(create(run), { terms: { ...run, ...SERVER_FIELDS, extra: true } }));
  expect(await sandbox.all(paths.commitments)).toEqual([run]);

  const deadline = START + DAY;
  await sandbox.act(ann, forged(edit(run, {}), { changes: { ...SERVER_FIELDS, extra: true, deadline } }));
  expect(await sandbox.all(paths.commitments)).toEqual([{ ...run, deadline, warnAt: deadline - HOUR }]);
});

test("a create can't take an occurrence's id, or any that is not a UUID", async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const ids = [
    occurrenceId(randomUUID(), ann.id, '2027-02-11'),
    `a${randomUUID()}`,
    'mine',
    'one/comments/other',
  ];
  const batch = sandbox.send(ann, ...ids.map((id) => create(unsent(ann, START, { id }))));
  expect(await resultsOf(batch)).toEqual(ids.map(() => 'invalid-input'));
});

test("nobody replaces, edits or hides a peer's commitment", async ({ sandbox }) => {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, ben);
  const run = await sandbox.addCommitment(ann);
  const batch = sandbox.send(
    ben,
    create(run),
    edit(run, { note: 'Mine' }),
    edit(run, { visibility: 'private' }),
  );

  expect(await resultsOf(batch)).toEqual(['not-allowed', 'commitment-gone', 'commitment-gone']);
  expect(await sandbox.all(paths.commitments)).toEqual([run]);
});

test('a create made offline is judged by its own time for a day, and then by its arrival', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const dueIn = (...leads: number[]) =>
    resultsOf(
      sandbox.send(ann, ...leads.map((lead) => create(unsent(ann, START, { deadline: START + lead })))),
    );

  sandbox.advance(DAY);
  expect(await dueIn(-HOUR, MIN_DEADLINE_LEAD, MIN_DEADLINE_LEAD + 1)).toEqual([
    'deadline-passed',
    'deadline-too-soon',
    'applied',
  ]);
  expect(await dueIn(MAX_DEADLINE_LEAD, MAX_DEADLINE_LEAD + 1)).toEqual(['applied', 'deadline-too-far']);
  sandbox.advance(1);
  expect(await dueIn(HOUR, 2 * DAY)).toEqual(['deadline-passed', 'applied']);
});

test('a second create of a commitment does not reopen it', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const run = unsent(ann, START);
  for (const intent of [create(run), complete(run), create(run)]) await sandbox.act(ann, intent);
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ state: 'done' }]);
});

test('every term can change in the first hour, then only the note, and none of an outcome or occurrence', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const recurringId = randomUUID();
  const cases: [Partial<Commitment>, note: string, others: string][] = [
    [{ reactions: { ben: '🔥' }, commentCount: 2, warnAt: null }, 'applied', 'applied'],
    [{ createdAt: START - EDIT_WINDOW }, 'applied', 'applied'],
    [{ createdAt: START - EDIT_WINDOW - 1 }, 'applied', 'edit-window-closed'],
    [{ deadline: START + 5 * MINUTE }, 'applied', 'applied'],
    [{ deadline: START }, 'deadline-passed', 'deadline-passed'],
    [{ state: 'failed', deadline: START, resolvedAt: START }, 'deadline-passed', 'deadline-passed'],
    [{ state: 'done', createdAt: START - DAY, resolvedAt: START }, 'already-done', 'already-done'],
    [
      { id: occurrenceId(recurringId, ann.id, '2027-02-10'), recurringId },
      'occurrence-fixed',
      'occurrence-fixed',
    ],
  ];
  const otherTerms: Partial<CommitmentTerms>[] = [
    { title: 'Read two' },
    { requiresProof: true },
    { deadline: START + DAY },
    { visibility: 'private' },
  ];

  for (const [fields, note, others] of cases) {
    const run = await sandbox.addCommitment(ann, fields);
    const edits = [{ note: 'Before bed' }, ...otherTerms].map((changes) => edit(run, changes));
    expect
      .soft(await resultsOf(sandbox.send(ann, ...edits)), JSON.stringify(fields))
      .toEqual([note, ...otherTerms.map(() => others)]);
  }
});

test('an edited deadline must again be over ten minutes ahead, and within a year', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const run = await sandbox.addCommitment(ann);
  sandbox.advance(30 * MINUTE);
  const leads = [MIN_DEADLINE_LEAD, MIN_DEADLINE_LEAD + 1, MAX_DEADLINE_LEAD, MAX_DEADLINE_LEAD + 1];
  const batch = sandbox.send(ann, ...leads.map((lead) => edit(run, { deadline: sandbox.now() + lead })));
  expect(await resultsOf(batch)).toEqual(['deadline-too-soon', 'applied', 'applied', 'deadline-too-far']);
});

test('a completion counts when proof was turned off offline, and both sync after the miss', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const run = await sandbox.addCommitment(ann, { requiresProof: true });
  await sandbox.runJob(START + 5 * HOUR);
  await sandbox.send(
    ann,
    madeAt(START + MINUTE, edit(run, { requiresProof: false })),
    madeAt(START + 2 * MINUTE, complete({ ...run, requiresProof: false })),
  );
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    { state: 'done', requiresProof: false, completion: { syncedLate: true } },
  ]);
});

test('a deadline that was set and moved on offline holds for a completion after the first one', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const [run, deadline] = [unsent(ann, START), START + 4 * HOUR];
  sandbox.advance(5 * HOUR);
  await sandbox.send(
    ann,
    create(run),
    madeAt(START + MINUTE, edit(run, { deadline })),
    madeAt(START + 3 * HOUR, complete({ ...run, deadline })),
  );
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ state: 'done', deadline }]);
});

test('a new deadline or a deletion must arrive before the deadline that the server holds', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const deadline = START + 3 * HOUR;
  for (const [arrival, result] of [
    [deadline - 1, 'applied'],
    [deadline, 'deadline-passed'],
  ] as const) {
    const add = () => sandbox.addCommitment(ann, { createdAt: START, deadline });
    const offline = [edit(await add(), { deadline: START + DAY }), remove(await add())];
    sandbox.setTime(arrival);
    const batch = sandbox.send(ann, ...offline.map((intent) => madeAt(START + MINUTE, intent)));
    expect(await resultsOf(batch)).toEqual([result, result]);
  }
});

test('a completion made before the old deadline counts, though the new one came too late', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const [run, deadline] = [await sandbox.addCommitment(ann), START + DAY];
  await sandbox.runJob(START + 5 * HOUR);
  const batch = sandbox.send(
    ann,
    madeAt(START + MINUTE, edit(run, { deadline })),
    madeAt(START + 30 * MINUTE, complete({ ...run, deadline })),
  );
  expect(await resultsOf(batch)).toEqual(['deadline-passed', 'applied']);
});
