import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { paths } from '@/domain/paths';
import { localDate, type LocalDate } from '@/domain/time';
import { useClock } from '@/shared/clock/clock';
import { useProvided } from '@/shared/providers/useProvided';
import type { Sync } from '@/shared/sync/openSync';

import type { MemberDocs } from './sessionStore';

type Member = MemberDocs & { id: string; zone: string; today: LocalDate };

const SyncContext = createContext<Sync | null>(null);
const MemberContext = createContext<Member | null>(null);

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
        <MemberContext value={member}>{children}</MemberContext>
      </QueryClientProvider>
    </SyncContext>
  );
}

export const useSync = () => useProvided(SyncContext);

/** The signed-in member, pending actions included. `today` turns over at their midnight. */
export const useMember = () => useProvided(MemberContext);
