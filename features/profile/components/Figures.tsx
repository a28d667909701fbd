import { memo } from 'react';
import { View } from 'react-native';

import {
  datesThrough,
  type Days,
  latestWeeks,
  totalsOver,
  weekdayExtremes,
} from '@/domain/accounts/insights';
import { keptPercent } from '@/domain/groups/leaderboard';
import type { LocalDate } from '@/domain/time';
import { Card } from '@/shared/components/ui/Card';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { StatPill } from '@/shared/components/ui/StatPill';
import { Text } from '@/shared/components/ui/Text';
import { firstWeekday } from '@/shared/utils/format/deviceHabits';
import { formatMinutes } from '@/shared/utils/format/durations';
import { weekdayName } from '@/shared/utils/format/weekdays';

import { describeKept } from '../services/describeKept';
import { WeekChart } from './WeekChart';
import { YearMap } from './YearMap';

const CHARTED_WEEKS = 8;

type Props = { days: Days; today: LocalDate };

function Weekdays({ days, today }: Props) {
  const extremes = weekdayExtremes(days, today);
  if (!extremes) {
    return (
      <RowGroup>
        <Row
          icon="calendar-outline"
          tone="quiet"
          title="No weekday stands out yet"
          subtitle="Your strongest and weakest appear once they differ."
        />
      </RowGroup>
    );
  }
  const { strongest, weakest } = extremes;
  return (
    <RowGroup>
      <Row
        icon="trending-up-outline"
        tone="done"
        title={`Strongest on ${weekdayName(strongest.weekday)}s`}
        subtitle={describeKept(strongest)}
      />
      <Row
        icon="trending-down-outline"
        tone="quiet"
        title={`Weakest on ${weekdayName(weakest.weekday)}s`}
        subtitle={describeKept(weakest)}
      />
    </RowGroup>
  );
}

export const Figures = memo(function Figures({ days, today }: Props) {
  const weeks = latestWeeks(days, today, firstWeekday(), CHARTED_WEEKS);
  const recent = totalsOver(days, datesThrough(today, 30));
  const percent = keptPercent(recent.done, recent.failed);

  return (
    <>
      <Card className="gap-3">
        <Text variant="heading">Last 30 days</Text>
        <View className="flex-row gap-2">
          <StatPill tone="calm" value={percent === null ? '—' : `${percent}%`} label="kept" />
          <StatPill tone="done" value={recent.done} label="done" />
          <StatPill tone="quiet" value={recent.failed} label="failed" />
        </View>
      </Card>
      <WeekChart weeks={weeks} />
      <YearMap days={days} today={today} />
      <SectionHeading title="Weekdays" detail="Last 52 weeks" />
      <Weekdays days={days} today={today} />
      <SectionHeading title="Focus time" />
      <RowGroup>
        <Row
          icon="timer-outline"
          tone="calm"
          title="This week"
          value={formatMinutes(weeks.at(-1)?.focusMinutes ?? 0)}
        />
        <Row
          icon="calendar-outline"
          tone="calm"
          title="Last 30 days"
          value={formatMinutes(recent.focusMinutes)}
        />
        <Row
          icon="infinite-outline"
          tone="calm"
          title="All time"
          value={formatMinutes(totalsOver(days).focusMinutes)}
        />
      </RowGroup>
    </>
  );
});
