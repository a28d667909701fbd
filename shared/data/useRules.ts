import { useMemo } from 'react';

import { rulesHeldBy } from '@/domain/queries';
import { useOverlaid } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import { useLiveList } from './useLive';

/** The member's routines and their groups' recurring commitments, lately ended ones included. */
export function useRules() {
  const { id, access } = useMember();
  const spec = useMemo(() => rulesHeldBy(id, access.groupIds), [id, access.groupIds]);
  const list = useLiveList('rules', [spec], { keep: 'always' });
  // Just after leaving a group, the wider query may still deliver its rules.
  const held = useMemo(
    () => list.docs.filter(({ groupId }) => groupId === null || access.groupIds.includes(groupId)),
    [list.docs, access.groupIds],
  );
  return { ...list, docs: useOverlaid(held, spec) };
}
