import { useMemo } from 'react';

import { peersOf } from '@/domain/access';
import { selectLocally } from '@/domain/query';
import { useAsShown } from '@/shared/data/useAsShown';
import { useLiveList } from '@/shared/data/useLive';

import { peerOpenCommitments, peerOutcomes } from '../queries';

/** What a peer shares. Both lists draw on one pool, so an item crosses over at its deadline. */
export function usePeerCommitments(peerId: string) {
  const audience = peersOf(peerId);
  const open = useLiveList(`peers/${peerId}/open`, [peerOpenCommitments(peerId)], { audience });
  const outcomes = useLiveList(`peers/${peerId}/outcomes`, [peerOutcomes(peerId)], {
    audience,
    keep: 'recent',
  });
  const all = useAsShown(useMemo(() => [...open.docs, ...outcomes.docs], [open.docs, outcomes.docs]));

  return {
    open: { ...open, docs: selectLocally(all, [peerOpenCommitments(peerId)]) },
    outcomes: { ...outcomes, docs: selectLocally(all, [peerOutcomes(peerId)]) },
  };
}
