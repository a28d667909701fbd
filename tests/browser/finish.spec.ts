import { randomBytes } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { TEXT_LIMITS } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import { addDays, HOUR, MINUTE } from '@/domain/time';

import { allRoutes, audit, followAddress, tabTo } from '../support/audit';
import { type AppOptions, expect, test } from '../support/browser';
import { button, daytimeZone, row } from '../support/commitments';
import { codeInput, heading, visitor } from '../support/entry';
import { addPeerPair, missBy, post, storeAll } from '../support/feed';
import { addChallenge, addGroup, addRule } from '../support/groups';
import { choose, pressInDialog } from '../support/groupScreens';
import { completeWithPhoto, giveLedger, giveStreak, scrollUntil, todayOf } from '../support/history';

/** The longest text that fits a limit, with nowhere to break. */
const longest = (start: string, limit: number) => start.padEnd(limit, 'w');

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test('every route and the main sheets are accessible and fit a small phone, with a clean console', async ({
  live,
  openApp,
}) => {
  test.slow();
  const addMember = (name: string) =>
    live.addMember({
      displayName: longest(name, TEXT_LIMITS.displayName),
      handle: longest(randomBytes(4).toString('hex'), 20),
      timezone: daytimeZone(),
    });
  const title = (start: string) => longest(start, TEXT_LIMITS.title);
  const groupName = longest('Club', TEXT_LIMITS.groupName);
  const [ann, bo, cy] = await Promise.all([addMember('Ann'), addMember('Bo'), addMember('Cy')]);
  const groupId = await addGroup(live, ann, [bo], groupName);
  const lastSixDays = [-6, -5, -4, -3, -2, -1].map((days) => addDays(todayOf(ann), days));
  await giveStreak(live, ann, lastSixDays);
  await giveLedger(live, ann, { [lastSixDays[0]!]: { done: 2, failed: 1, focusMinutes: 50 } });
  const rule = await addRule(live, ann, groupId, { title: title('Read'), dueTime: '23:00' });
  const routine = await addRule(live, ann, null, {
    title: title('Sit'),
    cadence: 'weekly',
    weekdays: [6, 7],
  });
  const own = await live.addCommitment(ann, { title: title('Run') });
  await live.addCommitment(bo, { title: title('Swim') });
  const { commitment: done } = await completeWithPhoto(live, bo, title('Bake'));
  await live.react(ann, done, '🔥');
  await live.comment(bo, own, longest('Go', TEXT_LIMITS.comment));
  await live.command(cy, 'requestPeer', { personId: ann.id });

  await addChallenge(
    live,
    ann,
    groupId,
    [todayOf(ann), addDays(todayOf(ann), 99)],
    longest('Tea', TEXT_LIMITS.stake),
  );
  const cysGroup = await addGroup(live, cy, [], groupName);
  await addRule(live, cy, cysGroup, { title: title('Row') });
  const { token } = await live.command(cy, 'makeGroupLink', { groupId: cysGroup });

  const logged: string[] = [];
  const visited = new Set<string>();
  let page: Page;

  async function openSmallPhone(options?: AppOptions) {
    page = await openApp({
      ...options,
      viewport: { width: 320, height: 1000 },
      reducedMotion: 'reduce',
      prepare: async (opened) =>
        opened.on('console', (message) => {
          if (['warning', 'error'].includes(message.type()))
            logged.push(`${opened.url()}: ${message.text()}`);
        }),
    });
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  }

  async function visit(route: string, name: string, ...params: string[]) {
    await page.keyboard.press('Escape');
    await followAddress(
      page,
      route.replace(/\[\w+\]/g, () => params.shift()!),
    );
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
    await audit(page, route);
    visited.add(route);
  }

  async function switchTo(name: string) {
    await choose(page, name);
    await audit(page, name);
  }

  async function openDialog(opener: string | RegExp) {
    await button(page, opener).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await audit(page, String(opener));
  }

  await openSmallPhone();
  await visit('/sign-in', 'Sign in');
  await visit('/join/[token]', groupName, token);
  await visit('/privacy', 'Privacy policy');
  await visit('/terms', 'Terms of use');
  await visit('/support', 'Support');
  await visit('/child-safety', 'Child safety');
  await visit('/delete-account', 'Delete your account');
  await visit('/+not-found', 'Page not found');
  await visit('/sign-in-return', 'Sign in');

  await openSmallPhone({ as: await live.addNewcomer() });
  await visit('/onboarding', 'Set up your profile');
  await openDialog(/^Timezone/);

  await openSmallPhone({ as: ann });
  await visit('/', 'Today');
  await visit('/feed', 'Feed');
  await openDialog('Options for this post');
  await openDialog('Report this post');
  await visit('/peers', 'Peers');
  await visit('/people/[id]', bo.displayName, bo.id);
  await visit('/invite/[handle]', 'Invitation', cy.handle);
  await visit('/qr', 'Invite a friend');
  await visit('/groups', 'Groups');
  await visit('/groups/new', 'New group');
  await openDialog('Invite peers');
  await visit('/groups/new/rule', 'Group commitment');
  await visit('/groups/[id]', groupName, groupId);
  await switchTo('Leaderboard');
  await visit('/groups/[id]/challenge', 'Challenge', groupId);
  await visit('/groups/[id]/challenge/new', 'New challenge', groupId);
  await visit('/join/[token]', 'Invitation', token);
  await visit('/groups/[id]/edit', 'Group settings', groupId);
  await openDialog('Leave group');
  await visit('/groups/[id]/rules/new', 'Group commitment', groupId);
  await visit('/groups/[id]/rules/[ruleId]', 'Track record', groupId, rule.id);
  await visit('/groups/[id]/rules/[ruleId]/edit', 'Group commitment', groupId, rule.id);
  await visit('/away', 'Time away');
  await visit('/routines', 'Routines');
  await visit('/routines/new', 'New routine');
  await visit('/routines/[id]', 'Routine', routine.id);
  await visit('/routines/[id]/edit', 'Edit routine', routine.id);
  await visit('/activity', 'Activity');
  await visit('/pending', 'Pending actions');
  await visit('/streak', 'Streak');
  await visit('/insights', 'Insights');
  await visit('/profile', 'Profile');
  await openDialog('Edit name');
  await visit('/settings', 'Settings');
  await openDialog(/^Morning reminder/);
  await visit('/settings/blocked', 'Blocked people');
  await visit('/settings/delete', 'Delete my account');
  await visit('/focus', 'Focus');
  await openDialog('Commitment: None');
  await visit('/commitments/new', 'New commitment');
  await visit('/commitments/[id]', 'Commitment', done.id);
  await openDialog(/reacted$/);
  await visit('/commitments/[id]/edit', 'Edit commitment', own.id);
  await visit('/commitments/[id]', 'Commitment', own.id);
  await visit('/commitments/[id]/complete', 'Mark it done', own.id);
  await openDialog('Complete');

  expect.soft([...visited].sort()).toEqual(allRoutes());
  expect(logged).toEqual([]);
});

test('a newcomer signs up, commits, completes and reacts by keyboard alone', async ({ live, openApp }) => {
  const ann = visitor('Ann Lee');
  const page = await openApp({ timezoneId: daytimeZone() });

  async function press(control: Locator, key = 'Enter') {
    await tabTo(control);
    await expect(control).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press(key);
  }

  async function type(field: Locator, text: string) {
    await tabTo(field);
    await page.keyboard.type(text);
  }

  await type(page.getByLabel('E-mail address'), `${ann.email}\n`);
  await expect(codeInput(page)).toBeFocused();
  await page.keyboard.type(await live.lastCodeFor(ann.email));
  await type(page.getByLabel('Display name'), ann.displayName);
  await type(page.getByLabel('Handle'), ann.handle);
  await press(button(page, 'Get started'));

  await press(button(page, 'New commitment'));
  await type(page.getByLabel('Title'), 'Stretch');
  await press(page.getByRole('radio', { name: 'Tomorrow' }), 'Space');
  await press(button(page, 'Save'));
  await expect(row(page, 'Stretch')).toContainText('Tomorrow');
  await press(button(page, 'Complete Stretch'));
  await expect(row(page, 'Stretch')).toContainText('Done');

  await press(button(page, 'Profile'));
  await press(button(page, 'Edit name'));
  await expect(heading(page, 'Your name')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Edit name')).toBeFocused();
  await press(button(page, 'Back'));

  await press(tab(page, 'Feed'));
  const reaction = post(page, 'Stretch').getByRole('checkbox').first();
  await press(reaction, 'Space');
  await expect(reaction).toBeChecked();
});

test('a covered list asks for no more pages, and its recycled rows keep their reading order', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const miss = (age: number) =>
    missBy(bo, { title: `Miss ${age}`, deadline: Date.now() - MINUTE - age * HOUR });
  await storeAll(
    live,
    paths.commitments,
    Array.from({ length: 80 }, (_, index) => miss(index + 1)),
  );
  const page = await openApp({ as: ann, path: '/feed', viewport: { width: 1200, height: 800 } });
  let laterPages = 0;
  page.on('request', (request) => {
    if (request.postData()?.includes('startAt')) laterPages++;
  });

  await post(page, 'Miss 1').getByText('Miss 1').click();
  await expect(heading(page, 'Comments')).toBeVisible();
  await storeAll(live, paths.commitments, [miss(0)]);
  await expect(page.getByText('Miss 0')).toBeAttached();
  await button(page, 'Back').click();
  await expect(post(page, 'Miss 0')).toBeInViewport();
  expect(laterPages).toBe(0);

  async function expectReadingOrder() {
    const tops = await page
      .getByRole('article')
      .evaluateAll((posts) => posts.map((one) => one.getBoundingClientRect().top));
    expect(tops).toEqual(tops.toSorted((one, other) => one - other));
  }

  await expectReadingOrder();
  await scrollUntil(post(page, 'Miss 45'));
  expect(laterPages).toBeGreaterThan(0);
  await expectReadingOrder();

  await post(page, 'Miss 45').getByRole('checkbox').last().focus();
  for (const age of [50, 55]) {
    const next = post(page, `Miss ${age}`).locator(':focus');
    for (let presses = 0; presses < 50 && (await next.count()) === 0; presses++)
      await page.keyboard.press('Tab');
    await expect(next).toBeInViewport();
  }
});

test('the browser’s Back asks before it drops typed text', async ({ live, openApp }) => {
  const page = await openApp({ as: await live.addMember() });
  // page.goBack() waits for a navigation, which the app holds back.
  const browser = await page.context().newCDPSession(page);
  async function pressBack() {
    const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
  }

  await button(page, 'New commitment').click();
  await page.getByLabel('Title').fill('Half a thought');
  await pressBack();
  await pressInDialog(page, 'Keep editing');
  await expect(page.getByLabel('Title')).toHaveValue('Half a thought');
  await expect(page).toHaveURL('/commitments/new');

  await pressBack();
  await pressInDialog(page, 'Discard');
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a double tap in the feed opens one screen', async ({ live, openApp }) => {
  const { ann, bo } = await addPeerPair(live);
  await live.addCommitment(bo, { title: 'Swim' });
  await storeAll(live, paths.commitments, [missBy(bo, { title: 'Bake', deadline: Date.now() - HOUR })]);
  const page = await openApp({ as: ann, path: '/feed' });

  for (const opener of [
    row(page, 'Swim'),
    post(page, 'Bake').getByRole('link', { name: bo.displayName, exact: true }),
  ]) {
    // As on a phone, both taps land before the next screen covers this one.
    await opener.evaluate((element: HTMLElement) => [element.click(), element.click()]);
    await button(page, 'Back').click();
    await expect(heading(page, 'Feed')).toBeVisible();
  }
});
