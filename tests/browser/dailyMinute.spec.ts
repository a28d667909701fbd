import type { Page } from '@playwright/test';

import { datesThrough } from '@/domain/accounts/insights';
import { paths } from '@/domain/store/paths';
import { addDays, HOUR, localDate, SECOND, zonedInstant } from '@/domain/time';

import { audit } from '../support/audit';
import { expect, test } from '../support/browser';
import { button, daytimeZone, row, shown, storedCommitments, tickAndAddMore } from '../support/commitments';
import { post, storedOn } from '../support/feed';
import { giveStreak, todayOf } from '../support/history';
import { pickPhoto, setTabHidden } from '../support/proof';

const undo = (page: Page) => button(page, /^Undo completing/);
const checks = (page: Page) => button(page, /^Complete /);

test('journey quick-entry: five commitments take one tap and five Enters', async ({ live, openApp }) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const page = await openApp({ as: ann });
  const typed = [
    'Run 5k',
    'Fix figure 4 tomorrow 10am',
    'Call May',
    'Sun salutations',
    'Stretch for 10 minutes',
  ];
  await button(page, 'New commitment').click();
  await expect(page.getByLabel('Title', { exact: true })).toBeFocused();
  await page.keyboard.type(typed.map((title) => `${title}\n`).join(''));

  const added = page.getByRole('log', { name: 'Added' });
  await expect(added).toContainText(/^5 added.*Fix figure 4Tomorrow, 10:00\sAM.*Run 5k/);
  await expect(added).toBeInViewport({ ratio: 1 });
  const today = localDate(Date.now(), ann.timezone);
  const [tonight, atTen] = [
    zonedInstant(today, '23:59', ann.timezone),
    zonedInstant(addDays(today, 1), '10:00', ann.timezone),
  ];
  const five = typed
    .map((title) => ({ title, deadline: tonight }))
    .with(1, { title: 'Fix figure 4', deadline: atTen });
  await expect.poll(() => storedCommitments(live, ann)).toMatchObject(five);

  await page.keyboard.type('\nWatch Edge of Tomorrow');
  const chip = button(page, /^Tomorrow, 11:59\sPM. Keep the title/);
  await expect(chip).toBeVisible();
  await audit(page, 'quick entry');
  await chip.click();
  await expect(page.getByRole('radio', { name: 'Tonight' })).toBeChecked();
  await page.getByLabel('Title').press('Enter');
  await button(page, 'Done').click();
  await expect(checks(page)).toHaveCount(6);
  await expect(checks(page).first()).toHaveAccessibleName('Complete Run 5k');
  await expect(row(page, 'Watch Edge of Tomorrow')).toContainText('Today');

  await button(page, 'New commitment').click();
  await page.getByLabel('Title', { exact: true }).fill('Leave in 5 minutes');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Pick a deadline more than 10 minutes from now.');
  await page.getByLabel('Title', { exact: true }).fill('Leave tomorrow at noon');
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved to Home, under Upcoming. Due: Tomorrow, 12:00\sPM$/)).toBeVisible();
});

test('journey one-tap: a tick can be undone for five seconds, in which friends see nothing', async ({
  live,
  openApp,
}) => {
  const [ann, bo] = await Promise.all([live.addMember({ timezone: daytimeZone() }), live.addMember()]);
  await live.makePeers(ann, bo);
  await giveStreak(live, ann, datesThrough(addDays(todayOf(ann), -1), 6));
  const run = await live.addCommitment(ann, { title: 'Run' });
  const feed = await openApp({ as: bo, path: '/feed' });
  const page = await openApp({ as: ann, prepare: ({ clock }) => clock.install() });
  await expect(row(page, 'Run')).toBeVisible();

  await button(page, 'Complete Run').press('Enter');
  await expect(undo(page)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(shown(page, '0 of 1 kept')).toBeVisible();
  await expect(button(page, /^Streak: 6 days/)).toBeVisible();
  expect(await storedOn(page)).not.toContain('/queue/');

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2 * SECOND);
  await button(page, 'Complete Run').dblclick();
  await expect(row(page, 'Run')).toContainText('Done');
  expect(await storedOn(page)).toContain('/queue/');
  await page.clock.runFor(4.5 * SECOND);
  await expect(undo(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await live.get(paths.commitments.doc(run.id))).toMatchObject({ state: 'open' });

  await page.clock.runFor(SECOND);
  await expect(undo(page)).toBeHidden();
  await page.clock.resume();
  await expect(page.getByRole('dialog', { name: '7-day streak' })).toBeVisible();
  await expect(post(feed, 'Run')).toBeVisible();
});

test('journey one-tap: a photo or note keeps the tap’s time, and leaving the form or the app sends the tick', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const [bake, read, swim, sing] = await Promise.all(
    ['Bake', 'Read', 'Swim', 'Sing'].map((title) => live.addCommitment(ann, { title })),
  );
  const completionOf = async ({ id }: { id: string }) =>
    (await live.get(paths.commitments.doc(id)))!.completion;
  const page = await openApp({ as: ann });

  await tickAndAddMore(page, 'Bake');
  const tappedBy = Date.now();
  await pickPhoto(page);
  await expect(page.getByLabel('Context', { exact: true })).toBeHidden();
  await button(page, 'Add context').click();
  await page.keyboard.type('With Bo');
  await audit(page, 'adding to a tick');
  expect(await completionOf(bake)).toBeNull();
  await button(page, 'Save').click();
  await expect.poll(() => completionOf(bake)).toMatchObject({ context: 'With Bo', photo: { width: 40 } });
  expect((await completionOf(bake))!.completedAt).toBeLessThanOrEqual(tappedBy);

  await tickAndAddMore(page, 'Read');
  await button(page, 'Close').press('Enter');
  await expect(undo(page)).toBeVisible();
  await audit(page, 'the undo bar');
  await expect.poll(() => completionOf(read)).not.toBeNull();

  await tickAndAddMore(page, 'Swim');
  await page.getByLabel('Caption').fill('Cold');
  await setTabHidden(page, true);
  await expect.poll(() => completionOf(swim)).toMatchObject({ caption: '' });
  await setTabHidden(page, false);
  await expect(shown(page, /^It’s done, and was sent while you were away/)).toBeVisible();
  await expect(page.getByLabel('Caption')).toHaveValue('Cold');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await tickAndAddMore(page, 'Sing');
  await page.goto('/');
  await expect(row(page, 'Sing')).toContainText('Done');
  await expect.poll(() => completionOf(sing)).not.toBeNull();
});

test('Home holds eight commitments, each with its deadline once', async ({ live, openApp }) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  for (const hours of [1, 2, 3.5, 4, 5, 6, 7, 7.5]) {
    await live.addCommitment(ann, {
      title: `In ${hours}`,
      visibility: 'private',
      deadline: Date.now() + hours * HOUR,
    });
  }
  // A phone of 390 by 844, less its status bar and home bar.
  const page = await openApp({ as: ann, viewport: { width: 390, height: 844 - 47 - 34 } });
  await expect(checks(page).nth(7)).toBeInViewport({ ratio: 1 });
  await expect(row(page, 'In 1')).toHaveText(/^In 15\d min left\W*Private$/);
  await expect(row(page, 'In 4')).toHaveText(/^In 4Today, [\d:]+\s[AP]M\W*Private$/);
});

test('on day one a starter fills the editor, and a line then invites a friend until it is dismissed', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const page = await openApp({ as: ann });
  const invitation = button(page, /^Invite a friend/);
  await expect(button(page, 'Study for an hour')).toBeVisible();
  await expect(invitation).toBeHidden();
  await button(page, 'Study for an hour').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Study for an hour')).toContainText('Today, 11:59');

  await invitation.click();
  await expect(page).toHaveURL('/qr');
  await page.goBack();
  await button(page, 'Dismiss').click();
  await expect(invitation).toBeHidden();
  await expect.poll(() => live.get(paths.settings.doc(ann.id))).toMatchObject({ inviteDismissed: true });
});

test('an over-long caption’s error is scrolled clear of the footer', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const { id } = await live.addCommitment(ann);
  const page = await openApp({
    as: ann,
    path: `/commitments/${id}/complete`,
    viewport: { width: 320, height: 480 },
  });
  await page.getByLabel('Caption').fill('a'.repeat(281));
  await button(page, 'Complete').click();
  await expect(page.getByRole('alert')).toContainText('280');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
