import { useState } from 'react';
import { View } from 'react-native';

import { isCounted } from '@/domain/streaks/streak';
import { type LocalDate, localDate } from '@/domain/time';
import { datesOf, firstDateOf, type Month, monthOf, shiftMonth, weeksOfMonth } from '@/domain/time/calendar';
import { Callout } from '@/shared/components/ui/Callout';
import { Card } from '@/shared/components/ui/Card';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { Text } from '@/shared/components/ui/Text';
import { useList } from '@/shared/hooks/useList';
import { useAccount, useMember } from '@/shared/hooks/useMember';
import { countedDaysList } from '@/shared/sync/queries/own';
import { formatFullDate, formatMonth } from '@/shared/utils/format/dates';
import { firstWeekday } from '@/shared/utils/format/deviceHabits';
import { shortWeekdayName, weekOrder } from '@/shared/utils/format/weekdays';
import { plural } from '@/shared/utils/format/words';

/** A month's counted dates. The newest runs, pending completions included, are known without the server. */
function useCountedDates(month: Month) {
  const member = useMember();
  const account = useAccount();
  const { docs, status, retry } = useList(countedDaysList(member, month));
  const knownFrom = account.streak.runs[0]?.from ?? '';

  return {
    dates: datesOf(month).filter(
      (date) => isCounted(account.streak, date) || docs.some((day) => day.date === date),
    ),
    status: knownFrom <= firstDateOf(month) ? ('ready' as const) : status,
    retry,
  };
}

type DayProps = { date: LocalDate; today: LocalDate; counted: boolean };

function stateOf({ date, today, counted }: DayProps) {
  if (date === today) return counted ? 'today, counted' : 'today, not counted yet';
  if (counted) return 'counted';
  return date < today ? 'not counted' : 'still to come';
}

function Day(day: DayProps) {
  const { date, today, counted } = day;
  const outline = date === today ? 'border-2 border-flame' : '';
  const plainTone = date > today ? 'quiet' : 'ink';
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatFullDate(date)}, ${stateOf(day)}`}
      className={`h-[34px] w-[34px] items-center justify-center rounded-full ${counted ? 'bg-flame' : outline}`}
    >
      <Text
        variant={counted || date === today ? 'label' : 'caption'}
        tone={counted ? 'on-flame' : plainTone}
        maxFontSizeMultiplier={1.3}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

type Props = { week: (LocalDate | null)[]; countedDates: LocalDate[]; today: LocalDate };

/** A band joins the counted days that follow one another. */
function CalendarWeek({ week, countedDates, today }: Props) {
  const counted = week.map((date) => date !== null && countedDates.includes(date));
  return (
    <View className="flex-row">
      {week.map((date, index) => (
        <View key={date ?? index} className="flex-1 items-center">
          {counted[index] && counted[index - 1] && (
            <View className="absolute inset-y-0 left-0 right-1/2 bg-flame-tint" />
          )}
          {counted[index] && counted[index + 1] && (
            <View className="absolute inset-y-0 left-1/2 right-0 bg-flame-tint" />
          )}
          {date !== null && <Day date={date} today={today} counted={counted[index] === true} />}
        </View>
      ))}
    </View>
  );
}

export function MonthCalendar() {
  const { today, zone } = useMember();
  const account = useAccount();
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
        <Callout
          tone="quiet"
          icon="cloud-offline-outline"
          message="You’re offline, so earlier days may be missing."
        />
      )}
      {status === 'failed' && (
        <Callout
          tone="failed"
          message="Earlier days couldn’t be loaded."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </Card>
  );
}
