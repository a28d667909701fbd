import { router } from 'expo-router';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { countDone } from '@/domain/groups/progress';
import { hasBlocked } from '@/domain/social/access';
import { Countdown, STATE_NAMES, StateMark } from '@/features/commitments';
import { NudgeButton } from '@/features/thread/lazy';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Card } from '@/shared/components/ui/Card';
import { Tag } from '@/shared/components/ui/Tag';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';
import { useOnline } from '@/shared/services/device/online';

/** It gives the time left and no time of day, which would be another on the owner's clock. */
function OccurrenceLine({ occurrence }: { occurrence: Commitment }) {
  const { id, ownerId, title, state, deadline } = occurrence;
  const blocked = hasBlocked(useMember().access, ownerId);
  return (
    <View className="flex-row items-center gap-3">
      <Tappable
        disabled={blocked}
        onPress={() => router.navigate(`/commitments/${id}`)}
        className="min-h-11 flex-1 flex-row items-center gap-4 rounded-xl py-1.5 pl-1"
      >
        <StateMark state={state} size={24} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text className="max-w-full">{title}</Text>
          {state === 'open' ? (
            <Countdown deadline={deadline} />
          ) : (
            <Text variant="label" tone={state}>
              {STATE_NAMES[state]}
            </Text>
          )}
        </View>
      </Tappable>
      <NudgeButton compact commitment={occurrence} className="my-1" />
    </View>
  );
}

/** Another member's occurrences on the day that it now is for them. */
export function MemberDay({ memberId, occurrences }: { memberId: string; occurrences: Commitment[] }) {
  const person = usePerson(memberId);
  const online = useOnline();
  const [done, total] = [countDone(occurrences), occurrences.length];

  return (
    <Card role="group" aria-label={nameOf(person)} className="py-2">
      <View className="min-h-12 flex-row items-center gap-3">
        <PersonAvatar person={person} size="sm" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {nameOf(person)}
          </Text>
          {total === 0 && (
            <Text variant="caption" tone="quiet">
              {online ? 'Nothing due today' : 'Their day shows when you reconnect'}
            </Text>
          )}
        </View>
        {total > 0 && <Tag tone={done === total ? 'done' : 'quiet'} label={`${done} of ${total}`} />}
      </View>
      {occurrences.map((occurrence) => (
        <OccurrenceLine key={occurrence.id} occurrence={occurrence} />
      ))}
    </Card>
  );
}
