import { randomBytes } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { button } from './commitments';
import type { Live } from './live';

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

export const codeInput = (page: Page) => page.getByLabel('6-digit code');

export const peersTab = (page: Page) => page.getByRole('tab', { name: 'Peers' });

/** Someone who has never been to Upheld. */
export function visitor(displayName: string) {
  const handle = `v${randomBytes(5).toString('hex')}`;
  return { displayName, handle, email: `${handle}@upheld.test` };
}

export async function askForCode(page: Page, typedAddress: string) {
  await page.getByLabel('E-mail address').fill(typedAddress);
  await button(page, 'Send code').click();
  await expect(codeInput(page)).toBeVisible();
}

export async function signInByMail(page: Page, live: Live, { email }: { email: string }) {
  await askForCode(page, email);
  await codeInput(page).fill(await live.lastCodeFor(email));
}

export async function setUpProfile(page: Page, { displayName, handle }: ReturnType<typeof visitor>) {
  await page.getByLabel('Display name').fill(displayName);
  await page.getByLabel('Handle').fill(handle);
  await button(page, 'Get started').click();
}
