import { leaderboardWith } from '@/domain/groupProgress';
import type { Group } from '@/domain/groups';
import type { LeaderboardPlace, Standing } from '@/domain/leaderboard';
import { useMinute } from '@/features/commitments/hooks/useMinute';
import { PageList } from '@/shared/components/ui/PageList';
import { Text } from '@/shared/components/ui/Text';
import { NotReadyView } from '@/shared/data/NotReadyView';
import type { LiveList } from '@/shared/data/useLive';

import { useRecentOccurrences } from '../hooks/useRecentOccurrences';
import { PlaceRow } from './PlaceRow';

// Members overtake each other, and the list must not follow the one who was on top.
const STAY_PUT = { disabled: true };

const renderPlace = ({ item }: { item: LeaderboardPlace }) => <PlaceRow place={item} />;

const HowItRanks = () => (
  <Text variant="caption" tone="quiet" className="px-4 pt-4 text-center web:text-balance">
    The share of this group’s commitments kept in the last 30 days. The longer run breaks a tie.
  </Text>
);

export function Ranking({ group, standings }: { group: Group; standings: LiveList<Standing> }) {
  const { occurrences } = useRecentOccurrences();
  const now = useMinute();
  if (standings.status !== 'ready') return <NotReadyView status={standings.status} retry={standings.retry} />;

  return (
    <PageList
      data={leaderboardWith(group, standings.docs, occurrences, now)}
      keyExtractor={({ id }) => id}
      renderItem={renderPlace}
      ListFooterComponent={HowItRanks}
      maintainVisibleContentPosition={STAY_PUT}
    />
  );
}
