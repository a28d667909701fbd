import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';

import { at } from '../support/domainSamples';
import { addRule } from '../support/groups';
import { expect, test } from '../support/server';
import { verdictCounts } from '../support/verdicts';

test('onboarding makes a whole account from input as it is typed', async ({ sandbox }) => {
  sandbox.setTime('2027-02-10T12:00Z');
  const { id } = await sandbox.addNewcomer();
  await sandbox.command({ id }, 'onboard', {
    handle: ' @Asha_1',
    displayName: ' आशा 🔥 ',
    timezone: 'Asia/Calcutta',
  });

  expect(await sandbox.all(paths.profiles)).toEqual([
    { id, handle: 'asha_1', displayName: 'आशा 🔥', avatarKey: null },
  ]);
  expect(await sandbox.get(paths.access.doc(id))).toMatchObject({ active: true, peerIds: [], groupIds: [] });
  expect(await sandbox.get(paths.settings.doc(id))).toMatchObject({ haptics: true, nudgesOn: true });
  expect(await sandbox.get(paths.streaks.doc(id))).toEqual({ id, current: 0, best: 0, lapsesAt: null });
  expect(await sandbox.get(paths.accounts.doc(id))).toMatchObject({
    timezone: 'Asia/Kolkata',
    morningDueAt: at('2027-02-11T02:30Z'),
    inactivityDueAt: at('2027-02-13T12:00Z'),
    dayDueAt: null,
  });
});

test('a handle that two people ask for at once goes to one', async ({ sandbox }) => {
  const newcomers = [await sandbox.addNewcomer(), await sandbox.addNewcomer()];
  const profile = { handle: 'sam', displayName: 'Sam', timezone: 'UTC' };
  const attempts = newcomers.map((newcomer) => sandbox.command(newcomer, 'onboard', profile));

  expect(await verdictCounts(attempts)).toEqual({ ok: 1, 'handle-taken': 1 });
  expect(await sandbox.all(paths.access)).toHaveLength(1);
});

test('a handle that Firestore reserves as an id works like any other', async ({ sandbox }) => {
  const newcomer = await sandbox.addNewcomer();
  expect(await sandbox.command(newcomer, 'checkHandle', { handle: '__a__' })).toEqual({ available: true });
  const owner = await sandbox.addMember({ handle: '__a__' });

  expect(await sandbox.command(newcomer, 'checkHandle', { handle: '@__A__' })).toEqual({ available: false });
  expect(await sandbox.command(owner, 'checkHandle', { handle: '__a__' })).toEqual({ available: true });
});

test('onboarding again changes nothing and takes no second handle', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember({ handle: 'ann' }), await sandbox.addMember()];
  await sandbox.makePeers(ann, bob);
  await sandbox.command(ann, 'onboard', { handle: 'another', displayName: 'Another', timezone: 'UTC' });

  expect(await sandbox.get(paths.profiles.doc(ann.id))).toMatchObject({ handle: 'ann' });
  expect(await sandbox.get(paths.access.doc(ann.id))).toMatchObject({ peerIds: [bob.id] });
  expect(await sandbox.command(bob, 'checkHandle', { handle: 'another' })).toEqual({ available: true });
});

test('a visit is written at most hourly, and puts off the inactivity reminder', async ({ sandbox }) => {
  const start = sandbox.now();
  const ann = await sandbox.addMember();
  async function visitAfter(duration: number) {
    sandbox.setTime(start + duration);
    await sandbox.command(ann, 'checkIn', {});
    return sandbox.get(paths.accounts.doc(ann.id));
  }

  expect(await visitAfter(HOUR - 1)).toMatchObject({ lastSeenAt: start, inactivityDueAt: start + 3 * DAY });
  expect(await visitAfter(HOUR)).toMatchObject({
    lastSeenAt: start + HOUR,
    inactivityDueAt: start + HOUR + 3 * DAY,
  });
  await sandbox.command(ann, 'setReminders', { inactivityOn: false });
  expect(await visitAfter(DAY)).toMatchObject({ lastSeenAt: start + DAY, inactivityDueAt: null });
  await sandbox.command(ann, 'setReminders', { inactivityOn: true });
  expect(await visitAfter(DAY)).toMatchObject({ inactivityDueAt: start + 4 * DAY });
});

test('only a new reminder time moves the morning reminder', async ({ sandbox }) => {
  sandbox.setTime('2027-02-10T07:00Z');
  const ann = await sandbox.addMember();
  const account = () => sandbox.get(paths.accounts.doc(ann.id));

  sandbox.setTime('2027-02-10T08:00:20Z');
  await sandbox.command(ann, 'setReminders', { reminderTime: '08:00', warnLeadMinutes: 180 });
  expect(await account()).toMatchObject({ morningDueAt: at('2027-02-10T08:00Z') });
  await sandbox.runJob();
  await sandbox.command(ann, 'setReminders', { reminderTime: '06:30' });
  expect(await account()).toMatchObject({ warnLeadMinutes: 180, morningDueAt: at('2027-02-11T06:30Z') });
});

test('a switch westward gives the day its extra hours, and the streak goes on', async ({ sandbox }) => {
  sandbox.setTime('2027-05-09T15:00Z');
  const ann = await sandbox.addMember({ timezone: 'America/New_York' });
  const streak = () => sandbox.get(paths.streaks.doc(ann.id));
  const runs = [{ from: '2027-04-28', to: '2027-05-08' }];
  await sandbox.update(paths.accounts.doc(ann.id), { streak: { runs, best: 11 } });
  await sandbox.complete(await sandbox.addCommitment(ann));

  await sandbox.runJob('2027-05-11T02:00Z');
  await sandbox.command(ann, 'setTimezone', { timezone: 'America/Los_Angeles' });
  expect(await sandbox.get(paths.accounts.doc(ann.id))).toMatchObject({
    morningDueAt: at('2027-05-11T15:00Z'),
  });
  await sandbox.runJob('2027-05-11T04:00Z');
  expect(await streak()).toMatchObject({ current: 12, lapsesAt: at('2027-05-11T07:00Z') });

  sandbox.setTime('2027-05-11T05:30Z');
  await sandbox.complete(await sandbox.addCommitment(ann));
  expect(await streak()).toMatchObject({ current: 13 });
});

test('former zones are kept for a week, and a repeated switch adds none', async ({ sandbox }) => {
  const start = sandbox.now();
  const ann = await sandbox.addMember();
  const switches = [
    [0, 'Europe/Berlin'],
    [2, 'Asia/Tokyo'],
    [3, 'Asia/Tokyo'],
    [8, 'UTC'],
  ] as const;
  for (const [day, timezone] of switches) {
    sandbox.setTime(start + day * DAY);
    await sandbox.command(ann, 'setTimezone', { timezone });
  }

  expect((await sandbox.get(paths.accounts.doc(ann.id)))?.formerZones).toEqual([
    { zone: 'Europe/Berlin', until: start + 2 * DAY },
    { zone: 'Asia/Tokyo', until: start + 8 * DAY },
  ]);
});

test("a switch into tomorrow makes that day's occurrence at once, and moves no deadline", async ({
  sandbox,
}) => {
  sandbox.setTime('2027-02-10T18:00Z');
  const ann = await sandbox.addMember();
  await addRule(sandbox, ann, null, { dueTime: '20:00' });
  sandbox.advance(HOUR);
  await sandbox.command(ann, 'setTimezone', { timezone: 'Asia/Tokyo' });

  const deadlines = (await sandbox.all(paths.commitments)).map(({ deadline }) => deadline);
  expect(deadlines).toEqual([at('2027-02-10T20:00Z'), at('2027-02-11T11:00Z')]);
  expect(await sandbox.get(paths.accounts.doc(ann.id))).toMatchObject({ dayDueAt: at('2027-02-11T15:00Z') });
});
