import type { Commitment } from '@/domain/commitments/commitment';
import { withoutBlocked } from '@/domain/social/access';
import { useMember } from '@/shared/hooks/useMember';

/** Who nudged the member about one of their own commitments, leaving out anyone they have since blocked. */
export function useNudgerIds({ ownerId, nudgerIds }: Commitment) {
  const { id, access } = useMember();
  return ownerId === id ? withoutBlocked(access, nudgerIds, (nudgerId) => nudgerId) : [];
}
