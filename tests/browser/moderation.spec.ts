import { paths } from '@/domain/store/paths';

import { audit } from '../support/audit';
import { expect, test } from '../support/browser';
import { button, commitFromHome, daytimeZone, shown, storedCommitments } from '../support/commitments';
import { addDone, comment, post, storedOn } from '../support/feed';
import { liveOperator as operator } from '../support/operator';
import { mediaAs, newPhotoKey } from '../support/photos';
import { enterAirplaneMode } from '../support/proof';

test('journey moderation: a report leads to a removal, a suspension and a return', async ({
  live,
  openApp,
}) => {
  test.slow();
  const [ann, rex] = await Promise.all([live.addMember(), live.addMember({ timezone: daytimeZone() })]);
  await live.makePeers(ann, rex);
  const run = await addDone(live, ann, { title: 'Run 5 km' });
  const jibe = await live.comment(rex, run, 'You call that running?');
  const [annsPage, rexsPage] = await Promise.all([
    openApp({ as: ann, path: `/commitments/${run.id}` }),
    openApp({ as: rex, path: '/feed' }),
  ]);
  const mailFor = async (email: string) => (await live.runJob(), JSON.stringify(await live.mailsTo(email)));

  await test.step('Ann reports the comment', async () => {
    await button(annsPage, 'Options for this comment').click();
    await button(annsPage, 'Report this comment').click();
    await annsPage.getByRole('radio', { name: 'Harassment' }).click();
    await button(annsPage, 'Send report').click();
    await expect(annsPage.getByText('Report sent.')).toBeVisible();
  });

  await test.step('the operator reads it and removes the comment, and both are told', async () => {
    const line = (await operator('reports')).split('\n').find((listed) => listed.endsWith(`@${rex.handle}`))!;
    const [id] = line.split(' ');
    expect(await operator('show', id)).toContain(jibe.body);
    await operator('remove', id, 'comment', '--reason', 'It mocks another member.');

    await expect(comment(annsPage, jibe.body)).toHaveCount(0);
    expect(await live.get(paths.commitments.doc(run.id))).toMatchObject({ commentCount: 0 });
    expect(await operator('reports')).not.toContain(id);
    await expect.poll(() => mailFor(rex.email)).toContain('It mocks another member.');
    await expect.poll(() => mailFor(ann.email)).toContain('we have acted on it');
  });

  await test.step("Rex's app says that he is suspended, drops Ann's posts and keeps his queue", async () => {
    await expect(post(rexsPage, 'Run 5 km')).toBeVisible();
    await expect.poll(() => storedOn(rexsPage)).toContain('Run 5 km');
    await rexsPage.getByRole('tab', { name: 'Home' }).click();
    await enterAirplaneMode(rexsPage);
    await commitFromHome(rexsPage, 'Say sorry');
    await operator('suspend', `@${rex.handle}`, '--reason', 'You kept mocking another member.');
    await rexsPage.context().setOffline(false);
    await expect(shown(rexsPage, 'Your account is suspended')).toBeVisible();

    await rexsPage.reload();
    await expect(shown(rexsPage, /You kept mocking another member/)).toBeVisible();
    await expect(shown(rexsPage, '1 action waiting')).toBeVisible();
    await audit(rexsPage, 'Suspended');
    await expect.poll(() => storedOn(rexsPage)).not.toContain('Run 5 km');
    expect(await storedCommitments(live, rex)).toEqual([]);
    expect((await mediaAs(live, rex).put(newPhotoKey(rex))).status).toBe(403);
  });

  await test.step('once he is restored, what waited is sent', async () => {
    await operator('restore', `@${rex.handle}`, '--reason', 'We accept your appeal.');
    await expect(button(rexsPage, 'Complete Say sorry')).toBeVisible();
    await expect.poll(() => storedCommitments(live, rex)).toMatchObject([{ title: 'Say sorry' }]);
    await rexsPage.getByRole('tab', { name: 'Feed' }).click();
    await expect(post(rexsPage, 'Run 5 km')).toBeVisible();
  });
});

test('a suspended member can delete their account', async ({ live, openApp }) => {
  const rex = await live.addMember();
  await operator('suspend', rex.email, '--reason', 'Spam');
  const page = await openApp({ as: rex, path: '/commitments/new' });

  await button(page, 'Delete my account').click();
  await page.getByLabel(/Type your handle/).fill(rex.handle);
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await live.get(paths.profiles.doc(rex.id))).toBeUndefined();
});
