import { defineConfig } from '@playwright/test';

import { addresses } from './tests/support/addresses';

export default defineConfig({
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  // The emulators stall now and then. A test that needed its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'rules', testDir: 'tests/rules' },
    { name: 'server', testDir: 'tests/server' },
    {
      name: 'browser',
      testDir: 'tests/browser',
      fullyParallel: true,
      use: {
        baseURL: addresses.webUrl,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'UTC',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
      },
    },
    { name: 'release', testDir: 'tests/release' },
  ],
  webServer: {
    name: 'stack',
    command: 'node --import tsx tests/support/serve.ts',
    port: addresses.ports.web,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 60_000 },
  },
});
