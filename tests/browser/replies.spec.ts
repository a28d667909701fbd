import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/store/paths';

import { expect, test } from '../support/browser';
import { button, row, shown } from '../support/commitments';
import { addDone, addPeerPair, comment, post, storedOn, writeComment } from '../support/feed';
import * as intents from '../support/intents';

test('journey replies: an answer reaches the friend who asked, in its own words, for as long as it stands', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const [cy, dee] = await Promise.all([
    live.addMember({ displayName: 'Cy Roy' }),
    live.addMember({ displayName: 'Dee Wu' }),
  ]);
  await live.makePeers(ann, cy);
  await live.command(dee, 'requestPeer', { personId: ann.id });
  const run = await addDone(live, ann, { title: 'Run 5 km' });
  const [hers, his] = await Promise.all([
    openApp({ as: ann, path: '/activity' }),
    openApp({ as: bo, path: '/feed' }),
  ]);

  await test.step('a request is answered in Activity, and is then no longer new', async () => {
    await expect(row(hers, 'Dee Wu asked')).toContainText('New');
    await button(hers, 'Accept Dee Wu').click();
    await expect(row(hers, 'Dee Wu asked')).toContainText('Accepted');
    await expect(row(hers, 'Dee Wu asked')).not.toContainText('New');
    await expect(button(hers, 'Decline Dee Wu')).toHaveCount(0);
  });

  await test.step('repeats are one entry', async () => {
    for (const friend of [bo, dee, cy]) await live.react(friend, run, '🔥');
    await expect(button(hers, /reacted/)).toHaveText([/Cy Roy and 2 others reacted 🔥/]);
  });

  await test.step('a question and its answer each arrive, and the card shows the latest', async () => {
    await post(his, 'Run 5 km').getByRole('button', { name: 'Add a comment' }).click();
    await writeComment(his, 'Which route?');
    await row(hers, 'Bo Diaz commented “Which route').click();
    await writeComment(hers, 'Along the river');
    await button(his, 'Back').click();
    await expect(post(his, 'Run 5 km')).toContainText('Ann Lee Along the river');
    await his.getByRole('tab', { name: 'Home' }).click();
    await button(his, /^Activity/).click();
    await row(his, 'Ann Lee replied “Along the river” Run 5 km').click();
    await expect(comment(his, 'Along the river')).toBeInViewport();
  });

  await test.step('a muted thread is silent', async () => {
    await button(his, 'Mute these comments').click();
    await expect.poll(() => live.all(paths.mutes(run.id))).toHaveLength(1);
    await live.comment(cy, run, 'Unheard');
    await button(his, 'Unmute these comments').click();
    await expect.poll(() => live.all(paths.mutes(run.id))).toEqual([]);
    await button(his, 'Back').click();
    await expect(row(his, 'Ann Lee replied “Along the river”')).toBeVisible();
  });

  await test.step('the words go with their comment, and with the reader’s access', async () => {
    const regretted = await live.comment(cy, run, 'Slowcoach');
    await expect(row(his, 'Cy Roy and Ann Lee replied “Slowcoach”')).toBeVisible();
    await live.act(cy, intents.uncomment(run, regretted.id));
    await expect(his.getByText('Slowcoach')).toHaveCount(0);

    await live.command(ann, 'removePeer', { personId: bo.id });
    await expect(row(his, 'Ann Lee replied')).toContainText('no longer available');
    const traces = /Along the river|Slowcoach|Run 5 km/;
    await expect(his.getByText(traces)).toHaveCount(0);
    await expect.poll(() => storedOn(his)).not.toMatch(traces);
  });
});

test('Activity opens on a comment far back in a thread, and its words leave when the post goes private', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const item = await live.addCommitment(ann, { title: 'Book therapy' });
  const chatter = () => live.send(bo, ...Array.from({ length: 22 }, () => intents.comment(item)));
  await chatter();
  await live.comment(ann, item, 'Between us');
  await chatter();
  const page = await openApp({ as: bo, path: '/activity' });

  await row(page, 'Ann Lee replied “Between us”').click();
  await expect(comment(page, 'Between us')).toBeInViewport();
  // It must also stay there once the earlier comments have made room.
  await page.waitForTimeout(1500);
  await expect(comment(page, 'Between us')).toBeInViewport();
  await button(page, 'Back').click();

  const traces = /Book therapy|Between us/;
  await live.act(ann, intents.edit(item, { visibility: 'private' }));
  await expect(page.getByText(traces)).toHaveCount(0);
  expect(await storedOn(page)).not.toMatch(traces);
});

test('after 26 comments and a block, the rest of Activity shows and counts match what opens', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const rex = await live.addMember();
  await live.makePeers(ann, rex);
  const [run, swim] = [
    await addDone(live, ann, { title: 'Run' }),
    await addDone(live, ann, { title: 'Swim' }),
  ];
  await live.comment(bo, run, 'Lovely');
  await live.send(rex, ...Array.from({ length: 26 }, () => intents.comment(run, 'Spam')));
  // Format 1 counted comments without listing their authors.
  for (const [{ id: userId }, body] of [
    [bo, 'Brave'],
    [rex, 'Spam'],
  ] as const) {
    const id = randomUUID();
    await live.set(paths.comments(swim.id).doc(id), {
      id,
      commitmentId: swim.id,
      userId,
      body,
      createdAt: live.now(),
    });
  }
  await live.update(paths.commitments.doc(swim.id), { commentCount: 2 });
  await live.command(ann, 'block', { personId: rex.id });

  const page = await openApp({ as: ann });
  await button(page, 'Activity, 1 new').click();
  await expect(row(page, 'Bo Diaz commented “Lovely”')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  for (const [title, latest] of [
    ['Run', 'Lovely'],
    ['Swim', 'Brave'],
  ] as const) {
    await expect(post(page, title)).toContainText(`Bo Diaz ${latest}`);
    await expect(post(page, title).getByRole('button', { name: '1 comment' })).toBeVisible();
  }
  await expect(shown(page, /Spam/)).toHaveCount(0);
  expect(await storedOn(page)).not.toMatch(/Lovely|Brave|Spam/);
});
