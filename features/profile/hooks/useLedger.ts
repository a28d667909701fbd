import { useMemo } from 'react';

import { ledgerDays } from '@/domain/accounts/insights';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useOwnCommitments } from '@/shared/hooks/useOwnCommitments';
import { ledgerList } from '@/shared/sync/queries/own';

/** The member's whole history day by day, for one read a year. */
export function useLedger() {
  const member = useMember();
  const { account } = member;
  const { docs, status, retry } = useList(ledgerList(member));
  const recent = useOwnCommitments().all;
  const days = useMemo(() => ledgerDays(docs, recent, account), [docs, recent, account]);
  return { days, status, retry };
}
