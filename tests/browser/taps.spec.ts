import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { peerLinkId } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { DAY, MINUTE } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, daytimeZone, row, shown, storedCommitments } from '../support/commitments';
import { codeInput, heading, visitor } from '../support/entry';
import { addDone, comment, post, writeComment } from '../support/feed';
import { addGroup, addRule } from '../support/groups';
import { todayOf } from '../support/history';

/** The commands that change nothing. */
const QUESTIONS = ['checkIn', 'checkHandle', 'searchPeople', 'openGroupLink'];
const GAPS_MS = [150, 275, 400];

/** Every command and action that the page sends. One that is sent again after a fault counts once. */
function recordChanges(page: Page) {
  const sent = new Map<unknown, string>();
  page.on('request', (request) => {
    if (request.method() !== 'POST' || !request.url().endsWith('/api')) return;
    const { name, input } = request.postDataJSON().data;
    if (name === 'sendActions') for (const { id, kind } of input.actions) sent.set(id, kind);
    else if (!QUESTIONS.includes(name)) sent.set(request, name);
  });
  return () => [...sent.values()].filter((kind) => kind !== 'prefer');
}

/**
 * A finger on a fast phone. Its second tap lands once `result` shows, however long this machine takes over
 * that, and is dated 150 to 400 ms after the first. It must leave the member where the first put them.
 */
async function fingerOn(page: Page) {
  const chromium = await page.context().newCDPSession(page);
  const place = async () => ({
    title: await page.getByRole('heading', { level: 1 }).allTextContents(),
    dialogs: await page.getByRole('dialog').count(),
  });
  let doubleTaps = 0;

  async function tap(point: { x: number; y: number }, at: number) {
    const timestamp = at / 1000;
    await chromium.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
    await chromium.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }

  return async function doubleTap(target: Locator, result: Locator) {
    await target.click({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    const [point, at] = [{ x: x + width / 2, y: y + height / 2 }, Date.now()];
    await tap(point, at);
    await expect(result).toBeVisible();
    const before = await place();
    await tap(point, at + GAPS_MS[doubleTaps++ % GAPS_MS.length]!);
    // Long enough for a stray press to show, and for the next tap to be one of its own.
    await page.waitForTimeout(600);
    expect(await place()).toEqual(before);
    await expect(result).toBeVisible();
  };
}

test('journey taps: a member who double-taps every primary action does each once', async ({
  live,
  openApp,
}) => {
  test.slow();
  const named = (displayName: string) => live.addMember({ displayName, timezone: daytimeZone() });
  const [bo, cy, dee, ...strangers] = await Promise.all([
    named('Bo'),
    named('Cy'),
    named('Dee'),
    ...['Eli', 'Flo', 'Gus'].map(named),
  ]);
  const newcomer = visitor('Ann');
  const page = await openApp({ quickFingers: true, hasTouch: true, timezoneId: daytimeZone() });
  const doubleTap = await fingerOn(page);
  const changes = recordChanges(page);
  const tab = (name: string) => page.getByRole('tab', { name });
  const inDialog = (name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });
  const pageWithout = (gone: Locator) => page.locator('body').filter({ hasNot: gone });
  const home = button(page, 'New commitment');

  async function endSession() {
    await doubleTap(button(page, 'End early'), page.getByRole('dialog'));
    await doubleTap(page.getByRole('dialog').getByRole('button').last(), button(page, 'Start again'));
  }

  const expected: string[] = [];
  const step = (title: string, sends: string[], taps: () => Promise<void>) =>
    test.step(title, async () => {
      await taps();
      expected.push(...sends);
      await expect.poll(changes).toEqual(expected);
    });

  await step('signing up', ['onboard'], async () => {
    await page.getByLabel('E-mail address').fill(newcomer.email);
    await doubleTap(button(page, 'Send code'), codeInput(page));
    await codeInput(page).fill(await live.lastCodeFor(newcomer.email));
    await page.getByLabel('Display name').fill(newcomer.displayName);
    await page.getByLabel('Handle').fill(newcomer.handle);
    await doubleTap(button(page, 'Get started'), home);
    expect(await live.mailsTo(newcomer.email)).toHaveLength(1);
  });
  const ann = { id: (await live.auth.getUserByEmail(newcomer.email)).uid };

  await step('making commitments', ['create', 'create', 'create'], async () => {
    for (const title of ['Read', 'Write', 'Swim']) {
      await doubleTap(home, page.getByLabel('Title'));
      await expect(shown(page, 'Enter a title.')).toBeHidden();
      await page.getByLabel('Title').fill(title);
      await doubleTap(button(page, 'Save'), button(page, `Complete ${title}`));
    }
  });

  await step('ticking, undoing and completing', ['complete', 'complete'], async () => {
    const undo = button(page, /^Undo completing/);
    await doubleTap(button(page, 'Complete Read'), undo);
    await doubleTap(undo, button(page, 'Complete Read'));
    await doubleTap(button(page, 'Complete Read'), undo);
    await doubleTap(button(page, 'Add photo or note'), page.getByLabel('Caption'));
    await doubleTap(button(page, 'Save'), home);

    await doubleTap(row(page, 'Write'), button(page, 'Complete'));
    await doubleTap(button(page, 'Complete'), page.getByLabel('Caption'));
    await doubleTap(button(page, 'Complete'), button(page, 'Commit again'));
    await doubleTap(button(page, 'Back'), home);
    await expect
      .poll(async () => (await storedCommitments(live, ann)).map(({ state }) => state))
      .toEqual(['done', 'done', 'open']);
  });

  await step('a focus session', ['focus', 'focus'], async () => {
    await doubleTap(button(page, 'Focus'), button(page, 'Start'));
    await doubleTap(button(page, 'Start'), button(page, 'End early'));
    await endSession();
    await doubleTap(button(page, 'Not now'), home);
  });

  await step('answering requests, as the next slides up', ['answerRequest', 'answerRequest'], async () => {
    for (const stranger of strangers) await live.command(stranger, 'requestPeer', { personId: ann.id });
    const [accept, decline] = [button(page, /^Accept /), button(page, /^Decline /)];
    await doubleTap(tab('Peers'), accept.nth(2));
    await doubleTap(accept.first(), pageWithout(accept.nth(2)));
    await doubleTap(decline.first(), pageWithout(accept.nth(1)));
    await expect(accept).toHaveCount(1);
    expect((await live.get(paths.access.doc(ann.id)))?.peerIds).toHaveLength(1);
  });

  await step('sending requests', ['requestPeer', 'requestPeer'], async () => {
    const withdraw = button(page, /^Remove request to /);
    await page.getByLabel('Search by handle').fill(cy.handle);
    await doubleTap(button(page, /^Add .?Cy/), withdraw);
    await page.goto(`/invite/${dee.handle}`);
    await doubleTap(button(page, 'Send request'), withdraw);
  });

  await step('cheering a friend', ['nudge', 'react', 'comment', 'mute', 'report'], async () => {
    await live.makePeers(ann, bo);
    await addDone(live, bo, { title: 'Run 5 km' });
    await live.addCommitment(bo, { title: 'Call the bank' });
    await page.goto('/feed');
    await doubleTap(button(page, /^Nudge /), button(page, /^Nudged /));
    const card = post(page, 'Run 5 km');
    await doubleTap(
      card.getByRole('checkbox', { name: 'Fire' }),
      card.getByRole('checkbox', { checked: true }),
    );
    await doubleTap(card.getByRole('link', { name: 'Run 5 km' }), button(page, 'Send comment'));
    await page.getByRole('textbox', { name: 'Comment' }).fill('Well run');
    await doubleTap(button(page, 'Send comment'), comment(page, 'Well run'));
    await doubleTap(button(page, 'Mute these comments'), button(page, 'Unmute these comments'));

    await doubleTap(button(page, 'Options for this post'), inDialog('Report this post'));
    await doubleTap(inDialog('Report this post'), inDialog('Send report'));
    await doubleTap(page.getByRole('radio', { name: 'Spam' }), page.getByRole('radio', { checked: true }));
    await doubleTap(inDialog('Send report'), pageWithout(page.getByRole('dialog')));
  });

  await step(
    'keeping a friend company',
    ['answerRequest', 'thinkOf', 'create', 'focus', 'focus'],
    async () => {
      await page.goto('/activity');
      await doubleTap(button(page, /^Accept /), pageWithout(button(page, /^Accept /)));

      const quietId = (await live.get(paths.access.doc(ann.id)))!.peerIds[0]!;
      await live.update(paths.peerLinks.doc(peerLinkId(ann.id, quietId)), {
        answeredAt: live.now() - 9 * DAY,
      });
      await page.goto('/peers');
      await doubleTap(button(page, /^Send .*thinking of you/), inDialog('Send'));
      await doubleTap(inDialog('Send'), button(page, /^You sent /));

      const { id } = await live.addCommitment(bo, { title: 'Revise', focusUntil: live.now() + 20 * MINUTE });
      await page.goto(`/commitments/${id}`);
      await doubleTap(button(page, 'I’m in too'), page.getByLabel('Title'));
      await doubleTap(button(page, 'Save'), button(page, 'Complete Revise'));
      await page.goto(`/people/${bo.id}`);
      await doubleTap(button(page, 'Join Bo'), button(page, 'End early'));
      await endSession();
    },
  );

  await step('making a group and its challenge', ['createGroup', 'setChallenge'], async () => {
    await page.goto('/groups');
    await doubleTap(button(page, 'Create a group'), page.getByLabel('Group name'));
    await page.getByLabel('Group name').fill('Early birds');
    await doubleTap(row(page, 'Add a commitment'), page.getByLabel('Title'));
    await page.getByLabel('Title').fill('Stretch');
    await doubleTap(button(page, 'Save'), row(page, 'Stretch'));
    await doubleTap(button(page, 'Create'), button(page, 'Group settings'));

    await page.goto(`${page.url()}/challenge`);
    await doubleTap(button(page, 'Set a challenge'), button(page, 'Set the challenge'));
    await doubleTap(button(page, 'Set the challenge'), button(page, 'Call it off'));
  });

  await step('joining by invitation and by link', ['answerInvite', 'joinByLink'], async () => {
    for (const name of ['Choir', 'Chess'])
      await live.command(bo, 'createGroup', { groupId: randomUUID(), name, inviteeIds: [ann.id], rules: [] });
    await page.goto('/groups');
    await expect(button(page, /^Accept /)).toHaveCount(2);
    await doubleTap(button(page, /^Accept /).first(), row(page, '(Choir|Chess)'));

    const { token } = await live.command(bo, 'makeGroupLink', { groupId: await addGroup(live, bo) });
    await page.goto(`/join/${token}`);
    await doubleTap(button(page, 'Join'), button(page, 'Group settings'));
  });

  await step('a routine, and time away', ['saveRoutine', 'setAway'], async () => {
    await page.goto('/routines');
    await doubleTap(button(page, 'New routine'), page.getByLabel('Title'));
    await page.getByLabel('Title').fill('Floss');
    await doubleTap(button(page, 'Save'), row(page, 'Floss'));
    await doubleTap(row(page, 'Time away'), heading(page, 'Time away'));
    await doubleTap(button(page, 'Save'), row(page, 'Floss'));
  });

  await step('trying again, and unblocking', ['comment', 'comment', 'unblock'], async () => {
    const bosDay = (await addRule(live, bo, await addGroup(live, bo, [ann]))).on(todayOf(bo));
    await live.complete(bosDay);
    await live.command(bo, 'block', { personId: ann.id });
    await page.goto(`/commitments/${bosDay.id}`);
    await writeComment(page, 'Only ten?');
    await doubleTap(button(page, '1 action not sent'), button(page, 'Try again'));
    await live.command(bo, 'unblock', { personId: ann.id });
    await doubleTap(button(page, 'Try again'), shown(page, 'Everything is synced'));

    await live.command(ann, 'block', { personId: cy.id });
    await page.goto('/settings/blocked');
    await doubleTap(button(page, /^Unblock .?Cy/), inDialog('Unblock'));
    await doubleTap(inDialog('Unblock'), page.getByText('You haven’t blocked anyone'));
  });

  await step('settings, and deleting the account', ['deleteAccount'], async () => {
    await page.goto('/settings');
    const haptics = (checked: boolean) => page.getByRole('switch', { name: 'Haptics', checked });
    await doubleTap(haptics(true), haptics(false));
    await doubleTap(button(page, 'Delete my account'), button(page, 'Delete for good'));
    await page.getByLabel('Type your handle to confirm').fill(newcomer.handle);
    await doubleTap(button(page, 'Delete for good'), page.getByLabel('E-mail address'));
  });
});

test('a key pressed right after a click is never taken for its second half', async ({ live, openApp }) => {
  const page = await openApp({ as: await live.addMember(), path: '/settings' });
  const haptics = page.getByRole('switch', { name: 'Haptics' });
  await haptics.dblclick({ delay: 50 });
  await expect(haptics).not.toBeChecked();
  await page.keyboard.press('Enter');
  await expect(haptics).toBeChecked();
});
