import { useEffect } from 'react';

import { hasThoughtLately, peerLinkId, QUIET_SPELL } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { useAbsence } from '@/shared/hooks/useAbsence';
import { useClock } from '@/shared/hooks/useClock';
import { useDocument, useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { peerWeekList } from '@/shared/sync/queries/posts';

import { usePeerStreak } from './usePeerStreak';

/** A week of the outcomes that a peer shares with peers, newest first. Undefined until all have loaded. */
export function usePeerWeek(peerId: string) {
  const { docs, status, hasMore, loadMore } = useList(peerWeekList(useMember(), peerId));
  useEffect(() => {
    if (hasMore) loadMore();
  }, [hasMore, docs, loadMore]);
  return status === 'ready' && !hasMore ? docs : undefined;
}

/** Quiet is a peer of three days or more who is not away, and by all that the member can see kept nothing in them. */
export function useQuietPeer(peerId: string) {
  const { id } = useMember();
  const outcomes = usePeerWeek(peerId);
  const streak = usePeerStreak(peerId)?.current;
  const isAway = useAbsence(peerId) !== undefined;
  const lastKeptAt = outcomes?.find(({ state }) => state === 'done')?.resolvedAt ?? 0;
  const keptNothing = useClock(
    (now) => outcomes !== undefined && streak === 0 && now - lastKeptAt >= QUIET_SPELL,
  );
  const link = useDocument(paths.peerLinks.doc(peerLinkId(id, peerId)), {}, { paused: !keptNothing }).doc;

  return {
    isQuiet: useClock((now) => keptNothing && !isAway && now - (link?.answeredAt ?? now) >= QUIET_SPELL),
    thoughtSent: useClock((now) => link !== undefined && hasThoughtLately(link, id, now)),
  };
}
