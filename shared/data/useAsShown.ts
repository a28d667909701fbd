import { useMemo } from 'react';

import { asOf, type Commitment } from '@/domain/commitment';
import { overlayCommitments } from '@/domain/overlay';
import { useClock } from '@/shared/clock/clock';
import { usePendingActions } from '@/shared/queue/useQueue';
import { useSync } from '@/shared/session/MemberProvider';

/** Commitments with the pending actions laid over them, each turning failed as its deadline passes. */
export function useAsShown(commitments: Commitment[]): Commitment[] {
  const { memberId } = useSync();
  const actions = usePendingActions();
  const overlaid = useMemo(
    () => overlayCommitments(commitments, actions, memberId),
    [commitments, actions, memberId],
  );
  const lastMissed = useClock((now) =>
    overlaid.reduce(
      (last, { state, deadline }) => (state === 'open' && deadline <= now ? Math.max(last, deadline) : last),
      0,
    ),
  );
  return useMemo(() => overlaid.map((commitment) => asOf(commitment, lastMissed)), [overlaid, lastMissed]);
}
