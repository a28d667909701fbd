import { ownOutcomesSince } from '@/shared/data/queries';
import { useLiveList } from '@/shared/data/useLive';
import { useMember } from '@/shared/session/MemberProvider';

/** Whether any commitment of the member's has ever ended. Undefined while that is being found out. */
export function useHasHistory(): boolean | undefined {
  const { id, account } = useMember();
  const everKept = account.streak.best > 0;
  const { docs, status } = useLiveList('own/last-outcome', everKept ? [] : [ownOutcomesSince(id, 0, 1)], {
    keep: 'always',
  });
  if (everKept || docs.length > 0) return true;
  return status === 'loading' ? undefined : false;
}
