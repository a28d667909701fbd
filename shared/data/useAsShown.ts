import { useMemo } from 'react';

import { asOf, type Commitment } from '@/domain/commitment';
import { paths } from '@/domain/paths';
import { useClock } from '@/shared/clock/clock';
import { useOverlaid } from '@/shared/queue/useQueue';

const COMMITMENTS = { from: paths.commitments };

/** Commitments with the pending actions laid over them, each turning failed as its deadline passes. */
export function useAsShown(commitments: Commitment[]): Commitment[] {
  // Of two with one id, the later stands.
  const unique = useMemo(() => [...new Map(commitments.map((one) => [one.id, one])).values()], [commitments]);
  const overlaid = useOverlaid(unique, COMMITMENTS);
  const lastMissed = useClock((now) =>
    overlaid.reduce(
      (last, { state, deadline }) => (state === 'open' && deadline <= now ? Math.max(last, deadline) : last),
      0,
    ),
  );
  return useMemo(() => overlaid.map((commitment) => asOf(commitment, lastMissed)), [overlaid, lastMissed]);
}
