import { useMemo } from 'react';

import { unmadeOccurrences } from '@/domain/unmadeOccurrences';
import { usePendingActions } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import { useRules } from './useRules';

/** Today's occurrences that the server, as far as this device knows, has yet to make. */
export function useExpectedOccurrences() {
  const { account, access, today } = useMember();
  const rules = useRules().docs;
  const actions = usePendingActions();
  return useMemo(
    () => unmadeOccurrences(today, rules, { ...account, ...access }, actions),
    [today, rules, account, access, actions],
  );
}
