import { randomUUID } from 'node:crypto';

import { rankMembers } from '@/domain/groups/leaderboard';
import type { RuleTerms } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';

import { at, sampleSession } from '../support/domainSamples';
import { addGroup, addRule, catchUp, ledgerTotals, occurrenceStates, weekStates } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

// Monday is 8 February 2027, and Sunday the 14th. Rules are due at 18:00.
const WEEK = '2027-02-08';
const feb = (time: string) => at(`2027-02-${time}Z`);
const THRICE = { cadence: 'target', timesAWeek: 3 } as const;

async function annsRule(sandbox: Sandbox, terms: Partial<RuleTerms> = {}, { inGroup = false } = {}) {
  sandbox.setTime(feb('08T07:00'));
  const ann = await sandbox.addMember();
  const groupId = inGroup ? await addGroup(sandbox, ann) : null;
  const rule = await addRule(sandbox, ann, groupId, { ...THRICE, ...terms });
  const stored = async (turn: number) =>
    (await sandbox.get(paths.commitments.doc(rule.turn(WEEK, turn).id)))!;
  function keep(time: string, turn: number, fields?: Parameters<Sandbox['complete']>[1]) {
    sandbox.setTime(feb(time));
    return sandbox.complete(rule.turn(WEEK, turn), fields);
  }
  return { ann, groupId: groupId!, rule, stored, keep, states: () => weekStates(sandbox, ann) };
}

test('joining on Thursday asks two of three, a day counts once, and one of two is 50%', async ({
  sandbox,
}) => {
  const { ann, groupId, rule } = await annsRule(sandbox, {}, { inGroup: true });
  sandbox.setTime(feb('11T09:00'));
  const ben = await sandbox.addMember();
  await sandbox.makePeers(ann, ben);
  await sandbox.command(ann, 'inviteToGroup', { groupId, personId: ben.id });
  await sandbox.command(ben, 'answerInvite', { groupId, accept: true });

  await sandbox.complete(rule.turn(WEEK, 1, ben));
  for (const turn of [1, 2]) {
    await expect(sandbox.complete(rule.turn(WEEK, turn, ben))).rejects.toMatchObject({ code: 'day-counted' });
  }
  await catchUp(sandbox, feb('14T18:00'));

  expect(await weekStates(sandbox, ben)).toEqual(['02-14 done 1 of 2', '02-14 failed 1 of 2']);
  expect(await weekStates(sandbox, ann)).toEqual(['02-14 failed 0 of 3']);
  expect(
    rankMembers([ann.id, ben.id], await sandbox.all(paths.standings(groupId)), sandbox.now()),
  ).toMatchObject([
    { id: ben.id, done: 1, failed: 1, percent: 50 },
    { id: ann.id, done: 0, failed: 3 },
  ]);
});

test('a short week has one warning, and morning reminders only with no day to spare', async ({ sandbox }) => {
  const { ann, keep } = await annsRule(sandbox);
  await keep('08T07:30', 1);
  for (const day of ['08', '09', '10', '11', '12', '13', '14']) {
    for (const time of ['08:00', '17:00']) await sandbox.runJob(feb(`${day}T${time}`));
  }
  const reminders = (await sandbox.all(paths.inbox(ann.id))).flatMap(({ kind, createdAt }) =>
    kind === 'morning' || kind === 'deadline' ? `${new Date(createdAt).getUTCDate()} ${kind}` : [],
  );
  expect(reminders.sort()).toEqual(['13 morning', '14 deadline', '14 morning']);
});

test('a stale device’s completion takes the next turn, with its focus session', async ({ sandbox }) => {
  const { stored, keep, states } = await annsRule(sandbox, { focusMinutes: 25 });
  const first = await stored(1);
  async function focusAt(time: string) {
    const session = sampleSession(first, { id: randomUUID(), startedAt: feb(time) });
    return { focusSessionId: (await sandbox.set(paths.focusSessions.doc(session.id), session)).id };
  }
  const mondays = await focusAt('08T09:00');
  await keep('08T10:00', 1, mondays);
  await expect(keep('09T10:00', 1, mondays)).rejects.toMatchObject({ code: 'session-unfit' });
  await keep('09T10:00', 1, await focusAt('09T09:00'));
  expect(await states()).toEqual(['02-14 done 1 of 3', '02-14 done 2 of 3', '02-14 open 2 of 3']);
});

test('a completion that syncs after the week’s end repairs one of its misses', async ({ sandbox }) => {
  const { ann, groupId, rule, keep, states } = await annsRule(sandbox, {}, { inGroup: true });
  await catchUp(sandbox, feb('15T01:00'));
  await keep('15T09:00', 1, { completedAt: feb('14T17:00') });

  expect(await states()).toEqual(['02-14 done 1 of 3', '02-14 failed 1 of 3', '02-21 open 0 of 3']);
  expect(await ledgerTotals(sandbox, ann)).toEqual({ done: 1, failed: 2 });
  expect((await rule.record())?.months).toEqual({ '2027-02': { kept: [14], missed: [14, 14] } });
  const standings = await sandbox.all(paths.standings(groupId));
  expect(rankMembers([ann.id], standings, sandbox.now())).toMatchObject([{ done: 1, failed: 2 }]);
});

test('a new number holds from Monday, and other terms from the next day', async ({ sandbox }) => {
  const { rule, stored, keep, states } = await annsRule(sandbox);
  sandbox.setTime(feb('09T09:00'));
  await rule.save({ timesAWeek: 5, requiresProof: true });
  expect(await stored(1)).toMatchObject({ requiresProof: false });
  await sandbox.runJob(feb('10T00:00'));
  await expect(keep('10T09:00', 1)).rejects.toMatchObject({ code: 'proof-missing' });
  // A device that has not heard of the change is held to what it showed.
  await keep('10T09:00', 1, { shown: { requiresProof: false } });
  expect(await stored(2)).toMatchObject({ requiresProof: true });

  await catchUp(sandbox, feb('15T00:00'));
  expect(await states()).toEqual(['02-14 done 1 of 3', '02-14 failed 1 of 3', '02-21 open 0 of 5']);
});

test('a daily rule that becomes a weekly target stays daily until Monday', async ({ sandbox }) => {
  const { ann, rule, states } = await annsRule(sandbox, { cadence: 'daily' });
  sandbox.setTime(feb('10T09:00'));
  await rule.save(THRICE);
  await catchUp(sandbox, feb('15T00:00'));
  expect(await occurrenceStates(sandbox, ann)).toHaveLength(8);
  expect(await states()).toEqual(['02-21 open 0 of 3']);
});

test('a pause shrinks the week, never below what is done, and resuming grows it', async ({ sandbox }) => {
  const { rule, keep, states } = await annsRule(sandbox);
  await keep('08T09:00', 1);
  await keep('09T09:00', 2);
  await rule.save({ active: false });
  expect(await states()).toEqual(['02-14 done 1 of 3', '02-14 done 2 of 3']);

  await sandbox.runJob(feb('10T09:00'));
  await rule.save({ active: true });
  expect((await states()).at(-1)).toBe('02-14 open 2 of 3');
});

test('a pause that leaves the target met withdraws the open occurrence, and its reactions with it', async ({
  sandbox,
}) => {
  sandbox.setTime(feb('12T07:00'));
  const ann = await sandbox.addMember();
  const rule = await addRule(sandbox, ann, null, { cadence: 'target', timesAWeek: 6 });
  const second = rule.turn(WEEK, 2);
  const reactions = async () => (await sandbox.get(paths.commitments.doc(second.id)))?.reactions;
  await sandbox.complete(rule.turn(WEEK, 1));
  await sandbox.react(ann, second, '🔥');
  expect(await reactions()).toEqual({ [ann.id]: '🔥' });

  sandbox.setTime(feb('12T07:01'));
  await rule.save({ active: false });
  expect(await reactions()).toBeUndefined();

  await sandbox.runJob(feb('12T07:02'));
  await rule.save({ active: true });
  expect([await reactions(), await sandbox.all(paths.reactions(second.id))]).toEqual([{}, []]);
});

test('a pause made offline takes back the misses of the days after it', async ({ sandbox }) => {
  const { ann, rule, states } = await annsRule(sandbox);
  await catchUp(sandbox, feb('15T09:00'));
  await rule.save({ active: false }, feb('10T09:00'));
  expect(await states()).toEqual(['02-14 failed 0 of 1']);
  expect(await ledgerTotals(sandbox, ann)).toEqual({ done: 0, failed: 1 });
  expect((await rule.record())?.months).toEqual({ '2027-02': { missed: [14] } });
});

test('Private reaches today’s completion and the rest of the week at once', async ({ sandbox }) => {
  const { rule, stored, keep } = await annsRule(sandbox);
  await keep('08T09:00', 1);
  await keep('09T09:00', 2);
  await rule.save({ visibility: 'private' });
  const turns = await Promise.all([1, 2, 3].map(stored));
  expect(turns.map(({ visibility }) => visibility)).toEqual(['peers', 'private', 'private']);
});

test('in its first hour a new title reaches the week, and ending it takes the week away', async ({
  sandbox,
}) => {
  const { rule, stored, states } = await annsRule(sandbox);
  sandbox.setTime(feb('08T07:30'));
  await rule.save({ title: 'Gym' });
  expect(await stored(1)).toMatchObject({ title: 'Gym' });
  await rule.end();
  expect(await states()).toEqual([]);
});

test('work for a group that was left stays as a private outcome, and a rejoiner’s week goes on', async ({
  sandbox,
}) => {
  const { ann, groupId, stored, keep, states } = await annsRule(sandbox, {}, { inGroup: true });
  const ben = await sandbox.addMember();
  await sandbox.makePeers(ann, ben);
  await sandbox.command(ann, 'inviteToGroup', { groupId, personId: ben.id });
  await sandbox.command(ben, 'answerInvite', { groupId, accept: true });
  await keep('08T09:00', 1);
  const shown = await stored(2);
  await sandbox.command(ann, 'leaveGroup', { groupId });
  await keep('09T09:00', 2, { shown, caption: 'Went anyway' });
  expect((await sandbox.all(paths.commitments)).filter(({ groupId }) => !groupId)).toMatchObject([
    { visibility: 'private', completion: { caption: 'Went anyway' } },
  ]);

  sandbox.setTime(feb('10T09:00'));
  await sandbox.command(ben, 'inviteToGroup', { groupId, personId: ann.id });
  await sandbox.command(ann, 'answerInvite', { groupId, accept: true });
  expect(await states()).toEqual(['02-14 done 1 of 3', '02-14 open 1 of 2']);
});
