import { randomUUID } from 'node:crypto';

import type { Locator, Page, Route } from '@playwright/test';

import { clockedServer } from '@/dev/seed/clockedServer';
import { routineAt, rulePath } from '@/domain/actions/ruleChanges';
import { latestTerms } from '@/domain/recurrence/rule';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { addresses } from '../support/addresses';
import { audit } from '../support/audit';
import { expect, test } from '../support/browser';
import {
  button,
  commitFromHome,
  completeFromHome,
  daytimeZone,
  row,
  shown,
  storedCommitments,
  tickAndAddMore,
} from '../support/commitments';
import { sampleSession } from '../support/domainSamples';
import { comment, expectSynced, storedOn, writeComment } from '../support/feed';
import { addGroup, addRule } from '../support/groups';
import { changeRule, choose, pressInDialog } from '../support/groupScreens';
import { giveStreak, todayOf } from '../support/history';
import { remove } from '../support/intents';
import { addOldMember, openInThePast } from '../support/past';
import { drawnSize, enterAirplaneMode, pickPhoto, storedSessions } from '../support/proof';

const PATIENTLY = { timeout: MINUTE };

const isBackend = ({ origin }: URL) => origin !== addresses.webUrl;

const banner = (page: Page) => button(page, /^(Offline|Syncing|Can’t sync|Update Upheld) · | not sent$/);

/** An action's card under Pending. */
const card = (page: Page, name: string) => page.getByRole('article', { name });

const buttonOn = (holder: Locator, name: string) => holder.getByRole('button', { name, exact: true });

const toast = (page: Page, hasText: string) => page.getByRole('alert').filter({ hasText });

const clockTime = (instant: number, timeZone: string) =>
  new Date(instant).toLocaleTimeString('en-US', { timeZone, timeStyle: 'short' });

async function editFromHome(page: Page, title: string, change: () => Promise<unknown>) {
  await row(page, title).click();
  await button(page, 'Edit').click();
  await change();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
}

async function completeWithPhoto(page: Page, title: string, caption: string, audience = /will see this/) {
  await tickAndAddMore(page, title);
  await pickPhoto(page);
  await page.getByLabel('Caption').fill(caption);
  await expect(shown(page, audience)).toBeVisible();
  await expect(button(page, /^Remove/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(row(page, title)).toContainText('Done');
}

test('journey promises: what is made Private offline stays private, however late it syncs', async ({
  live,
  openApp,
}) => {
  const [ann, bo] = await Promise.all([addOldMember(live), live.addMember()]);
  await live.makePeers(ann, bo);
  const { id } = await live.addCommitment(ann, { title: 'See the doctor', createdAt: Date.now() - 2 * HOUR });
  const page = await openInThePast(openApp, 110 * MINUTE, { as: ann });
  const peer = await openApp({ as: bo, path: `/commitments/${id}` });
  await expect(shown(peer, 'See the doctor')).toBeVisible();
  await expect(row(page, 'See the doctor')).toBeVisible();

  await enterAirplaneMode(page);
  await editFromHome(page, 'See the doctor', () => choose(page, 'Private'));
  await editFromHome(page, 'See the doctor', () => page.getByLabel('Note').fill('Secret worry'));
  await completeWithPhoto(page, 'See the doctor', 'Secret result', /^Only you will see this/);
  await page.letPass(110 * MINUTE);
  await page.context().setOffline(false);

  await expect
    .poll(() => live.get(paths.commitments.doc(id)), PATIENTLY)
    .toMatchObject({
      visibility: 'private',
      note: 'Secret worry',
      completion: { caption: 'Secret result', photo: { width: 40 } },
    });
  await expect(banner(page)).toBeHidden();
  await expect(shown(peer, 'See the doctor')).toBeHidden();
  expect((await peer.content()) + (await storedOn(peer))).not.toContain('Secret');
});

test('journey promises: on Wi-Fi with no internet, what is deleted or made Private at once is never seen', async ({
  live,
  openApp,
}) => {
  const ann = await addOldMember(live);
  const everStored = new Set<string>();
  const stopWatching = live.db
    .collection(paths.commitments.path)
    .where('ownerId', '==', ann.id)
    .onSnapshot(({ docs }) =>
      docs.forEach((doc) => everStored.add(`${doc.get('title')}: ${doc.get('visibility')}`)),
    );
  const page = await openInThePast(openApp, 2 * HOUR, { as: ann });
  await expect(page.getByText('No commitments yet')).toBeVisible();
  await page.route(isBackend, (route) => route.abort());

  await button(page, 'New commitment').click();
  await page.getByLabel('Title').fill('Quit my job');
  await choose(page, 'In 1 hour');
  await button(page, 'Save').click();
  await row(page, 'Quit my job').click();
  await button(page, 'Delete').click();
  await pressInDialog(page, 'Delete');
  await commitFromHome(page, 'Buy the ring');
  await editFromHome(page, 'Buy the ring', () => choose(page, 'Private'));
  await button(page, 'Offline · 4 actions pending').click();

  await page.letPass(2 * HOUR);
  await page.unroute(isBackend);
  await expect(shown(page, 'Everything is synced')).toBeVisible(PATIENTLY);
  await live.runJob();
  expect(await storedCommitments(live, ann)).toHaveLength(1);
  await expect.poll(() => [...everStored]).toEqual(['Buy the ring: private']);
  stopWatching();
});

test('journey promises: a pause or a new note from a stale device leaves a routine Private', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const { id } = await addRule(live, ann, null, { title: 'Journal' });
  const terms = async () => latestTerms((await live.get(rulePath(routineAt(id, ann.id))))!);
  const [phone, tablet] = await Promise.all([
    openApp({ as: ann, path: '/routines' }),
    openApp({ as: ann, path: '/routines' }),
  ]);
  await expect(row(tablet, 'Journal')).toBeVisible();
  await enterAirplaneMode(tablet);

  await changeRule(phone, 'Journal', 'Edit');
  await phone.getByLabel('Title').fill('Diary');
  await choose(phone, 'Private');
  await audit(phone, 'the routine editor');
  await button(phone, 'Save').click();
  await expect.poll(terms).toMatchObject({ visibility: 'private' });

  await changeRule(tablet, 'Journal', 'Pause');
  await changeRule(tablet, 'Journal', 'Edit');
  await tablet.getByLabel('Note').fill('Before bed');
  await button(tablet, 'Save').click();
  await tablet.context().setOffline(false);
  await expect
    .poll(terms, PATIENTLY)
    .toMatchObject({ title: 'Diary', visibility: 'private', note: 'Before bed', active: false });
  await expect(row(tablet, 'Diary')).toContainText('Private');
  expect(await storedCommitments(live, ann)).toMatchObject([{ visibility: 'private' }]);
});

test('journey promises: refused actions are named, and keep their words and photo under Not sent', async ({
  live,
  openApp,
}) => {
  const [ann, bo] = await Promise.all([addOldMember(live), live.addMember({ displayName: 'Bo' })]);
  await live.makePeers(ann, bo);
  const swim = await live.addCommitment(bo, { title: 'Swim', createdAt: Date.now() - 2 * DAY });
  const bake = await live.addCommitment(ann, { title: 'Bake bread', createdAt: Date.now() - 2 * DAY });
  const page = await openInThePast(openApp, 26 * HOUR, {
    as: ann,
    path: `/commitments/${swim.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const uploads: string[] = [];
  page.on('request', (request) => request.method() === 'PUT' && uploads.push(request.url()));
  await expect(shown(page, 'Swim')).toBeVisible();
  await expect.poll(() => storedOn(page)).toContain('Bake bread');

  await enterAirplaneMode(page);
  await writeComment(page, 'Mind the jellyfish');
  await button(page, 'Back').click();
  await completeWithPhoto(page, 'Bake bread', 'My first sourdough');
  await live.act(bo, remove(swim));
  await live.update(paths.commitments.doc(bake.id), { deadline: Date.now() - DAY });
  await page.letPass(26 * HOUR);
  await page.context().setOffline(false);

  await expect(toast(page, 'Bake bread')).toContainText('Deadline passed — outcome is final.', PATIENTLY);
  await expect(toast(page, 'Swim')).toContainText('That commitment is no longer available.');
  await audit(page, 'refusal toasts');
  await button(page, '2 actions not sent').click();
  await page.reload();
  const [words, loaf] = [card(page, 'Comment on Bo’s commitment'), card(page, 'Bake bread')];
  await expect(loaf).toContainText('My first sourdough');
  await expect(loaf).toContainText('Deadline passed — outcome is final.');
  await expect.poll(() => drawnSize(loaf)).toBe('40×30');
  await expect(button(page, 'Try again')).toHaveCount(0);
  await audit(page, 'Not sent');
  expect(uploads).toEqual([]);

  await buttonOn(words, 'Copy text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Mind the jellyfish');
  const download = page.waitForEvent('download');
  await buttonOn(loaf, 'Save photo').click();
  expect((await download).suggestedFilename()).toBe('upheld-photo.jpg');
  for (const refused of [words, loaf]) {
    await buttonOn(refused, 'Dismiss').click();
    await pressInDialog(page, 'Dismiss');
    await expect(refused).toBeHidden();
  }
  await expect(shown(page, 'Everything is synced')).toBeVisible();
});

const ANY_ORIGIN = { 'Access-Control-Allow-Origin': '*' };

const BAD_UPLOADS: [string, (route: Route) => unknown, string][] = [
  ['answers 400', (route) => route.fulfill({ status: 400, headers: ANY_ORIGIN }), 'answered with error 400'],
  ['hangs', () => undefined, 'The photo is taking a long time to upload.'],
  [
    'meets its limit',
    (route) => route.fulfill({ status: 429, headers: ANY_ORIGIN, json: { code: 'quota-reached' } }),
    'That is all for today.',
  ],
];

for (const [fault, answer, reason] of BAD_UPLOADS) {
  test(`journey promises: an upload that ${fault} says so, and holds up nothing else`, async ({
    live,
    openApp,
  }) => {
    const ann = await live.addMember({ timezone: daytimeZone() });
    const paint = await live.addCommitment(ann, { title: 'Paint the gate' });
    const sweep = await live.addCommitment(ann, { title: 'Sweep the yard' });
    const page = await openApp({ as: ann });
    let broken = true;
    await page.route('**/media/*', (route) => (broken ? answer(route) : route.fallback()));

    await completeWithPhoto(page, 'Paint the gate', 'Two coats');
    await completeFromHome(page, 'Sweep the yard');
    await expect.poll(() => live.get(paths.commitments.doc(sweep.id))).toMatchObject({ state: 'done' });
    await button(page, / · 1 action pending$/).click();
    const stuck = card(page, 'Paint the gate');
    await expect(stuck).toContainText(reason);
    await expect(stuck.getByRole('button')).toContainText([
      'Retry',
      'Send without photo',
      'Save photo',
      'Discard',
    ]);
    await audit(page, `an upload that ${fault}`);

    // The queue may try again by itself first, and then the button is gone.
    await buttonOn(stuck, 'Retry').hover();
    broken = false;
    await page.mouse.down();
    await page.mouse.up();
    await expect
      .poll(() => live.get(paths.commitments.doc(paint.id)))
      .toMatchObject({ completion: { caption: 'Two coats', photo: { width: 40 } } });
  });
}

test('a completion stands on an edit that was made offline before it, though both sync late', async ({
  live,
  openApp,
}) => {
  const ann = await addOldMember(live);
  const createdAt = Date.now() - 3 * HOUR - MINUTE;
  const { id } = await live.addCommitment(ann, { title: 'Tidy up', requiresProof: true, createdAt });
  const page = await openInThePast(openApp, 3 * HOUR, { as: ann });
  await expect(row(page, 'Tidy up')).toBeVisible();

  await enterAirplaneMode(page);
  await editFromHome(page, 'Tidy up', () => page.getByRole('switch', { name: /Requires proof/ }).click());
  await completeFromHome(page, 'Tidy up');
  await live.update(paths.commitments.doc(id), { deadline: Date.now() - HOUR });
  await live.runJob();
  await page.letPass(3 * HOUR);
  await page.context().setOffline(false);

  await expect
    .poll(() => live.get(paths.commitments.doc(id)), PATIENTLY)
    .toMatchObject({ state: 'done', requiresProof: false, completion: { syncedLate: true } });
  await expect(banner(page)).toBeHidden();
});

test('offline, a new deadline or a deletion says when it must sync by, and past that the miss shows', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const { deadline } = await live.addCommitment(ann, { title: 'File the taxes' });
  await live.addCommitment(ann, { title: 'Wash the car', deadline });
  const limit = `Must sync by: Today, ${clockTime(deadline, ann.timezone)}`;
  const page = await openApp({ as: ann, prepare: ({ clock }) => clock.install() });
  await row(page, 'File the taxes').click();
  await enterAirplaneMode(page);

  await button(page, 'Edit').click();
  await choose(page, 'Tomorrow');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(limit);
  await audit(page, 'moving a deadline offline');
  await pressInDialog(page, 'Move it');
  await button(page, 'Back').click();
  await expect(row(page, 'File the taxes')).toContainText('Tomorrow');

  await row(page, 'Wash the car').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(limit);
  await audit(page, 'deleting offline');
  await pressInDialog(page, 'Delete');
  await button(page, 'Offline · 2 actions pending').click();
  await expect(card(page, 'Edit “File the taxes”')).toContainText(limit);
  await expect(card(page, 'Delete “Wash the car”')).toContainText(limit);
  await audit(page, 'waiting actions');

  await page.clock.fastForward(HOUR);
  await expect(shown(page, /^Had to sync by: /)).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(row(page, 'File the taxes')).toContainText('Failed');
  await expect(row(page, 'Wash the car')).toContainText('Failed');
});

test('what Home showed offline counts, though the creator moved its time or paused it', async ({
  live,
  sandbox,
  openApp,
}) => {
  const earlier = clockedServer({ db: live.db, auth: live.auth, services: sandbox.services });
  earlier.advance(-DAY - 2 * HOUR);
  const timezone = daytimeZone();
  const [ann, bo] = await Promise.all([earlier.addMember({ timezone }), earlier.addMember({ timezone })]);
  const groupId = await addGroup(earlier, ann, [bo]);
  const moved = await addRule(earlier, ann, groupId, { title: 'Stretch', dueTime: '21:00' });
  const paused = await addRule(earlier, ann, groupId, { title: 'Sketch', dueTime: '21:00' });
  const page = await openInThePast(openApp, DAY, { as: bo });
  await expect(button(page, 'Complete Sketch').first()).toBeVisible();
  await expect.poll(() => storedOn(page)).toContain('dueTime');

  await enterAirplaneMode(page);
  earlier.advance(3 * HOUR);
  await moved.save({ dueTime: '08:00' });
  await paused.save({ active: false });
  // One run makes today's occurrences, and the next fails the overdue one.
  await live.runJob();
  await live.runJob();
  const today = (rule: typeof moved) => live.get(paths.commitments.doc(rule.on(todayOf(bo), bo).id));
  await expect.poll(() => today(moved)).toMatchObject({ state: 'failed' });

  await page.letPass(DAY);
  await completeFromHome(page, 'Stretch');
  await completeFromHome(page, 'Sketch');
  await page.context().setOffline(false);
  await expect.poll(() => today(moved), PATIENTLY).toMatchObject({ state: 'done', groupId });
  await expect.poll(() => today(paused)).toMatchObject({ state: 'done', visibility: 'private' });
  await expectSynced(page);
  for (const title of ['Stretch', 'Sketch']) await expect(row(page, title)).toContainText('Done');
  await expect(button(page, 'Streak: 1 day, today counted')).toBeVisible();
});

test('a routine that is ended offline does not come back the next day', async ({
  live,
  sandbox,
  openApp,
}) => {
  const earlier = clockedServer({ db: live.db, auth: live.auth, services: sandbox.services });
  earlier.advance(-DAY - 2 * HOUR);
  const ann = await earlier.addMember({ timezone: daytimeZone() });
  const routine = await addRule(earlier, ann, null, { title: 'Floss' });
  const todays = () => live.get(paths.commitments.doc(routine.on(todayOf(ann)).id));
  const page = await openInThePast(openApp, DAY, { as: ann, path: '/routines' });
  await expect(row(page, 'Floss')).toBeVisible();

  await enterAirplaneMode(page);
  await changeRule(page, 'Floss', 'End for good');
  await pressInDialog(page, 'End');
  await expect(row(page, 'Floss')).toBeHidden();
  await live.runJob();
  await expect.poll(todays).toBeDefined();

  await page.letPass(DAY);
  await page.context().setOffline(false);
  await expect.poll(todays, PATIENTLY).toBeUndefined();
  await button(page, 'Back').click();
  await expect(button(page, 'New commitment')).toBeVisible();
  await expect(row(page, 'Floss')).toBeHidden();
});

test('a clock that is set two days on and then back leaves Home as it was', async ({ live, openApp }) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  await giveStreak(live, ann, [todayOf(ann)]);
  await live.addCommitment(ann, { title: 'Water the plants' });
  const page = await openApp({ as: ann, prepare: ({ clock }) => clock.install() });
  await expect(button(page, 'Complete Water the plants')).toBeVisible();

  await enterAirplaneMode(page);
  await page.clock.setSystemTime(Date.now() + 2 * DAY);
  await expect(button(page, /^Streak: 0 days/)).toBeVisible();
  await page.clock.runFor(4 * SECOND);
  await page.clock.setSystemTime(Date.now());
  await expect(button(page, 'Streak: 1 day, today counted')).toBeVisible();
  await expect(row(page, 'Water the plants')).toContainText(/5\d min left/);
});

for (const [wrong, by] of [
  ['an hour slow', -HOUR],
  ['12 hours fast', 12 * HOUR],
] as const) {
  test(`what is done after putting right a clock that was ${wrong} gets its true time`, async ({
    live,
    openApp,
  }) => {
    const ann = await addOldMember(live);
    const { id } = await live.addCommitment(ann, {
      title: 'Practise scales',
      createdAt: Date.now() - DAY,
      deadline: Date.now() + 2 * HOUR,
    });
    const page = await openApp({ as: ann, prepare: ({ clock }) => clock.install({ time: Date.now() + by }) });
    await expect(row(page, 'Practise scales')).toContainText(/1 h 5\d min left/);

    await enterAirplaneMode(page);
    await page.clock.setSystemTime(Date.now());
    await completeFromHome(page, 'Practise scales');
    await page.context().setOffline(false);
    const stored = () => live.get(paths.commitments.doc(id));
    await expect.poll(stored, PATIENTLY).toMatchObject({ completion: { date: todayOf(ann) } });
    expect((await stored())?.completion?.completedAt).toBeGreaterThan(Date.now() - 5 * MINUTE);
    await expect(banner(page)).toBeHidden();
  });
}

test('moving the clock on does not finish a focus session', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const page = await openApp({ as: ann, path: '/focus', prepare: ({ clock }) => clock.install() });
  await button(page, 'Start').click();
  await expect(page.getByRole('timer')).toContainText(/^24:/);

  await page.clock.setSystemTime(Date.now() + 25 * MINUTE);
  await page.clock.runFor(3 * SECOND);
  await expect(page.getByRole('timer')).toContainText(/^2[34]:/);
  await expect.poll(() => storedSessions(live, ann)).toMatchObject([{ state: 'running' }]);
});

test('a session that overlaps one already used as proof gives way to a new, shorter one', async ({
  live,
  openApp,
}) => {
  const ann = await addOldMember(live);
  const createdAt = Date.now() - 3 * HOUR;
  const read = await live.addCommitment(ann, { title: 'Read', createdAt });
  const write = await live.addCommitment(ann, { title: 'Write', requiresProof: true, createdAt });
  const [spent, overlapping] = [read, write].map((each) =>
    sampleSession(each, { id: randomUUID(), plannedMinutes: 50 }),
  );
  for (const session of [spent!, overlapping!]) await live.set(paths.focusSessions.doc(session.id), session);
  await live.complete(read, { focusSessionId: spent!.id });

  const page = await openInThePast(openApp, HOUR, { as: ann, path: `/commitments/${write.id}/complete` });
  await button(page, 'Start focus session').click();
  await button(page, 'Start').click();
  await expect(button(page, 'End early')).toBeVisible();
  await page.letPass(25 * MINUTE);
  await button(page, 'Complete commitment').click();
  await expect(shown(page, 'Your 25-minute focus session counts as proof.')).toBeVisible();
  await button(page, 'Complete').click();
  await expect
    .poll(() => live.get(paths.commitments.doc(write.id)))
    .toMatchObject({ completion: { focusMinutes: 25 } });
});

test('a blocked group mate’s comment is refused, in words that give nothing away', async ({
  live,
  openApp,
}) => {
  const timezone = daytimeZone();
  const [ann, bo] = await Promise.all([live.addMember({ timezone }), live.addMember({ timezone })]);
  const annsDay = (await addRule(live, ann, await addGroup(live, ann, [bo]))).on(todayOf(ann));
  await live.complete(annsDay);
  await live.command(ann, 'block', { personId: bo.id });

  const page = await openApp({ as: bo, path: `/commitments/${annsDay.id}` });
  await writeComment(page, 'Only ten?');
  await expect(toast(page, 'Read ten pages')).toContainText("That post isn't taking comments or reactions.");
  await expect(comment(page, 'Only ten?')).toBeHidden();
  await button(page, '1 action not sent').click();
  await expect(card(page, 'Read ten pages')).toContainText('Only ten?');
  await expect(page.getByText(/block/i)).toHaveCount(0);
  expect(await live.all(paths.comments(annsDay.id))).toEqual([]);

  await live.command(ann, 'unblock', { personId: bo.id });
  await button(page, 'Try again').click();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await expect.poll(() => live.all(paths.comments(annsDay.id))).toMatchObject([{ body: 'Only ten?' }]);
});

test('the thread of someone who has left the group can be read, and takes nothing new', async ({
  live,
  openApp,
}) => {
  const timezone = daytimeZone();
  const [ann, bo] = await Promise.all([live.addMember({ timezone }), live.addMember({ timezone })]);
  const groupId = await addGroup(live, ann, [bo]);
  const bosDay = (await addRule(live, ann, groupId)).on(todayOf(bo), bo);
  await live.complete(bosDay);
  await live.comment(ann, bosDay, 'Good chapter');
  const page = await openApp({ as: ann, path: `/commitments/${bosDay.id}` });
  const draft = page.getByRole('textbox', { name: 'Comment' });
  await draft.fill('What comes next?');

  await live.command(bo, 'leaveGroup', { groupId });
  await expect(shown(page, "That post isn't taking comments or reactions.")).toBeVisible();
  await expect(draft).toHaveValue('What comes next?');
  await expect(button(page, 'Send comment')).toBeDisabled();
  await draft.clear();
  await expect(draft).toBeHidden();
  await expect(page.getByRole('group', { name: 'Reactions' })).toBeHidden();
  await expect(comment(page, 'Good chapter')).toBeVisible();
  await audit(page, 'a closed thread');
});

test('a connection on which nothing gets through counts as offline, and recovers by itself', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  await live.addCommitment(ann, { title: 'Mend the fence' });
  const page = await openApp({ as: ann });
  await expect(row(page, 'Mend the fence')).toBeVisible();
  const unanswered: Route[] = [];
  let dead = true;
  await page.route(isBackend, (route) => (dead ? unanswered.push(route) : route.fallback()));

  await completeFromHome(page, 'Mend the fence');
  await expect(button(page, 'Offline · 1 action pending')).toBeVisible(PATIENTLY);

  dead = false;
  await Promise.allSettled(unanswered.map((route) => route.abort('timedout')));
  await expect(banner(page)).toBeHidden(PATIENTLY);
  await expect.poll(() => storedCommitments(live, ann)).toMatchObject([{ state: 'done' }]);
  await live.addCommitment(ann, { title: 'Oil the hinges' });
  await expect(row(page, 'Oil the hinges')).toBeVisible();
});

test('an app that the server no longer serves says "Update Upheld", and keeps its queue', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  await live.addCommitment(ann, { title: 'Mend the fence' });
  const asOldApp = (route: Route) =>
    route.continue({ postData: { data: { ...route.request().postDataJSON().data, appVersion: '1.0.0' } } });
  const page = await openApp({ as: ann, prepare: (device) => device.route('**/api', asOldApp) });

  await completeFromHome(page, 'Mend the fence', 'All six posts');
  await button(page, 'Update Upheld · 1 action pending').click();
  await page.reload();
  await expect(shown(page, /^This version can no longer sync/)).toBeVisible();
  await expect(card(page, 'Complete “Mend the fence”')).toBeVisible();
  await audit(page, 'Update Upheld');
  expect(await storedCommitments(live, ann)).toMatchObject([{ state: 'open' }]);

  await page.unroute('**/api');
  await page.reload();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(await storedCommitments(live, ann)).toMatchObject([{ completion: { caption: 'All six posts' } }]);
});

test('an error that the queue did not expect reaches the crash reporter, and costs nothing', async ({
  live,
  openApp,
  appErrors,
}) => {
  const ann = await live.addMember();
  const page = await openApp({ as: ann });
  await page.route('**/api', (route) => {
    if (route.request().postDataJSON().data.name !== 'sendActions') return route.fallback();
    const reply = { result: [{ status: 'failed' }], serverTime: Date.now() };
    return route.fulfill({ headers: ANY_ORIGIN, json: { result: reply } });
  });

  await commitFromHome(page, 'Call Mum');
  await expect(button(page, 'Can’t sync · 1 action pending')).toBeVisible();
  await page.unroute('**/api');
  await expect.poll(() => storedCommitments(live, ann), PATIENTLY).toMatchObject([{ title: 'Call Mum' }]);
  expect(appErrors.splice(0)).toEqual([expect.stringContaining('The server could not apply an action.')]);
});
