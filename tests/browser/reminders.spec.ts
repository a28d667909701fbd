import type { Page } from '@playwright/test';

import { paths } from '@/domain/store/paths';
import { addDays, HOUR, localDate, zonedInstant } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, commitFromHome, completeFromHome, shown } from '../support/commitments';
import { storedOn } from '../support/feed';
import { addRule } from '../support/groups';

const scheduled = (page: Page) => page.evaluate(() => upheldDev.push.scheduled);

const titlesFor = async (page: Page, body: string) =>
  (await scheduled(page)).filter((one) => one.body.includes(body)).map(({ title }) => title);

const timesAsked = (page: Page) =>
  page.evaluate(() => upheldDev.push.calls.filter((call) => call === 'register').length);

const inTwoDays = (time: string) => zonedInstant(addDays(localDate(Date.now(), 'UTC'), 2), time, 'UTC');

test('reminders start with the first commitment, follow each change, open their item and end at sign-out', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const essay = await live.addCommitment(ann, {
    title: 'Essay',
    deadline: inTwoDays('18:00'),
    visibility: 'private',
  });
  const page = await openApp({ as: ann });
  await expect(button(page, 'Complete Essay')).toBeVisible();
  expect(await page.evaluate(() => upheldDev.push.calls)).toEqual([]);

  await commitFromHome(page, 'Call home');
  await expect
    .poll(() => titlesFor(page, 'Essay'))
    .toEqual(['1 commitment due today', 'Due at 6:00\u00a0PM']);
  const warning = (await scheduled(page)).find(({ at }) => at === inTwoDays('17:00'));
  await page.evaluate((path) => upheldDev.tapNotification(path), warning!.path);
  await expect(page).toHaveURL(`/commitments/${essay.id}`);
  await page.evaluate(() => upheldDev.tapNotification('/'));

  await completeFromHome(page, 'Essay');
  await expect.poll(() => titlesFor(page, 'Essay')).toEqual([]);
  await addRule(live, ann, null, { title: 'Stretch' });
  await expect.poll(async () => (await titlesFor(page, 'Stretch')).length).toBeGreaterThanOrEqual(13);

  await button(page, 'Profile').click();
  await button(page, /^Settings/).click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toContain(`${ann.id}/queue/`);
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Stay signed in')).toBeVisible();
  await button(page, 'Sign out').last().click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect(await page.evaluate(() => [upheldDev.push.calls.at(-1), upheldDev.push.scheduled])).toEqual([
    'clear',
    [],
  ]);
});

test('a tap that starts the app opens its item, and a wrong clock moves no reminder', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const { id } = await live.addCommitment(ann, { title: 'Essay', deadline: inTwoDays('18:00') });
  const page = await openApp({
    as: ann,
    push: { permission: 'granted' },
    prepare: (device) => device.clock.install({ time: Date.now() - HOUR / 2 }),
  });
  const warningTime = async () =>
    (await scheduled(page)).find(({ title }) => title.startsWith('Due at'))?.at ?? 0;
  await expect.poll(warningTime).toBeCloseTo(inTwoDays('16:30'), -5);

  await page.addInitScript((path) => {
    Object.defineProperty(globalThis, 'upheldDev', { set: (bridge) => bridge.tapNotification(path) });
  }, `/commitments/${id}`);
  await page.reload();
  await expect(page).toHaveURL(`/commitments/${id}`);
  await button(page, 'Back').click();
  await expect(button(page, 'New commitment')).toBeVisible();
});

test('a member who denies notifications is asked once, loses nothing, and is told how to allow them', async ({
  live,
  openApp,
}) => {
  const page = await openApp({ as: await live.addMember(), push: { answer: 'denied' } });
  await commitFromHome(page, 'Call home');
  await expect.poll(() => timesAsked(page)).toBe(1);
  await completeFromHome(page, 'Call home');
  await button(page, 'Profile').click();
  await button(page, /^Settings/).click();
  await expect(shown(page, 'Notifications are off')).toBeVisible();
  expect([await timesAsked(page), await scheduled(page)]).toEqual([1, []]);

  await page.evaluate(() => {
    upheldDev.push.permission = 'granted';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(shown(page, 'Notifications are off')).toBeHidden();
  await expect.poll(() => scheduled(page)).not.toEqual([]);
});

test('a completion made offline is warned of until it syncs, and sets tomorrow’s evening reminder', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  await live.addCommitment(ann, { title: 'Essay' });
  const page = await openApp({ as: ann, push: { permission: 'granted' } });
  const timeOf = async (words: string) =>
    (await scheduled(page)).find(({ title }) => title.includes(words))?.at ?? 0;
  const tomorrow = (time: string) => zonedInstant(addDays(localDate(Date.now(), 'UTC'), 1), time, 'UTC');
  await expect(button(page, 'Complete Essay')).toBeVisible();

  await page.route('**/api', (route) => route.abort());
  await completeFromHome(page, 'Essay');
  await expect.poll(() => timeOf('hasn’t synced')).toBeCloseTo(Date.now() + 22 * HOUR, -6);
  expect(await timeOf('1-day streak')).toBeCloseTo(tomorrow('20:00'), -5);
  await page.unroute('**/api');
  await expect.poll(() => timeOf('hasn’t synced'), { timeout: 45_000 }).toBe(0);

  await button(page, 'Profile').click();
  await button(page, /^Settings/).click();
  await button(page, /^Evening time/).click();
  await page.getByLabel('Reminder time').fill('21:15');
  await button(page, 'Save').click();
  await expect.poll(() => timeOf('1-day streak')).toBeCloseTo(tomorrow('21:15'), -5);
  for (const name of ['E-mail about friends', 'Evening reminder'])
    await page.getByRole('switch', { name }).click();
  await expect.poll(() => timeOf('1-day streak')).toBe(0);
  await expect(button(page, /^Evening time/)).toBeHidden();
  expect(await live.get(paths.accounts.doc(ann.id))).toMatchObject({
    eveningOn: false,
    eveningTime: '21:15',
    emailActivity: false,
  });
});
