import { useCommitments } from '@/shared/data/useCommitments';
import { usePeople } from '@/shared/people/usePeople';
import { useMember } from '@/shared/session/MemberProvider';

import { FEED_KEY, feedSources } from '../sources';
import { usePosts } from './usePosts';

/** The outcomes of the member, their peers and their groups, newest first. */
export function useFeed() {
  const { access } = useMember();
  const { docs, ...list } = useCommitments(FEED_KEY, feedSources(access), { keep: 'always' });
  const outcomes = usePosts(docs);
  // One request for a page's people, where each card would ask as it scrolled into view.
  usePeople(outcomes.map(({ ownerId }) => ownerId));
  return { ...list, outcomes };
}
