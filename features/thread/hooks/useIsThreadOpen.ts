import type { Commitment } from '@/domain/commitment';
import { useGroups } from '@/shared/data/useGroups';
import { useMember } from '@/shared/session/MemberProvider';

/** The posts of someone who has left their group take no new comments or reactions. */
export function useIsThreadOpen({ groupId, ownerId }: Commitment) {
  const group = useGroups().docs.find(({ id }) => id === groupId);
  const { access } = useMember();
  return (
    groupId === null || (access.groupIds.includes(groupId) && group?.memberIds.includes(ownerId) !== false)
  );
}
