import { mkdir, rm, writeFile } from 'node:fs/promises';

import production from '@/firebase.json';

import { type Addresses, LOOPBACK, PROJECT_ID } from '../addresses';
import { withoutCloudMetadata } from './admin';
import type { Lifetime } from './lifetime';
import { bindHostOf } from './network';
import { fromRoot } from './paths';
import { keepRunning, killGroup } from './processes';
import { serverFolderOf } from './serverBundle';

/** What the functions log, and the emulator's own reports of a function that broke. */
const WORTH_SHOWING = /^>(?!.*"severity":"DEBUG")|^⬢ +(functions|firestore)|Error|ERROR|^\s+at /;

function emulatorConfig(addresses: Addresses) {
  const { ports } = addresses;
  const host = bindHostOf(addresses);
  return {
    firestore: production.firestore,
    functions: { source: serverFolderOf(addresses) },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host: LOOPBACK, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      // Tests that set the clock each take a project of their own.
      singleProjectMode: false,
    },
  };
}

export async function startEmulators(lifetime: Lifetime, addresses: Addresses) {
  // The CLI takes the config's folder for the project's, and reads no file outside it.
  const configFile = fromRoot(`.firebase-${addresses.ports.web}.json`);
  await writeFile(configFile, JSON.stringify(emulatorConfig(addresses)));
  lifetime.onEnd(() => rm(configFile, { force: true }));

  const logFolder = fromRoot('.cache', `emulators-${addresses.ports.web}`);
  await mkdir(logFolder, { recursive: true });

  // The CLI starts Java in a process group of its own, and leaves it behind if it is slow to stop.
  let javaPid: number | undefined;
  lifetime.onEnd(() => killGroup(javaPid));

  await keepRunning(
    lifetime,
    {
      name: 'The Firebase emulators',
      command: 'firebase',
      args: [
        'emulators:start',
        '--only=auth,firestore,functions',
        '--project',
        PROJECT_ID,
        '--config',
        configFile,
      ],
      cwd: logFolder,
      env: {
        ...withoutCloudMetadata(addresses),
        NO_UPDATE_NOTIFIER: '1',
        // On every reload the CLI blocks while it asks npm for the newest firebase-functions.
        npm_config_offline: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Each overlapping call starts another Node process, which stays.
        FUNCTIONS_EMULATOR_PARALLEL: '8',
      },
      onLine(line) {
        if (WORTH_SHOWING.test(line)) console.error(line);
      },
    },
    /All emulators ready/,
  );
  const running = await (await fetch(`http://${LOOPBACK}:${addresses.ports.hub}/emulators`)).json();
  javaPid = running.firestore.pid;
}
