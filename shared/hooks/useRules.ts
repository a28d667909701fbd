import { useMemo } from 'react';

import { rulesList } from '@/shared/sync/queries/own';

import { useList, useSameData } from './useList';
import { useMember } from './useMember';
import { useOverlaid } from './useQueue';

/** The member's routines and their groups' recurring commitments, lately ended ones included. */
export function useRules() {
  const member = useMember();
  const { access } = member;
  const descriptor = useSameData(rulesList(member));
  const list = useList(descriptor);
  // Just after leaving a group, the wider query may still deliver its rules.
  const visible = useMemo(
    () => list.docs.filter(({ groupId }) => groupId === null || access.groupIds.includes(groupId)),
    [list.docs, access.groupIds],
  );
  return { ...list, docs: useOverlaid(visible, descriptor.queries[0]!) };
}
