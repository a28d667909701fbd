import type { Group } from '@/domain/groups/group';
import { useCommitments } from '@/shared/hooks/useCommitments';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { standingsList } from '@/shared/sync/queries/groups';
import { groupFeedList } from '@/shared/sync/queries/posts';

/** A page of the feed, and one standing for each member, however long the group has run. */
export function useGroupHistory(group: Group) {
  const member = useMember();
  return {
    feed: useCommitments(groupFeedList(member, group.id)),
    standings: useList(standingsList(member, group)),
  };
}
