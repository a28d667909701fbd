import { View } from 'react-native';

import type { LocalDate } from '@/domain/time';
import { Text } from '@/shared/components/ui/Text';
import { formatFullDate } from '@/shared/format/dates';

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
export function CalendarWeek({ week, countedDates, today }: Props) {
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
