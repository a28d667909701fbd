import { View } from 'react-native';

import type { Week } from '@/domain/accounts/insights';
import { keptPercent } from '@/domain/groups/leaderboard';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { formatDayOfMonth } from '@/shared/utils/format/dates';

import { describeKept } from '../services/describeKept';

const FULL_HEIGHT = 104;
const STUB_HEIGHT = 3;

function WeekBar({ week, current }: { week: Week; current: boolean }) {
  const percent = keptPercent(week.done, week.failed);
  const start = formatDayOfMonth(week.start);
  const fill = current ? 'bg-flame' : 'bg-flame/70';
  const small = { variant: 'fine', tone: current ? 'ink' : 'quiet', maxFontSizeMultiplier: 1.1 } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={`${current ? 'This week' : `Week of ${start}`}: ${describeKept(week)}`}
      className="flex-1 items-center justify-end gap-1"
    >
      <Text {...small} className="text-[11px] tracking-[-0.4px]">
        {percent === null ? '–' : percent}
      </Text>
      <View
        className={`w-[72%] max-w-[36px] rounded-b-[2px] rounded-t-[7px] ${percent === null ? 'bg-line' : fill}`}
        style={{ height: Math.max(STUB_HEIGHT, (FULL_HEIGHT * (percent ?? 0)) / 100) }}
      />
      <Text {...small} className="text-center text-[11px] leading-[14px]">
        {start.replace(' ', '\n')}
      </Text>
    </View>
  );
}

export const WeekChart = ({ weeks }: { weeks: Week[] }) => (
  <Card className="gap-3">
    <View>
      <Text variant="heading">Week by week</Text>
      <Text variant="caption" tone="quiet">
        Percent of commitments kept
      </Text>
    </View>
    <View className="min-h-[156px] flex-row">
      {weeks.map((week, index) => (
        <WeekBar key={week.start} week={week} current={index === weeks.length - 1} />
      ))}
    </View>
  </Card>
);
