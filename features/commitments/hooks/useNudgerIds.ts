import type { Commitment } from '@/domain/commitment';
import { useMember } from '@/shared/session/MemberProvider';

/** Who nudged the member about one of their own commitments, leaving out anyone they have since blocked. */
export function useNudgerIds({ ownerId, nudgerIds }: Commitment) {
  const { id, access } = useMember();
  return ownerId === id ? nudgerIds.filter((nudgerId) => !access.blockedIds.includes(nudgerId)) : [];
}
