import type { Page } from '@playwright/test';

import type { Member } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';
import { DAY } from '@/domain/time';

import { expect, type OpenApp, test } from '../support/browser';
import { button, commitFromHome, completeFromHome, row } from '../support/commitments';
import { setUpProfile, signInByMail } from '../support/entry';
import { storedOn } from '../support/feed';
import type { Live } from '../support/live';
import { enterAirplaneMode, photosIn, pickPhoto } from '../support/proof';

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

/** A device on which the app was closed while a completion and its photo waited for a connection. */
async function closeWithPhotoQueued(live: Live, openApp: OpenApp, member: Member) {
  await live.addCommitment(member, { title: 'Paint the gate', requiresProof: true });
  const page = await openApp({ as: member });
  await button(page, 'Complete Paint the gate').click();
  await enterAirplaneMode(page);
  await pickPhoto(page);
  await button(page, 'Complete').click();
  await expect(row(page, 'Paint the gate')).toContainText('Done');
  expect(await photosIn(page, 'queued-photos')).toBe(1);
  await page.goto('about:blank');
  await page.context().setOffline(false);
  return page;
}

for (const purged of [false, true]) {
  test(`a device that was closed is wiped and told, ${purged ? 'after' : 'before'} the purge’s last pass`, async ({
    live,
    openApp,
  }) => {
    const ann = await live.addMember();
    const page = await closeWithPhotoQueued(live, openApp, ann);
    await live.command(ann, 'deleteAccount', { handle: ann.handle });
    if (purged) await live.db.doc(paths.access.doc(ann.id)).delete();

    await page.goto('/');
    await expect(page.getByText('Your account is deleted.')).toBeVisible();
    await expectWiped(page, ann.id);
    await expect.poll(() => photosIn(page, 'queued-photos')).toBe(0);
  });
}

test('a device that has only lost its sign-in keeps its queue, until the account is deleted', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const page = await closeWithPhotoQueued(live, openApp, ann);
  await live.auth.updateUser(ann.id, { disabled: true });
  const answer = page.waitForResponse((response) => response.url().endsWith('/accountExists'));
  await page.goto('/');
  expect(await (await answer).json()).toMatchObject({ result: { result: true } });
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect(await storedOn(page)).toContain('Paint the gate');
  expect(await photosIn(page, 'queued-photos')).toBe(1);

  await live.auth.updateUser(ann.id, { disabled: false });
  await live.command(ann, 'deleteAccount', { handle: ann.handle });
  await page.reload();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expectWiped(page, ann.id);
});
