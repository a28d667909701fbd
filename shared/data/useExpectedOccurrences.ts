import { useMemo } from 'react';

import { unmadeOccurrences } from '@/domain/unmadeOccurrences';
import { useMember } from '@/shared/session/MemberProvider';

import { useRules } from './useRules';

/** Today's occurrences that the server, as far as this device knows, has yet to make. */
export function useExpectedOccurrences() {
  const { account, access, today } = useMember();
  const rules = useRules().docs;
  return useMemo(
    () => unmadeOccurrences(today, rules, { ...account, ...access }),
    [today, rules, account, access],
  );
}
