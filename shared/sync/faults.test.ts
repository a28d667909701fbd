import type { Action } from '@/domain/actions';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusals';
import type { Emoji } from '@/domain/thread';
import { MINUTE, SECOND } from '@/domain/time';
import { ownOpenCommitments } from '@/shared/data/queries';
import { connectAs } from '@/shared/firebase/connectAs';
import { followMember } from '@/shared/session/followMember';
import { sampleCommitment } from '@/tests/support/domainSamples';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { openSync } from './openSync';
import type { Observer } from './remote';

const ACCESS = { id: 'ann', active: true, peerIds: ['bob'], groupIds: [] };
const react = (emoji: Emoji | null): Action => ({ kind: 'react', payload: { commitmentId: 'run', emoji } });
const wait = (time: number) => jest.advanceTimersByTimeAsync(time);
const lag = () => new Promise((resolve) => setTimeout(resolve, 40 * SECOND));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

/** Ann's device, on a database of one document. A transaction fails if that changed after it was read. */
async function start() {
  const storage = memoryStorage();
  const auth = { authStateReady() {}, currentUser: { uid: 'ann' } as object | null };
  const server = { doc: undefined as object | undefined, read: jest.fn(), commit: jest.fn() };
  const observers: Observer<object>[] = [];
  const stopListening = jest.fn();
  const database = {
    listen(_, observer) {
      observers.push(observer);
      return stopListening;
    },
    async write(_, decide) {
      await server.read();
      const seen = server.doc;
      const change = await decide(seen);
      await server.commit();
      if (server.doc !== seen) throw new Error('failed-precondition');
      if (change) server.doc = change.set;
    },
  };
  const onRefusal = jest.fn();
  let ids = 0;
  const sync = await openSync({
    memberId: 'ann',
    storage,
    remote: connectAs('ann', async () => [{ auth }, database] as never),
    now: Date.now,
    newId: () => `action-${ids++}`,
    async uploadPhoto() {},
    releasePhoto() {},
    onRefusal,
    onStorageFault() {},
  });
  sync.setOnline(true);
  await wait(0);
  const held = () => sync.queue.store.getState().actions;
  return { sync, storage, auth, server, observers, stopListening, onRefusal, held };
}

test.each([
  ['read', '👏'],
  ['read', null],
  ['commit', '👏'],
  ['commit', null],
] as const)('a write whose %s timed out does not overtake a later change to %s', async (step, emoji) => {
  const { sync, server, held } = await start();
  server[step].mockImplementationOnce(lag);
  await sync.queue.add(react('🔥'));
  await sync.queue.add(react(emoji));
  await wait(2 * MINUTE);
  expect(server.doc?.emoji ?? null).toBe(emoji);
  expect(held()).toMatchObject([{ delivered: true }, { delivered: true }]);
});

test('denials that come of a lost sign-in drop no action, and do not pass for a deleted account', async () => {
  const { sync, auth, server, observers, onRefusal, held } = await start();
  observers[0].onDocs([ACCESS]);
  server.commit.mockImplementation(() => {
    auth.currentUser = null;
    observers[0].onError(new Refusal('not-allowed'));
    throw new Refusal('not-allowed');
  });
  await sync.queue.add(react('🔥'));
  await wait(MINUTE);
  expect(onRefusal).not.toHaveBeenCalled();
  expect(held()).toMatchObject([{ delivered: false }]);
  expect(sync.cache.getDoc(paths.access.doc('ann'))).toEqual(ACCESS);
});

test('a delivered action stays on screen until a broken listener is back', async () => {
  const { sync, observers, held } = await start();
  sync.watches.watch({ key: 'open', specs: [ownOpenCommitments('ann')] as never });
  await wait(0);
  observers[0].onDocs([ACCESS]);
  observers[1].onError(new Error('resource-exhausted'));
  await sync.queue.add(react('🔥'));
  await wait(MINUTE);
  expect(held()).toHaveLength(1);
  observers[2].onDocs([]);
  await wait(10 * SECOND);
  expect(held()).toEqual([]);
});

test("a removed peer's items leave storage even when it is full", async () => {
  const { sync, storage, observers } = await start();
  observers[0].onDocs([ACCESS]);
  sync.cache.put('feed', { docs: [sampleCommitment({ ownerId: 'bob' })], hasMore: false, keep: 'always' });
  await wait(0);
  expect([...storage.items.values()].join()).toContain('Run 5 km');
  storage.full = true;
  observers[0].onDocs([{ ...ACCESS, peerIds: [] }]);
  await wait(0);
  expect([...storage.items.values()].join()).not.toContain('Run 5 km');
});

test("no listener lingers with a removed peer's items", async () => {
  const { sync, observers, stopListening } = await start();
  followMember(sync, { onSession() {}, onSightLost() {}, onDeleted() {} });
  observers[0].onDocs([ACCESS]);
  const [leaveBefore, leaveAfter] = ['run', 'swim'].map((id) =>
    sync.watches.watch({ key: paths.commitments.doc(id) }),
  );
  leaveBefore();
  observers[0].onDocs([{ ...ACCESS, peerIds: [] }]);
  leaveAfter();
  await wait(0);
  expect(stopListening).toHaveBeenCalledTimes(2);
});
