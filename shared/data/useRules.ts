import { useMemo } from 'react';

import { overlayRules } from '@/domain/overlay';
import { rulesHeldBy } from '@/domain/queries';
import { dayEnd } from '@/domain/time';
import { usePendingActions } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import { useLiveList } from './useLive';

/** The member's routines and their groups' recurring commitments, lately ended ones included. */
export function useRules() {
  const { id, access, today, zone } = useMember();
  const actions = usePendingActions();
  const list = useLiveList('rules', [rulesHeldBy(id, access.groupIds)], { keep: 'always' });
  const docs = useMemo(() => {
    // Just after leaving a group, the wider query may still deliver its rules.
    const held = list.docs.filter(({ groupId }) => groupId === null || access.groupIds.includes(groupId));
    return overlayRules(held, actions, id, dayEnd(today, zone));
  }, [list.docs, access.groupIds, actions, id, today, zone]);
  return { ...list, docs };
}
