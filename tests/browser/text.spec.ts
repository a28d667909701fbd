import type { Page } from '@playwright/test';

import { paths } from '@/domain/store/paths';

import { expect, test } from '../support/browser';
import { button, shown, storedCommitments, tickAndAddMore } from '../support/commitments';
import { signInByMail } from '../support/entry';
import { addDone, addPeerPair, comment, post, storedOn, writeComment } from '../support/feed';
import { photosIn, pickPhoto } from '../support/proof';

const commentBox = (page: Page) => page.getByRole('textbox', { name: 'Comment' });

/** Closes the page with no warning to it, as the system would, and opens the app again. */
async function killAndReopen(page: Page, path: string) {
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto(path);
  return reopened;
}

test('no name turns the words that follow it', async ({ live, openApp }) => {
  const ann = await live.addMember();
  for (const displayName of ['Bo \u202eDiaz', 'ليلى']) {
    const friend = await live.addMember();
    await live.update(paths.profiles.doc(friend.id), { displayName });
    await live.makePeers(ann, friend);
    await live.comment(friend, await addDone(live, ann, {}), 'Well done');
  }
  const page = await openApp({ as: ann, path: '/activity' });
  const sentences = shown(page, /commented$/);
  await expect(sentences).toHaveCount(2);

  for (const sentence of await sentences.all()) {
    const lefts = await sentence.evaluate(({ firstElementChild: name, lastChild: deed }) => [
      name.getBoundingClientRect().left,
      ...[...deed.textContent].map((_, index) => {
        const letter = new Range();
        letter.setStart(deed, index);
        letter.setEnd(deed, index + 1);
        return letter.getBoundingClientRect().left;
      }),
    ]);
    expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
  }
});

test('a tall caption shows a few lines, then More', async ({ live, openApp }) => {
  const { ann, bo } = await addPeerPair(live);
  await addDone(live, bo, { title: 'Short' }, 'one\ntwo\nthree\nfour\nfive');
  await addDone(live, bo, { title: 'Tall' }, `a${'\n'.repeat(278)}b`);
  const page = await openApp({ as: ann, path: '/feed' });

  const more = post(page, 'Tall').getByRole('button', { name: 'More', exact: true });
  await expect(more).toBeVisible();
  expect((await post(page, 'Tall').boundingBox()).height).toBeLessThan(page.viewportSize().height / 2);
  await expect(button(page, 'More')).toHaveCount(1);
  await more.click();
  await expect(button(page, 'Less')).toBeInViewport();
  await expect(page).toHaveURL('/feed');
});

test('an https address in a note or comment is a link, and every other stays text', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const item = await live.addCommitment(ann, { note: 'The route (https://example.com/route?km=5).' });
  await live.comment(
    bo,
    item,
    'Https://example.com/a, not http://example.com javascript:alert(1) upheld://feed example.com bo@example.com',
  );
  const page = await openApp({ as: ann, path: `/commitments/${item.id}` });
  await page.context().route('https://example.com/**', (route) => route.fulfill({ body: 'Elsewhere' }));

  const links = page.locator('a[target=_blank]');
  await expect(links).toHaveText(['https://example.com/route?km=5', 'Https://example.com/a']);
  const [opened] = await Promise.all([page.context().waitForEvent('page'), links.last().click()]);
  await expect(opened).toHaveURL('https://example.com/a');
  expect(await opened.evaluate(() => [window.opener, document.referrer])).toEqual([null, '']);
});

test('a title comes back after a kill with its audience, until it is saved or discarded', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  let page = await openApp({ as: ann, path: '/commitments/new' });
  await page.getByRole('radio', { name: 'Private' }).click();
  await page.getByLabel('Title').fill('Call the bank');
  await page.getByLabel('Title').press('Enter');
  await expect(page.getByText('1 added')).toBeVisible();
  await page.getByLabel('Title').fill('Book the clinic');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();

  page = await killAndReopen(page, '/');
  await button(page, 'New commitment').click();
  await expect(page.getByLabel('Title')).toHaveValue('Book the clinic');
  await expect(page.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await storedCommitments(live, ann))[1])
    .toMatchObject({ title: 'Book the clinic', visibility: 'private' });

  await button(page, 'New commitment').click();
  await expect(page.getByLabel('Title')).toHaveValue('');
  await page.getByLabel('Title').fill('Second thoughts');
  await expect.poll(() => storedOn(page)).toContain('Second thoughts');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedOn(page)).not.toContain('/drafts/');
});

for (const ending of ['sign-out', 'deletion']) {
  test(`a comment, caption and photo come back after a kill, and go at ${ending}`, async ({
    live,
    openApp,
  }) => {
    const { ann, bo } = await addPeerPair(live);
    const thread = `/commitments/${(await live.addCommitment(bo)).id}`;
    const form = `/commitments/${(await live.addCommitment(ann, { requiresProof: true })).id}/complete`;
    let page = await openApp({ as: ann, path: thread });
    await commentBox(page).fill('Half a thought');
    page = await killAndReopen(page, form);
    await page.getByLabel('Caption').fill('Half a caption');
    await pickPhoto(page);
    await expect(button(page, 'Remove photo')).toBeVisible();

    page = await killAndReopen(page, thread);
    await expect(commentBox(page)).toHaveValue('Half a thought');
    page = await killAndReopen(page, form);
    await expect(page.getByLabel('Caption')).toHaveValue('Half a caption');
    await expect(button(page, 'Remove photo')).toBeVisible();
    await expect(button(page, 'Complete')).toBeEnabled();

    page = await killAndReopen(page, '/settings');
    await expect(page.getByText(ann.email)).toBeVisible();
    if (ending === 'sign-out') await button(page, 'Sign out').click();
    else await live.command(ann, 'deleteAccount', { handle: ann.handle });
    await expect.poll(() => storedOn(page)).not.toContain('/drafts/');
    await expect.poll(() => photosIn(page, 'draft-photos')).toBe(0);

    await signInByMail(page, live, bo);
    await expect(page).not.toHaveURL('/sign-in');
    await page.goto(thread);
    await expect(commentBox(page)).toHaveValue('');
  });
}

test('a note that was being added to a one-tap completion can still be read after a kill', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const item = await live.addCommitment(ann);
  let page = await openApp({ as: ann });
  await tickAndAddMore(page, item.title);
  await page.getByLabel('Caption').fill('Half a caption');

  page = await killAndReopen(page, `/commitments/${item.id}`);
  await expect.poll(() => live.get(paths.commitments.doc(item.id))).toMatchObject({ state: 'done' });
  await button(page, 'See the draft').click();
  await expect(page.getByLabel('Caption')).toHaveValue('Half a caption');
});

test('a form asks for other words and keeps the draft, unless the item is private', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const item = await live.addCommitment(ann);
  const words = 'Outran that faggot';
  const page = await openApp({ as: ann, path: '/commitments/new' });
  const refusal = shown(page, "Upheld doesn't allow “faggot” where others can read it. Try other words.");

  await page.getByLabel('Title').fill(words);
  await button(page, 'Save').click();
  await expect(refusal).toBeVisible();
  await page.getByRole('radio', { name: 'Private' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => storedCommitments(live, ann))
    .toMatchObject([{}, { title: words, visibility: 'private' }]);

  await page.goto(`/commitments/${item.id}/complete`);
  await page.getByLabel('Caption').fill(words);
  await button(page, 'Complete').click();
  await expect(refusal).toBeVisible();
  await expect(page.getByLabel('Caption')).toHaveValue(words);
  await page.getByLabel('Caption').fill('Fucking did it');
  await button(page, 'Complete').click();
  await expect
    .poll(() => live.get(paths.commitments.doc(item.id)))
    .toMatchObject({ completion: { caption: 'Fucking did it' } });

  await page.goto(`/commitments/${item.id}`);
  await writeComment(page, words);
  await expect(refusal).toBeVisible();
  await expect(commentBox(page)).toHaveValue(words);
  await writeComment(page, 'On to Scunthorpe');
  await expect(comment(page, 'On to Scunthorpe')).toBeVisible();
});

test('a completion whose words the server refuses counts, and they stay under Not sent', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const item = await live.addCommitment(ann);
  const page = await openApp({ as: ann, path: `/commitments/${item.id}/complete` });
  // As if the server's word list were newer than the app's.
  await page.route('**/api', (route) =>
    route.continue({ postData: route.request().postData()?.replace('slowcoach', 'faggot') }),
  );
  await page.getByLabel('Caption').fill('Outran that slowcoach');
  await button(page, 'Complete').click();
  await expect(page.getByText(/^It counts as done/)).toBeVisible();

  await page.goto('/pending');
  await expect(page.getByText('Outran that slowcoach')).toBeVisible();
  expect(await live.get(paths.commitments.doc(item.id))).toMatchObject({
    state: 'done',
    completion: { caption: '' },
  });
});
