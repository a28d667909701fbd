import { createContext, type ReactNode, useMemo } from 'react';

import type { Group } from '@/domain/groups/group';
import { groupsList } from '@/shared/sync/queries/groups';

import { type LiveList, useList } from './useList';
import { useMember } from './useMember';
import { useProvided } from './useProvided';

const Context = createContext<Pick<LiveList<Group>, 'docs' | 'status' | 'retry'> | null>(null);

/** One subscription for all the rows and cards that ask about a group. */
export function GroupsProvider({ children }: { children: ReactNode }) {
  const member = useMember();
  const { id, access } = member;
  const { docs, status, retry } = useList(groupsList(member));
  const groups = useMemo(
    () => ({
      docs: docs.filter((group) => !group.memberIds.includes(id) || access.groupIds.includes(group.id)),
      status,
      retry,
    }),
    [docs, id, access.groupIds, status, retry],
  );
  return <Context value={groups}>{children}</Context>;
}

/** The groups that the member is in or is invited to. Their access document has the last word on being in one. */
export const useGroups = () => useProvided(Context);

/** Also for a group that the member has left. */
export function useGroupName(groupId: string | null) {
  const { formerGroups = [] } = useMember().account;
  return [...useGroups().docs, ...formerGroups].find(({ id }) => id === groupId)?.name;
}
