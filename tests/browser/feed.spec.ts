import type { Page } from '@playwright/test';

import { MAX_PEERS } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import { MINUTE, SECOND } from '@/domain/time';

import { expect, test } from '../support/browser';
import {
  addCrowd,
  addDone,
  addPeerPair,
  comment,
  missBy,
  post,
  storeAll,
  storedOn,
  writeComment,
} from '../support/feed';

/** The titles of the cards in view, from the top. Recycled rows sit in the document in any order. */
const titlesInView = (page: Page) =>
  page.getByRole('article').evaluateAll((cards) =>
    cards
      .map((card) => ({ title: card.ariaLabel ?? '', box: card.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > 0 && box.top < innerHeight)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ title }) => title),
  );

test('acceptance 6: a peer’s reaction shows within five seconds, without a refresh', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  await addDone(live, ann, { title: 'Run 5 km' });
  const [annPage, boPage] = await Promise.all([
    openApp({ as: ann, path: '/feed' }),
    openApp({ as: bo, path: '/feed' }),
  ]);
  const [annsCard, bosCard] = [post(annPage, 'Run 5 km'), post(boPage, 'Run 5 km')];
  await expect(annsCard.getByRole('checkbox', { name: 'Fire', exact: true })).toBeVisible();

  await bosCard.getByRole('checkbox', { name: 'Fire' }).click();
  await expect(annsCard.getByRole('checkbox', { name: 'Fire, 1' })).toBeVisible({ timeout: 5 * SECOND });
  await expect(annsCard.getByRole('checkbox', { name: 'Fire, 1' })).not.toBeChecked();
  await expect(bosCard.getByRole('checkbox', { name: 'Fire, 1' })).toBeChecked();

  await test.step('another reaction replaces it, and a second tap clears that', async () => {
    await bosCard.getByRole('checkbox', { name: 'Love' }).click();
    await expect(annsCard.getByRole('checkbox', { name: /, 1$/ })).toHaveAccessibleName('Love, 1');
    await bosCard.getByRole('checkbox', { name: 'Love' }).click();
    await expect(annsCard.getByRole('checkbox', { name: /, 1$/ })).toHaveCount(0);
  });
});

test('one member keeps and misses, a peer sees both and answers, and each sees it live', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const run = await live.addCommitment(ann, { title: 'Run 5 km' });
  await addDone(live, ann, { title: 'See the doctor', visibility: 'private' });
  const [annPage, boPage] = await Promise.all([
    openApp({ as: ann, path: `/commitments/${run.id}` }),
    openApp({ as: bo, path: '/feed' }),
  ]);
  await expect(boPage.getByText('Nothing to cheer yet')).toBeVisible();

  await annPage.getByRole('button', { name: 'Complete', exact: true }).click();
  await annPage.getByRole('textbox', { name: 'Caption' }).fill('Cold, but done');
  await annPage.getByRole('button', { name: 'Complete', exact: true }).click();
  await expect(post(boPage, 'Run 5 km')).toContainText(/Ann Lee.*Done.*Cold, but done/);

  await live.addCommitment(ann, { title: 'Call the bank', deadline: live.now() });
  await live.runJob();
  await expect(post(boPage, 'Call the bank')).toContainText('Failed');
  await expect.poll(() => titlesInView(boPage)).toEqual(['Call the bank', 'Run 5 km']);

  await post(boPage, 'Run 5 km').getByRole('checkbox', { name: 'Applause' }).click();
  await post(boPage, 'Run 5 km').getByRole('button', { name: 'Add a comment' }).click();
  await writeComment(boPage, '  In this weather? Respect 🥶  ');

  await expect(annPage.getByRole('checkbox', { name: 'Applause, 1' })).toBeVisible();
  await expect(annPage.getByRole('button', { name: 'Bo Diaz reacted' })).toBeVisible();
  await expect(comment(annPage, 'In this weather? Respect 🥶')).toContainText('Bo Diaz');
  await writeComment(annPage, 'Thank you!');
  await expect(boPage.getByRole('article')).toHaveText([/You.*Respect/, /Ann Lee.*Thank you!/]);

  await boPage.getByRole('button', { name: 'Back' }).click();
  await expect(post(boPage, 'Run 5 km').getByRole('button', { name: '2 comments' })).toBeVisible();
  await post(boPage, 'Run 5 km').getByRole('link', { name: 'Ann Lee' }).click();
  await expect(boPage).toHaveURL(`/people/${ann.id}`);
});

test('a feed of 150 peers pages in order, with no gap while new posts arrive', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const crowd = await addCrowd(live, ann, MAX_PEERS);
  const peer = (index: number) => crowd[index % crowd.length] ?? ann;
  const start = live.now();
  // One peer posts the first 25, which is more than their query's page.
  const posts = await storeAll(
    live,
    paths.commitments,
    Array.from({ length: 100 }, (_, index) =>
      missBy(peer(index < 25 ? 0 : index * 37), {
        title: `Post ${index}`,
        deadline: start - (index + 1) * MINUTE,
      }),
    ),
  );
  const page = await openApp({ as: ann, path: '/feed', viewport: { width: 390, height: 3000 } });
  await expect(post(page, 'Post 0')).toContainText('Peer 0');

  const seen = new Set<string>();
  let arrivals = 0;
  await page.mouse.move(195, 1000);
  while (!seen.has('Post 99')) {
    await expect.poll(async () => (await titlesInView(page)).some((title) => !seen.has(title))).toBe(true);
    for (const title of await titlesInView(page)) seen.add(title);
    await page.mouse.wheel(0, 2000);
    const arrival = missBy(peer(arrivals * 31), { title: `New ${++arrivals}`, deadline: live.now() });
    await storeAll(live, paths.commitments, [arrival]);
  }
  expect([...seen].filter((title) => title.startsWith('Post'))).toEqual(posts.map(({ title }) => title));
  await expect(page.getByText('That’s everything so far.')).toBeVisible();

  await page.mouse.wheel(0, -100_000);
  await expect
    .poll(async () => (await titlesInView(page)).slice(0, 3))
    .toEqual([0, 1, 2].map((back) => `New ${arrivals - back}`));
});

test('removing a peer clears both sides’ feed, open commitment and device', async ({ live, openApp }) => {
  const { ann, bo } = await addPeerPair(live);
  const [swim, bake] = await Promise.all([
    addDone(live, ann, { title: 'Swim a mile' }),
    addDone(live, bo, { title: 'Bake bread' }, 'A fine crust'),
  ]);
  await Promise.all([live.comment(ann, swim, 'The lake was icy'), live.comment(bo, bake, 'Rye next time')]);
  const [annPage, boPage] = await Promise.all([
    openApp({ as: ann, path: '/feed' }),
    openApp({ as: bo, path: '/feed' }),
  ]);

  await annPage.getByRole('link', { name: 'Bake bread' }).click();
  await boPage.getByRole('link', { name: 'Swim a mile' }).click();
  await expect.poll(() => storedOn(annPage)).toContain('Rye next time');
  await expect.poll(() => storedOn(boPage)).toContain('The lake was icy');
  await annPage.getByRole('button', { name: 'Back' }).click();
  await expect(annPage.getByRole('article')).toHaveCount(2);

  await live.command(ann, 'removePeer', { personId: bo.id });

  await expect(annPage.getByRole('article')).toHaveText([/Swim a mile/]);
  await expect(annPage.getByText('Add peers to see their progress.')).toBeVisible();
  await expect(boPage.getByText(/Swim a mile|The lake was icy/)).toHaveCount(0);
  await expect.poll(() => storedOn(annPage)).not.toMatch(/Bake bread|A fine crust|Rye next time/);
  await expect.poll(() => storedOn(boPage)).not.toMatch(/Swim a mile|The lake was icy/);
  await boPage.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(boPage.getByRole('article')).toHaveText([/Bake bread/]);
});

test('a saved feed is drawn behind Home, and asks for newer posts only once it is opened', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  await addDone(live, bo, { title: 'Swim 1 km' });
  const page = await openApp({ as: ann, path: '/feed' });
  await expect(post(page, 'Swim 1 km')).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('Swim 1 km')).toBeAttached();
  await expect(page.getByText('Swim 1 km')).toBeHidden();
  await addDone(live, bo, { title: 'Row 2 km' });
  await live.addCommitment(ann, { title: 'Call home' });
  await expect(page.getByText('Call home')).toBeVisible();
  expect(await storedOn(page)).not.toContain('Row 2 km');

  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(post(page, 'Row 2 km')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Call home')).toBeVisible();

  await page.goto('/streak');
  await expect(page.getByText('Row 2 km')).toBeAttached();
  await expect(page).toHaveURL('/streak');
  await expect(page.getByRole('heading', { name: 'Streak', exact: true })).toBeVisible();
});

test('a reader far down keeps their place through a new peer, and is offered new posts', async ({
  live,
  openApp,
}) => {
  const [{ ann, bo }, cy, dee] = await Promise.all([addPeerPair(live), live.addMember(), live.addMember()]);
  const start = live.now() - MINUTE;
  const postsBy = (owner: { id: string }, name: string, length: number, latest: number) =>
    Array.from({ length }, (_, index) =>
      missBy(owner, { title: `${name} ${index}`, deadline: latest - index * MINUTE }),
    );
  await storeAll(live, paths.commitments, [
    ...postsBy(bo, 'Post', 150, start),
    ...postsBy(cy, 'Cy', 8, start + 1),
    ...postsBy(dee, 'Dee', 8, start + 2),
  ]);
  const page = await openApp({ as: ann, path: '/feed' });
  const tab = (name: string) => page.getByRole('tab', { name });
  const pill = page.getByRole('button', { name: 'New posts' });
  const firstInView = async () => (await titlesInView(page))[0];

  async function scrollToPost(number: number) {
    await page.mouse.move(195, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 900);
      await page.waitForTimeout(250);
      expect(Number((await firstInView())?.replace('Post ', ''))).toBeGreaterThanOrEqual(number);
    }).toPass({ intervals: [0] });
  }

  await expect(post(page, 'Post 0')).toBeVisible();
  await scrollToPost(100);
  const place = await firstInView();
  await expect(pill).toBeHidden();

  await live.makePeers(cy, ann);
  await expect(pill).toBeVisible();
  await expect.poll(firstInView).toBe(place);

  await test.step('also when they accept on the Peers tab', async () => {
    await live.command(dee, 'requestPeer', { personId: ann.id });
    await tab('Peers').click();
    await page.getByRole('button', { name: /^Accept / }).click();
    await expect.poll(() => storedOn(page)).toContain('Dee 0');
    await tab('Feed').click();
    await expect.poll(firstInView).toBe(place);
  });

  await pill.click();
  await expect.poll(firstInView).toBe('Dee 0');
  await expect(pill).toBeHidden();

  await scrollToPost(20);
  await tab('Feed').click();
  await expect.poll(firstInView).toBe('Dee 0');
});

test('a peer’s new name shows after a restart, and an item that was private for a while comes back', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  await addDone(live, bo, { title: 'Swim 1 km' });
  const { id } = await live.addCommitment(bo, { title: 'Call the bank' });
  const page = await openApp({ as: ann, path: '/feed' });
  await expect.poll(() => storedOn(page)).toContain('Bo Diaz');
  await live.act(bo, { kind: 'rename', payload: { displayName: 'Bo Rivera' } });
  await page.reload();
  await expect(post(page, 'Swim 1 km')).toContainText('Bo Rivera');

  await page.goto(`/commitments/${id}`);
  const title = page.getByText('Call the bank').filter({ visible: true });
  await expect(title).toBeVisible();
  await live.update(paths.commitments.doc(id), { visibility: 'private' });
  await expect(page.getByText('This commitment is no longer available')).toBeVisible();
  await live.update(paths.commitments.doc(id), { visibility: 'peers' });
  await expect(title).toBeVisible();
});
