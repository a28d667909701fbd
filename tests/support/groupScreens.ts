import type { Page } from '@playwright/test';

import { localTime } from '@/domain/time';

import { button } from './commitments';

/** Zones with different clocks, in each of which it is now between 02:00 and 17:00, earliest first. */
export function zonesBeforeEvening() {
  const now = Date.now();
  const byTime = new Map(Intl.supportedValuesOf('timeZone').map((zone) => [localTime(now, zone), zone]));
  return [...byTime]
    .filter(([time]) => time >= '02:00' && time < '17:00')
    .sort()
    .map(([, zone]) => zone);
}

export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

export const pressInDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function changeRule(page: Page, title: string, action: string) {
  await button(page, `Options for ${title}`).click();
  await pressInDialog(page, action);
}

/** The leaderboard as a screen reader gets it, from the top. */
export const placesOn = (page: Page) =>
  button(page, /^Place \d|: No outcomes yet$/).evaluateAll((rows) => rows.map((place) => place.ariaLabel));
