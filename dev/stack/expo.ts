import { type Addresses, LOOPBACK } from '../addresses';
import type { Lifetime } from './lifetime';
import { isOpenToLan } from './network';
import { fromRoot } from './paths';
import { keepRunning, type Program, runToEnd } from './processes';

export function expo(args: string[], env: Program['env'] = {}): Program {
  return {
    name: 'Expo',
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    cwd: fromRoot('dev'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none', ...env },
  };
}

/** Serves the app's dev entry to browsers and phones, with fast refresh. */
export async function startMetro(lifetime: Lifetime, addresses: Addresses) {
  const args = [
    'start',
    '--go',
    `--port=${addresses.ports.web}`,
    isOpenToLan(addresses) ? '--lan' : '--localhost',
  ];
  const program = expo(args, {
    REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host,
    // A lazy bundle's address is its path from dev/, and an address cannot lead up and out of it.
    EXPO_NO_METRO_LAZY: '1',
  });
  await keepRunning(lifetime, { ...program, onLine: console.log }, /Waiting on http/);
  // Metro prints why a bundle failed, and tries again when a page asks for it.
  await bundleForWeb(`http://${LOOPBACK}:${addresses.ports.web}`).catch(() => {});
}

/** The first bundle takes about a minute, which is better spent before the address is announced. */
async function bundleForWeb(webUrl: string) {
  const page = await (await fetch(webUrl)).text();
  const [script = ''] = /(?<=src=")[^"]+\.bundle[^"]*/.exec(page) ?? [];
  await (await fetch(new URL(script, webUrl))).body?.cancel();
}

export function exportDevWeb(lifetime: Lifetime, folder: string) {
  return runToEnd(lifetime, expo(['export', '--platform=web', '--no-minify', '--output-dir', folder]));
}
