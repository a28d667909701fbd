import { type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { CRASH_REPORT_LABEL, type DevSetup } from '@/dev/client/bridge';
import type { Member } from '@/dev/seed/actions';
import { PRODUCTION_PREFIX } from '@/dev/server/names';

import { addresses } from './addresses';
import { chromiumLaunchOptions, pauseBetweenClicks } from './chromium';
import { test as base } from './server';

export { expect };

export type AppOptions = BrowserContextOptions &
  DevSetup & {
    /** Who is signed in. The device is in their timezone unless `timezoneId` names another. */
    as?: Member;
    path?: string;
    /** Runs the server's side on the production services instead of the stand-ins. */
    productionServices?: boolean;
    /** Leaves clicks their true times, so that two quick ones on a spot are a double tap. */
    quickFingers?: boolean;
    /** Runs before the app first loads: the place for `page.clock.install()` and `page.route()`. */
    prepare?: (page: Page) => Promise<unknown>;
  };

export type OpenApp = (options?: AppOptions) => Promise<Page>;

function routeToProductionServices(context: BrowserContext) {
  const functions = `${addresses.functionsUrl}/`;
  return context.route(`${functions}**`, (route) =>
    route.continue({ url: route.request().url().replace(functions, `$&${PRODUCTION_PREFIX}`) }),
  );
}

type Fixtures = {
  /** Opens the app on a new device, with storage of its own. */
  openApp: OpenApp;
  /** Uncaught errors and crash reports. Any that is still here at the end fails the test. */
  appErrors: string[];
};

export const test = base.extend<Fixtures, { appExport: void }>({
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, ...chromiumLaunchOptions() }),
    { scope: 'worker' },
  ],

  appExport: [
    async ({ playwright }, use) => {
      const request = await playwright.request.newContext();
      await expect(await request.get(addresses.webUrl, { timeout: 0 })).toBeOK();
      await request.dispose();
      await use();
    },
    { scope: 'worker', auto: true, timeout: 600_000 },
  ],

  appErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the app').toEqual([]);
  },

  openApp: async ({ browser, live, appErrors }, use) => {
    const contexts: BrowserContext[] = [];

    await use(async (options = {}) => {
      const {
        as,
        path = '/',
        hidePanel = true,
        push,
        productionServices,
        quickFingers,
        prepare,
        ...device
      } = options;
      const context = await browser.newContext({ timezoneId: as?.timezone ?? 'UTC', ...device });
      contexts.push(context);
      context.on('weberror', (event) => appErrors.push(event.error().stack ?? event.error().message));
      context.on('console', (message) => {
        if (message.text().startsWith(CRASH_REPORT_LABEL)) appErrors.push(message.text());
      });
      await context.addInitScript((setup) => void (globalThis.upheldSetup = setup), { hidePanel, push });
      if (!quickFingers) await pauseBetweenClicks(context);
      if (productionServices) await routeToProductionServices(context);

      const page = await context.newPage();
      await prepare?.(page);
      if (as) {
        // No screen is at this address, so none sees the member before the test's own does.
        await page.goto('/nowhere/yet');
        await page.waitForFunction(() => 'upheldDev' in globalThis);
        await page.evaluate((token) => upheldDev.signIn(token), await live.auth.createCustomToken(as.id));
      }
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
  },
});
