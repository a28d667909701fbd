import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { type Addresses, LOOPBACK } from '../addresses';
import { SetupError } from './lifetime';

const OLDEST_NODE = '20.19';
const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function requireEmulatorTools() {
  if (process.versions.node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) < 0) {
    throw new SetupError(`Upheld needs Node.js ${OLDEST_NODE} or newer, and this is ${process.version}.`);
  }
  // macOS has a `java` command even without Java, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError(
      'Java is missing, and the Firestore emulator needs it. Install a JDK: https://adoptium.net',
    );
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError('The Firebase CLI is missing. Install it: npm install --global firebase-tools@14');
  }
}

export function requireChromium() {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_NAMES;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new SetupError('Chromium is missing. Install it, or set CHROMIUM_PATH to where it is.');
  return found;
}

export async function requireFreePorts({ ports }: Addresses, remedy: string) {
  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, LOOPBACK);
    await once(probe, 'listening').catch(() => {
      throw new SetupError(`Port ${port} is in use. Stop what is using it, or ${remedy}`);
    });
    await once(probe.close(), 'close');
  }
}
