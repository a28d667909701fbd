import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { connectStandIns } from '@/dev/standIns/api';

import { addresses } from '../support/addresses';
import { expect, test } from '../support/browser';

async function openProvider(page: Page, provider: string) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  return popup;
}

async function allow(popup: Page, email: string) {
  await popup.getByLabel('Address').fill(email);
  await popup.getByRole('button', { name: 'Allow' }).click();
}

test('Apple and Google reach the account that has their address', async ({ live, openApp }) => {
  const ann = await live.addMember();
  await live.addCommitment(ann, { title: 'Call the dentist' });
  for (const provider of ['Apple', 'Google']) {
    const page = await openApp();
    await allow(await openProvider(page, provider), ann.email);
    await expect(page.getByText('Call the dentist')).toBeVisible();
  }
});

test('cancelling is silent, a wrong state signs nobody in, and a new address goes on to onboarding', async ({
  openApp,
}) => {
  const email = `${randomUUID()}@upheld.test`;
  const page = await openApp();
  const failure = page.getByText("That sign-in didn't go through.");

  await (await openProvider(page, 'Apple')).getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(failure).toBeHidden();

  // The window finishes a sign-in that this app did not begin.
  const begun = page.context().waitForEvent('request', (request) => request.url().includes('/begin'));
  const popup = await openProvider(page, 'Google');
  const foreign = new URL((await begun).url());
  foreign.searchParams.set('state', 'another');
  await popup.getByLabel('Address').waitFor();
  await popup.evaluate((address) => location.assign(address), foreign.href);
  await popup.waitForEvent('load');
  await allow(popup, email);
  await expect(failure).toBeVisible();

  await allow(await openProvider(page, 'Google'), email);
  await expect(page).toHaveURL('/onboarding');
});

test('deleting an account revokes its Apple sign-in', async ({ live, openApp }) => {
  const standIns = connectStandIns(addresses.standInsUrl);
  const ann = await live.addMember();
  const page = await openApp();
  await allow(await openProvider(page, 'Apple'), ann.email);
  await expect(page.getByRole('button', { name: 'New commitment' })).toBeVisible();
  expect(await standIns('hasOpenIdGrant', ann)).toBe(true);

  await live.command(ann, 'deleteAccount', { handle: ann.handle });
  expect(await standIns('hasOpenIdGrant', ann)).toBe(false);
});

test("the provider's window opens within the tap, and one that is blocked is explained", async ({
  openApp,
}) => {
  const page = await openApp();
  await page.evaluate(() => {
    window.open = () => {
      document.body.dataset.openedIn = window.event?.type ?? 'no event';
      return null;
    };
  });

  // The very first tap may beat the download of the sign-in code.
  await expect(async () => {
    await page.getByRole('button', { name: 'Continue with Google' }).click();
    expect(await page.locator('body').getAttribute('data-opened-in')).toBe('click');
  }).toPass();
  await expect(page.getByText('Your browser blocked the sign-in window.')).toBeVisible();
});
