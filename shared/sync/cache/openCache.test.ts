import { QueryObserver, skipToken } from '@tanstack/react-query';

import { membersOf, peersOf } from '@/domain/social/access';
import { scopedStorage } from '@/shared/services/storage';
import { queryKeys } from '@/shared/utils/queryKeys';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { type Cache, openCache } from './openCache';

const kept = (docs: object[], more = {}) => ({ docs, hasMore: false, keep: 'always', ...more }) as never;
const access = (peerIds: string[], groupIds: string[]) =>
  kept([{ id: 'ann', active: true, peerIds, groupIds }]);
const item = (id: string, ownerId: string, groupId: string | null = null) => ({
  id,
  ownerId,
  groupId,
  visibility: groupId ? 'group' : 'peers',
});

let time = 0;
const open = (storage: ReturnType<typeof memoryStorage>, onStorageFault = () => {}) =>
  openCache({ memberId: 'ann', storage: scopedStorage(storage, 'cache'), now: () => time++, onStorageFault });

/** Shows an entry as a screen does, until the returned function is called. */
const putOnScreen = ({ queryClient }: Cache, key: string) =>
  new QueryObserver(queryClient, { queryKey: queryKeys.entry(key), queryFn: skipToken }).subscribe(() => {});

test("losing a peer drops their items and threads from memory and disk, and keeps a shared group's", async () => {
  const storage = memoryStorage();
  const cache = await open(storage);
  const feed = kept([item('own', 'ann'), item('secret-post', 'bo'), item('shared', 'bo', 'club')]);
  cache.put('access/ann', access(['bo'], ['club']));
  cache.put('feed', feed);
  cache.put('thread', kept([{ id: 'secret-comment' }], { audience: peersOf('bo') }));
  cache.put('board', kept([{ id: 'bo' }], { audience: membersOf('club') }));

  cache.put('access/ann', access([], ['club']));
  // A snapshot that was already on its way.
  cache.put('feed', feed);

  expect(cache.get('feed')?.docs.map(({ id }) => id)).toEqual(['own', 'shared']);
  expect(cache.get('thread')).toBeUndefined();
  expect(cache.get('board')?.docs).toHaveLength(1);
  expect([...storage.items.values()].join()).not.toContain('secret');
});

test.each([false, true])(
  'a take-down clears saved posts and threads, also across a kill: %s',
  async (killed) => {
    const storage = memoryStorage();
    let cache = await open(storage);
    const recent = (doc: object, ownerId: string) =>
      kept([doc], { keep: 'recent', audience: peersOf(ownerId) });
    const post = (id: string) => recent({ ...item(id, 'bo'), deadline: 1 }, 'bo');
    cache.put('access/ann', access(['bo'], []));
    cache.put('peers/bo/outcomes', post('secret-post'));
    cache.put('commitments/secret-post/comments', recent({ id: 'comment' }, 'bo'));
    cache.put('commitments/own/comments', recent({ id: 'comment' }, 'ann'));
    const before = [...storage.items].filter(([key]) => !key.includes('access'));

    cache.put(
      'access/ann',
      kept([{ id: 'ann', active: true, peerIds: ['bo'], groupIds: [], takenDownAt: 5 }]),
    );
    if (killed) {
      before.forEach(([key, value]) => storage.items.set(key, value));
      cache = await open(storage);
    }
    expect(JSON.stringify([cache.entries(), [...storage.items]])).not.toContain('secret');

    cache.put('peers/bo/outcomes', post('later'));
    const keys = (await open(storage)).entries().map(({ key }) => key);
    expect(keys.sort()).toEqual(['access/ann', 'commitments/own/comments', 'peers/bo/outcomes']);
  },
);

describe("a lost peer's saved thread", () => {
  const THREAD = 'commitments/secret-post/comments';
  const thread = kept([{ id: 'secret-comment' }], { keep: 'recent', audience: peersOf('bo') });

  async function withThread(storage = memoryStorage()) {
    const cache = await open(storage);
    cache.put('access/ann', access(['bo'], []));
    cache.put(THREAD, thread);
    cache.release(THREAD);
    return cache;
  }

  test('leaves not even its key, which names the post', async () => {
    const cache = await withThread();
    cache.put('access/ann', access([], []));
    expect(JSON.stringify(cache.entries())).not.toContain('secret');
  });

  test('leaves nothing when the app was killed between hearing of the loss and acting on it', async () => {
    const [storage, other] = [memoryStorage(), memoryStorage()];
    await withThread(storage);
    (await open(other)).put('access/ann', access([], []));
    other.items.forEach((value, key) => storage.items.set(key, value));

    expect(JSON.stringify([(await open(storage)).entries(), [...storage.items]])).not.toContain('secret');
  });

  test('is emptied on screen, and goes when the screen does', async () => {
    const cache = await withThread();
    const leave = putOnScreen(cache, THREAD);
    cache.put('access/ann', access([], []));
    expect(cache.get(THREAD)?.docs).toEqual([]);
    leave();
    expect(cache.get(THREAD)).toBeUndefined();
  });
});

test('an entry that is not kept goes with its screen, also if the listening stopped first', async () => {
  const cache = await open(memoryStorage());
  const leave = putOnScreen(cache, 'thread');
  cache.put('thread', { docs: [{ id: 'comment' }], hasMore: false });
  cache.release('thread');
  expect(cache.get('thread')?.docs).toHaveLength(1);
  leave();
  expect(cache.entries()).toEqual([]);
});

test("leaving a group drops its rules and one's own open occurrences, and keeps one's outcomes", async () => {
  const storage = memoryStorage();
  const cache = await open(storage);
  const own = (id: string, state: string) => ({ ...item(id, 'ann', 'club'), state });
  cache.put('access/ann', access([], []));
  // On joining, these may be heard of first.
  cache.put('own', kept([own('secret-open', 'open'), own('outcome', 'done')]));
  cache.put('access/ann', access([], ['club']));
  cache.put(
    'rules',
    kept([
      { id: 'secret-rule', holderId: 'club', groupId: 'club' },
      { id: 'routine', holderId: 'ann', groupId: null },
    ]),
  );
  expect(cache.get('own')?.docs).toHaveLength(2);

  cache.put('access/ann', access([], []));

  expect(cache.get('own')?.docs).toMatchObject([{ id: 'outcome' }]);
  expect(cache.get('rules')?.docs).toMatchObject([{ id: 'routine' }]);
  expect([...storage.items.values()].join()).not.toContain('secret');
});

test('only what is marked to keep outlasts a restart', async () => {
  const storage = memoryStorage();
  const cache = await open(storage);
  cache.put('feed', kept([{ id: 'a' }]));
  cache.put('dueSoon', { docs: [{ id: 'b' }], hasMore: false });
  expect((await open(storage)).entries().map(({ key }) => key)).toEqual(['feed']);
});

test('the disk holds the newest of the recent entries and the head of a long list', async () => {
  const storage = memoryStorage();
  const cache = await open(storage);
  const docs = (count: number) =>
    Array.from({ length: count }, (_, id) => ({ id: `${id}`, body: 'x'.repeat(1000) }));
  cache.put('feed', kept(docs(1000)));
  for (let thread = 0; thread < 200; thread++)
    cache.put(`thread/${thread}`, kept(docs(30), { keep: 'recent' }));

  const restarted = await open(storage);
  expect([...storage.items.values()].join().length).toBeLessThan(600_000);
  expect(restarted.get('feed')).toMatchObject({ hasMore: true });
  expect(restarted.get('feed')?.docs[0]?.id).toBe('0');
  expect(restarted.get('thread/199')?.docs).toHaveLength(30);
  expect(restarted.get('thread/0')).toBeUndefined();
});

test('a full disk is reported, and the screen still gets its data', async () => {
  const storage = memoryStorage();
  const onStorageFault = jest.fn();
  const cache = await open(storage, onStorageFault);
  storage.full = true;
  cache.put('feed', kept([{ id: 'a' }]));
  await new Promise((resolve) => setTimeout(resolve));
  expect(onStorageFault).toHaveBeenCalled();
  expect(cache.get('feed')?.docs).toHaveLength(1);
});

test('a snapshot that repeats what is cached is announced to nobody', async () => {
  const cache = await open(memoryStorage());
  const changed = jest.fn();
  cache.onChange(changed);
  for (const peerIds of [['bo'], ['bo'], []]) cache.put('access/ann', access(peerIds, []));
  expect(changed).toHaveBeenCalledTimes(2);
});

test('a document that has not changed stays the same object when its list shifts', async () => {
  const cache = await open(memoryStorage());
  const shown = () => cache.queryClient.getQueryData<{ docs: object[] }>(queryKeys.entry('feed'))!.docs;
  cache.put('feed', kept([item('run', 'bo'), item('swim', 'bo')]));
  const [run] = shown();

  cache.put('feed', kept([item('read', 'bo'), item('run', 'bo'), { ...item('swim', 'bo'), note: 'Cold' }]));

  expect(shown()[1]).toBe(run);
  expect(shown()[2]).toMatchObject({ id: 'swim', note: 'Cold' });
});

test('an entry that a screen asked for and never got leaves nothing behind', async () => {
  const cache = await open(memoryStorage());
  putOnScreen(cache, 'commitments/swim/latest')();
  expect(cache.queryClient.getQueryCache().getAll()).toEqual([]);
});
