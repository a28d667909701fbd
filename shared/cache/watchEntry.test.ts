import { collectionAt, type Doc } from '@/domain/paths';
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
