import { randomUUID } from 'node:crypto';

import { MAX_PEERS } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button } from '../support/commitments';
import { heading, peersTab } from '../support/entry';

test('acceptance 11: a private commitment is not listed on its owner’s profile for a peer', async ({
  live,
  openApp,
}) => {
  const [ann, ben] = await Promise.all([live.addMember({ displayName: 'Ann Lee' }), live.addMember()]);
  await live.makePeers(ann, ben);
  await live.addCommitment(ann, { title: 'Secret plan', visibility: 'private' });
  await live.complete(await live.addCommitment(ann, { title: 'Secret win', visibility: 'private' }));
  await live.complete(await live.addCommitment(ann, { title: 'Read a chapter' }));
  const shared = await live.addCommitment(ann, { title: 'Swim 20 lengths' });

  const page = await openApp({ as: ben, path: '/peers' });
  await button(page, /Ann Lee/).click();
  await expect(page.getByText('Swim 20 lengths')).toBeVisible();
  await expect(page.getByText('Read a chapter')).toBeVisible();
  await expect(page.getByText('day streak').locator('..')).toHaveText(/1\s*day streak/);
  await expect(page.getByText('Secret')).toHaveCount(0);

  await live.update(paths.commitments.doc(shared.id), { visibility: 'private' });
  await expect(page.getByText('Swim 20 lengths')).toHaveCount(0);
});

test('requests are declined and withdrawn, and show offline with what needs the network', async ({
  live,
  openApp,
}) => {
  const named = (displayName: string) => live.addMember({ displayName });
  const [ann, ben, cai] = await Promise.all([named('Ann Lee'), named('Ben Oka'), named('Cai Wu')]);
  await live.command(ben, 'requestPeer', { personId: ann.id });
  await live.command(ann, 'requestPeer', { personId: cai.id });
  const [hers, his] = await Promise.all([
    openApp({ as: ann, path: '/peers' }),
    openApp({ as: ben, path: `/people/${ann.id}` }),
  ]);
  await expect(button(hers, 'Remove request to Cai Wu')).toBeVisible();
  await expect(button(hers, 'Decline Ben Oka')).toBeVisible();
  await expect(his.getByText('Request sent')).toBeVisible();

  await hers.context().setOffline(true);
  await button(hers, 'Decline Ben Oka').click();
  await expect(hers.getByText("You're offline. This needs a connection.")).toBeVisible();
  await hers.getByLabel('Search by handle').fill('cai');
  await expect(hers.getByText('Finding new people needs a connection.')).toBeVisible();
  await expect(hers.getByText('Cai Wu')).toBeVisible();
  await expect(hers.getByText('Ben Oka')).toBeHidden();
  await button(hers, 'Clear').click();
  await hers.context().setOffline(false);

  await button(hers, 'Decline Ben Oka').click();
  await expect(heading(hers, 'Incoming requests')).toBeHidden();
  await button(hers, 'Remove request to Cai Wu').click();
  await expect(heading(hers, 'Who will hold you to it?')).toBeVisible();

  await button(his, 'Send request').click();
  await expect(his.getByText('You can ask this person again a week after')).toBeVisible();
});

test('removing a peer names the shared group, and clears both sides at once', async ({ live, openApp }) => {
  const [ann, ben] = await Promise.all([live.addMember(), live.addMember({ displayName: 'Ben Oka' })]);
  await live.makePeers(ann, ben);
  const groupId = randomUUID();
  await live.command(ann, 'createGroup', { groupId, name: 'Early birds', inviteeIds: [ben.id], rules: [] });
  await live.command(ben, 'answerInvite', { groupId, accept: true });
  for (const owner of [ann, ben])
    await live.complete(await live.addCommitment(owner, { title: 'Call home' }));
  const pages = await Promise.all([
    openApp({ as: ann, path: `/people/${ben.id}` }),
    openApp({ as: ben, path: `/people/${ann.id}` }),
  ]);
  for (const page of pages) await expect(button(page, /Call home/)).toBeVisible();

  await button(pages[0], 'Options for this person').click();
  await button(pages[0], 'Remove peer').click();
  const question = pages[0].getByRole('dialog', { name: 'Remove Ben Oka?' });
  await expect(question).toContainText('still see each other’s items in your group “Early birds”');
  await question.getByRole('button', { name: 'Remove' }).click();

  for (const page of pages) {
    await expect(button(page, 'Send request')).toBeVisible();
    await expect(button(page, /Call home/)).toHaveCount(0);
  }
});

test('a full circle and a long history scroll to their ends', async ({ live, openApp }) => {
  const [ann, zoe] = await Promise.all([live.addMember(), live.addMember({ displayName: 'Zoë Last' })]);
  const open = await live.addCommitment(zoe, { title: 'Due within the hour' });
  const batch = live.db.batch();
  const peerIds = [zoe.id];
  for (let index = 1; index < MAX_PEERS; index++) {
    const id = `${ann.id}${index}`;
    const names = { handle: `${ann.handle}_${index}`, displayName: `Peer ${100 + index}` };
    batch.set(live.db.doc(paths.profiles.doc(id)), { id, ...names, avatarKey: null });
    peerIds.push(id);
  }
  for (let day = 1; day <= 45; day++) {
    const [id, deadline] = [randomUUID(), open.createdAt - day * DAY];
    const miss = { id, title: `Miss ${day}.`, state: 'failed', deadline, resolvedAt: deadline, warnAt: null };
    batch.set(live.db.doc(paths.commitments.doc(id)), { ...open, ...miss });
  }
  await batch.update(live.db.doc(paths.access.doc(ann.id)), { peerIds }).commit();

  const page = await openApp({ as: ann, path: '/peers', prepare: (page) => page.clock.install() });
  const scrollTo = (text: string) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 20_000);
      await expect(page.getByText(text)).toBeInViewport({ timeout: 1000 });
    }).toPass();

  await expect(page.getByText('Peer 101')).toBeVisible();
  await scrollTo('Zoë Last');
  await page.getByLabel('Search by handle').fill('ZOE l');
  await button(page, /Zoë Last/).click();
  await expect(heading(page, 'Open')).toBeVisible();

  await page.clock.fastForward(HOUR);
  await expect(button(page, /Due within the hour.*Failed/)).toBeVisible();
  await expect(heading(page, 'Open')).toBeHidden();
  await scrollTo('Miss 45.');
});

test('a person’s address that names oneself or nobody still leads somewhere', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const page = await openApp({ as: ann, path: `/people/${ann.id}` });
  await expect(page).toHaveURL('/profile');
  await page.goto(`/invite/${ann.handle.toUpperCase()}`);
  await expect(heading(page, 'This is your own invite link')).toBeVisible();

  for (const path of ['/people/__a__', '/people/nobody', '/invite/no%20one', `/invite/${ann.handle}_`]) {
    await page.goto(path);
    await expect(heading(page, 'This person isn’t available')).toBeVisible();
  }
  await button(page, 'Go to Peers').click();
  await expect(peersTab(page)).toHaveAttribute('aria-selected', 'true');
});
