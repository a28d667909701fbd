import { useMemo } from 'react';

import { ledgerDays } from '@/domain/insights';
import { useOwnCommitments } from '@/shared/data/OwnCommitmentsProvider';
import { useLiveList } from '@/shared/data/useLive';
import { useMember } from '@/shared/session/MemberProvider';

import { ledgerYears } from '../queries';

/** The member's whole history day by day, for one read a year. */
export function useLedger() {
  const { id, account } = useMember();
  const { docs, status, retry } = useLiveList('own/ledger', [ledgerYears(id)], { keep: 'always' });
  const held = useOwnCommitments().all;
  const days = useMemo(() => ledgerDays(docs, held, account), [docs, held, account]);
  return { days, status, retry };
}
