import type { Page } from '@playwright/test';

import type { Member } from '@/dev/seed/actions';
import { sessionEnd } from '@/domain/commitments/focus';
import { paths } from '@/domain/store/paths';
import { HOUR, MINUTE, SECOND } from '@/domain/time';

import { audit } from '../support/audit';
import { expect, type OpenApp, test } from '../support/browser';
import { button, row, shown } from '../support/commitments';
import { expectSynced } from '../support/feed';
import { addOldMember, openInThePast, type PastPage } from '../support/past';
import {
  drawnSize,
  enterAirplaneMode,
  pickPhoto,
  restartOffline,
  setTabHidden,
  storedSessions,
} from '../support/proof';

const PATIENTLY = { timeout: MINUTE };

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });

/** The server accepts no session that ends in its future. */
const openAnHourAgo = (openApp: OpenApp, as: Member, path: string) =>
  openInThePast(openApp, HOUR, { as, path });

async function stayAway(page: PastPage, duration: number) {
  await setTabHidden(page, true);
  await page.letPass(duration);
  await setTabHidden(page, false);
}

async function start(page: Page) {
  await button(page, 'Start').click();
  await expect(button(page, 'End early')).toBeVisible();
}

test('acceptance 10: a session is marked interrupted after two minutes in the background', async ({
  live,
  openApp,
}) => {
  const ann = await addOldMember(live);
  const { id } = await live.addCommitment(ann, {
    title: 'Revise',
    requiresProof: true,
    createdAt: Date.now() - 2 * HOUR,
  });
  const page = await openAnHourAgo(openApp, ann, '/focus');
  await button(page, 'Commitment: None').click();
  await choice(page, /^Revise/).click();
  await start(page);

  await stayAway(page, 40 * SECOND);
  await page.letPass(5 * MINUTE);
  await page.reload();
  await expect(page.getByRole('timer')).toContainText(/^1[89]:\d\d/);
  await button(page, 'Back').click();
  await expect(button(page, /^Focus session running/)).toContainText(/1[89]:\d\d/);

  await stayAway(page, 2 * MINUTE);
  await button(page, 'Focus session interrupted').click();
  await expect(heading(page, 'Session interrupted')).toBeVisible();
  await expect
    .poll(() => storedSessions(live, ann), PATIENTLY)
    .toMatchObject([{ state: 'interrupted', commitmentId: id, plannedMinutes: 25 }]);

  await button(page, 'Start again').click();
  await expect(button(page, 'Commitment: Revise')).toBeVisible();
  await expect(shown(page, 'Interrupted')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Complete Revise').click();
  await expect(button(page, 'Complete')).toBeDisabled();
});

test('a session that runs offline completes a commitment that requires proof', async ({ live, openApp }) => {
  const ann = await addOldMember(live);
  const { id } = await live.addCommitment(ann, {
    title: 'Write',
    requiresProof: true,
    createdAt: Date.now() - 2 * HOUR,
  });
  const page = await openAnHourAgo(openApp, ann, '/');
  await button(page, 'Complete Write').click();
  await page.getByLabel('Caption').fill('Two pages');
  await enterAirplaneMode(page);
  await button(page, 'Start focus session').click();

  await choice(page, 'Custom').click();
  await page.getByLabel('Custom length').fill('4');
  await expect(shown(page, 'Choose 5 to 180 whole minutes.')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await page.getByLabel('Custom length').fill('180');
  await expect(shown(page, /^This would end after the .* deadline/)).toBeVisible();
  await page.getByLabel('Custom length').fill('30');
  await start(page);
  await page.letPass(30 * MINUTE);

  await button(page, 'Complete commitment').click();
  await expect(shown(page, 'Your 30-minute focus session counts as proof.')).toBeVisible();
  await button(page, 'Complete').click();
  await row(page, 'Write').click();
  await expect(shown(page, 'Focused for 30 min')).toBeVisible();
  await expect(button(page, 'Focus session finished')).toBeHidden();

  await page.context().setOffline(false);
  await expect
    .poll(() => live.get(paths.commitments.doc(id)), PATIENTLY)
    .toMatchObject({ state: 'done', completion: { focusMinutes: 30, caption: 'Two pages' } });
  expect(await storedSessions(live, ann)).toMatchObject([{ state: 'finished', usedAsProof: true }]);
});

test('a finished session stays proof after an offline restart, and on another device', async ({
  live,
  openApp,
}) => {
  const ann = await addOldMember(live);
  const { id } = await live.addCommitment(ann, {
    title: 'Study',
    focusMinutes: 40,
    createdAt: Date.now() - 2 * HOUR,
  });
  const page = await openAnHourAgo(openApp, ann, `/focus?commitment=${id}`);
  await expect(choice(page, '40 min')).toBeChecked();
  await expect(choice(page, '25 min')).toBeHidden();
  await start(page);
  await button(page, 'Back').click();
  await expect(row(page, 'Study')).toBeVisible();
  await page.letPass(40 * MINUTE);
  await expect(button(page, 'Focus session finished')).toBeVisible();
  await expectSynced(page);

  await enterAirplaneMode(page);
  await restartOffline(page);
  await button(page, 'Complete Study').click();
  await expect(button(page, 'Complete')).toBeEnabled();

  const tablet = await openApp({ as: ann, path: `/commitments/${id}/complete` });
  await button(tablet, 'Complete').click();
  await expect
    .poll(() => live.get(paths.commitments.doc(id)))
    .toMatchObject({ completion: { focusMinutes: 40 } });
  await page.context().setOffline(false);
  await expect(button(page, 'Focus session finished')).toBeHidden(PATIENTLY);
});

test('ending early abandons a session, and a finished one with no commitment takes a photo', async ({
  live,
  openApp,
}) => {
  const ann = await addOldMember(live);
  const page = await openAnHourAgo(openApp, ann, '/focus?commitment=../nothing');
  await start(page);
  await button(page, 'End early').click();
  await button(page, 'End session').click();
  await expect(heading(page, 'Session abandoned')).toBeVisible();
  await expect(shown(page, /^You ended it early/)).toBeVisible();

  await button(page, 'Start again').click();
  await choice(page, '50 min').click();
  await start(page);
  await page.letPass(50 * MINUTE);
  await pickPhoto(page);
  await button(page, 'Save photo').click();
  await expect
    .poll(() => storedSessions(live, ann), PATIENTLY)
    .toMatchObject([{ state: 'abandoned' }, { state: 'finished', commitmentId: null, photo: { width: 40 } }]);

  await page.goto('/focus');
  await expect(shown(page, /^(Finished|Abandoned)$/)).toHaveText(['Finished', 'Abandoned']);
  await expect.poll(() => drawnSize(button(page, /^Session photo/))).toBe('40×30');
});

test('one session runs at a time, across tabs and devices', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const phone = await openApp({ as: ann, path: '/focus' });
  const secondTab = await phone.context().newPage();
  await secondTab.goto('/focus');
  await choice(secondTab, '90 min').click();
  await start(phone);
  await start(secondTab);
  await expect(heading(secondTab, '25 minutes')).toBeVisible();
  await secondTab.close();

  const tablet = await openApp({ as: ann, path: '/focus' });
  await expect(shown(tablet, 'Running')).toBeVisible();
  await button(tablet, 'Start').click();
  await button(tablet, 'Start here').click();
  await expect(heading(phone, 'Session abandoned')).toBeVisible();
  await expect(shown(phone, /^You started a session on another device/)).toBeVisible();
  await expect
    .poll(() => storedSessions(live, ann))
    .toMatchObject([{ state: 'abandoned' }, { state: 'running' }]);
});

test('journey focus-together: a friend joins, both end together with a chime, and a break leads to the next', async ({
  live,
  openApp,
}) => {
  const [maya, theo] = await Promise.all(
    ['Maya', 'Theo'].map((displayName) => addOldMember(live, { displayName })),
  );
  await live.makePeers(maya, theo);
  const { id } = await live.addCommitment(maya, { title: 'Revise', createdAt: Date.now() - 2 * HOUR });
  const fields = { prepare: (page: Page) => page.clock.install(), push: { permission: 'granted' } } as const;
  const mayas = await openApp({ as: maya, path: `/focus?commitment=${id}`, ...fields });
  const theos = await openApp({ as: theo, path: '/feed', ...fields });
  await expect(shown(mayas, 'Your peers see that you’re focusing, and can join.')).toBeVisible();
  await start(mayas);

  for (const path of ['/focus', `/people/${maya.id}`, `/commitments/${id}`, '/feed']) {
    await expect(shown(theos, /Maya\W* is focusing until \d+:\d\d/)).toBeVisible();
    await theos.goto(path);
  }
  await button(theos, /^Join \W*Maya/).dblclick();
  await expect(shown(theos, /^With \W*Maya/)).toBeVisible();
  await expect(shown(mayas, /^With \W*Theo/)).toBeVisible();
  await audit(mayas, 'focusing together');
  const [hers, his] = [await storedSessions(live, maya), await storedSessions(live, theo)];
  expect(his.map(sessionEnd)).toEqual(hers.map(sessionEnd));

  // The server's clock can't be wound on, so the rest passes on the devices alone.
  for (const page of [mayas, theos]) {
    await page.route('**/api', (route) => route.abort());
    const chime = page.waitForResponse(/chime.*\.wav/);
    await page.clock.fastForward(25 * MINUTE);
    await expect(heading(page, 'Session finished')).toBeVisible();
    expect((await chime).ok()).toBe(true);
  }

  await button(mayas, 'Break, then again').click();
  await expect(heading(mayas, 'Take five')).toBeVisible();
  await audit(mayas, 'a break');
  const alarm = () => mayas.evaluate(() => upheldDev.push.alarm);
  expect(await alarm()).toMatchObject({ title: 'Your break is over', path: '/focus' });
  await setTabHidden(mayas, true);
  await mayas.clock.fastForward(5 * MINUTE);
  await setTabHidden(mayas, false);
  await expect(heading(mayas, 'Your break is over')).toBeVisible();
  await button(mayas, 'Start again').click();
  await expect(heading(mayas, 'Revise')).toBeVisible();
  expect(await alarm()).toBeNull();
});

test('starting on one commitment while another’s session runs says so', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const [essay, maths] = await Promise.all(
    ['Essay', 'Maths'].map((title) => live.addCommitment(ann, { title })),
  );
  const page = await openApp({ as: ann, path: `/focus?commitment=${essay.id}` });
  await start(page);
  await expect(shown(page, 'A session is already running')).toBeHidden();

  await page.goto(`/commitments/${maths.id}`);
  await button(page, 'Start focus session').click();
  await expect(shown(page, /^Finish or end it before you start on \W*Maths/)).toBeVisible();
  await button(page, 'End early').click();
  await button(page, 'End session').click();
  await button(page, 'Start another').click();
  await expect(button(page, 'Commitment: Maths')).toBeVisible();
});
