import { randomUUID } from 'node:crypto';

import { byDeadline } from '@/domain/commitments/commitment';
import { occurrenceId } from '@/domain/recurrence/occurrences';
import { currentRules, MAX_STORED_RULES } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';

import { at, sampleRule } from '../support/domainSamples';
import { addGroup, addRule, catchUp, occurrenceStates, ruleVersion } from '../support/groups';
import { complete } from '../support/intents';
import { expect, test } from '../support/server';

test.beforeEach(({ sandbox }) => sandbox.setTime('2027-02-10T09:00Z'));

const routinesOf = (holderId: string) => paths.recurring({ holderId, groupId: null });

const newRoutine = (version = ruleVersion()) =>
  ({ kind: 'saveRoutine', payload: { ...version, shown: null } }) as const;

test("each member's occurrence is made at their midnight, and today's only if there is time for it", async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember({ timezone: 'America/New_York' });
  const ben = await sandbox.addMember({ timezone: 'Asia/Tokyo' });
  const groupId = await addGroup(sandbox, ann, [ben]);
  const rule = await addRule(sandbox, ann, groupId, {
    dueTime: '18:10',
    visibility: 'private',
    focusMinutes: 25,
  });
  await sandbox.runJob('2027-02-10T14:59Z');
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    { ...rule.on('2027-02-10'), deadline: at('2027-02-10T23:10Z') },
  ]);

  await Promise.all([sandbox.runJob('2027-02-10T15:00Z'), sandbox.runJob()]);
  expect(await sandbox.all(paths.commitments)).toHaveLength(2);
  expect(await sandbox.get(paths.commitments.doc(rule.on('2027-02-11', ben).id))).toMatchObject({
    deadline: at('2027-02-11T09:10Z'),
    visibility: 'group',
    groupId,
    focusMinutes: 25,
  });
});

test('changes and pauses hold from the next day, also when a late job catches up', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const routine = await addRule(sandbox, ann, null, { title: 'Read' });
  sandbox.advance(2 * HOUR);
  for (const terms of [{ title: 'Write' }, { active: false }, { title: 'Draw' }]) {
    await routine.save(terms);
    sandbox.advance(DAY);
  }
  await catchUp(sandbox);
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    { ...routine.on('2027-02-10'), title: 'Read', state: 'failed' },
    { ...routine.on('2027-02-11'), title: 'Write', state: 'failed' },
    { ...routine.on('2027-02-13'), title: 'Draw', state: 'open' },
  ]);
});

test('a save that is sent again changes nothing', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const first = { ...ruleVersion({ title: 'Read' }), shown: null };
  const second = { ...ruleVersion({ title: 'Write' }, first.ruleId), shown: first.terms };
  for (const save of [first, first, second, first, second]) {
    await sandbox.act(ann, { kind: 'saveRoutine', payload: save });
    sandbox.advance(HOUR);
  }
  expect(await sandbox.all(routinesOf(ann.id))).toMatchObject([
    { versions: [{ title: 'Read' }, { title: 'Write' }] },
  ]);
  expect(await sandbox.all(paths.commitments)).toHaveLength(1);
});

test('a completion makes the occurrence that the job has not, for its own member alone', async ({
  sandbox,
}) => {
  const [ann, outsider] = [await sandbox.addMember(), await sandbox.addMember()];
  const groupId = await addGroup(sandbox, ann);
  const rule = await addRule(sandbox, ann, groupId, { cadence: 'weekly', weekdays: [5, 6] });
  const routine = await addRule(sandbox, ann, null, { cadence: 'weekly', weekdays: [5] });
  sandbox.setTime('2027-02-12T07:00Z');
  await expect(sandbox.complete({ ...rule.on('2027-02-12'), ownerId: outsider.id })).rejects.toMatchObject({
    code: 'commitment-gone',
  });

  await sandbox.complete(rule.on('2027-02-12'));
  await sandbox.complete(routine.on('2027-02-12'));
  await sandbox.runJob('2027-02-12T19:00Z');
  const made = { state: 'done', createdAt: at('2027-02-12T00:00Z') };
  expect(await sandbox.all(paths.commitments)).toMatchObject([made, made]);
  expect(await sandbox.all(paths.standings(groupId))).toMatchObject([
    { outcomes: { [rule.on('2027-02-12').id]: { done: true } } },
  ]);
  expect(await sandbox.all(paths.streakDays)).toMatchObject([{ date: '2027-02-12', completions: 2 }]);
});

test("an occurrence that its rule never asked for reaches no group, and takes no later day's place", async ({
  sandbox,
}) => {
  const [ann, outsider] = [await sandbox.addMember(), await sandbox.addMember()];
  const groupId = await addGroup(sandbox, ann);
  const rule = await addRule(sandbox, ann, groupId, { cadence: 'weekly', weekdays: [6] });
  sandbox.setTime('2027-02-12T07:00Z');
  const neverDue = [rule.on('2027-02-11'), rule.on('2027-02-13'), rule.on('2027-02-12', outsider)];
  for (const occurrence of neverDue)
    await sandbox.complete(occurrence, { shown: { visibility: 'group', groupId } });

  expect(await sandbox.all(paths.commitments)).toMatchObject(
    neverDue.map(() => ({ visibility: 'private', groupId: null })),
  );
  expect(await sandbox.all(paths.standings(groupId))).toEqual([]);
  await sandbox.runJob('2027-02-13T00:00Z');
  expect(await occurrenceStates(sandbox, ann)).toContain('2027-02-13 open');
});

test('a routine made and kept offline yesterday counts for yesterday', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const version = ruleVersion();
  sandbox.setTime('2027-02-11T08:00Z');
  await sandbox.act(ann, newRoutine(version), at('2027-02-10T12:00Z'));
  await sandbox.runJob();
  await sandbox.complete(
    { id: occurrenceId(version.ruleId, ann.id, '2027-02-10'), ownerId: ann.id },
    { completedAt: at('2027-02-10T13:00Z') },
  );
  expect(await occurrenceStates(sandbox, ann)).toEqual(['2027-02-10 done', '2027-02-11 open']);
});

test("a routine made offline days ago keeps today's completion, though it syncs after the deadline", async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const version = ruleVersion();
  sandbox.setTime('2027-02-13T19:00Z');
  await sandbox.act(ann, newRoutine(version), at('2027-02-10T12:00Z'));
  await sandbox.complete(
    { id: occurrenceId(version.ruleId, ann.id, '2027-02-13'), ownerId: ann.id },
    { completedAt: at('2027-02-13T10:00Z') },
  );
  expect(await occurrenceStates(sandbox, ann)).toEqual(['2027-02-13 done']);
});

test("a group's rule, and a routine from the future, date from their arrival", async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const arrival = sandbox.now();
  await addRule(sandbox, ann, await addGroup(sandbox, ann));
  await sandbox.act(ann, newRoutine(), arrival + HOUR);
  expect((await sandbox.all(paths.commitments)).map(({ createdAt }) => createdAt)).toEqual([
    arrival,
    arrival,
  ]);
});

test('a rule that arrives as the job opens the next day is not left out of that day', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const groupId = await addGroup(sandbox, ann);
  await sandbox.runJob('2027-02-11T00:00Z');
  sandbox.setTime('2027-02-10T23:59:59Z');
  await addRule(sandbox, ann, groupId);
  expect(await occurrenceStates(sandbox, ann)).toEqual(['2027-02-11 open']);
});

test('switching zones keeps deadlines, opens a date that has begun, and makes no date twice', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  await addRule(sandbox, ann, null);
  sandbox.setTime('2027-02-10T16:00Z');
  await sandbox.command(ann, 'setTimezone', { timezone: 'Asia/Tokyo' });
  expect(await occurrenceStates(sandbox, ann)).toEqual(['2027-02-10 open', '2027-02-11 open']);

  sandbox.setTime('2027-02-10T17:00Z');
  await sandbox.command(ann, 'setTimezone', { timezone: 'America/Los_Angeles' });
  await sandbox.runJob('2027-02-11T08:00Z');
  await sandbox.runJob('2027-02-12T08:00Z');
  expect((await sandbox.all(paths.commitments)).map(({ deadline }) => deadline)).toEqual(
    ['2027-02-10T18:00Z', '2027-02-11T09:00Z', '2027-02-13T02:00Z'].map(at),
  );
});

test("an ended routine keeps today's occurrence, makes no more, and is forgotten after a week", async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const routine = await addRule(sandbox, ann, null);
  sandbox.setTime('2027-02-11T09:00Z');
  await routine.end();
  await expect(routine.save()).rejects.toMatchObject({ code: 'rule-gone' });

  await catchUp(sandbox, '2027-02-13T09:00Z');
  await routine.end();
  expect(await occurrenceStates(sandbox, ann)).toEqual(['2027-02-10 failed', '2027-02-11 failed']);
  expect(await sandbox.all(routinesOf(ann.id))).toMatchObject([{ endedAt: at('2027-02-11T09:00Z') }]);
  expect(await sandbox.get(paths.accounts.doc(ann.id))).toMatchObject({ dayDueAt: null });

  await sandbox.runJob('2027-02-18T09:00Z');
  await routine.end();
  expect(await sandbox.all(routinesOf(ann.id))).toEqual([]);
});

for (const { holder, limit, code } of [
  { holder: 'a member', limit: 20, code: 'too-many-routines' },
  { holder: 'a group', limit: 10, code: 'too-many-rules' },
]) {
  test(`${holder} has ${limit} rules at most, also in a race, and ending one makes room`, async ({
    sandbox,
  }) => {
    const ann = await sandbox.addMember();
    const groupId = holder === 'a group' ? await addGroup(sandbox, ann) : null;
    const add = () => addRule(sandbox, ann, groupId);
    const first = await add();
    for (let count = 1; count < limit - 1; count++) await add();

    const results = await Promise.allSettled([add(), add()]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code } }]);
    sandbox.advance(2 * HOUR);
    await first.save({ title: 'Still editable' });
    await first.end();
    await add();
    expect(await sandbox.all(paths.commitments)).toHaveLength(limit + 1);
  });
}

test('a routine beyond the remembered ones is refused for good, so the queue moves past it', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const ended = { ...sampleRule(0), holderId: ann.id, groupId: null, endedAt: sandbox.now() };
  const ids = Array.from({ length: MAX_STORED_RULES }, (_, index) => `rule${index}`);
  await Promise.all(ids.map((id) => sandbox.set(routinesOf(ann.id).doc(id), { ...ended, id })));

  await expect(addRule(sandbox, ann, null)).rejects.toMatchObject({
    code: 'too-many-routines',
    message: expect.stringContaining('ended this week'),
  });
});

test("a routine can't take the id of a group's rule, and so can't stand in for its occurrences", async ({
  sandbox,
}) => {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  const rule = await addRule(sandbox, ann, await addGroup(sandbox, ann, [ben]));
  const twin = newRoutine(ruleVersion({}, rule.id));
  await expect(sandbox.act(ben, twin)).rejects.toMatchObject({ code: 'invalid-input' });
});

test("a comment on tomorrow's occurrence, shown by a fast clock, is kept without opening that day", async ({
  sandbox,
}) => {
  sandbox.setTime('2027-02-10T09:00Z');
  const ann = await sandbox.addMember();
  const routine = await addRule(sandbox, ann, null);
  sandbox.setTime('2027-02-10T15:00Z');
  const tomorrows = routine.on('2027-02-11');
  expect(await sandbox.comment(ann, tomorrows, 'Early start')).toMatchObject({ createdAt: sandbox.now() });

  await sandbox.complete(tomorrows);
  expect(await sandbox.get(paths.commitments.doc(tomorrows.id))).toMatchObject({
    state: 'open',
    commentCount: 1,
  });
  expect(await sandbox.get(paths.streaks.doc(ann.id))).toMatchObject({ current: 1 });

  await routine.save({ active: false });
  expect(await sandbox.get(paths.commitments.doc(tomorrows.id))).toBeUndefined();
});

test('a track record begins with the outcomes that its rule had before there were any', async ({
  sandbox,
}) => {
  sandbox.setTime('2027-02-10T09:00Z');
  const rule = await addRule(sandbox, await sandbox.addMember(), null);
  await sandbox.complete(rule.on('2027-02-10'));
  await catchUp(sandbox, '2027-02-12T09:00Z');
  await sandbox.db.doc(paths.trackRecords.doc((await rule.record())!.id)).delete();

  await sandbox.complete(rule.on('2027-02-12'));
  expect((await rule.record())?.months).toEqual({ '2027-02': { kept: [10, 12], missed: [11] } });
});

test('rules that are made together keep their order, and so do their occurrences', async ({ sandbox }) => {
  sandbox.setTime('2027-02-10T09:00Z');
  const [ann, groupId, titles] = [await sandbox.addMember(), randomUUID(), [...'ABCDEF']];
  const rules = titles.map((title) => ruleVersion({ title }));
  await sandbox.command(ann, 'createGroup', { groupId, name: 'Crew', inviteeIds: [], rules });

  const stored = currentRules(await sandbox.all(paths.recurring({ holderId: groupId, groupId })));
  expect(stored.map(({ versions }) => versions[0].title)).toEqual(titles);
  expect((await sandbox.all(paths.commitments)).sort(byDeadline).map(({ title }) => title)).toEqual(titles);
});

test('an occurrence that is made again before its private comments were swept stays private, and counts them', async ({
  sandbox,
}) => {
  sandbox.setTime('2027-02-10T09:00Z');
  const ann = await sandbox.addMember();
  const routine = await addRule(sandbox, ann, null, { visibility: 'private' });
  await catchUp(sandbox, '2027-02-15T09:00Z');
  const todays = routine.on('2027-02-15');
  await sandbox.comment(ann, todays, 'For my eyes');

  // It withdraws five, which is more than are swept before the reply.
  await routine.save({ active: false }, Date.parse('2027-02-10T12:00Z'));
  await routine.save({ visibility: 'peers' }, Date.parse('2027-02-14T20:00Z'));
  expect(await sandbox.all(paths.comments(todays.id))).toHaveLength(1);
  expect(await sandbox.get(paths.commitments.doc(todays.id))).toMatchObject({
    visibility: 'private',
    commentCount: 1,
  });

  expect(await sandbox.all(paths.threadSweeps)).toHaveLength(1);
  await catchUp(sandbox, '2027-02-15T09:02Z');
  expect(await sandbox.all(paths.threadSweeps)).toEqual([]);
  expect(await sandbox.get(paths.commitments.doc(todays.id))).toMatchObject({ commentCount: 1 });
});

test('a completion that brings an occurrence back before its sweep counts its thread at once', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const routine = await addRule(sandbox, ann, null);
  await catchUp(sandbox, '2027-02-15T09:00Z');
  const path = paths.commitments.doc(routine.on('2027-02-15').id);
  const todays = (await sandbox.get(path))!;
  await sandbox.comment(ann, todays, 'Nearly there');
  await sandbox.react(ann, todays, '🔥');

  await routine.save({ active: false }, Date.parse('2027-02-10T12:00Z'));
  await sandbox.act(ann, complete(todays));
  expect(await sandbox.get(path)).toMatchObject({
    state: 'done',
    commentCount: 1,
    reactions: { [ann.id]: '🔥' },
  });
  expect(await sandbox.all(paths.comments(todays.id))).toHaveLength(1);
});
