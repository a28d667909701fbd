import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { addresses } from '../support/addresses';
import { expect, test } from '../support/browser';
import {
  button,
  commitFromHome,
  completeFromHome,
  daytimeZone,
  row,
  shown,
  storedCommitments,
  tickAndAddMore,
} from '../support/commitments';
import { sampleCommitment } from '../support/domainSamples';
import { expectSynced, storeAll, storedOn, writeComment } from '../support/feed';
import { pressInDialog } from '../support/groupScreens';
import { greyJpeg } from '../support/jpeg';
import { enterAirplaneMode, restartOffline } from '../support/proof';

/** Room for the queue's pauses between attempts. */
const AFTER_RETRIES = { timeout: MINUTE };

const banner = (page: Page) => button(page, /^(Offline|Syncing|Can’t sync) · /);

test('what is made, edited and completed offline waits in a list, and syncs on reconnecting', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const page = await openApp({ as: ann });
  await expect(page.getByText('No commitments yet')).toBeVisible();
  await expect(banner(page)).toBeHidden();
  await page.context().setOffline(true);
  await expect(banner(page)).toContainText('Offline · what you do will sync later');

  await commitFromHome(page, 'Swim');
  await expect(row(page, 'Swim')).toContainText('Not synced yet');
  await row(page, 'Swim').click();
  await button(page, 'Edit').click();
  await page.getByLabel('Title').fill('Swim 1 km');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await completeFromHome(page, 'Swim 1 km', 'Cold!');

  await button(page, 'Offline · 3 actions pending').click();
  await expect(shown(page, 'Create “Swim”')).toBeVisible();
  await expect(shown(page, 'Edit “Swim 1 km”')).toBeVisible();
  await expect(page.getByRole('article', { name: 'Complete “Swim 1 km”' })).toContainText(
    'Must sync by: Tomorrow, ',
  );
  expect(await storedCommitments(live, ann)).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, 'Everything is synced')).toBeVisible(AFTER_RETRIES);
  await expect(banner(page)).toBeHidden();
  expect(await storedCommitments(live, ann)).toMatchObject([
    { title: 'Swim 1 km', state: 'done', completion: { caption: 'Cold!' } },
  ]);
});

test('a create, a completion and a comment whose replies are lost each count once, with no complaint', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const page = await openApp({ as: ann });
  const toLose = ['"title"', '"complete"', '"body"'];
  await page.route('**/api', async (route) => {
    if (!toLose[0] || !route.request().postData()?.includes(toLose[0])) return route.continue();
    toLose.shift();
    await route.fetch();
    await route.abort();
  });
  const alerts: string[] = [];
  await page.exposeFunction('noteAlert', (text: string) => alerts.push(text));
  await page.evaluate(`new MutationObserver(() =>
    document.querySelectorAll('[role=alert]').forEach((alert) => noteAlert(alert.textContent)),
  ).observe(document.body, { childList: true, subtree: true })`);

  await commitFromHome(page, 'Stretch');
  await completeFromHome(page, 'Stretch');
  await row(page, 'Stretch').click();
  await writeComment(page, 'Touched my toes');
  await expect.poll(() => toLose, AFTER_RETRIES).toEqual([]);
  await expectSynced(page);

  const stored = await storedCommitments(live, ann);
  expect(stored).toMatchObject([{ title: 'Stretch', state: 'done' }]);
  expect(await live.all(paths.completions(stored[0]!.id))).toHaveLength(1);
  expect(await live.all(paths.comments(stored[0]!.id))).toHaveLength(1);
  const days = await live.db.collection(paths.streakDays.path).where('userId', '==', ann.id).get();
  expect(days.docs.map((day) => day.get('completions'))).toEqual([1]);
  expect([...new Set(alerts)]).toEqual([expect.stringContaining('Saved to Home')]);
});

test('a refused action is reverted, with a toast that says why', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const commitment = await live.addCommitment(ann, { title: 'Cook' });
  const page = await openApp({ as: ann });
  await expect(row(page, 'Cook')).toBeVisible();
  await page.context().setOffline(true);
  await completeFromHome(page, 'Cook', 'From the phone');
  await row(page, 'Cook').click();
  await expect(shown(page, 'From the phone')).toBeVisible();

  await live.complete(commitment, { caption: 'From the tablet' });
  await page.context().setOffline(false);
  await expect(shown(page, 'That commitment was already completed on another device.')).toBeVisible();
  await expect(shown(page, 'From the tablet')).toBeVisible();
  await expect(shown(page, 'From the phone')).toBeHidden();
});

test('a device whose clock is three hours fast gets the same outcomes as any other', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  await live.addCommitment(ann, { title: 'Practise scales' });
  const page = await openApp({ as: ann, prepare: ({ clock }) => clock.setSystemTime(Date.now() + 3 * HOUR) });
  await expect(row(page, 'Practise scales')).toContainText(/5\d min left/);

  await completeFromHome(page, 'Practise scales');
  await commitFromHome(page, 'Learn the song');
  await expect.poll(() => storedCommitments(live, ann)).toMatchObject([{ state: 'done' }, { state: 'open' }]);
  expect((await storedCommitments(live, ann))[1]?.createdAt).toBeLessThanOrEqual(Date.now());
});

test('signing in corrects the clock, before any function has answered', async ({ live, openApp }) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  await live.addCommitment(ann, { title: 'Practise scales' });
  const page = await openApp({
    as: ann,
    async prepare(device) {
      await device.clock.install({ time: Date.now() - 30 * HOUR });
      await device.route('**/api', (route) => route.abort());
    },
  });
  await expect(row(page, 'Practise scales')).toContainText(/5\d min left/);
});

test('Home is drawn from the cache while the backend is out of reach', async ({ live, openApp }) => {
  const ann = await live.addMember();
  await live.addCommitment(ann, { title: 'Mend the fence' });
  const page = await openApp({ as: ann });
  await expect.poll(() => storedOn(page)).toContain('Mend the fence');

  await page.route(
    ({ origin }) => origin !== addresses.webUrl,
    (route) => route.abort(),
  );
  await page.reload();
  await completeFromHome(page, 'Mend the fence');
  await expect(button(page, 'Offline · 1 action pending')).toBeVisible(AFTER_RETRIES);
});

test('an action that keeps failing can be retried, sent without its photo or discarded', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  await live.addCommitment(ann, { title: 'Bake bread' });
  const page = await openApp({ as: ann });
  await page.route('**/media/*', (route) => route.abort());

  await tickAndAddMore(page, 'Bake bread');
  const chooser = page.waitForEvent('filechooser');
  await button(page, /library/i).click();
  await (await chooser).setFiles({ name: 'loaf.jpg', mimeType: 'image/jpeg', buffer: greyJpeg() });
  await expect(button(page, /^Remove/)).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Can’t sync · 1 action pending').click(AFTER_RETRIES);
  await expect(shown(page, 'Complete “Bake bread” with a photo')).toBeVisible();
  const retried = page.waitForRequest('**/media/*');
  await button(page, 'Retry').click();
  await retried;
  await button(page, 'Send without photo').click();
  await pressInDialog(page, 'Send');
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await button(page, 'Back').click();

  await page.route('**/api', (route) => route.abort());
  await commitFromHome(page, 'Feed the starter');
  await completeFromHome(page, 'Feed the starter');
  await button(page, 'Can’t sync · 2 actions pending').click(AFTER_RETRIES);
  await button(page, 'Discard').first().click();
  await pressInDialog(page, 'Discard');
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Bake bread')).toContainText('Done');
  await expect(row(page, 'Feed the starter')).toBeHidden();
  expect(await storedCommitments(live, ann)).toMatchObject([{ state: 'done', completion: { photo: null } }]);
});

test('when storage refuses a write the member is told, and keeps what they typed', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const page = await openApp({ as: ann, path: '/commitments/new' });
  await page.getByLabel('Title').fill('Back up the photos');
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });

  await button(page, 'Save').click();
  await expect(shown(page, /^This device couldn.t save that/)).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Back up the photos');

  await setItem.evaluate((original) => void (Storage.prototype.setItem = original));
  await button(page, 'Save').click();
  await expect.poll(() => storedCommitments(live, ann)).toMatchObject([{ title: 'Back up the photos' }]);
});

test('at every limit, an offline restart still has all that is due, and what is far off is not read', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const due = (name: string, length: number, deadline: number) =>
    Array.from({ length }, (_, index) =>
      sampleCommitment({
        id: randomUUID(),
        ownerId: ann.id,
        title: `${name} ${index}`,
        note: 'n'.repeat(500),
        deadline: deadline + index,
      }),
    );
  await storeAll(live, paths.commitments, [
    ...due('Item', 220, Date.now() + HOUR),
    ...due('Later', 100, Date.now() + 30 * DAY),
  ]);
  const page = await openApp({ as: ann });
  await expect(shown(page, '0 of 220 kept')).toBeVisible();

  await enterAirplaneMode(page);
  await restartOffline(page);
  await expect(shown(page, '0 of 220 kept')).toBeVisible();
  for (let rows = 30; rows < 220; rows += 30) await button(page, 'Show more').first().click();
  await expect(row(page, 'Item')).toHaveCount(220);
  expect(await storedOn(page)).not.toContain('Later 99');
});
