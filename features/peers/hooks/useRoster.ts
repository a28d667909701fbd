import { useMemo } from 'react';

import { useMember } from '@/shared/hooks/useMember';
import { usePeople } from '@/shared/hooks/usePeople';
import { useTypedHandle } from '@/shared/hooks/useTypedHandle';
import { useOnline } from '@/shared/services/device/online';

import { circleIds, rosterOf } from '../services/roster';
import { useHandleSearch } from './useHandleSearch';
import { usePendingLinks } from './usePendingLinks';

export function useRoster(typed: string) {
  const { access, profile } = useMember();
  const online = useOnline();
  const { docs: pending, status, retry } = usePendingLinks();
  const people = usePeople(circleIds(access, pending));
  const { handle, settled, flaw } = useTypedHandle(typed);
  const { data, error, isPending, isPlaceholderData, refetch } = useHandleSearch(
    settled ? handle : undefined,
  );
  const found = handle ? data : undefined;

  return {
    lines: useMemo(
      () => rosterOf({ access, pending, people, found: found ?? [], typed }),
      [access, pending, people, found, typed],
    ),
    status,
    retry,
    search: {
      handle,
      flaw,
      error,
      isOwn: handle === profile.handle,
      busy: online && handle !== undefined && (isPending || isPlaceholderData),
      retry: () => void refetch(),
    },
  };
}

export type RosterSearch = ReturnType<typeof useRoster>['search'];
