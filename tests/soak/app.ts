import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';

import { PROJECT_ID } from '@/dev/addresses';
import { PRODUCTION_PREFIX } from '@/dev/server/names';
import { Refusal } from '@/domain/input/refusals';
import manifest from '@/package.json';
import { createClock } from '@/shared/services/clock/createClock';
import { type Client, createClient } from '@/shared/services/firebase/createClient';
import { createDatabase } from '@/shared/services/firebase/createDatabase';
import { connectAs } from '@/shared/services/firebase/remote';
import { transferPhoto } from '@/shared/services/media/transferPhoto';
import type { Backend } from '@/shared/services/registry';
import { followMember } from '@/shared/session/followMember';
import { openSync } from '@/shared/sync/openSync';
import { isWaiting } from '@/shared/sync/queue/queuedAction';

import type { Dice } from './dice';
import { openLine } from './line';
import type { Tap } from './moves';
import { openScreens } from './screens';
import { wordsIn } from './words';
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
  line.setState(online ? 'up' : 'cut');

  const clock = createClock(storage, {
    wall: () => Date.now() + device.clockError,
    steady: () => Math.floor(performance.now()),
  });
  await clock.restore();

  const backend: Backend = {
    options: { projectId: PROJECT_ID, apiKey: 'demo-key' },
    functionsUrl: addresses.functionsUrl,
    appVersion: manifest.version,
    prepareAuth: (auth) => connectAuthEmulator(auth, addresses.authUrl, { disableWarnings: true }),
  };
  // The app's clock must learn nothing from a reply that the line goes on to lose.
  let serverTime = 0;
  const farEnd = { ...clock, expectReply: () => (time: number) => void (serverTime = time) };
  const client = createClient(backend, farEnd, inMemoryPersistence, randomUUID());
  await client.signInWithToken(await world.auth.createCustomToken(member.id));
  // Only a device's first sign-in is one. The later ones stand for the sign-in that a real device keeps.
  if (!clock.read().floor) clock.expectReply()(serverTime);
  if (!storage.full) await clock.save();
  const database = createDatabase(client.app, { host: line.firestoreHost, ssl: false });

  const command: Client['command'] = async (name, input) => {
    const learnTime = clock.expectReply();
    const call = { appVersion: backend.appVersion, name, input };
    const send = () => client.call<never>(`${PRODUCTION_PREFIX}api`, call);
    const queries = 'actions' in input && input.actions.some(({ kind }) => kind === 'saveRoutine');
    const result = await line.carry(queries ? () => world.exclusively(send) : send);
    learnTime(serverTime);
    return result;
  };

  async function uploadPhoto(key: string) {
    if (!device.photoKeys.has(key)) throw new Refusal('photo-missing');
    const endpoint = {
      url: `${addresses.functionsUrl}/${PRODUCTION_PREFIX}media`,
      fetch: (url: string, request: RequestInit) => line.carry(() => fetch(url, request)),
      loadClient: async () => client,
    };
    await transferPhoto(endpoint, key, new Uint8Array(world.photosTaken.get(key)!));
  }

  let lastId = '';
  const sync = await openSync({
    memberId: member.id,
    storage,
    remote: tamper(connectAs(member.id, async () => [{ ...client, command }, database])),
    clock,
    newId: () => (lastId = randomUUID()),
    uploadPhoto,
    releasePhoto: (key) => device.photoKeys.delete(key),
    onError: (error) => world.crashes.push(String(error)),
    onStorageFault() {},
  });
  const queued = () => sync.queue.store.getState().actions;
  sync.queue.store.subscribe(({ actions }) => {
    for (const { id, verdict } of actions) {
      if (verdict && !world.answeredAt.has(id)) world.answeredAt.set(id, Date.now());
    }
  });
  sync.cache.onChange((key) => {
    for (const words of wordsIn(sync.cache.get(key as string))) {
      world.readers.set(words, (world.readers.get(words) ?? new Set<string>()).add(member.id));
    }
  });
  sync.setNetwork(online);
  followMember(sync, { onSession() {}, onAccessRevoked() {}, onDeleted: () => storage.items.clear() });

  return {
    device,
    clock,
    sync,
    line,
    screens: openScreens(sync, clock, world.start),
    queued,
    waiting: () => queued().filter(isWaiting),
    checkIn: () => void sync.remote.command('checkIn', {}).catch(() => undefined),
    signOutOfFirebase: () => client.auth.signOut(),
    /** Resolves to whether the device took it. If not, the member's words are still in their form. */
    async act({ intent, reading, madeAt }: Tap) {
      try {
        await sync.queue.add(intent, reading);
      } catch (error) {
        if (error instanceof Refusal) world.turnedDown.push(`${intent.kind}: ${error.code}`);
        else if (!storage.full) throw error;
        return false;
      }
      world.deeds.push({ ...intent, id: lastId, device, madeAt });
      return true;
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
