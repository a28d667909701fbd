import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, row, shown } from '../support/commitments';

test('the bell counts what others did, and its list opens each place, pages and works offline', async ({
  live,
  openApp,
}) => {
  const [ann, ben, cy] = await Promise.all([
    live.addMember(),
    live.addMember({ displayName: 'Ben' }),
    live.addMember({ displayName: 'Cy' }),
  ]);
  const page = await openApp({ as: ann });
  await button(page, 'Activity').click();
  await expect(shown(page, 'All quiet')).toBeVisible();
  await button(page, 'Back').click();

  await Promise.all(
    Array.from({ length: 30 }, (_, age) => {
      const [id, createdAt] = [`morning_${age}`, Date.now() - age * HOUR];
      const words = { title: `Reminder ${age}`, body: 'Read' };
      return live.set(paths.inbox(ann.id).doc(id), {
        id,
        kind: 'morning',
        commitmentId: null,
        createdAt,
        ...words,
      });
    }),
  );
  await live.makePeers(ben, ann);
  const run = await live.addCommitment(ann);
  await live.command(ben, 'nudge', { commitmentId: run.id });
  await live.react(ben, run, '🔥');
  await live.comment(ben, run, 'Go on!');
  await live.command(ben, 'createGroup', {
    groupId: randomUUID(),
    name: 'Dawn patrol',
    inviteeIds: [ann.id],
    rules: [],
  });
  await live.command(cy, 'requestPeer', { personId: ann.id });

  await button(page, 'Activity, 6 new').click();
  for (const words of ['Ben is now your peer', 'Ben nudged you', 'Ben reacted 🔥']) {
    await expect(button(page, new RegExp(`^${words}`))).toContainText('New');
  }
  await expect(row(page, 'Reminder 0')).not.toContainText('New');
  await row(page, 'Ben commented').click();
  await expect(shown(page, 'Go on!')).toBeVisible();
  await button(page, 'Back').click();
  await row(page, 'Cy asked to be your peer').click();
  await expect(page).toHaveURL('/peers');

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Activity').click();
  await row(page, 'Ben invited you to a group').click();
  await expect(page).toHaveURL('/groups');

  await page.goto('/activity');
  await row(page, 'Ben commented').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(row(page, 'Reminder 29')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });

  await page.goto('/');
  await live.command(ben, 'nudge', { commitmentId: (await live.addCommitment(ann, { title: 'Swim' })).id });
  await expect(button(page, 'Activity, 1 new')).toBeVisible();
  await page.route(/firestore/i, (route) => route.abort());
  await page.goto('/activity');
  await expect(row(page, 'Ben commented')).not.toContainText('New');
  await page.context().setOffline(true);
  await expect(row(page, 'Ben nudged you Swim')).toContainText('New');
});

test('the bell counts all that is new, offline too, but no accepted request or blocked person', async ({
  live,
  openApp,
}) => {
  const [ann, ben, cy] = await Promise.all([live.addMember(), live.addMember(), live.addMember()]);
  await live.update(paths.access.doc(ann.id), { peerIds: [ben.id] });
  const createdAt = Date.now();
  const tell = (id: string, kind: 'thinkingOfYou' | 'peerRequest', actorId: string) =>
    live.set(paths.inbox(ann.id).doc(id), { id, kind, actorId, createdAt });
  await Promise.all([...'cdefgh'].map((id) => tell(id, 'thinkingOfYou', id < 'e' ? cy.id : ben.id)));
  const page = await openApp({ as: ann });
  await expect(button(page, 'Activity, 6 new')).toBeVisible();
  await tell('i', 'thinkingOfYou', ben.id);
  await expect(button(page, 'Activity, 7 new')).toBeVisible();

  await page.route(/firestore|runAggregationQuery/i, (route) => route.abort());
  await page.reload();
  await expect(button(page, 'Activity, 7 new')).toBeVisible();

  await page.unrouteAll();
  await Promise.all([tell('a', 'peerRequest', ben.id), tell('j', 'thinkingOfYou', ben.id)]);
  await page.reload();
  await expect(button(page, 'Activity, 8 new')).toBeVisible();
  await live.update(paths.access.doc(ann.id), { blockedIds: [cy.id] });
  await expect(button(page, 'Activity, 6 new')).toBeVisible();
});
