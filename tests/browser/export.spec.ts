import { readFile } from 'node:fs/promises';

import type { Download } from '@playwright/test';
import { unzipSync } from 'fflate';

import { DAY } from '@/domain/time';

import { expect, test } from '../support/browser';
import { button, commitFromHome, shown, storedCommitments } from '../support/commitments';
import { at } from '../support/domainSamples';
import { completeWithPhoto, givePastCompletions } from '../support/history';
import { greyJpeg } from '../support/jpeg';

const EXPORT = /^Export my data/;

async function unpack(download: Download) {
  const files = unzipSync(await readFile(await download.path()));
  const bytes = (path: string) => Buffer.from(files[path]!);
  const text = (path: string) => bytes(path).toString();
  return {
    paths: Object.keys(files),
    bytes,
    text,
    part: (name: string) => JSON.parse(text(`data/${name}.json`)),
  };
}

test('journey export: one archive holds a member’s records, spreadsheet and photos, and nobody else’s', async ({
  live,
  openApp,
}) => {
  const [ann, ben] = await Promise.all([live.addMember({ timezone: 'Asia/Kolkata' }), live.addMember()]);
  await live.makePeers(ann, ben);
  const start = at('2024-02-10T20:00Z');
  // With the two that have photos these fill a page exactly, so that the next page is empty.
  const titles = ['=1+1', '走る, "速く" 🏃', ...Array.from({ length: 296 }, (_, index) => `Walk ${index}`)];
  await givePastCompletions(
    live,
    ann,
    titles.map((title, index) => ({ title, completedAt: start + index * DAY })),
  );
  const proofs = [
    await completeWithPhoto(live, ann, 'Bake', greyJpeg(40, 30, 300_000)),
    await completeWithPhoto(live, ann, 'Draw', greyJpeg(30, 40, 5000)),
  ];
  const bens = await completeWithPhoto(live, ben, 'Ben’s climb');
  await live.comment(ann, bens.commitment, 'Well done');
  await live.comment(ben, bens.commitment, 'Thanks');

  const page = await openApp({ as: ann, path: '/settings' });
  const download = page.waitForEvent('download', { timeout: 0 });
  await button(page, EXPORT).click();
  expect((await download).suggestedFilename()).toMatch(new RegExp(`^upheld-${ann.handle}-[\\d-]{10}\\.zip$`));
  await expect(shown(page, /^It holds \d+ records and 2 photos\.$/)).toBeVisible();
  const archive = await unpack(await download);

  expect(archive.part('profile')).toMatchObject([{ handle: ann.handle, email: ann.email }]);
  expect(archive.part('commitments')).toHaveLength(300);
  expect(archive.part('commitments')).toEqual(expect.arrayContaining(await storedCommitments(live, ann)));
  expect(archive.part('comments')).toMatchObject([{ body: 'Well done' }]);

  const lines = archive.text('commitments.csv').trimEnd().split('\r\n');
  expect(lines).toHaveLength(301);
  expect(lines[0]).toMatch(/^\uFEFF"Title","State","Deadline","Completed"/);
  expect(lines[1]).toContain(`"'=1+1","done","2024-02-11 01:31","2024-02-11 01:30"`);
  expect(lines[2]).toContain('"走る, ""速く"" 🏃"');

  expect(archive.paths.filter((path) => !path.startsWith('data/'))).toHaveLength(3);
  for (const { photoKey, bytes } of proofs) {
    expect(archive.bytes(`photos/${photoKey}.jpg`).equals(bytes)).toBe(true);
    expect(archive.text('commitments.csv')).toContain(`"photos/${photoKey}.jpg"`);
  }
});

test('an export warns of unsynced actions, can be cancelled, and leaves a photo out only when told to', async ({
  live,
  openApp,
}) => {
  const ann = await live.addMember();
  const { photoKey } = await completeWithPhoto(live, ann, 'Bake');
  const page = await openApp({ as: ann });
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await page.route('**/api', (route) =>
    route.request().postDataJSON().data.name === 'sendActions' ? route.abort() : route.fallback(),
  );
  await commitFromHome(page, 'Not synced');
  await page.goto('/settings');
  async function start() {
    await button(page, EXPORT).click();
    await expect(shown(page, '1 action is waiting to sync')).toBeVisible();
    await button(page, 'Export anyway').click();
    await expect(shown(page, 'Photo 1 of 1')).toBeVisible({ timeout: 0 });
  }

  await page.route('**/media/*', () => undefined);
  await start();
  await button(page, 'Cancel export').click();

  await page.route('**/media/*', (route) => route.abort());
  await start();
  await expect(shown(page, 'Export paused')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Try again').click();
  await expect(shown(page, /offline. This needs a connection/)).toBeVisible();
  await expect(button(page, 'Leave it out')).toBeHidden();
  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  expect(downloads).toEqual([]);

  await button(page, 'Leave it out').click();
  await expect(shown(page, /1 photo is left out/)).toBeVisible();
  await expect.poll(() => downloads).toHaveLength(1);
  expect((await unpack(downloads[0]!)).text('missing-photos.txt')).toContain(photoKey);
});
