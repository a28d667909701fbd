import type { Page } from '@playwright/test';

import type { Member } from '@/dev/seed/actions';
import { clockedServer } from '@/dev/seed/clockedServer';
import { paths } from '@/domain/store/paths';
import { DAY, localDate, localTime, MINUTE, zonedInstant } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, completeFromHome, daytimeZone, row, shown, storedCommitments } from '../support/commitments';
import { post, storedOn } from '../support/feed';
import { addGroup, addRule } from '../support/groups';
import { changeRule, choose, placesOn, pressInDialog, zonesBeforeEvening } from '../support/groupScreens';
import type { Live } from '../support/live';
import { forgetTimeOfSignIn } from '../support/past';

const READ = 'Read ten pages';

const addPerson = (server: Pick<Live, 'addMember'>, displayName: string, timezone = daytimeZone()) =>
  server.addMember({ displayName, timezone });

const todayOf = ({ timezone }: { timezone: string }) => localDate(Date.now(), timezone);

const dayOf = (page: Page, name: string) => page.getByRole('group', { name });

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

test('acceptance 7: inviting another peer to a group of five is refused with "Group is full."', async ({
  live,
  openApp,
}) => {
  const [ann, flo, ...mates] = await Promise.all([
    addPerson(live, 'Ann'),
    addPerson(live, 'Flo'),
    ...['Bo', 'Cy', 'Dee', 'Eli'].map((name) => addPerson(live, name)),
  ]);
  const groupId = await addGroup(live, ann, mates);
  await live.makePeers(ann, flo);
  const seats = async () => (await live.get(paths.groups.doc(groupId)))?.seatIds;
  const page = await openApp({ as: ann, path: '/groups' });

  await row(page, 'Book club').click();
  await button(page, 'Group settings').click();
  await button(page, 'Invite peers').click();
  await button(page, 'Invite Flo').click();
  await expect(shown(page, 'Group is full.')).toBeVisible();
  expect(await seats()).not.toContain(flo.id);

  await test.step('removing a member frees a seat, and so does withdrawing an invitation', async () => {
    await pressInDialog(page, 'Close');
    await button(page, 'Remove Eli').click();
    await pressInDialog(page, 'Remove');
    await expect(shown(page, '4 of 5 seats')).toBeVisible();
    await button(page, 'Invite peers').click();
    await button(page, 'Invite Flo').click();
    await expect(shown(page, 'Has a seat')).toBeVisible();
    await pressInDialog(page, 'Close');
    await button(page, 'Withdraw the invitation to Flo').click();
    await pressInDialog(page, 'Withdraw');
    await expect(shown(page, '4 of 5 seats')).toBeVisible();
    expect(await seats()).toHaveLength(4);
  });
});

test('three accounts in three zones go from creating a group to its leaderboard', async ({
  live,
  openApp,
}) => {
  const zones = zonesBeforeEvening();
  const people = await Promise.all([
    addPerson(live, 'Ann', zones[0]),
    addPerson(live, 'Bo', zones[7]),
    addPerson(live, 'Cy', zones.at(-1)),
  ]);
  const [ann, bo, cy] = people;
  await live.makePeers(ann, bo, cy);
  const anns = await openApp({ as: ann, path: '/groups' });

  await button(anns, 'Create a group').click();
  await button(anns, 'Invite peers').click();
  for (const name of ['Invite Bo', 'Invite Cy', 'Close']) await pressInDialog(anns, name);
  for (const [title, minutes] of [
    ['Stretch', 'None'],
    ['Write', '25 min'],
  ] as const) {
    await row(anns, 'Add a commitment').click();
    await anns.getByLabel('Title').fill(title);
    await expect(anns.getByRole('radio', { name: 'Private' })).toBeHidden();
    await choose(anns, minutes);
    await button(anns, 'Save').click();
  }
  await expect(row(anns, 'Write')).toContainText('Every day by 9:00 PM · 25 min focus');
  await button(anns, 'Create').click();
  await expect(shown(anns, 'Enter a name.')).toBeVisible();
  await anns.getByLabel('Group name').fill('  Early birds 🐦 ');
  await button(anns, 'Create').click();
  await expect(shown(anns, '1 member · 2 invited')).toBeVisible();

  const [bos, cys] = await Promise.all([openApp({ as: bo }), openApp({ as: cy })]);
  for (const page of [bos, cys]) {
    await page.getByRole('tab', { name: /^Groups.*1/ }).click();
    await button(page, 'Accept Early birds 🐦').click();
    await expect(row(page, 'Early birds')).toContainText('2 left for you');
  }
  for (const member of people) {
    const occurrences = await storedCommitments(live, member);
    expect(occurrences.map(({ deadline }) => localTime(deadline, member.timezone))).toEqual([
      '21:00',
      '21:00',
    ]);
  }

  await openTab(bos, 'Home');
  await expect(row(bos, 'Stretch')).toContainText('Early birds');
  await completeFromHome(bos, 'Stretch', 'Before breakfast');
  await expect(dayOf(anns, 'Bo')).toContainText('1 of 2');
  await expect(dayOf(anns, 'Cy')).toContainText('0 of 2');
  await button(anns, 'Complete Stretch').click();
  await expect(row(cys, 'Early birds')).toContainText('2 of 6 done today');

  await choose(anns, 'Leaderboard');
  const unwritten = (await storedCommitments(live, bo)).find(({ title }) => title === 'Write')!;
  await live.update(paths.commitments.doc(unwritten.id), { deadline: Date.now() });
  const places = [
    'Place 1: Ann (you), 100%, 1 of 1 kept, 1 in a row',
    'Place 2: Bo, 50%, 1 of 2 kept, 1 in a row',
    'Cy: No outcomes yet',
  ];
  await expect.poll(() => placesOn(anns)).toEqual(places);
  await expect(row(anns, 'Cy')).toContainText('—');

  await live.runJob();
  await choose(anns, 'Feed');
  await expect(post(anns, 'Write')).toContainText('Failed');
  await expect(post(anns, 'Stretch')).toHaveCount(2);
  await choose(anns, 'Leaderboard');
  await expect.poll(() => placesOn(anns)).toEqual(places);
  await openTab(cys, 'Feed');
  await expect(post(cys, 'Stretch').filter({ hasText: 'Before breakfast' })).toHaveCount(1);
});

test('the creator renames a group and changes its rules, then leaves it to a member, who ends it', async ({
  live,
  openApp,
}) => {
  const [ann, bo] = await Promise.all([addPerson(live, 'Ann'), addPerson(live, 'Bo')]);
  const groupId = await addGroup(live, ann, [bo]);
  const [anns, bos] = await Promise.all([
    openApp({ as: ann, path: `/groups/${groupId}` }),
    openApp({ as: bo, path: `/groups/${groupId}/edit` }),
  ]);

  await button(anns, 'Add a commitment').click();
  await anns.getByLabel('Title').fill(READ);
  await anns.context().setOffline(true);
  await button(anns, 'Save').click();
  await expect(anns.getByRole('alert')).toContainText(/offline/i);
  await anns.context().setOffline(false);
  await button(anns, 'Save').click();
  await expect(button(anns, `Complete ${READ}`)).toBeVisible();
  await expect(shown(bos, 'Every day by 9:00 PM')).toBeVisible();
  await expect(button(bos, /^(Options|Rename|Invite|Remove|Add a)/)).toHaveCount(0);

  await button(anns, 'Group settings').click();
  await row(anns, 'Rename').click();
  await anns.getByLabel('Group name').fill('x'.repeat(41));
  await pressInDialog(anns, 'Save');
  await expect(shown(anns, 'Keep the name to 40 characters.')).toBeVisible();
  await anns.getByLabel('Group name').fill('Night readers');
  await pressInDialog(anns, 'Save');
  await expect(shown(bos, 'Night readers')).toBeVisible();

  await changeRule(anns, READ, 'Edit');
  await anns.getByLabel('Due time').fill('22:30');
  await button(anns, 'Save').click();
  await expect(row(anns, READ)).toContainText('Every day by 10:30 PMChanged from tomorrow');
  await changeRule(anns, READ, 'Pause');
  await expect(shown(bos, 'Paused from tomorrow')).toBeVisible();

  await button(anns, 'Leave group').click();
  await expect(anns.getByRole('dialog')).toContainText('Bo takes over as its creator.');
  await pressInDialog(anns, 'Leave');
  await expect(shown(anns, 'Keep it up together')).toBeVisible();
  expect(await storedCommitments(live, ann)).toEqual([]);

  await button(bos, 'Invite peers').click();
  for (const name of ['Invite Ann', 'Close']) await pressInDialog(bos, name);
  await button(anns, 'Decline Night readers').click();
  await expect(shown(anns, 'Keep it up together')).toBeVisible();

  await changeRule(bos, READ, 'End for good');
  await pressInDialog(bos, 'End');
  await expect(row(bos, READ)).toBeHidden();
  await button(bos, 'Leave group').click();
  await pressInDialog(bos, 'Leave and delete');
  await expect(shown(bos, 'Keep it up together')).toBeVisible();
  expect(await live.get(paths.groups.doc(groupId))).toBeUndefined();
});

test("a removed member's open screen and device storage lose the group at once", async ({
  live,
  openApp,
}) => {
  const [ann, bo] = await Promise.all([addPerson(live, 'Ann'), addPerson(live, 'Bo')]);
  const groupId = await addGroup(live, ann, [bo]);
  const rule = await addRule(live, ann, groupId);
  await live.complete(rule.on(todayOf(ann)), { caption: 'For our eyes only' });
  const traces = ['Book club', READ, 'For our eyes only', rule.id, groupId];
  const page = await openApp({ as: bo, path: '/feed' });
  const tracesStored = () =>
    storedOn(page).then((stored) => traces.filter((trace) => stored.includes(trace)));

  await expect(post(page, READ)).toBeVisible();
  await openTab(page, 'Groups');
  await row(page, 'Book club').click();
  await choose(page, 'Leaderboard');
  await expect(row(page, 'Place 1: Ann')).toBeVisible();
  await expect.poll(tracesStored).toEqual(traces);

  await live.command(ann, 'removeFromGroup', { groupId, personId: bo.id });
  await expect(shown(page, 'This group is no longer available')).toBeVisible();
  await expect.poll(tracesStored).toEqual([]);
  await expect(page.getByText(new RegExp(traces.join('|')))).toHaveCount(0);
  await button(page, 'Your groups').click();
  await expect(shown(page, 'Keep it up together')).toBeVisible();

  await test.step('invited back, they see it again', async () => {
    await live.command(ann, 'inviteToGroup', { groupId, personId: bo.id });
    await button(page, 'Accept Book club').click();
    await expect(row(page, 'Book club')).toContainText('1 of 2 done today');
    await row(page, 'Book club').click();
    await choose(page, 'Feed');
    await expect(post(page, READ)).toBeVisible();
  });
});

test("a phone offline since yesterday shows today's occurrence and completes it, and the server has one", async ({
  live,
  sandbox,
  openApp,
}) => {
  async function goOfflineYesterday(): Promise<{ page: Page; bo: Member; id: string }> {
    const yesterday = clockedServer({ db: live.db, auth: live.auth, services: sandbox.services });
    yesterday.advance(-DAY);
    const [ann, bo] = await Promise.all([addPerson(yesterday, 'Ann'), addPerson(yesterday, 'Bo')]);
    const groupId = await addGroup(yesterday, ann, [bo]);
    const rule = await addRule(yesterday, ann, groupId);
    await yesterday.complete(rule.on(localDate(yesterday.now(), bo.timezone), bo));
    const page = await openApp({
      as: bo,
      path: `/groups/${groupId}`,
      async prepare(device) {
        await device.clock.setSystemTime(yesterday.now() + MINUTE);
        await forgetTimeOfSignIn(device);
        // Any reply would tell the phone the real time.
        await device.route('**/api', (route) => route.abort());
      },
    });
    await expect(row(page, READ).first()).toContainText('Done');
    await expect(dayOf(page, 'Ann')).toBeVisible();
    await choose(page, 'Leaderboard');
    await expect(row(page, 'Place 1: Bo')).toBeVisible();
    await page.context().setOffline(true);
    const { id } = rule.on(todayOf(bo), bo);
    // The minute job of another test may have made it while the phone could still hear.
    return (await live.get(paths.commitments.doc(id))) ? goOfflineYesterday() : { page, bo, id };
  }
  const { page, bo, id } = await goOfflineYesterday();

  await live.runJob();
  await page.clock.setSystemTime(Date.now());
  await choose(page, 'Today');
  await expect(dayOf(page, 'Ann')).toContainText('Their day shows when you reconnect');
  await completeFromHome(page, READ, 'On the night train');
  await choose(page, 'Leaderboard');
  await expect
    .poll(() => placesOn(page))
    .toEqual(['Place 1: Bo (you), 100%, 2 of 2 kept, 2 in a row', 'Ann: No outcomes yet']);

  await button(page, 'Group settings').click();
  await button(page, 'Leave group').click();
  await expect(shown(page, /^A completion in this group has yet to sync/)).toBeVisible();
  await page.goBack();

  await page.unrouteAll();
  await page.context().setOffline(false);
  const deadline = zonedInstant(todayOf(bo), '18:00', bo.timezone);
  await expect
    .poll(() => storedCommitments(live, bo), { timeout: MINUTE })
    .toMatchObject([
      { state: 'done' },
      { id, deadline, state: 'done', completion: { caption: 'On the night train' } },
    ]);
  await expect
    .poll(() => placesOn(page))
    .toEqual([
      'Place 1: Bo (you), 100%, 2 of 2 kept, 2 in a row',
      'Place 2: Ann, 0%, 0 of 1 kept, 0 in a row',
    ]);
});
