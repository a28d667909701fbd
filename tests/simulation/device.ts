import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { Intent } from '@/domain/actions';
import { asOf } from '@/domain/commitments/commitment';
import { photoKey } from '@/domain/commitments/photo';
import { unmadeOccurrences } from '@/domain/recurrence/occurrences';
import { type Doc, paths } from '@/domain/store/paths';
import { ownOpenCommitments, ownOutcomesSince, rulesOf } from '@/domain/store/queries';
import { collectionName, type QuerySpec } from '@/domain/store/query';
import { localDate } from '@/domain/time';
import { type Clock, createClock } from '@/shared/services/clock/createClock';
import { RequestError } from '@/shared/services/failures';
import { connectAs, type Observer, type Target } from '@/shared/services/firebase/remote';
import { laidOver } from '@/shared/sync/openOverlay';
import { openSync, type Sync } from '@/shared/sync/openSync';
import { recentSessionsList } from '@/shared/sync/queries/focus';
import { isRefused, isWaiting } from '@/shared/sync/queue/queuedAction';

import { photoAt } from '../support/intents';
import { memoryStorage } from '../support/memoryStorage';
import { ANN, type MemoryServer, memoryServer, type Request } from './memoryServer';

// Jest's fake `Date` is the true time, which the server keeps.

export const NOON = Date.parse('2027-02-10T11:00Z');

/** Lets everything finish that waits for no timer. */
export const settle = () => setImmediate();

export const wait = (time: number) => jest.advanceTimersByTimeAsync(time);

/** What the network does with a request. `deliver` hands it to the server and gives the reply. */
export type Carrier = <Reply>(deliver: () => Reply) => Promise<Reply>;

export const CARRIERS = {
  fine: async (deliver) => deliver(),
  requestLost: () => Promise.reject(new RequestError()),
  async replyLost(deliver) {
    deliver();
    throw new RequestError();
  },
  hangs: () => new Promise(() => {}),
} satisfies Record<string, Carrier>;

const LISTS = {
  'own/open': ownOpenCommitments(ANN.id),
  'own/outcomes': ownOutcomesSince(ANN.id, 0, 300),
  rules: rulesOf(ANN.id),
  sessions: recentSessionsList(ANN as never).queries[0],
};

/** One of Ann's devices, or one tab of it: the app's clock, cache, queue and overlay with no screen. */
export async function openDevice(
  server: MemoryServer = memoryServer(),
  storage = memoryStorage(),
  { hasNetwork = true } = {},
) {
  const listeners = new Map<Observer<Doc>, { target: Target<Doc>; heard?: Doc[] }>();
  let steadyZero = 0;

  function hear() {
    for (const [observer, listener] of [...listeners]) {
      const { target, heard } = listener;
      if (!device.hasNetwork || device.deaf) {
        listener.heard = undefined;
        observer.onBehind();
        continue;
      }
      const docs = typeof target === 'string' ? [server.get(target) ?? []].flat() : server.list(target);
      listener.heard = docs;
      if (heard?.length !== docs.length || docs.some((doc, index) => doc !== heard[index]))
        observer.onDocs(docs);
    }
  }

  const database = {
    listen(target: Target<Doc>, observer: Observer<Doc>) {
      listeners.set(observer, { target });
      void Promise.resolve().then(hear);
      return () => listeners.delete(observer);
    },
    reconnect: async () => hear(),
  };

  const carry = <Reply>(carrier: Carrier, deliver: () => Reply) =>
    device.hasNetwork ? carrier(deliver) : CARRIERS.requestLost();

  async function command(_: string, request: Request) {
    const learnTime = device.clock.expectReply();
    if (request.actions.length > 0)
      device.calls.push({ at: Date.now(), sent: request.actions.map(({ kind }) => kind) });
    const reply = await carry(device.requests, () => ({
      result: server.sendActions(request),
      at: Date.now(),
    }));
    learnTime(reply.at);
    return reply.result;
  }

  async function uploadPhoto(key: string) {
    device.calls.push({ at: Date.now(), sent: ['upload'] });
    if (!device.photos.has(key)) throw new Error('The photo is no longer on the device.');
    await carry(device.uploads, () => server.storePhoto(key));
  }

  const cached = <T extends Doc>(key: keyof typeof LISTS) => device.sync.cache.get<T>(key)?.docs ?? [];
  const overlaid = <T extends Doc>(spec: QuerySpec<T>, docs: NoInfer<T>[]) =>
    laidOver(docs, device.sync.overlay.getState().expected[collectionName(spec.from)] ?? {}, spec);

  const device = {
    server,
    storage,
    listeners,
    hear,
    sync: undefined as unknown as Sync,
    clock: undefined as unknown as Clock,
    auth: { authStateReady() {}, currentUser: { uid: ANN.id } as object | null },
    /** How far ahead its wall clock is. */
    clockError: 0,
    hasNetwork,
    /** Its listeners hear nothing, so its cache grows stale. */
    deaf: false,
    requests: CARRIERS.fine as Carrier,
    uploads: CARRIERS.fine as Carrier,
    calls: [] as { at: number; sent: string[] }[],
    photos: new Set<string>(),
    crashReports: [] as unknown[],

    /** Kills the app, if it runs, and opens it. A background task has no screens, and so no lists. */
    async launch({ withScreens = true } = {}) {
      await device.clock?.save().catch(() => undefined);
      device.sync?.close();
      await settle();
      steadyZero = Date.now();
      device.clock = createClock(storage, {
        wall: () => Date.now() + device.clockError,
        steady: () => Date.now() - steadyZero,
      });
      await device.clock.restore();
      device.sync = await openSync({
        memberId: ANN.id,
        storage,
        clock: device.clock,
        remote: connectAs(ANN.id, async () => [{ auth: device.auth, command }, database] as never),
        newId: randomUUID,
        uploadPhoto,
        releasePhoto: (key) => device.photos.delete(key),
        onError: (error) => device.crashReports.push(error),
        onStorageFault() {},
      });
      const { watches, setNetwork } = device.sync;
      for (const own of [paths.accounts, paths.profiles, paths.settings]) {
        watches.watch({ key: own.doc(ANN.id), keep: 'always' });
      }
      for (const [key, spec] of Object.entries(withScreens ? LISTS : {}))
        watches.watch({ key, queries: [spec as never], keep: 'always' });
      setNetwork(device.hasNetwork);
      await settle();
    },
    /** The true time has moved on by this much while the device slept, and its steady clock stood still. */
    slept: (time: number) => void (steadyZero += time),
    /** Sleeps, after running for an instant, while the server goes on. */
    sleep(time: number) {
      jest.setSystemTime(Date.now() + time);
      device.slept(time - 1);
      server.runMinuteJob();
    },
    async setNetwork(isUp: boolean) {
      device.hasNetwork = isUp;
      device.sync.setNetwork(isUp);
      hear();
      await settle();
    },
    /** Any call tells the device the time. */
    checkIn: () => device.sync.remote.command('sendActions', { actions: [], deviceTime: 0 }),
    async act(...intents: Intent[]) {
      for (const intent of intents) await device.sync.queue.add(intent);
      await settle();
    },
    takePhoto(id: string = randomUUID()) {
      const photo = photoAt(photoKey(ANN.id, id));
      device.photos.add(photo.key);
      return photo;
    },

    queued: () => device.sync.queue.store.getState().actions,
    waiting: () => device.queued().filter(isWaiting),
    notSent: () => device.queued().filter(isRefused),
    rules: () => overlaid(LISTS.rules, cached('rules')),
    sessions: () => overlaid(LISTS.sessions, cached('sessions')),
    /** Her commitments, put together as Home does it. */
    commitments() {
      const now = device.clock.now();
      const member = { ...device.sync.cache.getDoc(paths.accounts.doc(ANN.id))!, joinedAt: {} };
      const unmade = unmadeOccurrences(localDate(now, ANN.timezone), device.rules(), member);
      return overlaid(LISTS['own/open'], unmade.concat(cached('own/open'), cached('own/outcomes'))).map(
        (one) => asOf(one, now),
      );
    },
    shown: ({ id }: Doc) => device.commitments().find((commitment) => commitment.id === id)!,
  };

  server.onCommit(hear);
  await device.launch();
  return device;
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
