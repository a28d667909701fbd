import { View } from 'react-native';

import type { PendingAction } from '@/domain/actions';
import { useDayAndTime } from '@/features/commitments/hooks/useDayAndTime';
import { useClock } from '@/shared/clock/clock';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import { formatAgo } from '@/shared/format/dates';
import { useMember } from '@/shared/session/MemberProvider';

import { describeAction } from '../services/describeAction';
import { syncBy } from '../services/syncBy';
import { Remedies } from './Remedies';

function TimeLimit({ limit }: { limit: number }) {
  const dayAndTime = useDayAndTime();
  const passed = useClock((now) => now > limit);
  return (
    <Text variant="caption" tone={passed ? 'failed' : 'flame'} className="font-semibold">
      {`${passed ? 'Had to' : 'Must'} sync by: ${dayAndTime(limit)}`}
    </Text>
  );
}

export function PendingCard({ action, failing }: { action: PendingAction; failing: boolean }) {
  const { zone } = useMember();
  const age = useClock((now) => formatAgo(action.createdAt, now, zone));
  const { icon, title } = describeAction(action);
  const limit = syncBy(action);

  return (
    <Card className="gap-4">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone={failing ? 'failed' : 'quiet'} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={4}>
            {title}
          </Text>
          <Text variant="caption" tone="quiet">
            {failing ? `${age} · tried ${action.attempts} times` : age}
          </Text>
          {limit !== null && <TimeLimit limit={limit} />}
        </View>
      </View>
      {failing && <Remedies action={action} />}
    </Card>
  );
}
