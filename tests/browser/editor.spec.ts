import { paths } from '@/domain/store/paths';
import { addDays, DAY, HOUR, localDate, weekdayOf, zonedInstant } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, daytimeZone, pickDeadline, row, shown, storedCommitments } from '../support/commitments';

test('the editor names each broken limit, saves once, and after an hour changes only the note', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const page = await openApp({ as: ann, timezoneId: 'Asia/Kathmandu' });
  const stored = () => storedCommitments(live, ann);
  await button(page, 'New commitment').click();
  await expect(page.getByRole('radio', { name: 'Tonight' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a title.');

  await page.getByLabel('Title').fill('🏃'.repeat(81));
  await page.getByLabel('Note').fill('n'.repeat(501));
  await pickDeadline(page, Date.now() + 366 * DAY, ann.timezone);
  await expect(page.getByRole('alert')).toHaveText([
    'Keep the title to 80 characters.',
    'Pick a deadline within 365 days.',
    'Keep the note to 500 characters.',
  ]);

  await page.getByLabel('Title').fill('  Бег 5 км  ');
  await page.getByLabel('Note').fill('Round the lake');
  await page.getByRole('radio', { name: 'In 1 hour' }).click();
  await page.getByRole('radio', { name: 'Private' }).click();
  await page.getByRole('switch', { name: 'Requires proof' }).click();
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(row(page, 'Бег 5 км')).toContainText(/Private.*Needs proof/);
  await expect
    .poll(stored)
    .toMatchObject([{ title: 'Бег 5 км', visibility: 'private', requiresProof: true }]);
  const made = (await stored())[0]!;
  expect(made.deadline - made.createdAt).toBe(HOUR);

  await row(page, 'Бег 5 км').click();
  await button(page, 'Edit').click();
  await page.getByLabel('Title').fill('Run 8 km');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await live.update(paths.commitments.doc(made.id), { note: 'From another device' });
  await button(page, 'Save').click();
  const deadline = zonedInstant(addDays(localDate(Date.now(), ann.timezone), 1), '23:59', ann.timezone);
  await expect.poll(stored).toMatchObject([{ title: 'Run 8 km', deadline, note: 'From another device' }]);

  await button(page, 'Edit').click();
  await page.getByLabel('Title').fill('Run 1 km');
  await live.update(paths.commitments.doc(made.id), { createdAt: made.createdAt - HOUR });
  await expect(shown(page, 'After the first hour only the note can change.')).toBeVisible();
  await expect(page.getByLabel('Title')).toBeHidden();
  await page.getByLabel('Note').fill('Twice round the lake');
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject([{ title: 'Run 8 km', note: 'Twice round the lake' }]);
});

test('Repeat makes a routine, and says when it is first due', async ({ live, openApp }) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const page = await openApp({ as: ann, path: '/commitments/new' });
  const today = new Date().toLocaleDateString('en-US', { weekday: 'long', timeZone: ann.timezone });
  await page.getByLabel('Title').fill('Deep work');
  await page.getByRole('radio', { name: 'Repeat' }).click();
  await page.getByLabel('Due time').fill('07:00');
  await expect(shown(page, /^First due: Tomorrow, 7:00\sAM$/)).toBeVisible();

  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Custom length').fill('an hour');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Pick at least one day.',
    'Choose 5 to 180 whole minutes.',
  ]);

  await page.getByRole('checkbox', { name: today }).click();
  await page.getByLabel('Due time').fill('20:00');
  await page.getByLabel('Custom length').fill('４０');
  await button(page, 'Save').click();
  await expect(shown(page, /^Routine saved. First due: Today, 8:00\sPM$/)).toBeVisible();
  await expect(row(page, 'Deep work')).toContainText(/Routine.*40 min focus/);
  await expect
    .poll(() => live.all(paths.recurring({ holderId: ann.id, groupId: null })))
    .toMatchObject([
      { versions: [{ weekdays: [weekdayOf(localDate(Date.now(), ann.timezone))], focusMinutes: 40 }] },
    ]);

  await button(page, 'Complete Deep work').click();
  await expect(
    shown(page, 'This commitment needs a finished focus session of the full length.'),
  ).toBeVisible();
  await expect(button(page, 'Complete')).toBeDisabled();
});
