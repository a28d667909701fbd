import { collectionAt, type Doc } from '@/domain/paths';
import type { Observer, Target } from '@/shared/sync/remote';

import { listenerPool } from './listenerPool';
import { watchEntry } from './watchEntry';

test('more that is asked for before the server has answered is loaded once it has, and only one page of it', () => {
  const listeners: [Target<Doc>, Observer<Doc>][] = [];
  const pool = listenerPool({
    listen(...listener: (typeof listeners)[number]) {
      listeners.push(listener);
      return () => undefined;
    },
  } as never);
  const watch = watchEntry(
    { key: 'list', specs: [{ from: collectionAt('items'), orderBy: ['id', 'asc'], limit: 1 }] },
    { pool, cache: { put: jest.fn() } as never },
    jest.fn(),
  );

  watch.follow();
  watch.loadMore();
  ['a', 'b'].forEach((id, index) => listeners[index]?.[1].onDocs([{ id }]));
  pool.close();
  expect(listeners.map(([target]) => target)).toMatchObject([{}, { after: ['a', 'a'] }]);
});
