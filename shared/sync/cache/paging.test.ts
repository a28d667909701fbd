import fc from 'fast-check';

import { collectionAt } from '@/domain/store/paths';
import { type Cursor, type QueryPage, type QuerySpec, selectLocally } from '@/domain/store/query';

import { mergePages, withNextPage, withoutGaps } from './paging';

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

const filled = (posts: Post[], pages: QueryPage<Post>[]) =>
  pages.map((page) => ({ page, docs: serve(posts, page) }));

function mended(posts: Post[], pages: QueryPage<Post>[]): QueryPage<Post>[] {
  const next = withoutGaps(filled(posts, pages));
  return next.every((page) => pages.includes(page)) ? pages : mended(posts, next);
}

const postsOf = (drafts: Omit<Post, 'id'>[]) =>
  drafts
    .map((changeSet, index) => ({ ...changeSet, id: `${100 + index}` }))
    .sort((a, b) => placeOf(b) - placeOf(a));

const idsOf = (posts: Post[]) => posts.map(({ id }) => id).join();

/** Pages to the end of the list, which must be an unbroken head of the posts at each step. */
function pageThrough(postsAt: (step: number) => Post[], limit: number) {
  let queries: QueryPage<Post>[][] = [0, 1, 2].map((source) => [specOf(source, limit)]);
  for (let step = 0; ; step++) {
    const posts = postsAt(step);
    const held = queries.map((pages) => filled(posts, mended(posts, pages)));
    const { docs, hasMore } = mergePages(held);
    expect(idsOf(docs)).toBe(idsOf(hasMore ? posts.slice(0, docs.length) : posts));
    if (!hasMore) return held.flat();
    queries = held.map((pages) => withNextPage(pages, docs.at(-1)!));
  }
}

const drafts = fc.array(fc.record({ source: fc.nat(2), at: fc.nat(6), from: fc.nat(3), lasts: fc.nat(12) }), {
  maxLength: 80,
  size: 'max',
});
const limits = fc.integer({ min: 1, max: 8 });

test('pages of several queries merge in order, ties included, and no post is read twice', () => {
  fc.assert(
    fc.property(drafts, limits, (all, limit) => {
      const pages = pageThrough(() => postsOf(all), limit);
      expect(pages.filter(({ page }) => page.through)).toEqual([]);
      expect(pages.flatMap(({ docs }) => docs)).toHaveLength(all.length);
    }),
    { seed: 7 },
  );
});

test('posts that come and go between pages leave no gap and no double', () => {
  fc.assert(
    fc.property(drafts, limits, (all, limit) => {
      pageThrough(
        (step) => postsOf(all).filter(({ from, lasts }) => from <= step && step <= from + lasts),
        limit,
      );
    }),
    { seed: 7 },
  );
});

test('a flood of new posts loses none that it pushes out of a page', () => {
  const posts = postsOf(Array.from({ length: 40 }, (_, at) => ({ source: 0, at })));
  const pages = pageThrough((step) => (step === 0 ? posts.slice(-3) : posts), 2);
  expect(pages.flatMap(({ docs }) => docs)).toEqual(posts);
});

test('a new post costs one more read, of the post that it pushed out', () => {
  const posts = postsOf(Array.from({ length: 20 }, (_, at) => ({ source: 0, at })));
  const pages = pageThrough((step) => (step === 0 ? posts.slice(1) : posts), 8);
  expect(pages.filter(({ page }) => page.through)).toMatchObject([{ docs: [posts[8]] }]);
});

test('a range leaves out null, as in Firestore', () => {
  const posts = [null, 0, 5].map((at) => ({ id: `${at}`, source: 1, at }));
  expect(selectLocally(posts, [specOf(1, 10)]).map(({ id }) => id)).toEqual(['5', '0']);
});
