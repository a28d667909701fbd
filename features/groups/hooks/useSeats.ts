import { useGroups } from '@/shared/hooks/useGroups';
import { useMember } from '@/shared/hooks/useMember';

/** The member's groups and their invitations, each by name. */
export function useSeats() {
  const { id } = useMember();
  const { docs, status, retry } = useGroups();
  const byName = [...docs].sort((a, b) => a.name.localeCompare(b.name));
  return {
    joined: byName.filter(({ memberIds }) => memberIds.includes(id)),
    invitations: byName.filter(({ memberIds }) => !memberIds.includes(id)),
    status,
    retry,
  };
}
