import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { writeLinkFiles } from '../../scripts/writeLinkFiles';

const FINGERPRINT = Array(32).fill('AB').join(':');

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(`${tmpdir()}/upheld-`);
  copyFileSync('public/index.html', `${folder}/index.html`);
});
afterEach(() => rmSync(folder, { recursive: true }));

const wellKnown = (name: string) => JSON.parse(readFileSync(`${folder}/.well-known/${name}`, 'utf8'));

test('the web build names the app for invite and group links, and gives chats a whole picture address', () => {
  writeLinkFiles(folder, {
    UPHELD_WEB_URL: 'https://upheld.example.com/',
    UPHELD_APPLE_TEAM_ID: ' a1b2c3d4e5 ',
    UPHELD_ANDROID_FINGERPRINTS: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
  });
  expect(wellKnown('apple-app-site-association').applinks.details).toEqual([
    { appIDs: ['A1B2C3D4E5.app.upheld'], components: [{ '/': '/invite/*' }, { '/': '/join/*' }] },
  ]);
  expect(wellKnown('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.upheld',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ]);
  const page = readFileSync(`${folder}/index.html`, 'utf8');
  expect(page).toMatch(/"og:title" content="[^"]*Upheld/);
  expect(page).toContain('"og:image" content="https://upheld.example.com/icons/maskable-512.png"');
});

test('without their settings the files name no app, and a bad setting is named', () => {
  writeLinkFiles(folder, { UPHELD_APPLE_TEAM_ID: '' });
  expect([wellKnown('apple-app-site-association'), wellKnown('assetlinks.json')]).toEqual([
    { applinks: { details: [] } },
    [],
  ]);
  expect(() => writeLinkFiles(folder, { UPHELD_ANDROID_FINGERPRINTS: 'AB:CD' })).toThrow(
    'UPHELD_ANDROID_FINGERPRINTS must be SHA-256',
  );
});
