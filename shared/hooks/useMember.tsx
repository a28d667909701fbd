import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Account } from '@/domain/accounts/account';
import { paths } from '@/domain/store/paths';
import { localDate } from '@/domain/time';
import type { MemberDocs } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';
import type { Viewer } from '@/shared/sync/queries/descriptor';

import { useClock } from './useClock';
import { useProvided } from './useProvided';

type Member = Omit<MemberDocs, 'account'> & Viewer;

const SyncContext = createContext<Sync | null>(null);
const CurrentMember = createContext<Member | null>(null);
const CurrentAccount = createContext<Account | null>(null);

const withoutStreak = ({ streak, ...rest }: Account) => rest;

export function MemberProvider({
  sync,
  docs,
  children,
}: {
  sync: Sync;
  docs: MemberDocs;
  children: ReactNode;
}) {
  const zone = docs.account.timezone;
  const today = useClock((now) => localDate(now, zone));
  const id = sync.memberId;
  const shown = useStore(
    sync.overlay,
    useShallow(({ expected }) => ({
      access: docs.access,
      account: expected.accounts?.[paths.accounts.doc(id)] ?? docs.account,
      profile: expected.profiles?.[paths.profiles.doc(id)] ?? docs.profile,
      preferences: expected.settings?.[paths.settings.doc(id)] ?? docs.preferences,
    })),
  ) as MemberDocs;
  const { access, profile, preferences } = shown;
  const account = useShallow(withoutStreak)(shown.account);
  const member = useMemo(
    () => ({ access, account, profile, preferences, id, zone, today }),
    [access, account, profile, preferences, id, zone, today],
  );

  return (
    <SyncContext value={sync}>
      <QueryClientProvider client={sync.cache.queryClient}>
        <CurrentMember value={member}>
          <CurrentAccount value={shown.account}>{children}</CurrentAccount>
        </CurrentMember>
      </QueryClientProvider>
    </SyncContext>
  );
}

export const useSync = () => useProvided(SyncContext);

/** The signed-in member, pending actions included. `today` turns over at their midnight. */
export const useMember = () => useProvided(CurrentMember);

/** The account with its streak. `useMember` leaves that out, or a completion would redraw every screen. */
export const useAccount = () => useProvided(CurrentAccount);
