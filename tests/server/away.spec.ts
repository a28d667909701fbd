import { paths } from '@/domain/store/paths';

import { at } from '../support/domainSamples';
import { addGroup, addRule, catchUp, goAway, occurrenceStates, weekStates } from '../support/groups';
import { expect, test } from '../support/server';

const SUNDAY_NIGHT = '2027-02-07T20:00Z';

test('away Monday to Thursday leaves one of three a week, and three of a daily rule', async ({ sandbox }) => {
  sandbox.setTime(SUNDAY_NIGHT);
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  await addRule(sandbox, ann, await addGroup(sandbox, ann), { cadence: 'target', timesAWeek: 3 });
  const daily = await addRule(sandbox, ben, null);
  for (const member of [ann, ben]) await goAway(sandbox, member, '2027-02-08', '2027-02-11');

  await catchUp(sandbox, '2027-02-11T23:59Z');
  expect(await sandbox.all(paths.commitments)).toEqual([]);
  await catchUp(sandbox, '2027-02-14T12:00Z');
  expect(await weekStates(sandbox, ann)).toEqual(['02-14 open 0 of 1']);
  expect(await occurrenceStates(sandbox, ben)).toEqual([
    '2027-02-12 failed',
    '2027-02-13 failed',
    '2027-02-14 open',
  ]);
  expect((await daily.record())?.months).toEqual({ '2027-02': { away: [8, 9, 10, 11], missed: [12, 13] } });
  expect(await sandbox.all(paths.absences)).toEqual([]);
});

test('going away and coming back early both hold from tomorrow, for only what was chosen', async ({
  sandbox,
}) => {
  sandbox.setTime('2027-02-08T09:00Z');
  const ann = await sandbox.addMember();
  const gym = await addRule(sandbox, ann, null, { cadence: 'target', timesAWeek: 6 });
  await addRule(sandbox, ann, await addGroup(sandbox, ann));
  await goAway(sandbox, ann, '2027-02-09', '2027-02-20', [gym.id]);
  expect(await weekStates(sandbox, ann)).toEqual(['02-14 open 0 of 1']);
  expect(await sandbox.get(paths.absences.doc(ann.id))).toMatchObject({ until: '2027-02-20', groupIds: [] });

  await catchUp(sandbox, '2027-02-10T09:00Z');
  expect(await occurrenceStates(sandbox, ann)).toContain('2027-02-10 open');
  await sandbox.command(ann, 'setAway', { absence: null });
  expect(await weekStates(sandbox, ann)).toEqual(['02-14 open 0 of 4']);
  expect(await sandbox.get(paths.absences.doc(ann.id))).toMatchObject({ endsAt: at('2027-02-11T00:00Z') });
});

test('someone who is away can’t be nudged, on their own calendar, and their one-offs stand', async ({
  sandbox,
}) => {
  sandbox.setTime(SUNDAY_NIGHT);
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, ben);
  const { id: commitmentId } = await sandbox.addCommitment(ann, { deadline: at('2027-02-12T09:00Z') });
  const missed = await sandbox.addCommitment(ann, { deadline: at('2027-02-08T09:00Z') });
  await goAway(sandbox, ann, '2027-02-08', '2027-02-08');

  await sandbox.runJob('2027-02-08T09:00Z');
  expect(await sandbox.get(paths.commitments.doc(missed.id))).toMatchObject({ state: 'failed' });
  await sandbox.command(ann, 'setTimezone', { timezone: 'America/New_York' });
  sandbox.setTime('2027-02-09T04:59Z');
  await expect(sandbox.command(ben, 'nudge', { commitmentId })).rejects.toMatchObject({
    code: 'person-away',
  });
  sandbox.setTime('2027-02-09T05:00Z');
  await sandbox.command(ben, 'nudge', { commitmentId });
});

test('time away starts tomorrow at the earliest, and lasts up to 30 days', async ({ sandbox }) => {
  sandbox.setTime(SUNDAY_NIGHT);
  const ann = await sandbox.addMember();
  await expect(goAway(sandbox, ann, '2027-02-07', '2027-02-09')).rejects.toThrow('tomorrow at the earliest');
  await expect(goAway(sandbox, ann, '2027-02-09', '2027-02-08')).rejects.toThrow('1 to 30 days');
  await expect(goAway(sandbox, ann, '2027-02-08', '2027-03-10')).rejects.toThrow('1 to 30 days');
  await goAway(sandbox, ann, '2027-02-08', '2027-03-09');
});

test('after 30 days unseen routines pause until the member returns, and a group’s rule goes on', async ({
  sandbox,
}) => {
  sandbox.setTime('2027-02-01T09:00Z');
  const [ann, ben, cat] = [await sandbox.addMember(), await sandbox.addMember(), await sandbox.addMember()];
  await addRule(sandbox, ann, null);
  await addRule(sandbox, ben, await addGroup(sandbox, ben));
  await addRule(sandbox, cat, null, { cadence: 'target', timesAWeek: 3 });
  for (const date of ['02-07', '02-13', '02-19', '02-25', '03-02', '03-04', '03-10'])
    await catchUp(sandbox, `2027-${date}T20:00Z`);

  expect((await occurrenceStates(sandbox, ann)).at(-1)).toBe('2027-03-03 failed');
  expect(await sandbox.get(paths.accounts.doc(ann.id))).toMatchObject({ dayDueAt: null });
  expect((await occurrenceStates(sandbox, ben)).at(-1)).toBe('2027-03-10 failed');
  expect((await weekStates(sandbox, cat)).at(-1)).toBe('03-07 failed 0 of 1');

  // It is past today's due time, so Ann starts again tomorrow.
  for (const member of [ann, cat]) await sandbox.command(member, 'checkIn', {});
  expect((await weekStates(sandbox, cat)).at(-1)).toBe('03-14 open 0 of 2');
  await catchUp(sandbox, '2027-03-11T09:00Z');
  expect((await occurrenceStates(sandbox, ann)).slice(-2)).toEqual(['2027-03-03 failed', '2027-03-11 open']);
});
