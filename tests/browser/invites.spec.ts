import type { Page } from '@playwright/test';

import { peerLinkId } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';

import { addresses } from '../support/addresses';
import { expect, test } from '../support/browser';
import { button } from '../support/commitments';
import { askForCode, codeInput, heading, peersTab, setUpProfile, visitor } from '../support/entry';

/** The modules of a QR code for https://example.com/invite/ann, a row to a number. */
const FOREIGN_CODE = [
  33353343, 17157185, 24481117, 24429149, 24440413, 17103937, 33379711, 92416, 4714999, 17044404, 30942415,
  8648483, 27737450, 19334456, 30230249, 9566478, 4174297, 28415232, 28685183, 28392257, 12527453, 7926365,
  17900893, 11873089, 26196863,
];

function foreignPicture() {
  const squares = FOREIGN_CODE.flatMap((row, y) =>
    FOREIGN_CODE.map((_, x) => ((row >> x) & 1 ? `M${x} ${y}h1v1h-1z` : '')),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-4 -4 33 33"><path d="${squares.join('')}"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Gives the page a camera that sees whichever picture was last held up to it. */
async function cameraFor(page: Page) {
  const held = await page.evaluateHandle(() => {
    const picture = new Image();
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const view = canvas.getContext('2d')!;
    view.fillStyle = '#ccc';
    view.rotate(0.1);
    setInterval(() => {
      view.fillRect(-100, -100, 900, 700);
      view.drawImage(picture, 190, 50, 300, 300);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    return picture;
  });
  return (url: string) => held.evaluate((picture, url) => void (picture.src = url), url);
}

test('an invite link outlasts sign-up and reloads, and asks before it sends a request', async ({
  live,
  openApp,
}) => {
  const [ann, ben] = [await live.addMember({ displayName: 'Ann Lee' }), visitor('Ben Oka')];
  const hers = await openApp({ as: ann, path: '/peers', permissions: ['clipboard-read', 'clipboard-write'] });
  await button(hers, 'Invite a friend').click();
  await button(hers, 'Copy link').click();
  await expect(hers.getByText('Invite link copied.')).toBeVisible();
  const link = await hers.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${addresses.webUrl}/invite/${ann.handle}`);

  const his = await openApp({ path: link });
  await expect(his.getByText(`@${ann.handle} invites you`)).toBeVisible();
  await askForCode(his, ben.email);
  await his.reload();
  await codeInput(his).fill(await live.lastCodeFor(ben.email));
  await expect(heading(his, 'Set up your profile')).toBeVisible();
  await his.goto('/');
  await setUpProfile(his, ben);

  await expect(heading(his, 'Ann Lee')).toBeVisible();
  await expect(his).toHaveURL(link);
  const { uid } = await live.auth.getUserByEmail(ben.email);
  const storedLink = () => live.get(paths.peerLinks.doc(peerLinkId(ann.id, uid)));
  expect(await storedLink()).toBeUndefined();
  await button(his, 'Send request').click();
  await expect(his.getByText('Request sent')).toBeVisible();
  expect(await storedLink()).toMatchObject({ requesterId: uid, status: 'pending' });

  await button(his, 'Close').click();
  await expect(peersTab(his)).toBeVisible();
  await his.goto('/sign-in');
  await expect(his).toHaveURL('/');
});

test('scanning names a foreign code, reads a friend’s, and asks no other host', async ({ live, openApp }) => {
  const [ann, ben] = await Promise.all([live.addMember({ displayName: 'Ann Lee' }), live.addMember()]);
  const [hers, his] = await Promise.all([
    openApp({ as: ann, path: '/qr', colorScheme: 'dark' }),
    openApp({ as: ben, path: '/peers' }),
  ]);
  const hosts = new Set<string>();
  his.on('request', (request) => hosts.add(new URL(request.url()).hostname));
  const herCode = await hers.getByRole('img', { name: 'Your QR code' }).screenshot();

  await button(his, 'QR code').click();
  await his.getByRole('radio', { name: 'Scan' }).click();
  await expect(heading(his, 'Upheld can’t use a camera')).toBeVisible();

  const holdUp = await cameraFor(his);
  await button(his, 'Try again').click();
  await holdUp(foreignPicture());
  await expect(his.getByRole('alert')).toContainText('That isn’t an Upheld code');

  await holdUp(`data:image/png;base64,${herCode.toString('base64')}`);
  await expect(heading(his, 'Ann Lee')).toBeVisible();
  await expect(button(his, 'Send request')).toBeVisible();
  expect([...hosts]).toEqual([new URL(addresses.webUrl).hostname]);
});
