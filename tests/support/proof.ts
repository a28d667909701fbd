import type { Locator, Page } from '@playwright/test';

import type { Identified } from '@/dev/seed/actions';
import type { StoredFocusSession } from '@/domain/commitments/focus';
import { paths } from '@/domain/store/paths';

import { addresses } from './addresses';
import { button } from './commitments';
import { greyJpeg, jpegSegment } from './jpeg';
import type { Live } from './live';

export async function pickPhoto(page: Page, buffer: Buffer = greyJpeg(), mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(From library|Replace)$/).click();
  await (await chooser).setFiles({ name: 'picture', mimeType, buffer });
}

/** The size of the picture that is drawn inside, as "width×height". */
export const drawnSize = (frame: Locator) =>
  frame.locator('img').evaluate((image: HTMLImageElement) => `${image.naturalWidth}×${image.naturalHeight}`);

export const GPS_PLACE = 'Baker Street';

/** Adds the EXIF block of a phone that was held upright (orientation 6) and knew where it was. */
export function asPhoneShot(jpeg: Buffer) {
  const exif = [
    '457869660000 4d4d002a 00000008',
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    '0002 0001 0002 00000002 4e000000 001c 0007 0000000c 00000044 00000000',
  ];
  const body = Buffer.concat([Buffer.from(exif.join('').replaceAll(' ', ''), 'hex'), Buffer.from(GPS_PLACE)]);
  return Buffer.concat([jpeg.subarray(0, 2), jpegSegment(0xe1, body), jpeg.subarray(2)]);
}

/** Cuts the network. The app's own files still load, as they do once it is installed. */
export async function enterAirplaneMode(page: Page) {
  await page.route(`${addresses.webUrl}/**/*.{js,ttf,png}`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

/** Reloads an app that is in airplane mode. The backend stays out of reach throughout. */
export async function restartOffline(page: Page) {
  const isBackend = ({ origin }: URL) => origin !== addresses.webUrl;
  await page.route(isBackend, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await page.context().setOffline(true);
  await page.unroute(isBackend);
}

export const setTabHidden = (page: Page, hidden: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );

export async function storedSessions(live: Live, owner: Identified) {
  const { docs } = await live.db.collection(paths.focusSessions.path).where('ownerId', '==', owner.id).get();
  return docs.map((doc) => doc.data() as StoredFocusSession).sort((a, b) => a.startedAt - b.startedAt);
}

export const photosIn = (page: Page, folder: string) =>
  page.evaluate(async (name) => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open(`upheld-${name}`));
    const values = await result(database.transaction('photos').objectStore('photos').getAll());
    return values.filter((value) => value instanceof Uint8Array).length;
  }, folder);
