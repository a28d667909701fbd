import type { Page } from '@playwright/test';

import { DAY } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, commitFromHome, completeFromHome } from '../support/commitments';
import { setUpProfile, signInByMail } from '../support/entry';

const handleInput = (page: Page) => page.getByLabel('Type your handle to confirm');

async function expectWiped(page: Page, memberId: string) {
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(memberId);
  expect(await page.evaluate(() => upheldDev.push.scheduled)).toEqual([]);
}

test('acceptance 12: deleting the account signs every device out, and signing in again starts afresh', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  await live.addCommitment(ann, { title: 'From before', deadline: Date.now() + DAY });
  const push = { permission: 'granted' } as const;
  const other = await openApp({ as: ann, push });
  await commitFromHome(other, 'Half done');
  // A completion that can't get through stays in the queue, which a mere sign-out would keep.
  await other.route('**/api', (route) =>
    route.request().postData()?.includes('"complete"') ? route.abort() : route.fallback(),
  );
  await completeFromHome(other, 'Half done');
  await expect.poll(() => other.evaluate(() => upheldDev.push.scheduled)).not.toEqual([]);

  const page = await openApp({ as: ann, push, path: '/settings' });
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await handleInput(page).fill('someone_else');
  await expect(page.getByText("That isn't your handle.")).toBeVisible();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await handleInput(page).fill(` @${ann.handle.toUpperCase()} `);
  await button(page, 'Delete for good').click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expectWiped(page, ann.id);
  await expectWiped(other, ann.id);

  await signInByMail(page, live, ann);
  await setUpProfile(page, ann);
  await expect(page.getByText('No commitments yet — set your first one.')).toBeVisible();
});

test('a deletion that never arrives can be tried again, and one whose reply is lost ends well', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const page = await openApp({ as: ann, path: '/settings/delete' });
  await handleInput(page).fill(ann.handle);

  await page.route('**/api', (route) => route.abort());
  await button(page, 'Delete for good').click();
  await expect(page.getByText("We couldn't reach Upheld. Try again.")).toBeVisible();

  await page.route('**/api', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expectWiped(page, ann.id);
});
