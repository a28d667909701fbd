import { useState } from 'react';
import { View } from 'react-native';

import { isCounted } from '@/domain/streaks/streak';
import { type LocalDate, localDate } from '@/domain/time';
import { datesOf, firstDateOf, type Month, monthOf, shiftMonth } from '@/domain/time/calendar';
import { Callout } from '@/shared/components/ui/Callout';
import { Card } from '@/shared/components/ui/Card';
import { DayDisc, MonthGrid } from '@/shared/components/ui/MonthGrid';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { useList } from '@/shared/hooks/useList';
import { useAccount, useMember } from '@/shared/hooks/useMember';
import { countedDaysList } from '@/shared/sync/queries/own';
import { formatMonth } from '@/shared/utils/format/dates';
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

function lookOf({ date, today, counted }: DayProps) {
  if (counted) return 'counted';
  if (date === today) return 'today';
  return date > today ? 'later' : 'plain';
}

type Props = { date: LocalDate; row: (LocalDate | null)[]; countedDates: LocalDate[]; today: LocalDate };

/** A band joins the counted days that follow one another. */
function Day({ date, row, countedDates, today }: Props) {
  const isCountedAt = (offset: number) => countedDates.includes(row[row.indexOf(date) + offset] ?? '');
  const day = { date, today, counted: isCountedAt(0) };
  return (
    <>
      {day.counted && isCountedAt(-1) && (
        <View className="absolute inset-y-0 left-0 right-1/2 bg-flame-tint" />
      )}
      {day.counted && isCountedAt(1) && (
        <View className="absolute inset-y-0 left-1/2 right-0 bg-flame-tint" />
      )}
      <DayDisc date={date} look={lookOf(day)} state={stateOf(day)} />
    </>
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
      <MonthGrid month={month}>
        {(date, row) => <Day date={date} row={row} countedDates={dates} today={today} />}
      </MonthGrid>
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
