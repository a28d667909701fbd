import fc from 'fast-check';

import { collectionAt } from '@/domain/paths';
import type { Cursor, QueryPage, QuerySpec } from '@/domain/query';

import { cursorAt, mergePages, pagesBetween, selectLocally, splitFullPage } from './paging';

type Post = { id: string; source: number; at: number | null };

const specOf = (source: number, limit: number): QuerySpec<Post> => ({
  from: collectionAt('posts'),
  where: [
    ['source', '==', source],
    ['at', '>=', 0],
  ],
  orderBy: ['at', 'desc'],
  limit,
});

const place = ([at, id]: Cursor) => Number(at) * 1000 + Number(id);
const placeOf = ({ at, id }: Post) => place([at ?? 0, id]);

function serve(posts: Post[], { where, after, through, limit }: QueryPage<Post>) {
  return posts
    .filter((post) => post.source === where?.[0]?.[2])
    .filter(
      (post) => (!after || placeOf(post) < place(after)) && (!through || placeOf(post) >= place(through)),
    )
    .slice(0, limit);
}

test('pages of several queries merge into an unbroken head of the whole list, ties included', () => {
  const post = fc.record({ source: fc.nat(2), at: fc.nat(6) });
  fc.assert(
    fc.property(
      fc.array(post, { maxLength: 60, size: 'max' }),
      fc.integer({ min: 1, max: 8 }),
      (drafts, limit) => {
        const posts = drafts.map((draft, index) => ({ ...draft, id: `${100 + index}` }));
        posts.sort((a, b) => placeOf(b) - placeOf(a));
        const cursors: Cursor[] = [];
        for (;;) {
          const pages = [0, 1, 2].flatMap((source) => pagesBetween(specOf(source, limit), cursors));
          const { docs, hasMore } = mergePages(pages.map((page) => ({ page, docs: serve(posts, page) })));
          expect(docs).toEqual(hasMore ? posts.slice(0, docs.length) : posts);
          if (!hasMore) break;
          cursors.push(cursorAt(docs[docs.length - 1], ['at', 'desc']));
        }
      },
    ),
    { seed: 7 },
  );
});

test('a page that was scrolled past is split when new posts fill it', () => {
  const posts = Array.from({ length: 40 }, (_, index) => ({
    id: `${100 + index}`,
    source: 0,
    at: 40 - index,
  }));
  const fill = (cursors: Cursor[]) =>
    pagesBetween(specOf(0, 2), cursors).map((page) => ({ page, docs: serve(posts, page) }));
  let cursors = [cursorAt(posts[38], ['at', 'desc'])];
  for (let round = 0; round < 10; round++) cursors = splitFullPage(fill(cursors), cursors) ?? cursors;
  expect(mergePages(fill(cursors)).docs).toEqual(posts);
});

test('a range leaves out null, as in Firestore', () => {
  const posts = [null, 0, 5].map((at) => ({ id: `${at}`, source: 1, at }));
  expect(selectLocally(posts, [specOf(1, 10)]).map(({ id }) => id)).toEqual(['5', '0']);
});
