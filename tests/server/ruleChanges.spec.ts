import type { Identified } from '@/dev/seed/actions';
import { occurrenceOn } from '@/domain/recurrence/occurrences';
import { latestTerms, type RuleTerms } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { activeCaller } from '@/functions/src/platform/members';
import { reader } from '@/functions/src/platform/store';

import { at } from '../support/domainSamples';
import { addGroup, addRule, catchUp, occurrenceStates } from '../support/groups';
import { changeRoutine, complete, madeAt, ruleEdit } from '../support/intents';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

const START = at('2027-02-10T09:00Z');
const NOON = at('2027-02-10T12:00Z');
const PRIVATE = { visibility: 'private' } as const;

test.beforeEach(({ sandbox }) => sandbox.setTime(START));

/** Ann's routine, or the rule of her group with Ben. He is her peer either way. */
async function annsRule(sandbox: Sandbox, holder: 'routine' | 'group rule', terms?: Partial<RuleTerms>) {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  const club = await addGroup(sandbox, ann, [ben]);
  const groupId = holder === 'routine' ? null : club;
  const rule = await addRule(sandbox, ann, groupId, terms);
  const stored = async () =>
    (await sandbox.get(paths.recurring({ holderId: groupId ?? ann.id, groupId }).doc(rule.id)))!;
  return {
    ann,
    ben,
    club,
    rule,
    stored,
    latest: async () => latestTerms(await stored()),
    occurrence: (day: number, member?: Identified) =>
      sandbox.get(paths.commitments.doc(rule.on(`2027-02-${day}`, member).id)),
    /** From a device that still shows the first terms. */
    saveStale: (changes: Partial<RuleTerms>) =>
      groupId
        ? sandbox.command(ann, 'saveRule', { ...ruleEdit(rule.id, changes, terms), groupId })
        : sandbox.act(ann, changeRoutine(rule.id, changes, terms)),
  };
}

for (const holder of ['routine', 'group rule'] as const) {
  test(`a stale device changes only the term of a ${holder} that it changed`, async ({ sandbox }) => {
    const { rule, latest, saveStale } = await annsRule(sandbox, holder);
    sandbox.setTime(NOON);
    await rule.save({ title: 'Write', dueTime: '20:00' });
    await saveStale({ active: false });
    await saveStale({ note: 'Aloud' });
    expect(await latest()).toMatchObject({ title: 'Write', dueTime: '20:00', active: false, note: 'Aloud' });
  });

  test(`only in a ${holder}'s first hour do new words reach today, and no other term does`, async ({
    sandbox,
  }) => {
    const { occurrence, saveStale } = await annsRule(sandbox, holder);
    sandbox.advance(HOUR);
    await saveStale({ title: 'Write', note: 'By hand', dueTime: '20:00', requiresProof: true });
    sandbox.advance(1);
    await saveStale({ title: 'Draw' });
    await sandbox.runJob('2027-02-11T00:00Z');

    expect([await occurrence(10), await occurrence(11)]).toMatchObject([
      { title: 'Write', note: 'By hand', deadline: at('2027-02-10T18:00Z'), requiresProof: false },
      { title: 'Draw', note: 'By hand', deadline: at('2027-02-11T20:00Z'), requiresProof: true },
    ]);
  });

  test(`a ${holder} that is ended in its first hour leaves no open occurrence, thread or miss`, async ({
    sandbox,
  }) => {
    const { ben, rule } = await annsRule(sandbox, holder);
    const today = rule.on('2027-02-10');
    await sandbox.comment(ben, today, 'Go!');
    sandbox.advance(HOUR);
    await rule.end();
    await catchUp(sandbox, START + 2 * DAY);
    expect([await sandbox.all(paths.commitments), await sandbox.all(paths.comments(today.id))]).toEqual([
      [],
      [],
    ]);
  });
}

test("an outcome from a rule's first hour keeps its words, and outlasts the rule", async ({ sandbox }) => {
  const { ben, rule } = await annsRule(sandbox, 'group rule', { title: 'Read' });
  await sandbox.complete(rule.on('2027-02-10', ben));
  await rule.save({ title: 'Write' });
  await rule.end();
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    { ownerId: ben.id, title: 'Read', state: 'done' },
  ]);
});

test("a late change from a routine's first hour does not bring a later title forward", async ({
  sandbox,
}) => {
  const { ann, rule, occurrence } = await annsRule(sandbox, 'routine');
  sandbox.setTime(NOON);
  await rule.save({ title: 'Write' });
  await sandbox.act(ann, changeRoutine(rule.id, { note: 'Aloud' }), START + MINUTE);
  expect(await occurrence(10)).toMatchObject({ title: 'Read ten pages', note: 'Aloud' });
});

test('a routine made Private is so at once, and a stale pause or note does not share it again', async ({
  sandbox,
}) => {
  const { rule, latest, occurrence, saveStale } = await annsRule(sandbox, 'routine');
  sandbox.setTime(NOON);
  await rule.save(PRIVATE);
  await saveStale({ note: 'Aloud' });
  await saveStale({ active: false });
  expect([await latest(), await occurrence(10)]).toMatchObject([
    { ...PRIVATE, note: 'Aloud', active: false },
    PRIVATE,
  ]);
});

test('a routine made Private offline hides every occurrence from that day on', async ({ sandbox }) => {
  const { rule } = await annsRule(sandbox, 'routine');
  await catchUp(sandbox, START + 3 * DAY);
  await rule.save(PRIVATE, NOON + DAY);
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    { visibility: 'peers' },
    PRIVATE,
    PRIVATE,
    PRIVATE,
  ]);
});

test('a stale device does not share a routine whose words it has not seen', async ({ sandbox }) => {
  const { rule, latest, saveStale } = await annsRule(sandbox, 'routine', PRIVATE);
  await rule.save({ note: 'A secret' });
  await expect(saveStale({ visibility: 'peers' })).rejects.toMatchObject({ code: 'changed-elsewhere' });
  expect(await latest()).toMatchObject(PRIVATE);
});

test('a routine shared offline does not publish a comment that was written as private since', async ({
  sandbox,
}) => {
  const { ann, rule, occurrence } = await annsRule(sandbox, 'routine', PRIVATE);
  await sandbox.runJob(START + DAY);
  await sandbox.comment(ann, rule.on('2027-02-11'), 'A secret');
  await rule.save({ visibility: 'peers' }, NOON);
  await sandbox.runJob(START + 2 * DAY);
  expect([await occurrence(11), await occurrence(12)]).toMatchObject([PRIVATE, { visibility: 'peers' }]);
});

type Rule = Awaited<ReturnType<typeof addRule>>;

for (const [stopped, stop] of Object.entries({
  ended: (rule: Rule, instant: number) => rule.end(instant),
  paused: (rule: Rule, instant: number) => rule.save({ active: false }, instant),
})) {
  test(`a routine ${stopped} offline has its later occurrences withdrawn, with their misses`, async ({
    sandbox,
  }) => {
    const { ann, rule } = await annsRule(sandbox, 'routine');
    await catchUp(sandbox, START + 3 * DAY);
    await stop(rule, NOON);
    await catchUp(sandbox, START + 5 * DAY);

    expect(await occurrenceStates(sandbox, ann)).toEqual(['2027-02-10 failed']);
    expect((await sandbox.get(paths.ledger(ann.id).doc('2027')))?.days).toEqual({
      '2027-02-10': { failed: 1 },
      '2027-02-11': { failed: 0 },
      '2027-02-12': { failed: 0 },
    });
  });

  test(`a routine ${stopped} offline long ago loses seven days at most, and none that was done`, async ({
    sandbox,
  }) => {
    const { ann, rule } = await annsRule(sandbox, 'routine');
    await catchUp(sandbox, START + 4 * DAY);
    await sandbox.complete(rule.on('2027-02-14'));
    await catchUp(sandbox, START + 8 * DAY);
    await stop(rule, NOON);
    expect(await occurrenceStates(sandbox, ann)).toEqual([
      '2027-02-10 failed',
      '2027-02-11 failed',
      '2027-02-14 done',
    ]);
  });
}

test('a pause that was taken back offline leaves the next occurrence as it was, thread and all', async ({
  sandbox,
}) => {
  const { ann, ben, rule, occurrence } = await annsRule(sandbox, 'routine');
  const next = rule.on('2027-02-11');
  await sandbox.runJob(START + DAY);
  const comment = await sandbox.comment(ben, next, 'Go!');
  await sandbox.react(ben, next, '💪');
  const before = await occurrence(11);

  await sandbox.send(
    ann,
    madeAt(NOON, changeRoutine(rule.id, { active: false })),
    madeAt(NOON + MINUTE, changeRoutine(rule.id, { active: true }, { active: false })),
  );
  expect([await occurrence(11), await sandbox.all(paths.comments(next.id))]).toEqual([before, [comment]]);
});

/** Ben's phone has heard nothing since noon on the 10th, when the group's rule was due at 21:00. */
async function benGoesOffline(sandbox: Sandbox) {
  const group = await annsRule(sandbox, 'group rule', { dueTime: '21:00' });
  const { ann, ben, club, stored } = group;
  const shown = occurrenceOn(
    '2027-02-11',
    await stored(),
    await activeCaller(reader(sandbox.db), ben.id),
    Infinity,
  )!;
  sandbox.setTime(NOON);
  return {
    ...group,
    removeBen: () => sandbox.command(ann, 'removeFromGroup', { groupId: club, personId: ben.id }),
    async completeNextEvening(deadline = shown.deadline) {
      await catchUp(sandbox, '2027-02-11T22:00Z');
      await sandbox.act(ben, complete({ ...shown, deadline }, { caption: 'Kept' }), at('2027-02-11T20:00Z'));
    },
  };
}

test('a completion is judged by the terms that the offline device showed, if the rule ever gave them', async ({
  sandbox,
}) => {
  const { ben, club, rule, occurrence, completeNextEvening } = await benGoesOffline(sandbox);
  await rule.save({ dueTime: '08:00', requiresProof: true });
  await expect(completeNextEvening(at('2027-02-11T23:00Z'))).rejects.toMatchObject({
    code: 'deadline-passed',
  });
  await completeNextEvening();

  expect(await occurrence(11, ben)).toMatchObject({
    state: 'done',
    visibility: 'group',
    deadline: at('2027-02-11T21:00Z'),
  });
  expect(await sandbox.get(paths.standings(club).doc(ben.id))).toMatchObject({
    outcomes: { [rule.on('2027-02-11', ben).id]: { done: true } },
  });
  expect(await sandbox.all(paths.ledger(ben.id))).toMatchObject([
    { days: { '2027-02-11': { done: 1, failed: 0 } } },
  ]);
});

test('the shown terms also repair the miss of a member who has been removed since', async ({ sandbox }) => {
  const { ben, rule, occurrence, removeBen, completeNextEvening } = await benGoesOffline(sandbox);
  await rule.save({ dueTime: '08:00' });
  sandbox.advance(DAY);
  await removeBen();
  await completeNextEvening();
  expect(await occurrence(11, ben)).toMatchObject({ state: 'done' });
});

for (const cause of ['a pause', 'the end of its rule', 'a removal'] as const) {
  test(`an occurrence that is gone through ${cause} is completed as a private outcome, for the streak`, async ({
    sandbox,
  }) => {
    const { ben, rule, occurrence, removeBen, completeNextEvening } = await benGoesOffline(sandbox);
    const causes = {
      'a pause': () => rule.save({ active: false }),
      'the end of its rule': rule.end,
      'a removal': removeBen,
    };
    await causes[cause]();
    await completeNextEvening();

    expect(await occurrence(11, ben)).toMatchObject({
      ...PRIVATE,
      groupId: null,
      title: 'Read ten pages',
      completion: { caption: 'Kept', date: '2027-02-11' },
    });
    expect(await sandbox.get(paths.streaks.doc(ben.id))).toMatchObject({ current: 1 });
  });
}
