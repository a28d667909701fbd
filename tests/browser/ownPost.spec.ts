import type { Page } from '@playwright/test';

import { HOUR } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, row, shown } from '../support/commitments';
import { addPeerPair, comment, missBy, post } from '../support/feed';
import { mediaAs, newPhotoKey } from '../support/photos';

/** The keys of all that the device holds in IndexedDB, where its photos are. */
const keysStoredOn = (page: Page) =>
  page.evaluate(async () => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys: IDBValidKey[] = [];
    for (const { name } of await indexedDB.databases()) {
      const db = await done(indexedDB.open(name!));
      for (const store of db.objectStoreNames)
        keys.push(...(await done(db.transaction(store).objectStore(store).getAllKeys())));
      db.close();
    }
    return keys.join();
  });

test('journey own-post: an owner removes a comment and the photo, and a blocked person’s other comments', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const rex = await live.addMember({ displayName: 'Rex Poe' });
  await live.makePeers(ann, rex);
  const photoKey = newPhotoKey(ann);
  await mediaAs(live, ann).put(photoKey);
  const run = await live.addCommitment(ann, { title: 'Run 5 km' });
  await live.complete(run, { photoKey });
  await live.comment(bo, run, 'Well run');
  for (const jibe of ['Slow', 'Nice house number']) await live.comment(rex, run, jibe);
  const [hers, his, hisClosed] = await Promise.all([
    openApp({ as: ann, path: `/commitments/${run.id}` }),
    openApp({ as: bo, path: '/feed' }),
    openApp({ as: bo, path: '/feed' }),
  ]);
  for (const page of [hers, his, hisClosed]) await expect.poll(() => keysStoredOn(page)).toContain(photoKey);
  await hisClosed.goto('about:blank');
  const menuOf = (body: string) => comment(hers, body).getByRole('button', { name: 'Options' });

  await test.step('someone else’s comment goes for everyone', async () => {
    await expect(post(his, 'Run 5 km')).toContainText('Nice house number');
    await menuOf('Nice house number').click();
    await button(hers, 'Delete comment').click();
    await button(hers, 'Delete').click();
    await expect(post(his, 'Run 5 km')).toContainText('Rex Poe Slow');
  });

  await test.step('the photo leaves the server and every device, also when it is removed offline', async () => {
    await hers.context().setOffline(true);
    await button(hers, 'Remove photo').click();
    await button(hers, 'Remove').click();
    await expect(shown(hers, 'The photo was removed')).toBeVisible();
    await hers.context().setOffline(false);

    await expect(post(his, 'Run 5 km')).toContainText('The photo was removed');
    await expect(post(his, 'Run 5 km')).toContainText('Done');
    expect((await mediaAs(live, ann).get(photoKey)).status).toBe(404);
    await hisClosed.goto('/');
    for (const page of [hers, his, hisClosed])
      await expect.poll(() => keysStoredOn(page)).not.toContain(photoKey);
  });

  await test.step('blocking offers to remove the rest of their comments', async () => {
    await menuOf('Slow').click();
    await button(hers, 'Block').click();
    await hers.getByRole('dialog', { name: 'Block Rex Poe?' }).getByRole('button', { name: 'Block' }).click();
    await button(hers, 'Remove comments').click();
    await expect(post(his, 'Run 5 km')).toContainText('You Well run');
    await expect(post(his, 'Run 5 km').getByRole('button', { name: '1 comment' })).toBeVisible();
  });
});

test('one’s own miss leads to saying what happened, and to committing again', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const miss = await live.addCommitment(ann, missBy(ann, { title: 'Swim', deadline: live.now() }));
  const page = await openApp({ as: ann, path: `/commitments/${miss.id}` });

  await expect(button(page, 'Complete')).toBeDisabled();
  await button(page, 'Say what happened').click();
  await page.keyboard.type('The pool was shut');
  await button(page, 'Send comment').click();
  await expect(comment(page, 'The pool was shut')).toBeVisible();
  await button(page, 'Commit again').click();
  await expect(page.getByLabel('Title')).toHaveValue('Swim');
});

test('deleting after the first hour says who is told, and tells them', async ({ live, openApp }) => {
  const { ann, bo } = await addPeerPair(live);
  const item = await live.addCommitment(ann, { title: 'Swim', createdAt: live.now() - 2 * HOUR });
  await live.react(bo, item, '💪');
  const [hers, his] = await Promise.all([
    openApp({ as: ann, path: `/commitments/${item.id}` }),
    openApp({ as: bo, path: '/activity' }),
  ]);

  await button(hers, 'Delete').click();
  await expect(hers.getByRole('dialog')).toContainText('Anyone who nudged, reacted or commented is told.');
  await hers.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(row(his, 'Ann Lee deleted a commitment')).toContainText('Swim');
});
