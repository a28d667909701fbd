import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/store/paths';
import { DAY, dayEnd, HOUR, localDate, MINUTE, SECOND } from '@/domain/time';

import { expect, test } from '../support/browser';
import {
  button,
  completeFromHome,
  daytimeZone,
  pickDeadline,
  row,
  shown,
  storedCommitments,
} from '../support/commitments';
import { addPeerPair, post } from '../support/feed';

const FIRST_WORDS = 'No commitments yet — set your first one.';
const TOO_LATE = 'Deadline passed — outcome is final.';

test('acceptance 1: a new account sees the empty state and the New commitment button', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const page = await openApp({ as: ann });
  await expect(shown(page, FIRST_WORDS)).toBeVisible();
  await expect(button(page, 'New commitment')).toBeVisible();

  await live.addCommitment(ann, { deadline: Date.now() - 3 * DAY });
  await live.runJob();
  await page.reload();
  await expect(shown(page, 'Nothing due today')).toBeVisible();
  await expect(shown(page, FIRST_WORDS)).toBeHidden();
});

test('acceptance 2: a deadline five minutes away blocks the save', async ({ live, openApp }) => {
  const ann = await live.addMember();
  const page = await openApp({ as: ann, viewport: { width: 320, height: 568 } });
  await button(page, 'New commitment').click();
  await page.getByLabel('Title').fill('Water the plants');
  await pickDeadline(page, Date.now() + 5 * MINUTE, ann.timezone);
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Pick a deadline more than 10 minutes from now.');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByLabel('Title')).toHaveValue('Water the plants');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(shown(page, FIRST_WORDS)).toBeVisible();
  expect(await storedCommitments(live, ann)).toEqual([]);
});

test('acceptance 3: a missed deadline fails the commitment, shows in a peer’s feed and disables Complete', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const [annPage, boPage] = await Promise.all([openApp({ as: ann }), openApp({ as: bo, path: '/feed' })]);
  const { id } = await live.addCommitment(ann, { title: 'Call the bank', deadline: Date.now() + 2 * MINUTE });
  await row(annPage, 'Call the bank').click();
  await button(annPage, 'Complete').click();
  await annPage.getByLabel('Caption').fill('On hold for ages');

  // The server's clock can't be wound on, so the deadline comes nearer, and its last seconds pass for real.
  await live.update(paths.commitments.doc(id), { deadline: Date.now() + 3 * SECOND });
  await expect(shown(annPage, TOO_LATE)).toBeVisible();
  await expect(button(annPage, 'Complete')).toBeDisabled();
  await expect(annPage.getByLabel('Caption')).toHaveValue('On hold for ages');

  await live.runJob();
  expect(await live.get(paths.commitments.doc(id))).toMatchObject({ state: 'failed' });
  await expect(post(boPage, 'Call the bank')).toContainText('Failed');

  await button(annPage, 'Close').click();
  await button(annPage, 'Discard').click();
  await expect(shown(annPage, 'Failed')).toBeVisible();
  await expect(button(annPage, 'Complete')).toBeDisabled();
  await expect(button(annPage, /^(Edit|Delete|Start focus session)$/)).toHaveCount(0);
});

test('acceptance 8: without the proof that it requires, Complete is disabled with a hint', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const { id } = await live.addCommitment(ann, { title: 'Tidy the desk', requiresProof: true });
  const page = await openApp({ as: ann });
  await button(page, 'Complete Tidy the desk').click();

  await expect(button(page, 'Complete')).toBeDisabled();
  await expect(shown(page, 'This commitment needs a photo or a finished focus session.')).toBeVisible();
  await button(page, 'Start focus session').click();
  await expect(page).toHaveURL(`/focus?commitment=${id}`);
});

test('Home lists today by deadline, then what is upcoming, then the day’s outcomes', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const leads = { Dentist: 2 * DAY, Laundry: 3 * HOUR, Essay: 2 * HOUR };
  for (const [title, lead] of Object.entries(leads)) {
    await live.addCommitment(ann, { title, deadline: Date.now() + lead });
  }
  const page = await openApp({ as: ann });
  const lines = shown(page, /^(Essay|Laundry|Dentist|Upcoming|Today’s outcomes)$/);
  await expect(lines).toHaveText(['Essay', 'Laundry', 'Upcoming', 'Dentist']);

  await completeFromHome(page, 'Essay', 'Sent at last');
  await expect(shown(page, '1 of 2 kept')).toBeVisible();
  await completeFromHome(page, 'Laundry');
  await expect(shown(page, 'All done for today')).toBeVisible();
  await expect(lines).toHaveText(['Upcoming', 'Dentist', 'Today’s outcomes', 'Laundry', 'Essay']);

  await row(page, 'Essay').click();
  await expect(shown(page, 'Sent at last')).toBeVisible();
  await button(page, 'Commit again').click();
  await expect(page.getByLabel('Title')).toHaveValue('Essay');
  await button(page, 'Save').click();
  await expect(button(page, 'Complete Essay')).toBeVisible();
  await expect(shown(page, '2 of 3 kept')).toBeVisible();
});

test('a long Upcoming list unfolds to its end, and midnight moves what is due into today, offline too', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  const midnight = dayEnd(localDate(Date.now(), ann.timezone), ann.timezone);
  await Promise.all(
    Array.from({ length: 65 }, (_, day) =>
      live.addCommitment(ann, { title: `Day ${day + 1}`, deadline: midnight + day * DAY + 18 * HOUR }),
    ),
  );
  const page = await openApp({ as: ann, prepare: ({ clock }) => clock.install() });
  await expect(shown(page, 'Nothing due today')).toBeVisible();
  await expect(row(page, 'Day')).toHaveCount(10);
  await button(page, 'Show more').click();
  await button(page, 'Show more').click();
  await expect(row(page, 'Day')).toHaveCount(65);
  await expect(button(page, 'Show more')).toBeHidden();

  await page.context().setOffline(true);
  await page.clock.setSystemTime(midnight + MINUTE);
  await expect(shown(page, /^(Day [12]|Upcoming)$/)).toHaveText(['Day 1', 'Upcoming', 'Day 2']);
});

test('a peer can only look at a commitment, and loses it when its owner deletes it', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const { id } = await live.addCommitment(ann, { note: 'Round the lake' });
  await live.command(bo, 'nudge', { commitmentId: id });
  const path = `/commitments/${id}`;
  const [annPage, boPage] = await Promise.all([openApp({ as: ann, path }), openApp({ as: bo, path })]);
  const unavailable = shown(boPage, 'This commitment is no longer available');

  await expect(button(boPage, 'Ann Lee')).toBeVisible();
  await expect(shown(boPage, 'Round the lake')).toBeVisible();
  await expect(button(boPage, /^(Complete|Edit|Delete)$/)).toHaveCount(0);
  await expect(shown(annPage, 'Bo Diaz nudged you.')).toBeVisible();

  await button(annPage, 'Delete').click();
  await annPage.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(annPage, FIRST_WORDS)).toBeVisible();
  await expect(unavailable).toBeVisible();

  for (const address of [`/commitments/${randomUUID()}/complete`, '/commitments/__x__%2F/edit']) {
    await boPage.goto(address);
    await expect(unavailable).toBeVisible();
  }
});
