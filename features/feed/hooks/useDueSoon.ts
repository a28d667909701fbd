import { useEffect } from 'react';

import { DAY } from '@/domain/time';
import { useClock } from '@/shared/clock/clock';
import { useCommitments } from '@/shared/data/useCommitments';
import { useMember } from '@/shared/session/MemberProvider';

import { dueSoonSources } from '../sources';

/** The first `wanted` of what peers and group mates have due in the next 24 hours, soonest first. */
export function useDueSoon(wanted: number) {
  const { id, access } = useMember();
  const { docs, hasMore, loadMore } = useCommitments('feed/due', dueSoonSources(access));
  const inWindow = useClock((now) => docs.filter(({ deadline }) => deadline <= now + DAY).length);
  const due = docs
    .slice(0, inWindow)
    .filter(({ ownerId }) => ownerId !== id && !access.blockedIds.includes(ownerId));

  // The member's own and blocked people's commitments take up room in a group's page.
  const short = hasMore && inWindow === docs.length && due.length <= wanted;
  useEffect(() => {
    if (short) loadMore();
  }, [short, docs, loadMore]);

  return { due: due.slice(0, wanted), hasMore: due.length > wanted || short };
}
