import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ChallengePlace, ChallengeResult } from '@/domain/groups/challenge';
import type { Group } from '@/domain/groups/group';
import { paths } from '@/domain/store/paths';
import { showToast } from '@/shared/components/feedback/toast';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Button } from '@/shared/components/ui/Button';
import { SlideIn } from '@/shared/components/ui/SlideIn';
import { Text } from '@/shared/components/ui/Text';
import { WindowModal } from '@/shared/components/ui/WindowModal';
import { useCommand } from '@/shared/hooks/useCommand';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useDocument } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { PALETTES } from '@/shared/theme/tokens';

import { useSeats } from '../hooks/useSeats';
import {
  describeDates,
  describeRecord,
  describeStake,
  describeWinners,
  ordinal,
} from '../services/challengeWords';
import { RankMark } from './Ranking';

/** From left to right. */
const STEPS = [
  { rank: 2, height: 88 },
  { rank: 1, height: 128 },
  { rank: 3, height: 64 },
];

/** Equals stand on one step. */
function Step({ places, height }: { places: ChallengePlace[]; height: number }) {
  const people = usePeople(places.map(({ id }) => id));
  const [place] = places;
  if (!place) return null;

  return (
    <View className="w-[88px]">
      <SlideIn from={height}>
        <View className="mb-2 flex-row flex-wrap justify-center">
          {places.map(({ id }) => (
            <View key={id} className="rounded-full bg-white p-0.5">
              <PersonAvatar person={people.get(id)} size={places.length > 1 ? 'sm' : 'lg'} />
            </View>
          ))}
        </View>
        <View className="items-center rounded-t-2xl bg-black/20 pt-2" style={{ height }}>
          <RankMark {...place} />
          <Text variant="label" allowFontScaling={false} className="text-white">{`${place.done} kept`}</Text>
        </View>
      </SlideIn>
    </View>
  );
}

/** The creator gets the form, filled in. Anyone else asks the creator. */
function useRematch(group: Group, result: ChallengeResult) {
  const isCreator = useMember().id === group.creatorId;
  const creator = nameOf(usePeople([group.creatorId]).get(group.creatorId));
  const { mutateAsync } = useCommand('askForRematch');
  // The podium is gone before the reply, and `mutate` would then call nothing back.
  const ask = () =>
    mutateAsync({ groupId: group.id }).then(
      () => showToast(`You asked ${creator} for a rematch.`, 'success'),
      () => undefined,
    );
  return isCreator ? () => router.navigate(`/groups/${group.id}/challenge/new?like=${result.id}`) : ask;
}

type Props = { group: Group; result: ChallengeResult; onShow?: () => void; onClose(): void };

export function Podium({ group, result, onShow, onClose }: Props) {
  const { id: ownId, today } = useMember();
  const { top, bottom } = useSafeAreaInsets();
  const people = usePeople(result.memberIds);
  const rematch = useRematch(group, result);
  const name = (id: string) => nameOf(people.get(id));

  function closeForRematch() {
    onClose();
    void rematch();
  }

  return (
    <WindowModal aria-label="Challenge result" onShow={onShow} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1" style={{ backgroundColor: PALETTES.light.flame, paddingTop: top }}>
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center">
          <View className="page-column max-w-[400px] gap-6 py-6">
            <View className="gap-1">
              <Text variant="label" className="text-center text-white">
                {describeDates(result, today)}
              </Text>
              <Text variant="display" className="text-center text-white">
                {describeWinners(result, ownId, name)}
              </Text>
              {result.stake !== '' && <Text className="text-center text-white">{describeStake(result)}</Text>}
            </View>
            <View
              aria-hidden
              className="flex-row items-end justify-center gap-1.5 overflow-hidden border-b-2 border-white/40"
            >
              {STEPS.map(({ rank, height }) => (
                <Step
                  key={rank}
                  height={height}
                  places={result.places.filter((place) => place.rank === rank && place.done > 0)}
                />
              ))}
            </View>
            <View role="list" className="gap-2 px-2">
              {result.places.map((place) => (
                <View
                  key={place.id}
                  accessible
                  role="listitem"
                  className="flex-row flex-wrap justify-between gap-x-3"
                >
                  <Text variant="strong" className="max-w-full text-white">
                    {`${ordinal(place.rank)} · ${place.id === ownId ? 'You' : name(place.id)}`}
                  </Text>
                  <Text className="text-white">{describeRecord(place)}</Text>
                </View>
              ))}
            </View>
          </View>
        </ScrollView>
        <View
          className="page-column gap-2 rounded-t-[28px] bg-card pt-4"
          style={{ paddingBottom: bottom + 16 }}
        >
          {!group.challenge && <Button icon="repeat" label="Rematch" onPress={closeForRematch} />}
          <Button variant="neutral" label="Close" onPress={onClose} />
        </View>
      </View>
    </WindowModal>
  );
}

function StoredPodium({ resultId, ...props }: Omit<Props, 'result'> & { resultId: string }) {
  const { doc: result } = useDocument(paths.results(props.group.id).doc(resultId));
  return result && <Podium {...props} result={result} />;
}

/** The group's latest podium, once. It is recorded as it appears, so that no restart or other device shows it again. */
export function NewPodium({ group }: { group: Group }) {
  const { joined, withNewResult } = useSeats();
  const { podiumsSeen = [] } = useMember().preferences;
  const enqueue = useEnqueue();
  const haptics = useHaptics();
  const focused = useIsFocused();
  const [shown, setShown] = useState<{ id: string; open: boolean }>();
  const resultId = group.lastResult?.id;
  const isNew = withNewResult.some(({ id }) => id === group.id);
  if (!resultId || !focused || !(shown?.id === resultId ? shown.open : isNew)) return null;

  const record = () => {
    if (shown?.id === resultId) return;
    setShown({ id: resultId, open: true });
    haptics.success();
    const stillLatest = podiumsSeen.filter((id) => joined.some(({ lastResult }) => lastResult?.id === id));
    void enqueue({ kind: 'prefer', payload: { changes: { podiumsSeen: [...stillLatest, resultId] } } });
  };

  return (
    <StoredPodium
      group={group}
      resultId={resultId}
      onShow={record}
      onClose={() => setShown({ id: resultId, open: false })}
    />
  );
}
