import { View } from 'react-native';

import { Icon } from '@/shared/components/ui/Icon';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Text } from '@/shared/components/ui/Text';
import { TINT_CLASS } from '@/shared/theme/tones';

import type { DayTally } from '../services/agenda';
import { restingWords } from '../services/restingWords';

/** How far the day has come, or a word on it once nothing is left open. */
export function DaySummary({ tally }: { tally: DayTally }) {
  const { open, done, failed } = tally;
  const total = open + done + failed;
  if (open > 0) {
    return (
      <View className="flex-row items-center gap-3">
        <ProgressBar tone="done" value={done / total} label="Today’s progress" className="flex-1" />
        <Text variant="label" tone="quiet">{`${done} of ${total} kept`}</Text>
      </View>
    );
  }

  const { icon, tone, title, message } = restingWords(tally);
  return (
    <View className={`flex-row items-center gap-3 rounded-card p-4 ${TINT_CLASS[tone]}`}>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-card">
        <Icon name={icon} size={24} tone={tone} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
    </View>
  );
}
