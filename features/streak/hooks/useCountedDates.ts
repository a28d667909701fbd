import { datesOf, firstDateOf, type Month } from '@/domain/calendar';
import { isCounted } from '@/domain/streak';
import { useLiveList } from '@/shared/data/useLive';
import { useMember } from '@/shared/session/MemberProvider';

import { countedDaysIn } from '../queries';

/** A month's counted dates. The newest runs, pending completions included, are known without the server. */
export function useCountedDates(month: Month) {
  const { id, account } = useMember();
  const { docs, status, retry } = useLiveList(`own/days/${month}`, [countedDaysIn(id, month)], {
    keep: 'recent',
  });
  const knownFrom = account.streak.runs[0]?.from ?? '';

  return {
    dates: datesOf(month).filter(
      (date) => isCounted(account.streak, date) || docs.some((day) => day.date === date),
    ),
    status: knownFrom <= firstDateOf(month) ? ('ready' as const) : status,
    retry,
  };
}
