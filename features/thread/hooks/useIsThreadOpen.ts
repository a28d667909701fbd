import type { Commitment } from '@/domain/commitments/commitment';
import { useGroups } from '@/shared/hooks/useGroups';
import { useMember } from '@/shared/hooks/useMember';

/** The posts of someone who has left their group take no new comments or reactions. */
export function useIsThreadOpen({ groupId, ownerId }: Commitment) {
  const group = useGroups().docs.find(({ id }) => id === groupId);
  const { access } = useMember();
  return (
    groupId === null || (access.groupIds.includes(groupId) && group?.memberIds.includes(ownerId) !== false)
  );
}
