import { router } from 'expo-router';
import { View } from 'react-native';

import type { Group } from '@/domain/groups/group';
import { countDone } from '@/domain/groups/progress';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Tag } from '@/shared/components/ui/Tag';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';
import { plural } from '@/shared/utils/format/words';

import { useGroupToday } from '../hooks/useGroupToday';
import { useSeats } from '../hooks/useSeats';
import { describeProgress } from '../services/challengeWords';
import { Faces } from './Faces';

const WITHOUT_PROGRESS = {
  ready: 'Nothing due today',
  loading: 'Loading today’s progress…',
  offline: 'Today’s progress needs a connection',
  failed: 'Today’s progress didn’t load',
};

export function GroupCard({ group }: { group: Group }) {
  const { id, today } = useMember();
  const hasNewResult = useSeats().withNewResult.some((other) => other.id === group.id);
  const online = useOnline();
  const { counted: occurrences, status } = useGroupToday(group);
  const [done, total] = [countDone(occurrences), occurrences.length];
  const ownOpen = occurrences.filter(({ ownerId, state }) => ownerId === id && state === 'open').length;
  const hasProgress = status === 'ready' && total > 0;

  return (
    <Card onPress={() => router.navigate(`/groups/${group.id}`)} className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text
          variant="strong"
          maxFontSizeMultiplier={1.7}
          className="flex-1 text-[18px] font-bold leading-[24px]"
        >
          {group.name}
        </Text>
        <Icon name="chevron-forward" size={18} tone="edge" />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Faces ids={group.memberIds} />
        <Text variant="caption" tone="quiet">
          {plural(group.memberIds.length, 'member')}
        </Text>
        {hasNewResult && <Tag tone="flame" icon="trophy" label="The result is in" />}
        {group.challenge && (
          <Tag tone="calm" icon="trophy-outline" label={describeProgress(group.challenge, today)} />
        )}
      </View>
      {hasProgress && <ProgressBar tone="done" label="Done today" value={done / total} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" tone="quiet">
          {hasProgress ? `${done} of ${total} done today` : WITHOUT_PROGRESS[online ? status : 'offline']}
        </Text>
        {ownOpen > 0 && <Tag tone="flame" icon="time-outline" label={`${ownOpen} left for you`} />}
      </View>
    </Card>
  );
}
