import { useState } from 'react';
import { View } from 'react-native';

import { type Days, totalsOver } from '@/domain/accounts/insights';
import type { LocalDate } from '@/domain/time';
import { datesOf, type Month, monthOf, shiftMonth } from '@/domain/time/calendar';
import { Card } from '@/shared/components/ui/Card';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { Text } from '@/shared/components/ui/Text';
import { formatMonth, monthName } from '@/shared/utils/format/dates';
import { plural } from '@/shared/utils/format/words';

/** By the number done that day. */
const SHADES = ['bg-quiet-tint', 'bg-flame/40', 'bg-flame/70', 'bg-flame'];
const LONGEST_MONTH = 31;

type Props = { days: Days; today: LocalDate };

const shortName = (month: Month) => monthName(month).slice(0, 3);

function describeActivity(days: Days, dates: LocalDate[]) {
  const active = dates.filter((date) => days[date]?.done);
  return `${totalsOver(days, active).done} done on ${plural(active.length, 'day')}`;
}

function MonthStrip({ month, days, today }: Props & { month: Month }) {
  const dates = datesOf(month).filter((date) => date <= today || days[date]?.done);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(month)}: ${describeActivity(days, dates)}`}
      className="flex-row items-center"
    >
      <Text variant="fine" tone="quiet" maxFontSizeMultiplier={1.2} className="w-[34px] text-[11px]">
        {shortName(month)}
      </Text>
      <View className="flex-1 flex-row gap-[2px]">
        {Array.from({ length: LONGEST_MONTH }, (_, index) => {
          const date = dates[index];
          const shade = date ? SHADES[Math.min(days[date]?.done ?? 0, SHADES.length - 1)] : '';
          return <View key={index} className={`h-[13px] flex-1 rounded-[2px] ${shade}`} />;
        })}
      </View>
    </View>
  );
}

const Legend = () => (
  <View aria-hidden className="flex-row items-center justify-end gap-1">
    <Text variant="fine" tone="quiet" maxFontSizeMultiplier={1.4} className="mr-0.5 text-[11px]">
      0
    </Text>
    {SHADES.map((shade) => (
      <View key={shade} className={`h-[11px] w-[11px] rounded-[2px] ${shade}`} />
    ))}
    <Text variant="fine" tone="quiet" maxFontSizeMultiplier={1.4} className="ml-0.5 text-[11px]">
      3 or more a day
    </Text>
  </View>
);

/** Twelve months, one to a row: that fits the narrowest phone, and gives a screen reader twelve stops. */
export function YearMap({ days, today }: Props) {
  const [years, setYears] = useState(0);
  const first = shiftMonth(monthOf(today), 12 * years - 11);
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(first, index));

  return (
    <Card className="gap-3">
      <PeriodStepper
        title={years === 0 ? 'Past year' : `From ${shortName(first)} ${first.slice(0, 4)}`}
        detail={describeActivity(days, months.flatMap(datesOf))}
        unit="year"
        hasEarlier={Object.keys(days).some((date) => monthOf(date) < first)}
        hasLater={years < 0}
        onStep={(direction) => setYears(years + direction)}
      />
      <View>
        {months.map((month) => (
          <MonthStrip key={month} month={month} days={days} today={today} />
        ))}
      </View>
      <Legend />
    </Card>
  );
}
