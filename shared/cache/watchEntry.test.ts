import { collectionAt, type Doc } from '@/domain/paths';
import type { QueryPage } from '@/domain/query';
import type { Observer, Target } from '@/shared/sync/remote';

import type { Entry } from './entry';
import { listenerPool } from './listenerPool';
import { watchEntry } from './watchEntry';

/** The pages that are listened to when more is asked for before the server has answered. */
function pagesAfterEarlyRequest(cached?: Entry) {
  const listeners: [Target<Doc>, Observer<Doc>][] = [];
  const pool = listenerPool({
    listen(...listener: (typeof listeners)[number]) {
      listeners.push(listener);
      return () => undefined;
    },
  } as never);
  const watch = watchEntry(
    { key: 'list', specs: [{ from: collectionAt('items'), orderBy: ['id', 'asc'], limit: 1 }] },
    { pool, cache: { get: () => cached, put: jest.fn() } as never },
    jest.fn(),
  );

  watch.follow();
  watch.loadMore();
  ['a', 'b'].forEach((id, index) => listeners[index]?.[1].onDocs([{ id }]));
  pool.close();
  return listeners.map(([target]) => target);
}

test('a cached list that is scrolled to its end before the server answers gets one more page', () => {
  const pages = pagesAfterEarlyRequest({ docs: [{ id: 'a' }], hasMore: true });
  expect(pages).toMatchObject([{}, { after: ['a', 'a'] }]);
});

test('a list that is at its end because nothing has arrived yet reads only its first page', () => {
  expect(pagesAfterEarlyRequest()).toHaveLength(1);
});

test('a long list listens only near the reader, keeps every item, and catches up on the way back', () => {
  const stored = Array.from({ length: 1000 }, (_, index) => ({ id: String(1000 + index), likes: 0 }));
  let entry: Entry | undefined;
  let listening = 0;
  function follow({ after, limit }: QueryPage<Doc>) {
    listening++;
    const docs = stored.filter(({ id }) => !after || id > after[1]).slice(0, limit);
    return { heard: { docs }, leave: () => listening-- };
  }
  const watch = watchEntry(
    { key: 'list', specs: [{ from: collectionAt('items'), orderBy: ['id', 'asc'], limit: 20 }] },
    { pool: { follow }, cache: { get: () => entry, put: (_, latest) => (entry = latest) } } as never,
    jest.fn(),
  );

  watch.follow();
  while (entry?.hasMore) {
    watch.readAt(entry.docs.at(-1)!.id);
    watch.loadMore();
  }
  expect(entry?.docs).toEqual(stored);
  expect(listening).toBe(6);

  stored[500] = { id: '1500', likes: 1 };
  watch.readAt('1900');
  expect(entry?.docs[500]).toEqual({ id: '1500', likes: 0 });
  watch.readAt('1550');
  expect(entry?.docs).toEqual(stored);
});
