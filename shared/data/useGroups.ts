import { useMemo } from 'react';

import { groupsSeating } from '@/domain/queries';
import { useMember } from '@/shared/session/MemberProvider';

import { useLiveList } from './useLive';

/** The groups that the member is in or is invited to. Their access document has the last word on being in one. */
export function useGroups() {
  const { id, access } = useMember();
  const list = useLiveList('groups', [groupsSeating(id)], { keep: 'always' });
  const docs = useMemo(
    () => list.docs.filter((group) => !group.memberIds.includes(id) || access.groupIds.includes(group.id)),
    [list.docs, id, access.groupIds],
  );
  return { ...list, docs };
}
