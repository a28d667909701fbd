import { createContext, type ReactNode, useMemo } from 'react';

import type { Commitment } from '@/domain/commitment';
import { dayStart } from '@/domain/time';
import { selectLocally } from '@/domain/query';
import { useProvided } from '@/shared/providers/useProvided';
import { useMember } from '@/shared/session/MemberProvider';

import { ownOpenCommitments, ownOutcomesSince } from './queries';
import { useAsShown } from './useAsShown';
import { useExpectedOccurrences } from './useExpectedOccurrences';
import { type LiveList, useLiveList } from './useLive';

const MAX_OUTCOMES_A_DAY = 300;

type OwnCommitments = Omit<LiveList<Commitment>, 'docs'> & {
  /** Soonest deadline first. `loadMore` extends this list. */
  open: Commitment[];
  /** Newest first. */
  outcomesToday: Commitment[];
  all: Commitment[];
};

const Context = createContext<OwnCommitments | null>(null);

/** The member's open commitments and today's outcomes, live for as long as they are signed in. */
export function OwnCommitmentsProvider({ children }: { children: ReactNode }) {
  const { id, today, zone } = useMember();
  const openSpecs = useMemo(() => [ownOpenCommitments(id)], [id]);
  const outcomeSpecs = useMemo(
    () => [ownOutcomesSince(id, dayStart(today, zone), MAX_OUTCOMES_A_DAY)],
    [id, today, zone],
  );
  const {
    docs: open,
    status,
    retry,
    hasMore,
    loadingMore,
    loadMore,
  } = useLiveList('own/open', openSpecs, { keep: 'always' });
  const outcomes = useLiveList('own/outcomes', outcomeSpecs, { keep: 'always' }).docs;
  const expected = useExpectedOccurrences();
  const all = useAsShown(useMemo(() => [...expected, ...open, ...outcomes], [expected, open, outcomes]));

  const lists = useMemo(
    () => ({ all, open: selectLocally(all, openSpecs), outcomesToday: selectLocally(all, outcomeSpecs) }),
    [all, openSpecs, outcomeSpecs],
  );
  const value = useMemo(
    () => ({ ...lists, status, retry, hasMore, loadingMore, loadMore }),
    [lists, status, retry, hasMore, loadingMore, loadMore],
  );
  return <Context value={value}>{children}</Context>;
}

export const useOwnCommitments = () => useProvided(Context);
