import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { givenSettings, readAppSettings } from '../shared/services/appSettings';
import { writeLinkFiles } from './writeLinkFiles';
import { writeServiceWorker } from './writeServiceWorker';

/** The content security policy names the hosts that this build calls, and no others. */
function hostConfig(settings: ReturnType<typeof readAppSettings>) {
  const services = [settings.UPHELD_FUNCTIONS_URL, settings.UPHELD_SENTRY_DSN];
  return readFileSync('ops/Caddyfile.template', 'utf8')
    .replace('%WEB_URL%', new URL(settings.UPHELD_WEB_URL).origin)
    .replace('%OWN_SERVICES%', services.flatMap((url) => (url ? new URL(url).origin : [])).join(' '));
}

async function buildWeb(folder: string) {
  if (existsSync('.env')) process.loadEnvFile();
  execFileSync('expo', ['export', '--platform=web', '--source-maps', '--output-dir', folder], {
    stdio: 'inherit',
  });
  writeLinkFiles(folder, process.env);
  await writeServiceWorker(folder);

  const settings = givenSettings(process.env);
  if (settings.UPHELD_WEB_URL) writeFileSync(`${folder}.Caddyfile`, hostConfig(readAppSettings(settings)));
}

void buildWeb(process.argv[2] ?? 'dist/web');
