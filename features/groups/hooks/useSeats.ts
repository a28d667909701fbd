import { useGroups } from '@/shared/hooks/useGroups';
import { useMember } from '@/shared/hooks/useMember';

/** The member's groups and their invitations, each by name. */
export function useSeats() {
  const { id, access, preferences } = useMember();
  const { docs, status, retry } = useGroups();
  const byName = [...docs].sort((a, b) => a.name.localeCompare(b.name));
  return {
    joined: byName.filter(({ memberIds }) => memberIds.includes(id)),
    invitations: byName.filter(({ memberIds }) => !memberIds.includes(id)),
    /** Those whose latest podium the member has yet to see. One from before they joined is not theirs. */
    withNewResult: byName.filter(
      ({ id: groupId, lastResult }) =>
        lastResult &&
        lastResult.settledAt >= (access.joinedAt[groupId] ?? Infinity) &&
        !preferences.podiumsSeen?.includes(lastResult.id),
    ),
    status,
    retry,
  };
}
