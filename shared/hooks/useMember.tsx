import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { paths } from '@/domain/store/paths';
import { type LocalDate, localDate } from '@/domain/time';
import type { MemberDocs } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';

import { useClock } from './useClock';
import { useProvided } from './useProvided';

type Member = MemberDocs & { id: string; zone: string; today: LocalDate };

const SyncContext = createContext<Sync | null>(null);
const CurrentMember = createContext<Member | null>(null);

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
  const member = useMemo(() => ({ ...shown, id, zone, today }), [shown, id, zone, today]);

  return (
    <SyncContext value={sync}>
      <QueryClientProvider client={sync.cache.queryClient}>
        <CurrentMember value={member}>{children}</CurrentMember>
      </QueryClientProvider>
    </SyncContext>
  );
}

export const useSync = () => useProvided(SyncContext);

/** The signed-in member, pending actions included. `today` turns over at their midnight. */
export const useMember = () => useProvided(CurrentMember);
