import { membersOf } from '@/domain/access';
import type { Group } from '@/domain/groups';
import { outcomesOfGroups } from '@/features/feed/queries';
import { useCommitments } from '@/shared/data/useCommitments';
import { useLiveList } from '@/shared/data/useLive';

import { standingsOf } from '../queries';

const FEED_PAGE = 15;

export const groupFeedKey = (groupId: string) => `group:${groupId}:feed`;

/** A page of the feed, and one standing for each member, however long the group has run. */
export function useGroupHistory({ id, memberIds }: Group) {
  const retention = { keep: 'recent', audience: membersOf(id) } as const;
  return {
    feed: useCommitments(groupFeedKey(id), [outcomesOfGroups([id], FEED_PAGE)], retention),
    standings: useLiveList(`group:${id}:standings`, [standingsOf(id, memberIds)], retention),
  };
}
