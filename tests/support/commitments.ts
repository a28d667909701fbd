import { expect, type Page } from '@playwright/test';

import type { Identified } from '@/dev/seed/actions';
import type { Commitment } from '@/domain/commitments/commitment';
import { paths } from '@/domain/store/paths';
import { localDate, localTime } from '@/domain/time';
import { dataOf } from '@/functions/src/platform/store';

import type { Live } from './live';

const ZONES = [
  'America/Los_Angeles',
  'America/Sao_Paulo',
  'Europe/Berlin',
  'Asia/Bangkok',
  'Pacific/Auckland',
];

/** A zone in which it is now the middle of the day, so that no midnight falls within a test. */
export const daytimeZone = () =>
  ZONES.find((zone) => localTime(Date.now(), zone) >= '09:00' && localTime(Date.now(), zone) < '16:00');

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Screens beneath the open one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const row = (page: Page, title: string) => button(page, new RegExp(`^${title}`));

export async function pickDeadline(page: Page, deadline: number, zone: string) {
  await page.getByRole('radio', { name: 'Pick…' }).click();
  await page.getByLabel('Date', { exact: true }).fill(localDate(deadline, zone));
  await page.getByLabel('Time', { exact: true }).fill(localTime(deadline, zone));
}

export async function commitFromHome(page: Page, title: string) {
  await button(page, 'New commitment').click();
  await page.getByLabel('Title').fill(title);
  await button(page, 'Save').click();
  await expect(button(page, `Complete ${title}`)).toBeVisible();
}

/** Ticks a commitment that needs no proof, and goes on to the form. Its button is Save. */
export async function tickAndAddMore(page: Page, title: string) {
  await button(page, `Complete ${title}`).click();
  await button(page, 'Add photo or note').click();
}

/** Goes by way of the form, which sends the completion without waiting for the bar to go. */
export async function completeFromHome(page: Page, title: string, caption = '') {
  await tickAndAddMore(page, title);
  await page.getByLabel('Caption').fill(caption);
  await button(page, 'Save').click();
  await expect(row(page, title)).toContainText('Done');
}

export async function storedCommitments(live: Live, owner: Identified) {
  const { docs } = await live.db.collection(paths.commitments.path).where('ownerId', '==', owner.id).get();
  return docs.map(dataOf<Commitment>).sort((a, b) => a.createdAt - b.createdAt);
}
