import type { Addresses } from '../addresses';
import type { Lifetime } from './lifetime';
import { isOpenToLan } from './network';
import { fromRoot } from './paths';
import { keepRunning, type Program, runToEnd } from './processes';

function expo(args: string[], env: Program['env'] = {}): Program {
  return {
    name: 'Expo',
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    cwd: fromRoot('dev'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none', ...env },
  };
}

/** Serves the app's dev entry to browsers and phones, with fast refresh. */
export function startMetro(lifetime: Lifetime, addresses: Addresses) {
  const args = [
    'start',
    '--go',
    `--port=${addresses.ports.web}`,
    isOpenToLan(addresses) ? '--lan' : '--localhost',
  ];
  const program = expo(args, { REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host });
  return keepRunning(lifetime, { ...program, onLine: console.log }, /Waiting on http/);
}

export function exportDevWeb(lifetime: Lifetime, folder: string) {
  return runToEnd(lifetime, expo(['export', '--platform=web', '--no-minify', '--output-dir', folder]));
}
