import type { Commitment } from '@/domain/commitments/commitment';
import { Refusal } from '@/domain/input/refusals';
import { newAccess, peersOf } from '@/domain/social/access';
import { type Doc, paths } from '@/domain/store/paths';
import { type QueryPage, selectLocally } from '@/domain/store/query';
import type { Observer, Target } from '@/shared/services/firebase/remote';
import { scopedStorage } from '@/shared/services/storage';
import { sampleCommitment } from '@/tests/support/domainSamples';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { openCache } from './openCache';
import { openWatches } from './watches';

const post = (id: string, resolvedAt: number, ownerId = 'bo') =>
  sampleCommitment({ id, ownerId, visibility: 'peers', state: 'done', resolvedAt });

const outcomesOf = (ownerIds: string[], limit = 10) =>
  ({
    from: paths.commitments,
    where: [
      ['ownerId', 'in', ownerIds],
      ['visibility', '==', 'peers'],
    ],
    orderBy: ['resolvedAt', 'desc'],
    limit,
  }) as QueryPage<Doc>;

const threadOf = ({ id }: Doc) => paths.comments(id).path;

beforeEach(() => jest.useFakeTimers());

/** Ann's device, on which the posts are in a saved list, each with a saved thread. */
async function deviceThatSaved(...posts: Commitment[]) {
  const storage = memoryStorage();
  const cache = await openCache({
    memberId: 'ann',
    storage: scopedStorage(storage, 'cache'),
    now: () => 0,
    onStorageFault() {},
  });
  cache.put('saved', { docs: posts, hasMore: false, keep: 'recent' });
  for (const one of posts) {
    const docs = [{ id: `comment-on-${one.id}` }];
    cache.put(threadOf(one), { docs, hasMore: false, keep: 'recent', audience: peersOf(one.ownerId) });
  }

  const listeners = new Map<Target<Doc>, Observer<Doc>>();
  const remote = {
    listen(target: Target<Doc>, observer: Observer<Doc>) {
      listeners.set(target, observer);
      return () => listeners.delete(target);
    },
  } as never;

  return {
    cache,
    listeners,
    watches: openWatches({ cache, remote }),
    idsIn: (key: string) => cache.get(key)?.docs.map(({ id }) => id),
    everything: () => JSON.stringify([cache.entries(), [...storage.items]]),
    /** Tells each list in turn, as Firestore does. */
    serverHolds(...stored: Commitment[]) {
      for (const [target, { onDocs }] of listeners) {
        const page = target as QueryPage<Commitment>;
        const rest = stored.filter(({ resolvedAt }) => !page.after || resolvedAt! < Number(page.after[0]));
        onDocs(selectLocally(rest, [page]).slice(0, page.limit));
      }
    },
  };
}

const [secret, other] = [post('secret', 50), post('other', 60)];

test('a post that went while nobody listened leaves the saved lists, with its thread', async () => {
  const device = await deviceThatSaved(other, secret);
  device.watches.watch({ key: 'feed', queries: [outcomesOf(['ann', 'bo'])], keep: 'always' });
  device.serverHolds(other);

  expect(device.everything()).not.toContain('secret');
  expect(device.idsIn('saved')).toEqual(['other']);
  expect(device.idsIn(threadOf(other))).toEqual(['comment-on-other']);
});

test('a post that turns private in two live lists takes its thread along, though no other list has it', async () => {
  const device = await deviceThatSaved(secret);
  device.watches.watch({ key: 'feed', queries: [outcomesOf(['ann', 'bo'])], keep: 'always' });
  device.watches.watch({ key: 'saved', queries: [outcomesOf(['bo'])], keep: 'recent' });
  device.serverHolds(secret);
  expect(device.idsIn(threadOf(secret))).toHaveLength(1);

  device.serverHolds({ ...secret, visibility: 'private' });
  expect(device.everything()).not.toContain('secret');
});

test('a post that is denied when it is opened leaves the saved lists, with its thread', async () => {
  const device = await deviceThatSaved(other, secret);
  const key = paths.commitments.doc(secret.id);
  const leave = device.watches.watch({ key });
  device.listeners.get(key)!.onError(new Refusal('not-allowed'));
  leave();

  expect(device.everything()).not.toContain('secret');
  expect(device.idsIn('saved')).toEqual(['other']);
});

test("a list says nothing of posts past its end, of other people's, or of the member's own", async () => {
  const saved = [post('own', 80, 'ann'), post('of-cy', 70, 'cy'), post('older', 10)];
  const device = await deviceThatSaved(...saved);
  device.watches.watch({ key: 'feed', queries: [outcomesOf(['ann', 'bo'], 1)] });
  device.serverHolds(other);

  expect(device.idsIn('saved')).toEqual(['own', 'of-cy', 'older']);
  expect(saved.flatMap((one) => device.idsIn(threadOf(one)) ?? [])).toHaveLength(3);
});

test('an open commitment that leaves a list of open ones may only have been completed', async () => {
  const device = await deviceThatSaved(sampleCommitment({ id: 'due', ownerId: 'bo', state: 'open' }));
  const open = { from: paths.commitments, where: [['state', '==', 'open']], limit: 10 } as QueryPage<Doc>;
  device.watches.watch({ key: 'due', queries: [open] });
  device.serverHolds();
  expect(device.idsIn('saved')).toEqual(['due']);
});

test('a new post stays in the list that heard of it first', async () => {
  const device = await deviceThatSaved();
  device.watches.watch({ key: 'saved', queries: [outcomesOf(['bo'], 5)] });
  device.watches.watch({ key: 'feed', queries: [outcomesOf(['cy']), outcomesOf(['bo'])] });
  device.serverHolds();
  device.serverHolds(other);
  expect([device.idsIn('saved'), device.idsIn('feed')]).toEqual([['other'], ['other']]);
});

test('a page that is too far from the reader to be live does not bring the post back', async () => {
  const posts = Array.from({ length: 150 }, (_, index) =>
    post(index === 15 ? 'secret' : `post-${index}`, 1000 - index),
  );
  const device = await deviceThatSaved();
  device.watches.watch({ key: 'feed', queries: [outcomesOf(['ann', 'bo'])], keep: 'always' });
  for (let page = 0; page < 15; page++) {
    device.serverHolds(...posts);
    device.watches.loadMore('feed');
  }
  device.serverHolds(...posts);
  device.watches.readAt('feed', 'post-149');
  expect(device.idsIn('feed')).toContain('secret');

  device.watches.watch({ key: 'profile', queries: [outcomesOf(['bo'], 20)] });
  const rest = posts.filter(({ id }) => id !== 'secret');
  device.serverHolds(...rest);
  device.serverHolds(...rest);
  expect(device.idsIn('feed')).toEqual(rest.map(({ id }) => id));
});

test('rules that deny everything do not make the account look deleted', async () => {
  const device = await deviceThatSaved();
  const key = paths.access.doc('ann');
  device.watches.watch({ key });
  device.listeners.get(key)!.onDocs([newAccess('ann')]);
  device.listeners.get(key)!.onError(new Refusal('not-allowed'));
  expect(device.idsIn(key)).toEqual(['ann']);
});

test('a post that was denied comes back once it is shared again', async () => {
  const device = await deviceThatSaved();
  const key = paths.commitments.doc(secret.id);
  device.watches.watch({ key });
  const denied = device.listeners.get(key)!;
  denied.onError(new Refusal('not-allowed'));
  expect(device.idsIn(key)).toEqual([]);

  jest.advanceTimersByTime(2000);
  expect(device.listeners.get(key)).not.toBe(denied);
  device.listeners.get(key)!.onDocs([secret]);
  expect(device.idsIn(key)).toEqual(['secret']);
});

test.each([
  ['far down keeps every post around them', 'post-45', 60],
  ['at the top pays for one page', 'post-0', 10],
])('when a feed gains a peer, a reader %s', async (_name, place, length) => {
  const posts = Array.from({ length: 100 }, (_, index) => post(`post-${index}`, 1000 - 2 * index));
  const device = await deviceThatSaved();
  device.watches.watch({ key: 'feed', queries: [outcomesOf(['bo'])] });
  for (let page = 0; page < 5; page++) {
    device.watches.loadMore('feed');
    device.serverHolds(...posts);
  }
  device.watches.readAt('feed', place);

  const lengthsShown = new Set<number | undefined>();
  device.cache.onChange(() => lengthsShown.add(device.idsIn('feed')?.length));
  device.watches.watch({ key: 'feed', queries: [outcomesOf(['bo', 'cy'])] });
  device.serverHolds(post('of-cy', 999, 'cy'), ...posts);

  expect([...lengthsShown]).toEqual([length]);
  expect(device.idsIn('feed')).toContain('of-cy');
});
