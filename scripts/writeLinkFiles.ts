import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { z } from 'zod/v3';

import config from '../app.config';
import { parseSettings, secureUrlField } from '../domain/input/parse';
import { APP_LINK_PATHS } from '../domain/social/inviteLinks';

const upperCased = z.string().trim().toUpperCase().default('');

const schema = z.object({
  UPHELD_WEB_URL: secureUrlField.optional(),
  UPHELD_APPLE_TEAM_ID: upperCased.pipe(
    z.string().regex(/^([A-Z0-9]{10})?$/, 'must be ten letters and digits'),
  ),
  UPHELD_ANDROID_FINGERPRINTS: upperCased
    .transform((list) => list.match(/[^\s,]+/g) ?? [])
    .pipe(
      z.array(
        z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be SHA-256 fingerprints, with colons'),
      ),
    ),
});

/** Adds to an exported web build what its links need: the files by which phones trust the app, and a chat's picture. */
export function writeLinkFiles(folder: string, environment: Record<string, string | undefined>) {
  const {
    UPHELD_WEB_URL: webUrl = '',
    UPHELD_APPLE_TEAM_ID: teamId,
    UPHELD_ANDROID_FINGERPRINTS: fingerprints,
  } = parseSettings(schema, environment);

  const apple = {
    appIDs: [`${teamId}.${config.ios.bundleIdentifier}`],
    components: APP_LINK_PATHS.map((path) => ({ '/': `${path}*` })),
  };
  const android = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: config.android.package,
      sha256_cert_fingerprints: fingerprints,
    },
  };
  // Without its setting, a file names no app.
  const files = {
    'apple-app-site-association': { applinks: { details: teamId ? [apple] : [] } },
    'assetlinks.json': fingerprints.length > 0 ? [android] : [],
  };
  mkdirSync(`${folder}/.well-known`, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(`${folder}/.well-known/${name}`, `${JSON.stringify(content, null, 2)}\n`);
  }

  // Open Graph takes only whole addresses.
  const page = readFileSync(`${folder}/index.html`, 'utf8');
  writeFileSync(
    `${folder}/index.html`,
    page.replace(/(?<="og:image" content=")(?=\/)/, () => webUrl),
  );
}
