import type { Commitment } from '@/domain/commitment';
import { Notice } from '@/shared/components/ui/Notice';
import { plural } from '@/shared/format/plural';
import { nameOf, usePeople } from '@/shared/people/usePeople';

import { useNudgerIds } from '../hooks/useNudgerIds';

const MOST_NAMES = 3;

export function NudgesNotice({ commitment }: { commitment: Commitment }) {
  const ids = useNudgerIds(commitment);
  const named = ids.slice(-MOST_NAMES);
  const people = usePeople(named);
  if (ids.length === 0) return null;

  const names = named.map((id) => nameOf(people.get(id)));
  if (ids.length > MOST_NAMES) names.push(plural(ids.length - MOST_NAMES, 'other'));
  const everyone = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  return <Notice tone="flame" icon="hand-right-outline" message={`${everyone} nudged you.`} />;
}
