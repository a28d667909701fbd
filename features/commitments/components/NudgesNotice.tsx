import type { Commitment } from '@/domain/commitment';
import { Notice } from '@/shared/components/ui/Notice';
import { listNames } from '@/shared/format/listNames';
import { nameOf, usePeople } from '@/shared/people/usePeople';

import { useNudgerIds } from '../hooks/useNudgerIds';

const MOST_NAMES = 3;

export function NudgesNotice({ commitment }: { commitment: Commitment }) {
  const ids = useNudgerIds(commitment);
  const named = ids.slice(-MOST_NAMES);
  const people = usePeople(named);
  if (ids.length === 0) return null;

  const names = named.map((id) => nameOf(people.get(id)));
  return (
    <Notice tone="flame" icon="hand-right-outline" message={`${listNames(names, ids.length)} nudged you.`} />
  );
}
