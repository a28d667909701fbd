import { randomBytes } from 'node:crypto';

import { paths } from '@/domain/store/paths';

import { audit } from '../support/audit';
import { expect, test } from '../support/browser';
import { button, daytimeZone } from '../support/commitments';
import { heading, signInByMail, visitor } from '../support/entry';
import { addGroup, addRule } from '../support/groups';
import { pressInDialog } from '../support/groupScreens';

test('journey group-link: a stranger goes from a pasted link to a seat, on one Accept', async ({
  live,
  openApp,
}) => {
  const timezone = daytimeZone();
  const ann = await live.addMember({ displayName: 'Ann Lee', timezone });
  const hers = await openApp({
    as: ann,
    path: '/groups',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(hers, 'Create a group').click();
  await hers.getByLabel('Group name').fill('Book club');
  await button(hers, 'Create').click();
  await button(hers, /^Invite by link/).click();
  await button(hers, 'Copy link').click();
  await expect(hers.getByText('Invite link copied.')).toBeVisible();
  await audit(hers, "a group's link");
  const link = await hers.evaluate(() => navigator.clipboard.readText());
  await pressInDialog(hers, 'Close');
  const groupId = hers.url().split('/').at(-1)!;
  await addRule(live, ann, groupId, { title: 'Read 20 pages', dueTime: '23:30' });

  const firstName = `Ben${randomBytes(3).toString('hex')}`;
  const ben = visitor(`${firstName} Oka`);
  const his = await openApp({ path: link, timezoneId: timezone });
  await expect(his.getByText('Ann Lee invites you to')).toBeVisible();
  await expect(heading(his, 'Book club')).toBeVisible();
  await expect(his.getByText(/^First due: Today, 11:30/)).toBeVisible();
  await his.getByRole('link', { name: 'Terms' }).click();
  await expect(heading(his, 'Terms of use')).toBeVisible();
  await his.goBack();
  await expect(his).toHaveURL(link);
  await button(his, 'Continue').click();
  await signInByMail(his, live, ben);
  await expect(heading(his, 'Set up your profile')).toBeVisible();
  await his.reload();

  await his.getByLabel('Display name').fill(ben.displayName);
  await expect(his.getByLabel('Handle')).toHaveValue(firstName.toLowerCase());
  await button(his, 'Get started').click();
  await button(his, 'Ask to join').dblclick();
  await expect(his.getByText('Request sent')).toBeVisible();

  await button(hers, `Accept ${ben.displayName}`).click();
  await expect(his).toHaveURL(`/groups/${groupId}`);
  await expect(button(his, /^Complete Read 20 pages/)).toBeVisible();
  const { uid } = await live.auth.getUserByEmail(ben.email);
  expect(await live.get(paths.access.doc(uid))).toMatchObject({ peerIds: [ann.id], groupIds: [groupId] });

  await button(hers, /^Invite by link/).click();
  await button(hers, 'Turn this link off').click();
  await expect(hers.getByText('That link no longer works.')).toBeVisible();
  await expect((await openApp({ path: link })).getByText(/^This link no longer works/)).toBeVisible();
});

test("a link takes the creator's peer straight in, and tells the next that the group is full", async ({
  live,
  openApp,
}) => {
  const [ann, ben, ...mates] = await Promise.all(Array.from({ length: 5 }, () => live.addMember()));
  const groupId = await addGroup(live, ann!, mates);
  await live.makePeers(ann!, ben!);
  const path = `/join/${(await live.command(ann!, 'makeGroupLink', { groupId })).token}`;

  const his = await openApp({ path });
  await expect(his.getByText(/^1 seat left/)).toBeVisible();
  await button(his, 'Continue').click();
  await signInByMail(his, live, ben!);
  await expect(button(his, 'Join')).toBeVisible();
  await his.reload();
  await button(his, 'Join').click();
  await expect(his.getByText('5 members')).toBeVisible();
  await button(his, 'Back').click();
  await expect(his.getByRole('tab', { name: 'Groups' })).toBeVisible();
  await expect((await openApp({ path })).getByText('Group is full.')).toBeVisible();
});

test('an invitation keeps its list of commitments true, and a withdrawal that comes too late ends nothing', async ({
  live,
  openApp,
}) => {
  const [ann, ben] = await Promise.all([
    live.addMember(),
    live.addMember({ displayName: 'Ben Oka', timezone: daytimeZone() }),
  ]);
  const groupId = await addGroup(live, ann);
  await addRule(live, ann, groupId, { title: 'Read', dueTime: '23:30' });
  await live.makePeers(ann, ben);
  await live.command(ann, 'inviteToGroup', { groupId, personId: ben.id });
  const [hers, his] = await Promise.all([
    openApp({ as: ann, path: `/groups/${groupId}/edit` }),
    openApp({ as: ben, path: '/groups' }),
  ]);
  await expect(his.getByText(/^First due: Today, 11:30/)).toBeVisible();
  await addRule(live, ann, groupId, { title: 'Stretch', dueTime: '23:00' });
  await addGroup(live, ben, [], 'His own');
  await expect(his.getByText('His own')).toBeVisible();
  await expect(his.getByText(/^That is “Stretch”/)).toBeVisible();

  await button(hers, 'Withdraw the invitation to Ben Oka').click();
  await button(his, 'Accept Book club').click();
  await expect(his.getByText('2 members')).toBeVisible();
  await pressInDialog(hers, 'Withdraw');
  await expect(hers.getByText('They have already accepted, so they are in the group.')).toBeVisible();
  expect(await live.get(paths.groups.doc(groupId))).toMatchObject({ memberIds: [ann.id, ben.id] });
});
