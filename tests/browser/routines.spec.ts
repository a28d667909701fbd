import { randomUUID } from 'node:crypto';

import { rulePath } from '@/domain/actions/ruleChanges';
import { MAX_ROUTINES } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import { HOUR, MINUTE } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, completeFromHome, daytimeZone, row, shown, storedCommitments } from '../support/commitments';
import { sampleRule } from '../support/domainSamples';
import { storeAll, storedOn } from '../support/feed';
import { changeRule, choose, pressInDialog } from '../support/groupScreens';

test('journey routines: repeat a commitment, also offline, then edit, pause and end it, and commit again', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  await live.addCommitment(ann, {
    title: 'Call the bank',
    note: 'Ask about fees',
    deadline: Date.now() - HOUR,
  });
  const routines = async () =>
    (await live.all(paths.recurring({ holderId: ann.id, groupId: null }))).sort(
      (a, b) => a.createdAt - b.createdAt,
    );
  const page = await openApp({ as: ann });

  async function repeat(title: string) {
    await button(page, 'New commitment').click();
    await page.getByLabel('Title').fill(title);
    await choose(page, 'Repeat');
    await button(page, 'Save').click();
    await expect(row(page, title)).toContainText(/Today, 9:00\sPM.*Routine/);
  }

  await repeat('Meditate');
  await expect.poll(routines).toHaveLength(1);
  // Once its first hour is over, a routine's changes leave today's occurrence alone.
  const meditate = (await routines())[0]!;
  const createdAt = meditate.createdAt - 2 * HOUR;
  await live.update(rulePath(meditate), {
    createdAt,
    versions: [{ ...meditate.versions[0]!, savedAt: createdAt }],
  });
  await expect.poll(() => storedOn(page)).toContain(String(createdAt));
  await page.context().setOffline(true);
  await repeat('Floss');
  await completeFromHome(page, 'Floss');

  await button(page, /profile/i).click();
  await button(page, 'Routines').click();
  await changeRule(page, 'Meditate', 'Edit');
  await page.getByLabel('Title').fill('Sit still');
  await choose(page, 'Weekly');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pick at least one day.')).toBeVisible();
  for (const name of ['Saturday', 'Sunday']) await page.getByRole('checkbox', { name }).click();
  await choose(page, '25 min');
  await choose(page, 'Private');
  await button(page, 'Save').click();
  await expect(row(page, 'Sit still')).toHaveAccessibleName(
    /^Sit still Weekends by 9:00\sPM · 25 min focus Changed from (tomorrow|Sat .+) Private$/,
  );

  await page.context().setOffline(false);
  await changeRule(page, 'Floss', 'Pause');
  await expect(row(page, 'Floss')).toContainText('Paused from tomorrow');
  await changeRule(page, 'Floss', 'Resume');
  await expect(row(page, 'Floss')).not.toContainText('tomorrow');
  await changeRule(page, 'Sit still', 'End for good');
  await pressInDialog(page, 'End');
  await expect(row(page, 'Sit still')).toBeHidden();
  await expect.poll(routines, { timeout: MINUTE }).toMatchObject([
    {
      endedAt: expect.any(Number),
      versions: [{ title: 'Meditate' }, { title: 'Sit still', weekdays: [6, 7], visibility: 'private' }],
    },
    { endedAt: null, versions: [{ active: true }, { active: false }, { active: true }] },
  ]);

  await page.goto('/');
  await expect(button(page, 'Complete Meditate')).toBeVisible();
  await row(page, 'Call the bank').click();
  await button(page, 'Commit again').click();
  await expect(page.getByLabel('Title')).toHaveValue('Call the bank');
  await button(page, 'Save').click();
  await expect(button(page, 'Complete Call the bank')).toBeVisible();
  await expect
    .poll(() => storedCommitments(live, ann))
    .toMatchObject([
      { title: 'Call the bank' },
      { title: 'Meditate', state: 'open' },
      { title: 'Floss', state: 'done' },
      { title: 'Call the bank', note: 'Ask about fees', state: 'open' },
    ]);
});

test('the twentieth routine is saved, and the next is refused before anything is typed', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const holder = { holderId: ann.id, groupId: null };
  const paused = () => ({ ...sampleRule(0, { active: false }), ...holder, id: randomUUID() });
  await storeAll(live, paths.recurring(holder), Array.from({ length: MAX_ROUTINES - 1 }, paused));
  const page = await openApp({ as: ann, path: '/routines' });

  await expect(shown(page, 'Paused')).toHaveCount(19);
  await button(page, 'New routine').click();
  await page.getByLabel('Title').fill('Water the plants');
  await button(page, 'Save').click();
  await expect(shown(page, '20 of 20')).toBeVisible();
  await button(page, 'New routine').click();
  await expect(shown(page, 'You can have up to 20 routines.')).toBeVisible();
  await expect(page.getByLabel('Title')).toBeHidden();
});
