import { peerLinkId } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, row, storedCommitments } from '../support/commitments';
import { addPeerPair, missBy, storedOn } from '../support/feed';
import { addGroup } from '../support/groups';

test('journey nudges: a friend nudges what is due soon, once, and its owner sees it live', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const [cy, dee] = await Promise.all([
    live.addMember({ displayName: 'Cy Roy' }),
    live.addMember({ displayName: 'Dee Wu' }),
  ]);
  const inClub = { groupId: await addGroup(live, dee, [bo, cy]), visibility: 'group' } as const;
  const inTime = (span: number) => live.now() + span;
  const run = await live.addCommitment(ann, { title: 'Run 5 km', deadline: inTime(2 * HOUR) });
  await Promise.all([
    live.addCommitment(cy, { title: 'Read ten pages', deadline: inTime(3 * HOUR), ...inClub }),
    live.addCommitment(dee, { title: 'Water the ferns', deadline: inTime(4 * HOUR) }),
    live.addCommitment(ann, { title: 'File taxes', deadline: inTime(DAY + 30 * MINUTE) }),
    live.addCommitment(ann, { title: 'See the doctor', visibility: 'private' }),
    live.addCommitment(cy, { title: 'For Cy’s peers alone' }),
    // More of the member's own than a group's page holds, all due before the others.
    ...Array.from({ length: 12 }, () => live.addCommitment(bo, { title: 'Bo’s own', ...inClub })),
    live.update(paths.settings.doc(dee.id), { nudgesOn: false }),
  ]);
  const [annPage, boPage] = await Promise.all([
    openApp({ as: ann, productionServices: true }),
    openApp({ as: bo, path: '/feed', productionServices: true, prepare: (page) => page.clock.install() }),
  ]);
  const rows = boPage.getByRole('region', { name: 'Due soon' }).getByRole('button', { name: / left/ });
  await expect(rows).toHaveText([/Run 5 km/, /Read ten pages/]);
  await boPage.getByRole('button', { name: 'Show more' }).click();
  await expect(rows).toHaveText([/Run 5 km/, /Read ten pages/, /Water the ferns/]);
  expect(await storedOn(boPage)).not.toMatch(/Run 5 km|Read ten pages|Water the ferns/);

  await test.step('one tap nudges, and the owner sees it', async () => {
    await expect(annPage.getByText('Run 5 km')).toBeVisible();
    await boPage.getByRole('button', { name: 'Nudge Ann Lee about Run 5 km' }).click();
    await expect(boPage.getByRole('button', { name: 'Nudged Ann Lee about Run 5 km' })).toBeDisabled();
    await expect(annPage.getByText('1 nudge')).toBeVisible();
    await annPage.getByRole('button', { name: 'Activity' }).click();
    await expect(annPage.getByText(/Bo Diaz nudged you/)).toBeVisible();
  });

  await test.step('someone who has turned nudges off gets none', async () => {
    await boPage.getByRole('button', { name: 'Nudge Dee Wu' }).click();
    await expect(boPage.getByText('That person has turned nudges off.')).toBeVisible();
    await expect(boPage.getByRole('button', { name: 'Nudge Dee Wu' })).toBeEnabled();
  });

  await test.step('what is done or blocked leaves, and what comes within a day joins', async () => {
    await live.complete(run);
    await live.command(bo, 'block', { personId: cy.id });
    await expect(rows).toHaveText([/Water the ferns/]);
    await boPage.clock.fastForward(40 * MINUTE);
    await expect(rows).toHaveText([/Water the ferns/, /File taxes/]);
  });
});

test('a friend is nudged from their profile, their commitment and the group, and can be joined', async ({
  live,
  openApp,
}) => {
  const [ann, bo] = await Promise.all([live.addMember({ displayName: 'Ann Lee' }), live.addMember()]);
  const groupId = await addGroup(live, ann, [bo]);
  const run = await live.addCommitment(ann, { title: 'Run' });
  const swim = await live.addCommitment(ann, { title: 'Swim', note: 'For my back' });
  await live.addCommitment(ann, {
    title: 'Read',
    groupId,
    visibility: 'group',
    dayEndsAt: live.now() + HOUR,
  });
  const page = await openApp({ as: bo, path: `/groups/${groupId}` });
  async function nudge(title: string) {
    await button(page, `Nudge Ann Lee about ${title}`).click();
    await expect
      .poll(() => storedCommitments(live, ann))
      .toContainEqual(expect.objectContaining({ title, nudgerIds: [bo.id] }));
  }

  await nudge('Read');
  await page.goto(`/people/${ann.id}`);
  await expect(page.getByRole('heading', { level: 1, name: 'Ann Lee' })).toBeVisible();
  await expect(button(page, 'Nudged Ann Lee about Read')).toBeDisabled();
  await nudge('Run');
  await row(page, 'Swim').click();
  await nudge('Swim');

  await button(page, 'I’m in too').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => storedCommitments(live, bo))
    .toMatchObject([{ title: 'Swim', note: '', deadline: swim.deadline }]);

  await live.complete(run);
  await button(page, /^Activity/).click();
  await expect(row(page, 'Ann Lee kept it after your nudge Run')).toBeVisible();
});

test('Peers shows a friend’s shared week, and a quiet one can be sent a thought', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  await live.makePeers(bo, await live.addMember({ displayName: 'New Friend' }));
  await live.update(paths.peerLinks.doc(peerLinkId(ann.id, bo.id)), { answeredAt: live.now() - 9 * DAY });
  await live.addCommitment(ann, { state: 'done', resolvedAt: live.now() - 5 * DAY });
  await live.addCommitment(ann, missBy(ann, { deadline: live.now() - DAY }));
  await live.addCommitment(ann, missBy(ann, { deadline: live.now() - 2 * DAY, visibility: 'private' }));
  const [hers, his] = await Promise.all([
    openApp({ as: ann, path: '/activity' }),
    openApp({ as: bo, path: '/peers' }),
  ]);

  await expect(his.getByRole('img', { name: 'Last seven days: 1 kept, 1 missed' })).toBeVisible();
  await button(his, 'Send Ann Lee a “thinking of you”').click();
  await button(his, 'Send').click();
  await expect(button(his, 'You sent Ann Lee a “thinking of you”')).toBeDisabled();
  await expect(row(hers, 'Bo Diaz is thinking of you')).toBeVisible();

  await live.complete(await live.addCommitment(ann));
  await expect(button(his, /thinking of you/)).toHaveCount(0);
});
