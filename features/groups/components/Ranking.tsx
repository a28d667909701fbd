import { router } from 'expo-router';
import { View } from 'react-native';

import type { Group } from '@/domain/groups/group';
import type { LeaderboardPlace, Standing } from '@/domain/groups/leaderboard';
import { leaderboardWith } from '@/domain/groups/progress';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { PageList } from '@/shared/components/ui/PageList';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Tag } from '@/shared/components/ui/Tag';
import { Text } from '@/shared/components/ui/Text';
import { useCramped } from '@/shared/components/ui/useCramped';
import { useMinute } from '@/shared/hooks/useClock';
import type { LiveList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';

import { useRecentOccurrences } from '../hooks/useGroupToday';

const MEDALS = ['🥇', '🥈', '🥉'];

/** A medal for the first three, provided that they kept something. */
export function RankMark({ rank, done }: { rank: number; done: number }) {
  const medal = done > 0 ? MEDALS[rank - 1] : undefined;
  return (
    <Text
      variant={medal ? 'figure' : 'strong'}
      tone="quiet"
      allowFontScaling={false}
      className="w-8 text-center"
    >
      {medal ?? rank}
    </Text>
  );
}

type PlaceProps = { place: LeaderboardPlace; hasHadOutcomes: boolean };

function PlaceRow({ place: { id, rank, done, failed, streak, percent }, hasHadOutcomes }: PlaceProps) {
  const person = usePerson(id);
  const own = useMember().id === id;
  const cramped = useCramped();
  const ranked = percent !== null;
  const who = own ? `${nameOf(person)} (you)` : nameOf(person);
  const noRecord = hasHadOutcomes ? 'No outcomes in the last 30 days' : 'No outcomes yet';
  const record = ranked ? `${done} of ${done + failed} kept` : noRecord;
  const run = `${streak} in a row`;

  return (
    <Card
      aria-label={ranked ? `Place ${rank}: ${who}, ${percent}%, ${record}, ${run}` : `${who}: ${record}`}
      onPress={() => router.navigate(own ? '/profile' : `/people/${id}`)}
      className={`gap-2.5 ${own ? 'border-flame' : ''}`}
    >
      <View className="flex-row items-center gap-2.5">
        {ranked && <RankMark rank={rank} done={done} />}
        {!cramped && <PersonAvatar person={person} size="sm" />}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.4} className="max-w-full">
            {nameOf(person)}
          </Text>
          {own && <Tag tone="flame" label="You" />}
        </View>
        <Text variant="figure" tone={ranked ? 'ink' : 'quiet'} maxFontSizeMultiplier={1.1}>
          {ranked ? `${percent}%` : '—'}
        </Text>
      </View>
      <ProgressBar label="Kept" tone={own ? 'flame' : 'calm'} value={(percent ?? 0) / 100} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" tone="quiet">
          {record}
        </Text>
        {streak > 0 && (
          <View className="flex-row items-center gap-1">
            <Icon name="flame" size={15} tone="flame" />
            <Text variant="label">{run}</Text>
          </View>
        )}
      </View>
    </Card>
  );
}

// Members overtake each other, and the list must not follow the one who was on top.
const STAY_PUT = { disabled: true };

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
      renderItem={({ item }) => (
        <PlaceRow place={item} hasHadOutcomes={standings.docs.some(({ id }) => id === item.id)} />
      )}
      ListFooterComponent={HowItRanks}
      maintainVisibleContentPosition={STAY_PUT}
    />
  );
}
