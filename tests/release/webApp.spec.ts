import { execFile } from 'node:child_process';
import { appendFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import type { Page, Request } from '@playwright/test';

import { fromRoot } from '@/dev/stack/paths';
import { paths } from '@/domain/store/paths';
import { writeServiceWorker } from '@/scripts/writeServiceWorker';

import { chromiumLaunchOptions, pauseBetweenClicks } from '../support/chromium';
import {
  button,
  commitFromHome,
  daytimeZone,
  row,
  storedCommitments,
  tickAndAddMore,
} from '../support/commitments';
import { peersTab, setUpProfile, signInByMail, visitor } from '../support/entry';
import { greyJpeg } from '../support/jpeg';
import { pickPhoto } from '../support/proof';
import { expect, test as base } from '../support/server';
import { SETTINGS, startLocalInternet } from './localInternet';

const BUILD = fromRoot('dist/release-test');

const test = base.extend<{ internet: Awaited<ReturnType<typeof startLocalInternet>> }>({
  async internet({}, use) {
    const internet = await startLocalInternet(BUILD);
    await use(internet);
    internet.close();
  },

  async page({ playwright, internet }, use, { outputDir }) {
    const { args, executablePath } = chromiumLaunchOptions();
    // With a profile on disk, since Chromium installs nothing from a private window.
    const context = await playwright.chromium.launchPersistentContext(`${outputDir}/profile`, {
      executablePath,
      args: [...args, ...internet.chromiumArgs],
      timezoneId: daytimeZone(),
      viewport: { width: 390, height: 844 },
    });
    const requests: Request[] = [];
    context.on('request', (request) => requests.push(request));
    await pauseBetweenClicks(context);
    const page = await context.newPage();
    await page.goto(SETTINGS.UPHELD_WEB_URL);
    await use(page);
    await context.close();
    const sent = requests.filter((request) => request.failure()?.errorText !== 'csp');
    const asked = sent.map((request) => new URL(request.url()).host);
    expect(asked.filter((host) => host && !internet.hostNames.includes(host))).toEqual([]);
  },
});

const untilKeptOnDevice = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.beforeAll(async () => {
  test.setTimeout(600_000);
  await promisify(execFile)('npx', ['expo', 'export', '--platform=web', '--output-dir', BUILD], {
    env: { ...process.env, ...SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  });
  await writeServiceWorker(BUILD);
});

test('on the production services, a member signs up, starts offline and syncs a photo', async ({
  page,
  live,
  internet,
}) => {
  const setOffline = (offline: boolean) => (internet.setUp(!offline), page.context().setOffline(offline));
  const ann = visitor('Ann Lee');
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(button(page, /Continue with/)).toHaveCount(0);
  await signInByMail(page, live, ann);
  await setUpProfile(page, ann);
  await commitFromHome(page, 'Paint the gate');

  const { uid: id } = await live.auth.getUserByEmail(ann.email);
  const bo = await live.addMember({ displayName: 'Bo' });
  await live.command(bo, 'requestPeer', { personId: id });
  await peersTab(page).click();
  await button(page, 'Accept Bo').click();
  await expect.poll(() => live.all(paths.inbox(bo.id))).toMatchObject([{ kind: 'peerAccepted' }]);

  await untilKeptOnDevice(page);
  await setOffline(true);
  await page.goto(SETTINGS.UPHELD_WEB_URL);
  await tickAndAddMore(page, 'Paint the gate');
  await pickPhoto(page, greyJpeg(400, 300));
  await button(page, 'Save').click();
  await expect(row(page, 'Paint the gate')).toBeVisible();
  await expect(page).toHaveURL(SETTINGS.UPHELD_WEB_URL);
  await page.reload();
  await expect(button(page, /1 action pending/)).toBeVisible();
  await expect(row(page, 'Paint the gate')).toContainText('Done');

  await setOffline(false);
  await expect
    .poll(() => storedCommitments(live, { id }))
    .toMatchObject([{ state: 'done', completion: { photo: { width: 400, height: 300 } } }]);
});

test('the web app can be installed, and takes an update when the member accepts it', async ({ page }) => {
  await untilKeptOnDevice(page);
  const devtools = await page.context().newCDPSession(page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await appendFile(`${BUILD}/index.html`, '<i id="newer-release"></i>');
  await writeServiceWorker(BUILD);
  await page.reload();
  await expect(page.locator('#newer-release')).toHaveCount(0);
  await button(page, /A new version is ready/).click();
  await expect(page.locator('#newer-release')).toHaveCount(1);
  await expect(button(page, 'Send code')).toBeVisible();
});

test('a crash reaches Sentry without its words', async ({ page, internet }) => {
  await page.waitForFunction(() => '__SENTRY__' in globalThis);
  await page.getByLabel('E-mail address').fill('secret@upheld.test');
  await page.evaluate(() =>
    setTimeout(() => {
      throw new RangeError('A secret goal');
    }),
  );
  await expect.poll(() => internet.crashReports.join()).toContain('RangeError');
  expect(internet.crashReports.join()).not.toContain('secret');
});
