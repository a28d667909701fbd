import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { outcomeDate } from '@/domain/accounts/zoneSwitch';
import { asOf, byDeadline, type Commitment } from '@/domain/commitments/commitment';
import { unmadeOccurrences } from '@/domain/recurrence/occurrences';
import { paths } from '@/domain/store/paths';
import { selectLocally } from '@/domain/store/query';
import { type CollectionChanges, laidOver } from '@/shared/sync/openOverlay';
import { ownOpenList, todaysOutcomesList } from '@/shared/sync/queries/own';

import { useClock } from './useClock';
import { type LiveList, useList, useSameData } from './useList';
import { useMember, useSync } from './useMember';
import { useProvided } from './useProvided';
import { useRules } from './useRules';

const COMMITMENTS = { from: paths.commitments };

/** What the queue will do to commitments. */
const PendingChanges = createContext<CollectionChanges | undefined>(undefined);

/** Commitments with the pending actions laid over them, each turning failed as its deadline passes. */
export const useAsShown = (commitments: Commitment[]) => useWithChanges(commitments, use(PendingChanges));

function useWithChanges(commitments: Commitment[], changes: CollectionChanges | undefined): Commitment[] {
  // Of two with one id, the later stands.
  const unique = useMemo(() => [...new Map(commitments.map((one) => [one.id, one])).values()], [commitments]);
  const overlaid = useMemo(() => laidOver(unique, changes, COMMITMENTS), [unique, changes]);
  const lastMissed = useClock((now) =>
    overlaid.reduce(
      (last, { state, deadline }) => (state === 'open' && deadline <= now ? Math.max(last, deadline) : last),
      0,
    ),
  );
  return useMemo(() => overlaid.map((commitment) => asOf(commitment, lastMissed)), [overlaid, lastMissed]);
}

/** Today's occurrences that the server, as far as this device knows, has yet to make. */
function useExpectedOccurrences() {
  const { account, access, today } = useMember();
  const rules = useRules().docs;
  return useMemo(
    () => unmadeOccurrences(today, rules, { ...account, ...access }),
    [today, rules, account, access],
  );
}

type OwnCommitments = Omit<LiveList<Commitment>, 'listKey' | 'docs' | 'allDocs'> & {
  /** Soonest deadline first. `loadMore` extends this list. */
  open: Commitment[];
  /** Newest first. */
  outcomesToday: Commitment[];
  all: Commitment[];
};

const Context = createContext<OwnCommitments | null>(null);

/** The member's open commitments and today's outcomes, live for as long as they are signed in. */
export function OwnCommitmentsProvider({ children }: { children: ReactNode }) {
  const member = useMember();
  const { today, account } = member;
  const zones = useSameData({ timezone: account.timezone, formerZones: account.formerZones });
  const openList = useSameData(ownOpenList(member));
  const outcomesList = useSameData(todaysOutcomesList(member));
  const { docs: open, status, retry, hasMore, loadingMore, loadMore } = useList(openList);
  const outcomes = useList(outcomesList).docs;
  const expected = useExpectedOccurrences();
  const changes = useStore(useSync().overlay, (overlay) => overlay.expected.commitments);
  const known = useMemo(() => [...expected, ...open, ...outcomes], [expected, open, outcomes]);
  const all = useWithChanges(known, changes);

  const lists = useMemo(
    () => ({
      all,
      open: selectLocally(all, openList.queries).sort(byDeadline),
      // After a zone switch, the hours since midnight can hold another date's outcomes.
      outcomesToday: selectLocally(all, outcomesList.queries).filter(
        (one) => outcomeDate(one, zones) === today,
      ),
    }),
    [all, openList, outcomesList, zones, today],
  );
  const value = useMemo(
    () => ({ ...lists, status, retry, hasMore, loadingMore, loadMore }),
    [lists, status, retry, hasMore, loadingMore, loadMore],
  );
  return (
    <Context value={value}>
      <PendingChanges value={changes}>{children}</PendingChanges>
    </Context>
  );
}

export const useOwnCommitments = () => useProvided(Context);

function useLastSeen<Value>(value: Value, inSight: boolean) {
  const [seen, setSeen] = useState(value);
  if (inSight && seen !== value) setSeen(value);
  return seen;
}

/** For a heavy screen that stays mounted: what the member does elsewhere reaches it only when they come back. */
export function StillWhileHidden({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const own = useLastSeen(use(Context), focused);
  const changes = useLastSeen(use(PendingChanges), focused);
  return (
    <Context value={own}>
      <PendingChanges value={changes}>{children}</PendingChanges>
    </Context>
  );
}
