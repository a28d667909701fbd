import { paths } from '@/domain/store/paths';
import { addDays, DAY } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, daytimeZone, row, shown } from '../support/commitments';
import { addDone, storedOn } from '../support/feed';
import { addGroup } from '../support/groups';
import { giveLedger, givePastCompletions, scrollUntil, todayOf } from '../support/history';
import { greyJpeg } from '../support/jpeg';

test('a member changes their photo online, and their name online or not', async ({ live, openApp }) => {
  const ann = await live.addMember({ displayName: 'Ann' });
  const stored = () => live.get(paths.profiles.doc(ann.id));
  const page = await openApp({ as: ann });
  await button(page, 'Profile').click();
  await expect(shown(page, 'No outcomes yet')).toBeVisible();

  await button(page, 'Add photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: greyJpeg(400, 300) });
  await expect(page.getByRole('main').locator('img')).toBeVisible();
  const photo = paths.photos.doc((await stored())!.avatarKey!);
  expect(await live.get(photo)).toMatchObject({ width: 300, height: 300, use: { kind: 'avatar' } });

  await page.context().setOffline(true);
  await button(page, 'Change photo').click();
  await expect(shown(page, 'You’re offline. Changing your photo needs a connection.')).toBeVisible();

  await button(page, 'Edit name').click();
  const name = page.getByLabel('Display name');
  await name.fill('x'.repeat(41));
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('40 characters');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('x'.repeat(41));
  await name.fill('  安 Ann 🌱 ');
  await name.press('Enter');
  await expect(page.getByRole('heading', { name: '安 Ann 🌱' })).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Change photo').click();
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Add photo')).toBeVisible();
  await expect.poll(stored).toMatchObject({ displayName: '安 Ann 🌱', avatarKey: null });
  await expect.poll(() => live.get(photo)).toBeUndefined();
});

test('the profile totals the whole history, and loads it a page at a time', async ({ live, openApp }) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const ages = Array.from({ length: 45 }, (_, index) => index + 2);
  await givePastCompletions(
    live,
    ann,
    ages.map((age) => ({ title: `Walk ${age}.`, completedAt: Date.now() - age * DAY })),
  );
  await giveLedger(live, ann, {
    ...Object.fromEntries(ages.map((age) => [addDays(todayOf(ann), -age), { done: 1 }])),
    [addDays(todayOf(ann), -800)]: { failed: 4 },
  });
  await live.complete(await live.addCommitment(ann, { title: 'Swim' }));
  await live.addCommitment(ann, { title: 'Still open' });

  const page = await openApp({ as: ann, path: '/profile' });
  await expect(page.getByRole('main')).toContainText(/\D1day streak46done92%kept/);
  await expect(row(page, 'Swim')).toContainText('Done');
  await expect(row(page, 'Still open')).toBeHidden();
  await expect.poll(() => storedOn(page)).toContain('Walk 20.');
  expect(await storedOn(page)).not.toContain('Walk 21.');

  await scrollUntil(row(page, 'Walk 46'));
  await row(page, 'Walk 46').click();
  await expect(page).toHaveURL(/\/commitments\//);
});

test('the Escape that cancels an input method’s word leaves the sheet alone', async ({ live, openApp }) => {
  const page = await openApp({ as: await live.addMember(), path: '/profile' });
  await button(page, 'Edit name').click();
  await page.getByLabel('Display name').fill('山田');
  const chromium = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    chromium.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });

  await compose('たろう');
  await page.keyboard.down('Escape');
  await compose('');
  await page.keyboard.up('Escape');
  await expect(page.getByLabel('Display name')).toHaveValue('山田');
  await expect(button(page, 'Keep editing')).toBeHidden();

  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeVisible();
});

test('the history still names a group that the member has left', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const groupId = await addGroup(live, ann);
  await addDone(live, ann, { title: 'Read ten pages', groupId, visibility: 'group' });
  await live.command(ann, 'leaveGroup', { groupId });
  const page = await openApp({ as: ann, path: '/profile' });
  await expect(row(page, 'Read ten pages')).toContainText('Book club');
});
