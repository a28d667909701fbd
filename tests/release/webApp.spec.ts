import { execFile } from 'node:child_process';
import { appendFile, readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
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
import { storedOn } from '../support/feed';
import { greyJpeg } from '../support/jpeg';
import { pickPhoto } from '../support/proof';
import { expect, test as base } from '../support/server';
import { SETTINGS, startLocalInternet } from './localInternet';
import { requireCaddy, startWebHost } from './webHost';

const BUILD = fromRoot('dist/release-test');

/** After a lost connection the Firestore SDK tests the network with this picture, which is blocked on purpose. */
const FIRESTORE_PROBE = 'https://www.google.com/images/cleardot.gif';

const test = base.extend<{ webHostUrl: string; internet: Awaited<ReturnType<typeof startLocalInternet>> }>({
  async webHostUrl({}, use) {
    const host = await startWebHost(BUILD);
    await use(host.url);
    await host.stop();
  },

  async internet({ webHostUrl }, use) {
    const internet = await startLocalInternet(webHostUrl);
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
      permissions: ['camera'],
      viewport: { width: 390, height: 844 },
    });
    const requests: Request[] = [];
    context.on('request', (request) => requests.push(request));
    const blocked: string[] = [];
    await context.exposeFunction('noteBlocked', (what: string) => blocked.push(what));
    await context.addInitScript(
      `addEventListener('securitypolicyviolation', (event) => noteBlocked(event.blockedURI + ' by ' + event.effectiveDirective))`,
    );
    await pauseBetweenClicks(context);
    const page = await context.newPage();
    await page.goto(SETTINGS.UPHELD_WEB_URL);
    await use(page);
    await context.close();
    expect(blocked.filter((what) => !what.startsWith(FIRESTORE_PROBE))).toEqual([]);
    const sent = requests.filter((request) => request.failure()?.errorText !== 'csp');
    const asked = sent.map((request) => new URL(request.url()).host);
    expect(asked.filter((host) => host && !internet.hostNames.includes(host))).toEqual([]);
  },
});

const untilKeptOnDevice = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.beforeAll(async () => {
  test.setTimeout(600_000);
  requireCaddy();
  await promisify(execFile)('npm', ['run', 'build:web', '--', BUILD], {
    env: { ...process.env, ...SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

test('on the production services, a member signs up, starts offline and syncs a photo', async ({
  page,
  live,
  internet,
}) => {
  const setOffline = (offline: boolean) => (internet.setUp(!offline), page.context().setOffline(offline));
  const ann = visitor('Ann Lee');
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(button(page, /with Google/)).toBeVisible();
  await expect(button(page, /with Apple/)).toHaveCount(0);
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

test("the camera, the scanner, the chime and the export work under the host's policy", async ({
  page,
  live,
}) => {
  const ann = visitor('Ann Lee');
  await signInByMail(page, live, ann);
  await setUpProfile(page, ann);
  await commitFromHome(page, 'Paint the gate');
  await tickAndAddMore(page, 'Paint the gate');
  await button(page, 'Take photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await button(page, 'Shutter').click();
  await expect(button(page, 'Retake')).toBeVisible();
  await button(page, 'Save').click();
  const { uid: id } = await live.auth.getUserByEmail(ann.email);
  await expect.poll(() => storedCommitments(live, { id })).toMatchObject([{ state: 'done' }]);
  await expect.poll(() => storedOn(page), { timeout: 30_000 }).not.toContain('/queue/');

  await page.goto(`${SETTINGS.UPHELD_WEB_URL}/settings`);
  await button(page, /^Export my data/).click();
  await expect(page.getByText(/^It holds \d+ records and 1 photo\.$/)).toBeVisible();

  await page.goto(`${SETTINGS.UPHELD_WEB_URL}/qr`);
  await page.getByRole('radio', { name: 'Scan' }).click();
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 1);

  const chime = (await readdir(BUILD, { recursive: true })).find((file) => file.endsWith('.wav'));
  await page.evaluate((file) => new Audio(`/${file}`).play(), chime);
});

test("under the host's headers, a provider's window can hand its answer back", async ({ page }) => {
  const opening = page.waitForEvent('popup');
  await button(page, 'Continue with Google').click();
  const popup = await opening;
  await popup.waitForURL(`${SETTINGS.UPHELD_FUNCTIONS_URL}/signInReturn/begin?**`);

  // The local server returns only to the dev app, so the test makes the last leap itself.
  const asked = new URL(popup.url()).searchParams;
  const answer = `${asked.get('redirect_uri')}?error=server_error&state=${asked.get('state')}`;
  await popup.evaluate((url) => void setTimeout(() => location.assign(url)), answer);
  await expect(page.getByText(/That sign-in didn.t go through/)).toBeVisible();
});

test('the host guards every screen with its headers, and answers a missing file with a 404', async ({
  webHostUrl,
}) => {
  async function get(path: string) {
    const { status, headers } = await fetch(`${webHostUrl}/${path}`, { redirect: 'manual' });
    return { status, ...Object.fromEntries(headers) };
  }
  const files = await readdir(BUILD, { recursive: true });
  const script = files.find((file) => /^_expo.*\.js$/.test(file))!;

  for (const screen of ['', 'child-safety', 'invite/ann', 'commitments/1/complete']) {
    expect(await get(screen), screen).toMatchObject({
      status: 200,
      'content-type': expect.stringContaining('text/html'),
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'strict-transport-security': 'max-age=31536000',
      'cache-control': 'no-cache',
    });
  }
  expect(await get('service-worker.js')).toMatchObject({ status: 200, 'cache-control': 'no-cache' });
  expect(await get(script)).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': expect.stringMatching(/gzip|zstd/),
  });
  for (const name of ['apple-app-site-association', 'assetlinks.json']) {
    expect(await get(`.well-known/${name}`), name).toMatchObject({
      status: 200,
      'content-type': 'application/json',
    });
  }
  for (const missing of [
    '_expo/static/js/web/old.js',
    'assets/old.png',
    '.well-known/x',
    'x.txt',
    `${script}.map`,
  ]) {
    expect(await get(missing), missing).toMatchObject({ status: 404, 'cache-control': 'no-cache' });
  }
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

test('a crash reaches Sentry without its words, and with the id of its source map', async ({
  page,
  internet,
}) => {
  await page.waitForFunction(() => '__SENTRY__' in globalThis);
  await page.getByLabel('E-mail address').fill('secret@upheld.test');
  await page.evaluate(() =>
    setTimeout(() => {
      throw new RangeError('A secret goal');
    }),
  );
  await expect.poll(() => internet.crashReports.join()).toContain('RangeError');
  expect(internet.crashReports.join()).not.toContain('secret');

  const event = JSON.parse(internet.crashReports.at(-1)!.trim().split('\n').at(-1)!);
  const [{ code_file, debug_id }] = event.debug_meta.images;
  const map = await readFile(`${BUILD}/_expo/static/js/web/${basename(code_file)}.map`, 'utf8');
  expect(JSON.parse(map).debugId).toBe(debug_id);
  expect(JSON.stringify(event.exception)).toContain(code_file);
});
