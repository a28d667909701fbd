import { View } from 'react-native';

import { nextMilestone } from '@/domain/streaks/milestones';
import { Card } from '@/shared/components/ui/Card';
import { Page } from '@/shared/components/ui/Page';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Tag } from '@/shared/components/ui/Tag';
import { Text } from '@/shared/components/ui/Text';
import { plural } from '@/shared/utils/format/words';

import { useOwnStreak } from '../hooks/useOwnStreak';
import { Flame } from './Flame';
import { MonthCalendar } from './MonthCalendar';

function CurrentStreak() {
  const { current, best, todayCounted } = useOwnStreak();
  const invitation = `Complete a commitment today to ${current > 0 ? 'keep it going' : 'start a streak'}.`;
  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center gap-4">
        <View
          className={`h-[104px] w-[104px] items-center justify-center rounded-full ${current > 0 ? 'bg-flame-tint' : 'bg-quiet-tint'}`}
        >
          <Flame size={60} />
        </View>
        <View className="gap-2">
          <View accessible role="img" aria-label={`Current streak: ${plural(current, 'day')}`}>
            <Text variant="figure" maxFontSizeMultiplier={1.1} className="text-[52px] leading-[56px]">
              {current}
            </Text>
            <Text variant="strong" tone="quiet">
              day streak
            </Text>
          </View>
          <Tag icon="trophy" tone="calm" label={`Best: ${plural(best, 'day')}`} />
        </View>
      </View>
      <Text variant="caption" tone={todayCounted ? 'done' : 'quiet'}>
        {todayCounted ? 'Today is counted. See you tomorrow.' : invitation}
      </Text>
    </Card>
  );
}

function NextMilestone() {
  const { current } = useOwnStreak();
  const next = nextMilestone(current);
  return (
    <Card className="gap-3">
      <View>
        <Text variant="heading">{`Next milestone: ${next} days`}</Text>
        <Text variant="caption" tone="quiet">{`${plural(next - current, 'day')} to go`}</Text>
      </View>
      <ProgressBar value={current / next} label={`${current} of ${next} days`} />
    </Card>
  );
}

export const StreakScreen = () => (
  <Page title="Streak">
    <View className="gap-3">
      <CurrentStreak />
      <NextMilestone />
      <MonthCalendar />
    </View>
  </Page>
);
