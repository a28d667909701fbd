import { routineAt, rulePath } from '@/domain/actions/ruleChanges';
import { addDays, DAY, HOUR, localDate, MINUTE, weekdayOf } from '@/domain/time';

import { audit } from '../support/audit';
import { expect, test } from '../support/browser';
import { button, completeFromHome, daytimeZone, row, shown } from '../support/commitments';
import { expectSynced } from '../support/feed';
import { addGroup, addRule, weekStates } from '../support/groups';
import { changeRule, choose, pressInDialog } from '../support/groupScreens';
import { openInThePast } from '../support/past';

test('journey weekly-target: keep one of six, read its page, and go on offline into the next week', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const ben = await live.addMember();
  await live.makePeers(ann, ben);
  const daysLeft = 8 - weekdayOf(localDate(Date.now(), ann.timezone));
  const target = [1, 2, 3, 3, 4, 5, 6][daysLeft - 1];
  const page = await openApp({ as: ann, prepare: (device) => device.clock.install() });

  await button(page, 'New commitment').click();
  await page.getByLabel('Title').fill('Gym');
  await choose(page, 'Repeat');
  await choose(page, 'Times a week');
  await choose(page, '6');
  await expect(shown(page, new RegExp(`^First due: ${target} times? by `))).toBeVisible();
  await audit(page, 'the editor of a weekly target');
  await button(page, 'Save').click();
  await expect(row(page, 'Gym')).toContainText(`0 of ${target} this week`);
  await expect(shown(page, target === daysLeft ? '0 of 1 kept' : 'Nothing due today')).toBeVisible();
  await audit(page, 'a weekly target on Home');

  await button(page, 'Complete Gym').click();
  await expect(row(page, 'Gym')).toContainText(`1 of ${target} this week`);
  await button(page, /^Undo/).click();
  await expect(row(page, 'Gym')).toContainText(`0 of ${target} this week`);
  await completeFromHome(page, 'Gym');
  await expect(button(page, 'Complete Gym')).toBeHidden();
  await expect
    .poll(() => weekStates(live, ann), { timeout: MINUTE })
    .toContainEqual(expect.stringContaining('done 1 of'));

  const bens = await openApp({ as: ben, path: '/feed' });
  await expect(bens.getByRole('article', { name: 'Gym' })).toContainText(`1 of ${target}`);
  await audit(bens, 'a weekly target in the feed');

  await row(page, 'Gym').click();
  await button(page, 'Track record').click();
  await expect(shown(page, '100%')).toBeVisible();
  await expect(page.getByRole('img', { name: /, kept$/ })).toHaveCount(1);
  await audit(page, 'the page of a routine');
  await button(page, 'Edit').click();
  await choose(page, '2');
  await button(page, 'Save').click();
  await expect(shown(page, /^Changed from (Mon |tomorrow).*/)).toBeVisible();
  await expectSynced(page);

  await page.goBack();
  await page.goBack();
  await page.context().setOffline(true);
  await page.clock.fastForward(daysLeft * DAY);
  await expect(row(page, 'Gym')).toContainText('0 of 2 this week');
  await expect(shown(page, 'Nothing due today')).toBeVisible();
  await completeFromHome(page, 'Gym');
  await page.clock.fastForward(20 * HOUR);
  await expect(button(page, 'Complete Gym')).toBeVisible();
  await expect(row(page, 'Gym')).toContainText('1 of 2 this week');
  await audit(page, 'a weekly target with days to spare');
});

test('journey away: go away, be seen so by a peer and a group mate, and come back early', async ({
  live,
  openApp,
}) => {
  test.slow();
  const timezone = daytimeZone()!;
  const [ann, bo, cy] = await Promise.all(
    ['Ann', 'Bo', 'Cy'].map((displayName) => live.addMember({ displayName, timezone })),
  );
  const groupId = await addGroup(live, bo, [ann, cy]);
  const rule = await addRule(live, bo, groupId, { dueTime: '21:00' });
  await addRule(live, bo, groupId, { title: 'Swim', cadence: 'target', timesAWeek: 5 });
  const oneOff = await live.addCommitment(ann, { deadline: Date.now() + 3 * DAY });
  const inDays = (days: number) => addDays(localDate(Date.now(), timezone), days);

  const page = await openApp({ as: ann, path: '/profile' });
  await row(page, 'Time away').click();
  await expect(shown(page, 'Your streak isn’t frozen')).toBeVisible();
  await page.getByLabel('Last day away').fill(inDays(31));
  await choose(page, 'Only some');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pick at least one routine or group.')).toBeVisible();
  await expect(shown(page, 'Time away lasts 1 to 30 days.')).toBeVisible();
  await page.getByRole('switch', { name: 'Book club' }).click();
  await page.getByLabel('Last day away').fill(inDays(9));
  await audit(page, 'the choice of time away');
  await button(page, 'Save').click();
  await expect(row(page, 'Time away')).toContainText('Away from tomorrow until');

  const tomorrow = (as: typeof ann, path: string) => openInThePast(openApp, -DAY, { as, path });
  const cys = await tomorrow(cy, `/groups/${groupId}`);
  await expect(cys.getByRole('group', { name: 'Ann' })).toContainText('Away until');
  await expect(button(cys, /^Nudge \W*Ann/)).toBeHidden();
  await audit(cys, 'a group with a member away');
  const bos = await tomorrow(bo, '/peers');
  await expect(button(bos, /^\W*Ann/)).toContainText('Away until');
  await audit(bos, 'Peers with one away');
  await button(bos, /^\W*Ann/).click();
  await expect(row(bos, oneOff.title)).toBeVisible();
  await expect(button(bos, /^Nudge/)).toBeHidden();
  await audit(bos, 'the profile of a peer who is away');

  const anns = await tomorrow(ann, `/groups/${groupId}/edit`);
  await expect(row(anns, 'Read ten pages')).toContainText('Away until');
  await row(anns, 'Read ten pages').click();
  await expect(anns).toHaveURL(new RegExp(`${rule.id}$`));
  await expect(anns.getByRole('img', { name: /, away$/ }).first()).toBeVisible();
  await audit(anns, 'the page of a group’s commitment');
  await anns.goBack();
  await row(anns, 'Time away').click();
  await audit(anns, 'time away under way');

  await row(page, 'Time away').click();
  await button(page, 'Cancel time away').click();
  await expect(cys.getByRole('group', { name: 'Ann' })).not.toContainText('Away');
  await expect(button(bos, /^Nudge/).first()).toBeVisible();
});

test('a slip in a routine’s first hour is mended on Home at once, and ending it leaves nothing due', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  await addRule(live, ann, null, { title: 'Meditaet' });
  const page = await openApp({ as: ann });

  await row(page, 'Meditaet').click();
  await button(page, 'Track record').click();
  await button(page, 'Edit').click();
  await page.getByLabel('Title').fill('Meditate');
  await button(page, 'Save').click();
  await expect(button(page, 'Options for Meditate')).toBeVisible();
  await page.goto('/');
  await row(page, 'Meditate').click();

  await button(page, 'Track record').click();
  await changeRule(page, 'Meditate', 'End for good');
  await expect(page.getByRole('dialog')).toContainText('what is open today goes with it');
  await pressInDialog(page, 'End');
  await expect(shown(page, 'Nothing due today')).toBeVisible();
});

test('pausing a weekly target first says what is left of the week, whatever its cadence from Monday', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const gym = await addRule(live, ann, null, { title: 'Gym', cadence: 'target', timesAWeek: 6 });
  await gym.save({ cadence: 'daily' });
  const swim = await addRule(live, ann, null, { title: 'Swim' });
  await swim.save({ cadence: 'target', timesAWeek: 6 });
  const page = await openApp({ as: ann, path: '/routines' });

  await changeRule(page, 'Gym', 'Pause');
  await expect(page.getByRole('dialog', { name: /^Pause/ })).toContainText('is still due on Sunday');
  await audit(page, 'the question before a weekly target is paused');
  await pressInDialog(page, 'Cancel');
  await changeRule(page, 'Swim', 'Pause');
  await expect(row(page, 'Swim')).toContainText('Paused');
  await expect(row(page, 'Gym')).not.toContainText('Paused');

  await changeRule(page, 'Gym', 'Pause');
  await page
    .getByRole('dialog', { name: /^Pause/ })
    .getByRole('button', { name: 'Pause' })
    .dblclick();
  await expect(row(page, 'Gym')).toContainText('Paused');
  await expectSynced(page);
  const { versions } = (await live.get(rulePath(routineAt(gym.id, ann.id))))!;
  expect(versions.map(({ active }) => active)).toEqual([true, true, false]);
});
