import { useOwnCommitments } from '@/shared/data/OwnCommitmentsProvider';
import { ownOutcomesSince } from '@/shared/data/queries';
import { useLiveList } from '@/shared/data/useLive';
import { useRules } from '@/shared/data/useRules';
import { useMember } from '@/shared/session/MemberProvider';

/** Whether the member has any commitment or routine, past ones included. Undefined while that is being found out. */
export function useHasHistory(): boolean | undefined {
  const { id, account } = useMember();
  const held = useOwnCommitments().all.length + useRules().docs.length;
  // Only a history of nothing but misses takes a query to find.
  const specs = account.streak.best > 0 ? [] : [ownOutcomesSince(id, 0, 1)];
  const { docs, status } = useLiveList('own/last-outcome', specs, { keep: 'always' });
  if (account.streak.best > 0 || held > 0 || docs.length > 0) return true;
  return status === 'loading' ? undefined : false;
}
