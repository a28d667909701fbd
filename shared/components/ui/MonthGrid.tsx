import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/time';
import { type Month, weeksOfMonth } from '@/domain/time/calendar';
import { formatFullDate } from '@/shared/utils/format/dates';
import { firstWeekday } from '@/shared/utils/format/deviceHabits';
import { shortWeekdayName, weekOrder } from '@/shared/utils/format/weekdays';

import { Text } from './Text';

/** They differ in more than colour. */
export const DAY_LOOKS = {
  plain: { disc: '', tone: 'ink', variant: 'caption' },
  later: { disc: '', tone: 'quiet', variant: 'caption' },
  today: { disc: 'border-2 border-flame', tone: 'ink', variant: 'label' },
  counted: { disc: 'bg-flame', tone: 'on-flame', variant: 'label' },
  kept: { disc: 'bg-done', tone: 'on-flame', variant: 'label' },
  missed: { disc: 'border-2 border-dashed border-failed bg-failed-tint', tone: 'failed', variant: 'label' },
  away: { disc: 'border border-calm/40 bg-calm-tint', tone: 'calm', variant: 'caption' },
} as const;

type DayProps = {
  date: LocalDate;
  look: keyof typeof DAY_LOOKS;
  /** Read out after the date. */ state: string;
};

export function DayDisc({ date, look, state }: DayProps) {
  const { disc, ...text } = DAY_LOOKS[look];
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatFullDate(date)}, ${state}`}
      className={`h-[34px] w-[34px] items-center justify-center rounded-full ${disc}`}
    >
      <Text {...text} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

type Props = {
  month: Month;
  /** Draws a day, given the dates of its row. */
  children(date: LocalDate, row: (LocalDate | null)[]): ReactNode;
};

export const MonthGrid = ({ month, children }: Props) => (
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
    {weeksOfMonth(month, firstWeekday()).map((row, week) => (
      <View key={week} className="flex-row">
        {row.map((date, index) => (
          <View key={date ?? index} className="flex-1 items-center">
            {date !== null && children(date, row)}
          </View>
        ))}
      </View>
    ))}
  </View>
);
