import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { expect, test } from '../support/browser';
import { addPeerPair, storedOn } from '../support/feed';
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
