import { useMemo } from 'react';

import { groupsList } from '@/shared/sync/queries/groups';

import { useList } from './useList';
import { useMember } from './useMember';

/** The groups that the member is in or is invited to. Their access document has the last word on being in one. */
export function useGroups() {
  const member = useMember();
  const { id, access } = member;
  const list = useList(groupsList(member));
  const docs = useMemo(
    () => list.docs.filter((group) => !group.memberIds.includes(id) || access.groupIds.includes(group.id)),
    [list.docs, id, access.groupIds],
  );
  return { ...list, docs };
}

/** Also for a group that the member has left. */
export function useGroupName(groupId: string | null) {
  const { formerGroups = [] } = useMember().account;
  return [...useGroups().docs, ...formerGroups].find(({ id }) => id === groupId)?.name;
}
