import type { Page } from '@playwright/test';

import { datesThrough } from '@/domain/accounts/insights';
import { paths } from '@/domain/store/paths';
import { addDays, dayEnd, dayStart, HOUR, MINUTE } from '@/domain/time';
import { firstDateOf, monthOf, shiftMonth } from '@/domain/time/calendar';

import { addresses } from '../support/addresses';
import { expect, test } from '../support/browser';
import { button, completeFromHome, daytimeZone, row, shown } from '../support/commitments';
import { storedOn } from '../support/feed';
import { giveStreak, todayOf } from '../support/history';
import { remove } from '../support/intents';

const flame = (page: Page) => button(page, /^Streak: /);
const figure = (page: Page, name: string | RegExp) => page.getByRole('img', { name });
const celebration = (page: Page) => page.getByRole('dialog', { name: '7-day streak' });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const installClock = (page: Page) => page.clock.install();

const expectFlame = (page: Page, words: string) =>
  expect(flame(page)).toHaveAccessibleName(`Streak: ${words}`);

async function completeAndCelebrate(page: Page, title: string) {
  await button(page, `Complete ${title}`).click();
  await expect(celebration(page)).toContainText('A whole week');
  await button(page, 'Keep going').click();
}

async function expectNoCelebration(page: Page) {
  await expectFlame(page, '7 days, today counted');
  // The flame's animation arrives together with the celebration's.
  await expect(flame(page).locator('[style*=rotate]')).toBeAttached();
  await page.clock.fastForward(MINUTE);
  await flame(page).click();
  await expect(figure(page, 'Current streak: 7 days')).toBeVisible();
  await expect(celebration(page)).toBeHidden();
}

test('acceptance 4: a seventh day shows a streak of 7, and the celebration plays once', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  await giveStreak(live, ann, datesThrough(addDays(todayOf(ann), -1), 6));
  await live.addCommitment(ann, { title: 'Run' });
  await live.addCommitment(ann, { title: 'Read' });
  const page = await openApp({ as: ann, prepare: installClock });
  await expectFlame(page, '6 days, today not counted yet');

  await completeAndCelebrate(page, 'Run');
  await completeFromHome(page, 'Read');
  await expectNoCelebration(page);
  await expect(shown(page, 'Best: 7 days')).toBeVisible();
  await expect(shown(page, '23 days to go')).toBeVisible();
  await expect(figure(page, /today, counted$/)).toBeVisible();

  await page.goto('/');
  await expectNoCelebration(page);
  await expect
    .poll(() => live.get(paths.settings.doc(ann.id)))
    .toMatchObject({ celebrated: { milestone: 7 } });
  await expectNoCelebration(await openApp({ as: ann, prepare: installClock }));
});

test('acceptance 5: after a skipped day the streak shows 0, and the best stays at 12', async ({
  live,
  openApp,
}) => {
  const [ann, ben] = await Promise.all([live.addMember({ timezone: daytimeZone() }), live.addMember()]);
  await live.makePeers(ann, ben);
  await giveStreak(live, ann, datesThrough(addDays(todayOf(ann), -2), 12));

  // The skipped day is yesterday. The app takes its time from the server's replies, so they are set back to it.
  let setBack = Date.now() - (dayStart(todayOf(ann), ann.timezone) - 10 * MINUTE);
  const page = await openApp({
    as: ann,
    async prepare(page) {
      await installClock(page);
      await page.route('**/api', async (route) => {
        const response = await route.fetch();
        const json = await response.json();
        json.result.serverTime -= setBack;
        await route.fulfill({ response, json });
      });
    },
  });
  await expectFlame(page, '12 days, today not counted yet');
  await expect(shown(page, 'Your 12-day streak is at stake')).toBeVisible();

  setBack -= 11 * MINUTE;
  await page.clock.fastForward(11 * MINUTE);
  await expectFlame(page, '0 days, today not counted yet');
  await expect(shown(page, /at stake/)).toBeHidden();
  await flame(page).click();
  await expect(figure(page, 'Current streak: 0 days')).toBeVisible();
  await expect(shown(page, 'Best: 12 days')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await live.runJob();
  expect(await live.get(paths.streaks.doc(ann.id))).toMatchObject({ current: 0, best: 12 });
  const peer = await openApp({ as: ben, path: `/people/${ann.id}` });
  await expect(peer.getByRole('main')).toContainText(/\D0day streak\D*12best/);
});

test('midnight passes on an open, offline app: tomorrow’s item is today’s, and both streaks fall', async ({
  live,
  openApp,
}) => {
  const timezone = daytimeZone();
  const [ann, ben] = await Promise.all([
    live.addMember({ timezone }),
    live.addMember({ timezone, displayName: 'Ben' }),
  ]);
  await live.makePeers(ann, ben);
  await giveStreak(live, ann, datesThrough(addDays(todayOf(ann), -1), 4));
  await giveStreak(live, ben, datesThrough(addDays(todayOf(ben), -1), 9));
  const midnight = dayEnd(todayOf(ann), ann.timezone);
  await live.addCommitment(ann, { title: 'Call Mum', deadline: midnight + 18 * HOUR });

  const page = await openApp({ as: ann, prepare: installClock });
  await expect(row(page, 'Call Mum')).toContainText('Tomorrow');
  await expect(shown(page, /at stake/)).toBeHidden();
  async function expectStreaks(own: number, bens: number) {
    await flame(page).click();
    await expect(figure(page, `Current streak: ${own} days`)).toBeVisible();
    await expect(shown(page, 'Best: 4 days')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Peers');
    await row(page, 'Ben').click();
    await expect(page.getByRole('main')).toContainText(new RegExp(`\\D${bens}day streak\\D*9best`));
    await button(page, 'Back').click();
    await openTab(page, 'Home');
  }
  await expectStreaks(4, 9);

  await page.context().setOffline(true);
  await page.clock.setSystemTime(midnight - MINUTE);
  await expect(shown(page, 'Your 4-day streak is at stake')).toBeVisible();
  await page.clock.fastForward(2 * MINUTE);
  await expectFlame(page, '0 days, today not counted yet');
  await expect(row(page, 'Call Mum')).not.toContainText('Tomorrow');
  await expect(shown(page, 'Upcoming')).toBeHidden();
  await expectStreaks(0, 0);
});

test('a completion that is reverted does not use up its celebration', async ({ live, openApp }) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  await giveStreak(live, ann, datesThrough(addDays(todayOf(ann), -1), 6));
  const run = await live.addCommitment(ann, { title: 'Run' });
  await live.addCommitment(ann, { title: 'Read' });
  const page = await openApp({ as: ann, reducedMotion: 'reduce' });
  await expect(row(page, 'Run')).toBeVisible();

  await page.route('**/api', (route) => route.abort());
  await completeAndCelebrate(page, 'Run');
  await live.act(ann, remove(run));
  await page.unrouteAll();
  await expectFlame(page, '6 days, today not counted yet');

  await completeAndCelebrate(page, 'Read');
  await expectFlame(page, '7 days, today counted');
});

test('a cold start with the backend out of reach shows Home, Feed, Peers and Streak', async ({
  live,
  openApp,
}) => {
  const [ann, ben] = await Promise.all([
    live.addMember({ timezone: daytimeZone() }),
    live.addMember({ displayName: 'Ben' }),
  ]);
  await live.makePeers(ann, ben);
  await giveStreak(live, ann, datesThrough(todayOf(ann), 3));
  await live.addCommitment(ann, { title: 'Mend the fence' });
  await live.complete(await live.addCommitment(ben, { title: 'Climb the hill' }));

  const page = await openApp({ as: ann });
  async function expectTabs() {
    await expect(row(page, 'Mend the fence')).toBeVisible();
    await openTab(page, 'Feed');
    await expect(shown(page, 'Climb the hill')).toBeVisible();
    await openTab(page, 'Peers');
    await expect(row(page, 'Ben')).toBeVisible();
    await openTab(page, 'Home');
  }
  await expectTabs();
  for (const words of ['Mend the fence', 'Climb the hill', ben.handle]) {
    await expect.poll(() => storedOn(page)).toContain(words);
  }

  await page.route(
    ({ origin }) => origin !== addresses.webUrl,
    (route) => route.abort(),
  );
  await page.reload();
  await expectTabs();
  await flame(page).click();
  await expect(figure(page, 'Current streak: 3 days')).toBeVisible();
  await expect(figure(page, /today, counted$/)).toBeVisible();
});

test('the calendar goes back to the account’s first month, beyond the runs that the account keeps', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const first = firstDateOf(shiftMonth(monthOf(todayOf(ann)), -1));
  await giveStreak(
    live,
    ann,
    [0, 2, 4, 6, 8, 10, 11].map((offset) => addDays(first, offset)),
  );
  const page = await openApp({ as: ann, path: '/streak' });
  await expect(figure(page, /today, not counted yet$/)).toBeVisible();
  await expect(button(page, 'Next month')).toBeDisabled();

  await button(page, 'Previous month').click();
  await expect(figure(page, /\d, counted$/)).toHaveText(['1', '3', '5', '7', '9', '11', '12']);
  await expect(shown(page, '7 active days')).toBeVisible();
  await expect(button(page, 'Previous month')).toBeDisabled();
});
