import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Action, type ActionKind, payloadsOf } from '@/domain/actions';
import { overlayStreak } from '@/domain/overlay';
import { localDate, type LocalDate } from '@/domain/time';
import { useClock } from '@/shared/clock/clock';
import { useProvided } from '@/shared/providers/useProvided';
import type { Sync } from '@/shared/sync/openSync';

import type { MemberDocs } from './sessionStore';

type Member = MemberDocs & { id: string; zone: string; today: LocalDate };

const SyncContext = createContext<Sync | null>(null);
const MemberContext = createContext<Member | null>(null);

const CHANGE_THE_MEMBER: ActionKind[] = ['complete', 'rename', 'prefer'];

const overlayMember = (
  { access, account, profile, preferences }: MemberDocs,
  actions: Action[],
): MemberDocs => ({
  access,
  account: { ...account, streak: overlayStreak(account.streak, actions) },
  profile: { ...profile, ...payloadsOf(actions, 'rename').at(-1) },
  preferences: payloadsOf(actions, 'prefer').reduce(
    (held, { changes }) => ({ ...held, ...changes }),
    preferences,
  ),
});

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
  const actions = useStore(
    sync.queue.store,
    useShallow((queue) => queue.actions.filter(({ kind }) => CHANGE_THE_MEMBER.includes(kind))),
  );
  const member = useMemo(
    () => ({ ...overlayMember(docs, actions), id: sync.memberId, zone, today }),
    [docs, actions, sync, zone, today],
  );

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
