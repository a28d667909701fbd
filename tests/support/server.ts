import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { test as base } from '@playwright/test';
import { type Firestore, setLogLevel } from 'firebase/firestore';

import type { Identified } from '@/dev/seed/actions';
import { fromRoot } from '@/dev/stack/paths';

import { addresses } from './addresses';
import { connectLive, type Live } from './live';
import { openSandbox, type Sandbox } from './sandbox';

export { expect } from '@playwright/test';

type Fixtures = {
  sandbox: Sandbox;
  /** The sandbox's database as a member's device reaches it, under the rules. Null is signed out. */
  deviceOf: (member: Identified | null) => Firestore;
};

export const test = base.extend<Fixtures, { live: Live }>({
  sandbox: async ({}, use) => {
    const sandbox = openSandbox();
    await use(sandbox);
    await sandbox.close();
  },

  deviceOf: async ({ sandbox: { projectId } }, use) => {
    // The SDK would log each denial that a test expects.
    setLogLevel('silent');
    const rules = await readFile(fromRoot('firestore.rules'), 'utf8');
    const firestore = { host: addresses.host, port: addresses.ports.firestore, rules };
    const devices = await initializeTestEnvironment({ projectId, firestore });
    await use((member) => {
      const device = member ? devices.authenticatedContext(member.id) : devices.unauthenticatedContext();
      // It is typed as the compat client, which the modular functions accept.
      return device.firestore() as unknown as Firestore;
    });
    await devices.cleanup();
  },

  live: [
    async ({}, use) => {
      const live = connectLive();
      await use(live);
      await live.disconnect();
    },
    { scope: 'worker' },
  ],
});
