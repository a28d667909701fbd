import type { Access } from '@/domain/access';
import { chunksOf, inChunks } from '@/domain/query';

import { dueFromPeople, dueInGroups, outcomesOfGroups, outcomesOfPeople } from './queries';

export const FEED_KEY = 'feed';

type Circle = Pick<Access, 'id' | 'peerIds' | 'groupIds'>;

type PageSizes = { people: number; leastShare: number; groups: number };

const FEED: PageSizes = { people: 22, leastShare: 8, groups: 20 };
const DUE_SOON: PageSizes = { people: 4, leastShare: 3, groups: 10 };

/**
 * Splits the people evenly over the fewest queries, and the page among those. A merged page ends where
 * its busiest query does, so uneven queries would read much that is not shown.
 */
function shareOut(ids: string[], { people, leastShare }: PageSizes) {
  const queries = inChunks(ids).length;
  const limit = Math.max(leastShare, Math.ceil(people / queries));
  return queries === 0
    ? []
    : chunksOf(ids, Math.ceil(ids.length / queries)).map((chunk) => ({ chunk, limit }));
}

/** No commitment is visible to both peers and a group, so none is in two of these. */
export const feedSources = ({ id, peerIds, groupIds }: Circle) => [
  ...shareOut([id, ...peerIds], FEED).map(({ chunk, limit }) => outcomesOfPeople(chunk, limit)),
  ...inChunks(groupIds).map((chunk) => outcomesOfGroups(chunk, FEED.groups)),
];

export const dueSoonSources = ({ peerIds, groupIds }: Circle) => [
  ...shareOut(peerIds, DUE_SOON).map(({ chunk, limit }) => dueFromPeople(chunk, limit)),
  ...inChunks(groupIds).map((chunk) => dueInGroups(chunk, DUE_SOON.groups)),
];
