import { reports } from '@/functions/src/modules/safety/reports';

import { expect, test } from '../support/browser';
import { addDone, comment, missBy, post } from '../support/feed';
import { addGroup } from '../support/groups';

test('a member reports a comment, blocks its author, and later unblocks them', async ({ live, openApp }) => {
  const [ann, rex] = await Promise.all([
    live.addMember({ displayName: 'Ann Lee' }),
    live.addMember({ displayName: 'Rex Poe' }),
  ]);
  const groupId = await addGroup(live, ann, [rex]);
  const run = await addDone(live, ann, { title: 'Run 5 km' });
  await live.addCommitment(
    rex,
    missBy(rex, { title: 'Read ten pages', deadline: live.now(), groupId, visibility: 'group' }),
  );
  await live.react(rex, run, '😬');
  const jibe = await live.comment(rex, run, 'You call that running?');
  const page = await openApp({ as: ann, path: '/feed' });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await expect(post(page, 'Read ten pages')).toContainText('Book club');
  await expect(post(page, 'Run 5 km').getByRole('checkbox', { name: 'Ouch, 1' })).toBeVisible();
  await expect(post(page, 'Run 5 km').getByRole('button', { name: 'Options' })).toHaveCount(0);
  await page.getByRole('link', { name: 'Run 5 km' }).click();

  await test.step('a report needs a reason and a connection, and keeps its details meanwhile', async () => {
    await button('Options for this comment').click();
    await button('Report this comment').click();
    await page.getByRole('textbox', { name: 'Details' }).fill('Under every post');
    await button('Send report').click();
    await expect(page.getByText('Choose a reason.')).toBeVisible();
    await page.getByRole('radio', { name: 'Harassment' }).click();
    await button('Close').click();
    await button('Keep editing').click();

    await page.context().setOffline(true);
    await button('Send report').click();
    await expect(page.getByRole('dialog').getByText(/This needs a connection/)).toBeVisible();
    await page.context().setOffline(false);
    await button('Send report').click();
    await expect(page.getByText('Report sent.')).toBeVisible();
    expect((await live.all(reports)).filter(({ reporterId }) => reporterId === ann.id)).toMatchObject([
      {
        reportedId: rex.id,
        reason: 'harassment',
        details: 'Under every post',
        target: { commentId: jibe.id },
      },
    ]);
  });

  await test.step('a block hides their comments, reactions and group posts', async () => {
    await button('Options for this comment').click();
    await button('Block').click();
    await expect(page.getByText('Block Rex Poe?')).toBeVisible();
    await button('Block').click();
    await expect(page.getByText('Rex Poe is blocked.')).toBeVisible();
    await button('Keep them').click();
    await expect(comment(page, jibe.body)).toHaveCount(0);
    await expect(page.getByRole('checkbox', { name: 'Ouch', exact: true })).toBeVisible();
    await button('Back').click();
    await expect(page.getByRole('article')).toHaveText([/Run 5 km/]);
    await expect(page.getByRole('checkbox', { name: 'Ouch', exact: true })).toBeVisible();
  });

  await test.step('unblocking brings them back', async () => {
    await page.goto('/settings/blocked');
    await button('Unblock Rex Poe').click();
    await button('Unblock').click();
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
    await page.goto(`/commitments/${run.id}`);
    await expect(comment(page, jibe.body)).toBeVisible();
  });
});
