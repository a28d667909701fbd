import { PRODUCTION_PREFIX } from '@/dev/server/names';
import { PHOTO_MAX_BYTES } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import { MINUTE } from '@/domain/time';
import { jpegSize } from '@/functions/src/modules/photos/jpegSize';

import { expect, test } from '../support/browser';
import { button, daytimeZone, row, shown } from '../support/commitments';
import { addPeerPair, post } from '../support/feed';
import { greyJpeg } from '../support/jpeg';
import { mediaAs, newPhotoKey } from '../support/photos';
import {
  asPhoneShot,
  drawnSize,
  enterAirplaneMode,
  GPS_PLACE,
  photosIn,
  pickPhoto,
  restartOffline,
} from '../support/proof';

/** Room for the queue's pauses between attempts, and for encoding twelve megapixels. */
const PATIENTLY = { timeout: MINUTE };

for (const { title, restart, productionServices } of [
  { title: 'a completion with a photo made in airplane mode syncs on reconnecting, and shows in the feed' },
  {
    title: 'it also does after a restart, on the production media store',
    restart: true,
    productionServices: true,
  },
]) {
  test(`acceptance 9: ${title}`, async ({ live, openApp }) => {
    const { ann, bo } = await addPeerPair(live);
    const { id } = await live.addCommitment(ann, { title: 'Paint the gate', requiresProof: true });
    const page = await openApp({ as: ann, productionServices });
    const photo = button(page, 'Proof photo for Paint the gate');
    const sent: string[] = [];
    page.on('requestfinished', (request) => {
      if (/media\//i.test(request.url())) sent.push(request.method());
      else if (request.postData()?.includes('"kind":"complete"')) sent.push('complete');
    });
    await expect(row(page, 'Paint the gate')).toBeVisible();

    await enterAirplaneMode(page);
    await button(page, 'Complete Paint the gate').click();
    await pickPhoto(page, greyJpeg(400, 300));
    await button(page, 'Complete').click();
    await expect(button(page, /1 action pending/)).toBeVisible();
    await row(page, 'Paint the gate').click();
    await expect(photo).toBeVisible();
    if (restart) await restartOffline(page);
    await expect.poll(() => drawnSize(photo)).toBe('400×300');
    expect(await live.get(paths.commitments.doc(id))).toMatchObject({ state: 'open' });

    await page.context().setOffline(false);
    await expect.poll(() => photosIn(page, 'queued-photos'), PATIENTLY).toBe(0);
    await page.goto('/feed');
    await expect.poll(() => drawnSize(photo)).toBe('400×300');
    expect(sent).toEqual(['complete', 'PUT', 'complete']);

    const peer = await openApp({ as: bo, path: '/feed', productionServices });
    await expect.poll(() => drawnSize(post(peer, 'Paint the gate'))).toBe('400×300');
    const { key } = (await live.get(paths.commitments.doc(id)))!.completion!.photo!;
    const inProductionStore = (await mediaAs(live, ann, `${PRODUCTION_PREFIX}media`).get(key)).ok;
    expect(inProductionStore).toBe(productionServices === true);
  });
}

test('a phone’s photo is stored upright, at 1600 pixels and without its location; a bad file loses nothing', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const { id } = await live.addCommitment(ann);
  const page = await openApp({ as: ann, path: `/commitments/${id}/complete` });
  const unreadable = page.getByRole('alert').filter({ hasText: 'That picture couldn’t be read.' });
  const whiteOnTheLeft = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
    Object.assign(canvas.getContext('2d')!, { fillStyle: 'white' }).fillRect(0, 0, 2016, 3024);
    return canvas.toDataURL('image/jpeg').split(',')[1]!;
  });
  const preview = page.getByRole('img', { name: 'Your photo' });
  const lightCorners = () =>
    preview.evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const corners = new OffscreenCanvas(2, 2).getContext('2d')!;
      corners.drawImage(image, 0, 0, 2, 2);
      return [0, 4, 8, 12].map((pixel) => corners.getImageData(0, 0, 2, 2).data[pixel]! > 128);
    });
  await page.getByLabel('Caption').fill('Made it');

  const transparent = await page.evaluate(() => document.createElement('canvas').toDataURL().split(',')[1]!);
  await pickPhoto(page, Buffer.from(transparent, 'base64'), 'image/png');
  expect(await lightCorners()).toEqual([true, true, true, true]);
  await button(page, 'Remove photo').click();

  await pickPhoto(page, Buffer.from('%PDF-1.7'), 'application/pdf');
  await expect(unreadable).toBeVisible();
  await pickPhoto(page, asPhoneShot(Buffer.from(whiteOnTheLeft, 'base64')));
  await expect(preview).toBeVisible(PATIENTLY);
  await expect(unreadable).toBeHidden();
  await pickPhoto(page, Buffer.from('not a picture'));
  await expect(unreadable).toBeVisible();

  expect(await lightCorners()).toEqual([true, true, false, false]);

  await button(page, 'Complete').click();
  const completion = async () => (await live.get(paths.commitments.doc(id)))?.completion;
  await expect
    .poll(completion, PATIENTLY)
    .toMatchObject({ caption: 'Made it', photo: { width: 1200, height: 1600 } });
  const reply = await mediaAs(live, ann).get((await completion())!.photo!.key);
  const stored = Buffer.from(await reply.arrayBuffer());
  expect(jpegSize(stored)).toEqual({ width: 1200, height: 1600 });
  expect(stored.length).toBeLessThanOrEqual(PHOTO_MAX_BYTES);
  expect(['Exif', GPS_PLACE].filter((trace) => stored.includes(trace))).toEqual([]);
});

test('a photo is taken, removed, taken again and retaken, and opens full screen', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember({ timezone: daytimeZone() });
  await live.addCommitment(ann, { title: 'Tidy up', requiresProof: true });
  const page = await openApp({ as: ann, permissions: ['camera'] });
  const hosts = new Set<string>();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).hostname),
  );

  async function shootFrom(label: string) {
    await button(page, label).click();
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    await button(page, 'Shutter').click();
    await expect(page.getByRole('dialog', { name: 'Camera' })).toBeHidden();
    await expect(button(page, 'Complete')).toBeEnabled();
    return page.getByRole('img', { name: 'Your photo' }).getAttribute('src');
  }

  await button(page, 'Complete Tidy up').click();
  await shootFrom('Take photo');
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Complete')).toBeDisabled();
  expect(await shootFrom('Take photo')).not.toBe(await shootFrom('Retake'));
  await button(page, 'Complete').click();

  await row(page, 'Tidy up').click();
  await button(page, 'Proof photo for Tidy up').click();
  const viewer = page.getByRole('dialog', { name: 'Proof photo for Tidy up' });
  await expect.poll(() => drawnSize(viewer)).toBe('640×480');
  await viewer.getByRole('button', { name: 'Close' }).click();
  await expect(viewer).toBeHidden();
  expect([...hosts]).toEqual([new URL(page.url()).hostname]);
});

test('a peer’s feed draws renditions, and only the viewer downloads the photo', async ({ live, openApp }) => {
  const { ann, bo } = await addPeerPair(live);
  const { id } = await live.addCommitment(ann, { title: 'Paint the gate', requiresProof: true });
  const hers = await openApp({ as: ann });
  await button(hers, 'Complete Paint the gate').click();
  await pickPhoto(hers, asPhoneShot(greyJpeg(1200, 1600)));
  await button(hers, 'Complete').click();
  await expect.poll(() => live.get(paths.commitments.doc(id)), PATIENTLY).toMatchObject({ state: 'done' });
  const { key } = (await live.get(paths.commitments.doc(id)))!.completion!.photo!;
  expect(Buffer.from((await live.get(paths.renditions.doc(key)))!.bytes).includes('Exif')).toBe(false);

  await button(hers, 'Profile').click();
  await button(hers, 'Add photo').click();
  const chooser = hers.waitForEvent('filechooser');
  await button(hers, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'me', mimeType: 'image/jpeg', buffer: greyJpeg(800, 600) });
  await expect(button(hers, 'Change photo')).toBeVisible(PATIENTLY);

  const asked: string[] = [];
  const his = await openApp({
    as: bo,
    path: '/feed',
    prepare: async (blank) =>
      void blank.on('request', (request) => asked.push(...request.url().split('/media/').slice(1))),
  });
  const photo = button(his, 'Proof photo for Paint the gate');
  await expect.poll(() => drawnSize(photo)).toBe('720×540');
  await expect.poll(() => drawnSize(post(his, 'Paint the gate').getByRole('link').first())).toBe('128×128');
  expect(asked).toEqual([`renditions?keys=${key}`]);
  await photo.click();
  await expect.poll(() => drawnSize(his.getByRole('dialog'))).toBe('1600×1200');
});

test('a peer’s photo holds its place, can be retried, and leaves the device with the peer', async ({
  live,
  openApp,
}) => {
  const { ann, bo } = await addPeerPair(live);
  const photoKey = newPhotoKey(ann);
  await mediaAs(live, ann).put(photoKey, greyJpeg(300, 400));
  await live.complete(await live.addCommitment(ann, { title: 'Plant bulbs' }), { photoKey });
  const page = await openApp({
    as: bo,
    path: '/feed',
    prepare: (blank) => blank.route('**/media/*', (route) => route.abort()),
  });

  const photo = button(page, /^Proof photo for Plant bulbs/);
  await expect(shown(page, 'This photo didn’t load. Tap to try again.')).toBeVisible();
  const place = await photo.boundingBox();
  await page.unroute('**/media/*');
  await photo.click();
  await expect.poll(() => drawnSize(photo)).toBe('300×400');
  expect(await photo.boundingBox()).toEqual(place);
  expect(await photosIn(page, 'photos')).toBe(1);

  await live.command(ann, 'removePeer', { personId: bo.id });
  await expect(photo).toBeHidden();
  await expect.poll(() => photosIn(page, 'photos')).toBe(0);
});
