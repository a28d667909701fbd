import { randomUUID } from 'node:crypto';

import { PHOTO_MAX_BYTES } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { byteTallies, DAILY_BYTES } from '@/functions/src/modules/photos/byteQuota';
import { visiblePhoto } from '@/functions/src/modules/photos/endpoints';

import * as tap from '../support/intents';
import { greyJpeg } from '../support/jpeg';
import { addPhoto, newPhotoKey } from '../support/photos';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

const TODAY = '2027-02-10';

test.beforeEach(({ sandbox }) => sandbox.setTime(`${TODAY}T09:00Z`));

test("past the day's uploaded bytes nothing more is stored, until the next day", async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const tally = byteTallies(ann.id).doc('uploads');
  await sandbox.set(tally, { id: 'uploads', days: { [TODAY]: DAILY_BYTES.uploads - 2 * PHOTO_MAX_BYTES } });
  const upload = (member = ann) =>
    addPhoto(sandbox, member, newPhotoKey(member), greyJpeg(40, 30, PHOTO_MAX_BYTES));

  await upload();
  await upload();
  await expect(upload()).rejects.toThrow('The limit is 200 MB of photo uploads a day.');
  expect(sandbox.files.size).toBe(2);
  await upload(bob);
  await sandbox.complete(await sandbox.addCommitment(ann));

  sandbox.advance(DAY);
  await upload();
  expect((await sandbox.get(tally))?.days).toEqual({ '2027-02-11': PHOTO_MAX_BYTES });
});

test("downloads made at once are all counted, and stop at the day's limit", async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const key = await addPhoto(sandbox, ann, newPhotoKey(ann), greyJpeg(40, 30, 1000));
  const access = (await sandbox.get(paths.access.doc(ann.id)))!;
  const download = () => verdictOf(visiblePhoto({ ...sandbox.context(), uid: ann.id, access }, key));
  const days = { [TODAY]: DAILY_BYTES.downloads - 10_000 };
  await sandbox.set(byteTallies(ann.id).doc('downloads'), { id: 'downloads', days });

  expect(await Promise.all(Array.from({ length: 10 }, download))).toEqual(Array(10).fill('ok'));
  expect(await download()).toBe('quota-reached');
  sandbox.advance(DAY);
  expect(await download()).toBe('ok');
});

test('an account exports 600 pages a day', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const exportPage = () => verdictOf(sandbox.command(ann, 'exportPage', { cursor: null }));
  await exportPage();
  await sandbox.db.doc(`accounts/${ann.id}/rates/exportPage`).update({ calls: 599 });

  expect(await exportPage()).toBe('ok');
  sandbox.advance(23 * HOUR);
  expect(await exportPage()).toBe('quota-reached');
  sandbox.advance(HOUR);
  expect(await exportPage()).toBe('ok');
});

test('an account sends 1,000 actions a minute, and one that is sent again counts again', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const batch = Array(100).fill({ ...tap.rename('Annie'), id: randomUUID() });
  const send = () => verdictOf(sandbox.send(ann, ...batch));
  for (let sent = 0; sent < 10; sent += 1) expect(await send()).toBe('ok');

  expect(await send()).toBe('too-frequent');
  sandbox.advance(MINUTE);
  expect(await send()).toBe('ok');
});
