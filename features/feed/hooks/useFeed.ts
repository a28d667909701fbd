import { useMemo } from 'react';

import { useCommitments } from '@/shared/data/useCommitments';
import { usePeople } from '@/shared/people/usePeople';
import { useMember } from '@/shared/session/MemberProvider';

import { FEED_KEY, feedSources } from '../sources';
import { useWithNewReactions } from './useWithNewReactions';

/** The outcomes of the member, their peers and their groups, newest first. */
export function useFeed() {
  const { access } = useMember();
  const { docs, ...list } = useCommitments(FEED_KEY, feedSources(access), { keep: 'always' });
  // A block ends the link between peers, but not a shared group.
  const outcomes = useMemo(
    () => docs.filter(({ ownerId }) => !access.blockedIds.includes(ownerId)),
    [docs, access.blockedIds],
  );
  // One request for a page's people, where each card would ask as it scrolled into view.
  usePeople(outcomes.map(({ ownerId }) => ownerId));
  return { ...list, outcomes: useWithNewReactions(outcomes) };
}
