import { randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';

import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';

import { PROJECT_ID } from '@/dev/addresses';
import type { Action } from '@/domain/actions';
import type { CommandName } from '@/domain/commands';
import { createClock } from '@/shared/clock/createClock';
import { shelf } from '@/shared/device/shelf';
import { connectAs } from '@/shared/firebase/connectAs';
import { type Client, createClient } from '@/shared/firebase/createClient';
import { createDatabase } from '@/shared/firebase/createDatabase';
import type { Backend } from '@/shared/services/types';
import { followMember } from '@/shared/session/followMember';
import { openSync } from '@/shared/sync/openSync';
import type { Database } from '@/shared/sync/remote';

import { greyJpeg } from '../support/jpeg';
import type { Dice } from './dice';
import { openLine } from './line';
import { openScreens } from './screens';
import type { Device, World } from './world';

/** Starts the app's data layer on a device, put together as shared/session does it. */
export async function launch(
  world: World,
  device: Device,
  dice: Dice,
  { online = true, fates = world.fates },
) {
  const { addresses, note, tamper = (remote) => remote } = world;
  const { member, storage } = device;
  const line = await openLine({
    firestorePort: addresses.ports.firestore,
    dice,
    fates,
    note,
    clear: () => world.lull(async () => undefined),
  });
  line.setUp(online);

  const clock = createClock(shelf(storage, 'clock'), {
    wall: () => Date.now() + device.clockError,
    steady: () => performance.now(),
  });
  await clock.restore();

  const backend: Backend = {
    options: { projectId: PROJECT_ID, apiKey: 'demo-key' },
    functionsUrl: addresses.functionsUrl,
    prepareAuth: (auth) => connectAuthEmulator(auth, addresses.authUrl, { disableWarnings: true }),
  };
  const client = createClient(backend, clock, inMemoryPersistence, randomUUID());
  const { user } = await client.signInWithToken(await world.auth.createCustomToken(member.id));
  const database = createDatabase(client.app, { host: line.firestoreHost, ssl: false });

  const overTheLine: [Client, Database] = [
    {
      ...client,
      call<Result>(name: string, command: { name: CommandName }) {
        const send = () => client.call<Result>(name, command);
        return line.carry(command.name === 'saveRule' ? () => world.exclusively(send) : send);
      },
    },
    {
      ...database,
      write: (path, decide) =>
        line.carry(async (beforeCommit) => {
          await database.write(path, async (stored) => {
            const change = await decide(stored);
            await beforeCommit();
            return change;
          });
          world.written.add(basename(path));
        }),
    },
  ];

  async function upload(key: string) {
    const response = await fetch(`${addresses.functionsUrl}/media/${key}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${await user.getIdToken()}`, 'Content-Type': 'image/jpeg' },
      body: new Uint8Array(greyJpeg()),
    });
    const reply = await response.text();
    if (!response.ok) throw new Error(reply);
  }

  let queueId: string | undefined;
  const sync = await openSync({
    memberId: member.id,
    storage,
    remote: tamper(connectAs(member.id, async () => overTheLine)),
    now: clock.now,
    newId: () => (queueId = randomUUID()),
    uploadPhoto: (key) => line.carry(() => upload(key)),
    releasePhoto() {},
    onRefusal: (refusal, { id }) => world.refusals.set(id, refusal),
    onStorageFault() {},
  });
  sync.setOnline(online);
  followMember(sync, { onSession() {}, onSightLost() {}, onDeleted: () => storage.items.clear() });

  return {
    device,
    clock,
    sync,
    line,
    screens: openScreens(sync, clock, world.start),
    waiting: () => sync.queue.store.getState().actions.filter(({ delivered }) => !delivered),
    checkIn: () => void sync.remote.command('checkIn', {}).catch(() => undefined),
    signOutOfFirebase: () => client.auth.signOut(),
    async act(action: Action) {
      queueId = undefined;
      try {
        await sync.queue.add(action);
        world.deeds.push({ ...action, device, queueId, madeAt: Date.now() });
      } catch (error) {
        if (!storage.full) throw error;
      }
    },
    async kill() {
      await clock.save();
      sync.close();
      line.close();
      await line.quiet();
      await deleteApp(client.app);
    },
  };
}

export type App = Awaited<ReturnType<typeof launch>>;
