import { useCommitments } from '@/shared/hooks/useCommitments';
import { useMember } from '@/shared/hooks/useMember';
import { usePeople } from '@/shared/hooks/usePeople';
import { feedList } from '@/shared/sync/queries/posts';

import { usePhotosAhead } from './usePhotosAhead';

/** The outcomes of the member, their peers and their groups, newest first. */
export function useFeed() {
  const { docs: outcomes, ...list } = useCommitments(feedList(useMember()));
  // One request for a page's people, where each card would ask as it scrolled into view.
  usePeople(outcomes.map(({ ownerId }) => ownerId));
  usePhotosAhead(outcomes);
  return { ...list, outcomes };
}
