import { useState } from 'react';
import { View } from 'react-native';

import { monthOf, shiftMonth, weeksOfMonth } from '@/domain/calendar';
import { localDate } from '@/domain/time';
import { Card } from '@/shared/components/ui/Card';
import { Notice } from '@/shared/components/ui/Notice';
import { Text } from '@/shared/components/ui/Text';
import { formatMonth } from '@/shared/format/dates';
import { firstWeekday } from '@/shared/format/deviceHabits';
import { plural } from '@/shared/format/plural';
import { shortWeekdayName, weekOrder } from '@/shared/format/weekdays';
import { useMember } from '@/shared/session/MemberProvider';

import { useCountedDates } from '../hooks/useCountedDates';
import { CalendarWeek } from './CalendarWeek';
import { PeriodStepper } from './PeriodStepper';

export function MonthCalendar() {
  const { account, today, zone } = useMember();
  const [steps, setSteps] = useState(0);
  const month = shiftMonth(monthOf(today), steps);
  const { dates, status, retry } = useCountedDates(month);
  // A change of zone can leave a counted date just outside the account's own span.
  const knownMonths = [
    localDate(account.createdAt, zone),
    today,
    ...account.streak.runs.flatMap(({ from, to }) => [from, to]),
  ].map(monthOf);

  return (
    <Card className="gap-3">
      <PeriodStepper
        title={formatMonth(month)}
        detail={status === 'loading' ? 'Loading…' : plural(dates.length, 'active day')}
        unit="month"
        hasEarlier={knownMonths.some((known) => known < month)}
        hasLater={knownMonths.some((known) => known > month)}
        onStep={(direction) => setSteps(steps + direction)}
      />
      <View className="-mx-1 gap-2">
        <View aria-hidden className="flex-row">
          {weekOrder().map((weekday) => (
            <Text
              key={weekday}
              variant="fine"
              tone="quiet"
              maxFontSizeMultiplier={1.2}
              className="flex-1 text-center"
            >
              {shortWeekdayName(weekday)}
            </Text>
          ))}
        </View>
        {weeksOfMonth(month, firstWeekday()).map((week, index) => (
          <CalendarWeek key={index} week={week} countedDates={dates} today={today} />
        ))}
      </View>
      {status === 'offline' && (
        <Notice
          tone="quiet"
          icon="cloud-offline-outline"
          message="You’re offline, so earlier days may be missing."
        />
      )}
      {status === 'failed' && (
        <Notice
          tone="failed"
          message="Earlier days couldn’t be loaded."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </Card>
  );
}
