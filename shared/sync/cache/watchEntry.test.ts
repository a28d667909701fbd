import { collectionAt, type Doc } from '@/domain/store/paths';
import type { QueryPage } from '@/domain/store/query';
import type { Observer, Target } from '@/shared/services/firebase/remote';

import type { Entry } from './entry';
import { watchEntry } from './watchEntry';

/** The pages that are listened to when more is asked for before the server has answered. */
function pagesAfterEarlyRequest(cached?: Entry) {
  const listeners: [Target<Doc>, Observer<Doc>][] = [];
  const remote = {
    listen(...listener: (typeof listeners)[number]) {
      listeners.push(listener);
      return () => undefined;
    },
  };
  const watch = watchEntry(
    { key: 'list', queries: [{ from: collectionAt('items'), orderBy: ['id', 'asc'], limit: 1 }] },
    { remote, cache: { get: () => cached, put: jest.fn() }, onState: jest.fn() } as never,
  );

  watch.listen();
  watch.loadMore();
  ['a', 'b'].forEach((id, index) => listeners[index]?.[1].onDocs([{ id }]));
  watch.stop();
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
  function listen({ after, limit }: QueryPage<Doc>, { onDocs }: Observer<Doc>) {
    listening++;
    const docs = stored.filter(({ id }) => !after || id > after[1]).slice(0, limit);
    onDocs(docs);
    return () => listening--;
  }
  const watch = watchEntry(
    { key: 'list', queries: [{ from: collectionAt('items'), orderBy: ['id', 'asc'], limit: 20 }] },
    {
      remote: { listen },
      onState: jest.fn(),
      cache: { get: () => entry, put: (_, latest) => (entry = latest) },
    } as never,
  );

  watch.listen();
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
