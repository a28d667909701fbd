import { paths } from '@/domain/store/paths';

import { addresses } from '../support/addresses';
import { expect, test } from '../support/browser';
import { addDone, addPeerPair, comment, post, storedOn, writeComment } from '../support/feed';
import { remove } from '../support/intents';

test('a commitment that is made private or deleted leaves a peer’s screen with its thread', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const withdrawals = {
    'Book therapy': (id: string) => live.update(paths.commitments.doc(id), { visibility: 'private' }),
    'Sell the bike': (id: string) => live.act(ann, remove({ id })),
  };
  const page = await openApp({ as: bo, path: '/feed' });

  for (const [title, withdraw] of Object.entries(withdrawals)) {
    const commitment = await live.addCommitment(ann, { title });
    await live.comment(ann, commitment, 'Between us');
    await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
    await expect(comment(page, 'Between us')).toBeVisible();

    await withdraw(commitment.id);
    const traces = new RegExp(`${title}|Between us`);
    await expect(page.getByText(traces)).toHaveCount(0);
    expect(await storedOn(page)).not.toMatch(traces);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('a long thread opens at its latest page, and a draft is never lost', async ({ live, openApp }) => {
  const { ann, bo } = await addPeerPair(live);
  const run = await addDone(live, ann, { title: 'Run 5 km' });
  const comments = paths.comments(run.id);
  const tally = async () => (await live.get(paths.commitments.doc(run.id)))?.commentCount;
  for (let lap = 0; lap < 21; lap++) await live.comment(ann, run, `Lap ${lap}.`);
  expect(await tally()).toBe(21);
  const page = await openApp({ as: bo, path: `/commitments/${run.id}` });
  const draft = page.getByRole('textbox', { name: 'Comment' });
  const send = page.getByRole('button', { name: 'Send comment' });

  await expect(comment(page, 'Lap 1.')).toBeVisible();
  await expect(comment(page, 'Lap 0.')).toHaveCount(0);
  await page.getByRole('button', { name: 'Show earlier comments' }).click();
  await expect(comment(page, 'Lap 0.')).toBeVisible();

  await test.step('too long a comment is kept whole, and leaving asks first', async () => {
    await draft.fill('🏃'.repeat(501));
    await expect(page.getByText('Keep the comment to 500 characters.')).toBeVisible();
    await expect(send).toBeDisabled();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(draft).toHaveValue('🏃'.repeat(501));
  });

  await test.step('a double tap sends one comment, which its author can delete', async () => {
    await draft.fill('Strong finish');
    await send.dblclick();
    await expect(comment(page, 'Strong finish')).toBeInViewport();
    await expect(draft).toHaveValue('');
    await expect.poll(() => live.all(comments)).toHaveLength(22);
    await page.getByRole('button', { name: 'Delete comment' }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(comment(page, 'Strong finish')).toHaveCount(0);
    await expect.poll(() => live.all(comments)).toHaveLength(21);
  });
});

test('the feed and a thread that was read work offline, and catch up on reconnecting', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const run = await addDone(live, ann, { title: 'Run 5 km' });
  await live.comment(ann, run, 'New shoes');
  const page = await openApp({ as: bo, path: '/feed' });
  await page.getByRole('link', { name: 'Run 5 km' }).click();
  await expect.poll(() => storedOn(page)).toContain('New shoes');

  // The app starts again out of the server's reach, so all that it shows is from the device.
  const server = (url: URL) => url.origin !== new URL(addresses.webUrl).origin;
  await page.route(server, (route) => route.abort());
  await page.goto('/feed');
  await expect(post(page, 'Run 5 km')).toContainText('Ann Lee');
  await page.getByRole('link', { name: 'Run 5 km' }).click();
  await expect(comment(page, 'New shoes')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Strong' }).click();
  await writeComment(page, 'They suit you');
  await expect(page.getByRole('checkbox', { name: 'Strong, 1' })).toBeChecked();
  await expect(comment(page, 'They suit you')).toContainText('Not sent yet');

  await page.unroute(server);
  await page.context().setOffline(false);
  await expect(comment(page, 'They suit you')).not.toContainText('Not sent yet');
  await expect
    .poll(() => live.get(paths.commitments.doc(run.id)))
    .toMatchObject({ commentCount: 2, reactions: { [bo.id]: '💪' } });
});
