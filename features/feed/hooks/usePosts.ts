import { useMemo } from 'react';

import type { Commitment } from '@/domain/commitment';
import { useMember } from '@/shared/session/MemberProvider';

/** Outcomes as a feed shows them. A block ends the link between peers, but not a shared group. */
export function usePosts(outcomes: Commitment[]): Commitment[] {
  const { blockedIds } = useMember().access;
  return useMemo(
    () => outcomes.filter(({ ownerId }) => !blockedIds.includes(ownerId)),
    [outcomes, blockedIds],
  );
}
