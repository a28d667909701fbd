import { router } from 'expo-router';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { countDone, countedToday } from '@/domain/groups/progress';
import { hasBlocked } from '@/domain/social/access';
import { Countdown, describeWeek, STATE_NAMES, StateMark } from '@/features/commitments';
import { NudgeButton } from '@/features/thread/lazy';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Card } from '@/shared/components/ui/Card';
import { Tag } from '@/shared/components/ui/Tag';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useAbsence } from '@/shared/hooks/useAbsence';
import { useMinute } from '@/shared/hooks/useClock';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';
import { useOnline } from '@/shared/services/device/online';

/** It gives the time left and no time of day, which would be another on the owner's clock. */
function OccurrenceLine({ occurrence }: { occurrence: Commitment }) {
  const { id, ownerId, title, state, deadline, week } = occurrence;
  const { access, today } = useMember();
  const blocked = hasBlocked(access, ownerId);
  return (
    <View className="flex-row items-center gap-3">
      <Tappable
        disabled={blocked}
        onPress={() => router.navigate(`/commitments/${id}`)}
        className="min-h-11 flex-1 flex-row items-center gap-4 rounded-xl py-1.5 pl-1"
      >
        <StateMark state={state} size={24} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="max-w-full">
            <Text>{title}</Text>
            {week && (
              <Text variant="caption" tone="quiet">
                {describeWeek(week, today)}
              </Text>
            )}
          </View>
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

type Props = { groupId: string; memberId: string; occurrences: Commitment[] };

/** Another member's occurrences on the day that it now is for them. */
export function MemberDay({ groupId, memberId, occurrences }: Props) {
  const person = usePerson(memberId);
  const online = useOnline();
  const away = useAbsence(memberId, groupId);
  const [done, total] = [countDone(occurrences), countedToday(occurrences, useMinute()).length];

  return (
    <Card role="group" aria-label={nameOf(person)} className="py-2">
      <View className="min-h-12 flex-row items-center gap-3">
        <PersonAvatar person={person} size="sm" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {nameOf(person)}
          </Text>
          {away !== undefined && <Tag plain tone="calm" icon="airplane-outline" label={away} />}
          {occurrences.length === 0 && !away && (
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
