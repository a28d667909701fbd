import type { Page } from '@playwright/test';

import { paths } from '@/domain/store/paths';

import { expect, test } from '../support/browser';
import { button, shown } from '../support/commitments';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name: new RegExp(`^${name}`) });
const option = (page: Page, name: string) => page.getByRole('radio', { name });

test('settings are saved, and one that needs the network goes back without it', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const page = await openApp({ as: ann, push: { permission: 'unavailable' } });
  await button(page, 'Profile').click();
  await button(page, /^Settings/).click();
  await expect(shown(page, 'Reminders don’t ring in a browser')).toBeVisible();

  await button(page, /^Morning reminder/).click();
  await page.getByLabel('Reminder time').fill('06:45');
  await button(page, 'Save').click();
  await option(page, '3 h before').click();
  for (const name of ['Inactivity reminders', 'E-mail reminders', 'Haptics', 'Nudges'])
    await toggle(page, name).click();
  await option(page, 'Dark').click();
  await expect(shown(page, 'Reminders don’t ring in a browser')).toBeHidden();

  await button(page, /^Timezone/).click();
  await page.getByLabel('City, country or offset').fill('Atlantis');
  await expect(shown(page, 'No timezone found')).toBeVisible();
  await page.getByLabel('City, country or offset').fill(' SÃO paulo');
  await option(page, 'Sao Paulo').click();

  await expect
    .poll(() => live.get(paths.accounts.doc(ann.id)))
    .toMatchObject({
      reminderTime: '06:45',
      warnLeadMinutes: 180,
      inactivityOn: false,
      emailReminders: true,
      timezone: 'America/Sao_Paulo',
    });
  await expect
    .poll(() => live.get(paths.settings.doc(ann.id)))
    .toMatchObject({ haptics: false, nudgesOn: false });

  await page.reload();
  await expect(button(page, /^Morning reminder/)).toContainText('6:45');
  await expect(button(page, /^Timezone/)).toContainText('Sao Paulo');
  await expect(option(page, 'Dark')).toBeChecked();
  await expect(toggle(page, 'E-mail reminders')).toBeChecked();

  await page.context().setOffline(true);
  await option(page, '1 h before').click();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await expect(option(page, '3 h before')).toBeChecked();
  await toggle(page, 'Haptics').click();
  await expect(toggle(page, 'Haptics')).toBeChecked();
});

test('a device in another zone offers the switch, warns of the day it ends, and takes no for an answer', async ({
  live,
  openApp,
}) => {
  // Kiritimati is always at least a date ahead of Pago Pago.
  const ann = await live.addMember({ timezone: 'Pacific/Pago_Pago' });
  const zone = async () => (await live.get(paths.accounts.doc(ann.id)))?.timezone;
  const abroad = await openApp({ as: ann, timezoneId: 'Pacific/Kiritimati' });
  await expect(shown(abroad, 'Switch to Kiritimati time?')).toBeVisible();

  await button(abroad, 'Switch').click();
  await expect(shown(abroad, 'Switching now ends today')).toBeVisible();
  await button(abroad, 'Not yet').click();
  expect(await zone()).toBe('Pacific/Pago_Pago');
  await button(abroad, 'Switch').click();
  await button(abroad, 'Switch anyway').click();
  await expect(shown(abroad, 'Switch to Kiritimati time?')).toBeHidden();
  expect(await zone()).toBe('Pacific/Kiritimati');

  const atHome = await openApp({ as: ann });
  await button(atHome, 'Keep Kiritimati').click();
  await atHome.reload();
  await expect(atHome.getByText('No commitments yet')).toBeVisible();
  await expect(button(atHome, 'Switch')).toBeHidden();
});

test('after a switch into tomorrow, Home does not pass off yesterday’s completion as today’s', async ({
  live,
  openApp,
}) => {
  // As Tokyo is in a Los Angeles evening, Tongatapu is a date ahead of Pago Pago, but at any hour.
  const ann = await live.addMember({ timezone: 'Pacific/Pago_Pago' });
  await live.complete(await live.addCommitment(ann, { title: 'Pack' }));
  const page = await openApp({ as: ann, timezoneId: 'Pacific/Tongatapu' });
  await expect(shown(page, 'All done for today')).toBeVisible();

  await button(page, 'Switch').click();
  await expect(shown(page, 'Keep one commitment and the day counts.')).toBeVisible();
  await expect(shown(page, 'Pack')).toBeHidden();

  await live.complete(await live.addCommitment(ann, { title: 'Unpack' }));
  await expect(shown(page, 'All done for today')).toBeVisible();
  await live.command(ann, 'setTimezone', { timezone: ann.timezone });
  await expect(shown(page, 'Pack')).toBeVisible();
  await expect(shown(page, 'Unpack')).toBeHidden();
});
