import { commentCountFor, type Commitment } from '@/domain/commitments/commitment';
import { membersOf, peersOf } from '@/domain/social/access';
import type { Comment } from '@/domain/social/thread';
import { paths } from '@/domain/store/paths';
import { chunksOf, type Filter, inChunks, type QuerySpec } from '@/domain/store/query';
import { addDays, dayStart } from '@/domain/time';

import type { ListDescriptor, Viewer } from './descriptor';

// What other people share: the feeds, a peer's page, and threads.

type Filters = Filter<Commitment>[];

const sharedBy = (ownerIds: string[]): Filters => [
  ['ownerId', 'in', ownerIds],
  ['visibility', '==', 'peers'],
];

const sharedIn = (groupIds: string[]): Filters => [
  ['groupId', 'in', groupIds],
  ['visibility', '==', 'group'],
];

const latestOutcomes = (shared: Filters, limit: number, after = 0): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [...shared, ['resolvedAt', '>', after]],
  orderBy: ['resolvedAt', 'desc'],
  limit,
});

/** It names no time, so one listener serves however long the screen stays open. */
const soonestDue = (shared: Filters, limit: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [...shared, ['state', '==', 'open']],
  orderBy: ['deadline', 'asc'],
  limit,
});

/**
 * Splits the people evenly over the fewest queries, and the page among those. A merged page ends where
 * its busiest query does, so uneven queries would read much that is not shown.
 */
function shareOut(ids: string[], { page, leastShare }: { page: number; leastShare: number }) {
  const queries = inChunks(ids).length;
  if (queries === 0) return [];
  const limit = Math.max(leastShare, Math.ceil(page / queries));
  return chunksOf(ids, Math.ceil(ids.length / queries)).map((chunk) => ({ chunk, limit }));
}

/** For a member with groups, those and the peers fill half a page each. */
const HALF_PAGE = 12;

/** No commitment is visible to both peers and a group, so none is in two of these queries. */
export const feedList = ({ access: { id, peerIds, groupIds } }: Viewer): ListDescriptor<Commitment> => ({
  key: 'feed',
  queries: [
    ...shareOut([id, ...peerIds], { page: groupIds.length > 0 ? HALF_PAGE : 22, leastShare: 8 }).map(
      ({ chunk, limit }) => latestOutcomes(sharedBy(chunk), limit),
    ),
    ...inChunks(groupIds).map((chunk) => latestOutcomes(sharedIn(chunk), HALF_PAGE)),
  ],
  keep: 'always',
  hideBlocked: 'ownerId',
});

export const dueSoonList = ({ access: { peerIds, groupIds } }: Viewer): ListDescriptor<Commitment> => ({
  key: 'feed/due',
  queries: [
    ...shareOut(peerIds, { page: 4, leastShare: 3 }).map(({ chunk, limit }) =>
      soonestDue(sharedBy(chunk), limit),
    ),
    ...inChunks(groupIds).map((chunk) => soonestDue(sharedIn(chunk), 10)),
  ],
  hideBlocked: 'ownerId',
});

/** A session whose end never arrived sinks below those that still run. */
export const focusingList = ({ access: { peerIds, groupIds } }: Viewer): ListDescriptor<Commitment> => ({
  key: 'focus/friends',
  queries: [...inChunks(peerIds).map(sharedBy), ...inChunks(groupIds).map(sharedIn)].map((shared) => ({
    from: paths.commitments,
    where: [...shared, ['focusUntil', '>', 0]],
    orderBy: ['focusUntil', 'desc'],
    limit: 5,
  })),
  hideBlocked: 'ownerId',
});

export const groupFeedList = (_: Viewer, groupId: string): ListDescriptor<Commitment> => ({
  key: `group:${groupId}:feed`,
  queries: [latestOutcomes(sharedIn([groupId]), 15)],
  keep: 'recent',
  audience: membersOf(groupId),
  hideBlocked: 'ownerId',
});

/** What a friend shares with the member: as a peer, and in the member's groups. */
function sharedWith({ access: { peerIds, groupIds } }: Viewer, friendId: string): Filters[] {
  const inGroups = inChunks(groupIds).map((chunk): Filters => [
    ['ownerId', '==', friendId],
    ...sharedIn(chunk),
  ]);
  return peerIds.includes(friendId) ? [sharedBy([friendId]), ...inGroups] : inGroups;
}

export const peerOpenList = (viewer: Viewer, friendId: string): ListDescriptor<Commitment> => ({
  key: `peers/${friendId}/open`,
  queries: sharedWith(viewer, friendId).map((shared) => soonestDue(shared, 20)),
});

export const peerOutcomesList = (viewer: Viewer, friendId: string): ListDescriptor<Commitment> => ({
  key: `peers/${friendId}/outcomes`,
  queries: sharedWith(viewer, friendId).map((shared) => latestOutcomes(shared, 20)),
  ...(viewer.access.peerIds.includes(friendId) && { keep: 'recent', audience: peersOf(friendId) }),
});

/** The outcomes that a peer has shared with peers on the member's last seven dates. */
export const peerWeekList = ({ today, zone }: Viewer, peerId: string): ListDescriptor<Commitment> => ({
  key: `peers/${peerId}/week`,
  queries: [latestOutcomes(sharedBy([peerId]), 50, dayStart(addDays(today, -6), zone) - 1)],
  audience: peersOf(peerId),
});

/** Newest first, so the first page of a long thread is the one where the talk goes on. */
export const commentsList = (
  _: Viewer,
  { id, state, ownerId, visibility, groupId }: Commitment,
): ListDescriptor<Comment> => ({
  key: paths.comments(id).path,
  queries: [{ from: paths.comments(id), orderBy: ['createdAt', 'desc'], limit: 20 }],
  keep: state === 'open' ? undefined : 'recent',
  audience: { ownerId, visibility, groupId },
  hideBlocked: 'userId',
});

/**
 * For a card: enough of a thread to hold the last comment that the member would see, and all of it if it has to
 * be counted. Never saved, since a comment can be deleted while nobody listens.
 */
export function latestCommentsList(viewer: Viewer, commitment: Commitment): ListDescriptor<Comment> {
  const { queries, audience } = commentsList(viewer, commitment);
  const limit = 1 + commitment.commentCount - (commentCountFor(viewer.access, commitment) ?? 0);
  return {
    key: `${paths.commitments.doc(commitment.id)}/latest`,
    queries: [{ ...queries[0]!, limit }],
    audience,
  };
}
