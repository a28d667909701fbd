import { useMemo } from 'react';

import { payloadsOf } from '@/domain/actions';
import { occurrenceOn } from '@/domain/occurrences';
import { useClock } from '@/shared/clock/clock';
import { usePendingActions } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import { useRules } from './useRules';

/** Today's occurrences that the server, as far as this device knows, has yet to make. */
export function useExpectedOccurrences() {
  const { account, access, today } = useMember();
  const rules = useRules().docs;
  const actions = usePendingActions();
  const dayIsUnmade = useClock((now) => account.dayDueAt !== null && now >= account.dayDueAt);

  return useMemo(() => {
    const unsynced = payloadsOf(actions, 'saveRoutine').map(({ ruleId }) => ruleId);
    return rules
      .filter(({ id }) => dayIsUnmade || unsynced.includes(id))
      .flatMap((rule) => occurrenceOn(today, rule, { ...account, ...access }, Infinity) ?? []);
  }, [rules, actions, dayIsUnmade, today, account, access]);
}
