import { TEST_ACCOUNTS } from '@/dev/seed/accounts';
import manifest from '@/package.json';

import { expect, test } from '../support/browser';

test('the dev panel shows a mailed code and signs in as a test account, covering nothing', async ({
  live,
  openApp,
}) => {
  const account = { ...TEST_ACCOUNTS.sam, timezone: 'UTC' };
  await live.auth.getUserByEmail(account.email).catch(() => live.addMember(account));
  const page = await openApp({ hidePanel: false });
  const panel = page.getByRole('complementary', { name: 'Dev panel' });

  const { email } = await live.addNewcomer();
  await panel.getByRole('button', { name: 'Test accounts' }).click();
  await live.call('requestCode', { email });
  await expect(panel).toContainText(await live.lastCodeFor(email));

  await panel.getByRole('button', { name: `Sign in as ${account.displayName}` }).click();
  await expect(panel.getByRole('button', { name: 'Test accounts' })).toBeVisible();
  const tabsBottom = await page.getByRole('tablist').evaluate((tabs) => tabs.getBoundingClientRect().bottom);
  const panelTop = await panel.evaluate((strip) => strip.getBoundingClientRect().top);
  expect(tabsBottom).toBeLessThanOrEqual(panelTop);
});

test('the dev entry gives the release’s version', async ({ live, openApp }) => {
  const page = await openApp({ as: await live.addMember(), path: '/settings' });
  await expect(page.getByText(`Upheld ${manifest.version}`)).toBeVisible();
});
