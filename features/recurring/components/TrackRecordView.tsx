import { useState } from 'react';
import { View } from 'react-native';

import { absenceFrom } from '@/domain/recurrence/occurrences';
import type { RecurringRule } from '@/domain/recurrence/rule';
import type { Mark, TrackRecord } from '@/domain/recurrence/trackRecord';
import type { LocalDate } from '@/domain/time';
import { monthOf, shiftMonth } from '@/domain/time/calendar';
import { Card } from '@/shared/components/ui/Card';
import { DAY_LOOKS, DayDisc, MonthGrid } from '@/shared/components/ui/MonthGrid';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { StatPill } from '@/shared/components/ui/StatPill';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { formatMonth } from '@/shared/utils/format/dates';

import { useTrackRecord } from '../hooks/useTrackRecord';
import { trackFigures } from '../services/trackFigures';

/** A day with several marks is drawn with the first. */
const MARK_NAMES: Record<Mark, string> = { kept: 'Kept', missed: 'Missed', away: 'Away' };
const MARKS = Object.keys(MARK_NAMES) as Mark[];

const Legend = () => (
  <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
    {MARKS.map((mark) => (
      <View key={mark} className="flex-row items-center gap-1.5">
        <View className={`h-4 w-4 rounded-full ${DAY_LOOKS[mark].disc}`} />
        <Text variant="caption" tone="quiet">
          {MARK_NAMES[mark]}
        </Text>
      </View>
    ))}
  </View>
);

function Calendar({ rule, record: { months, ownerId } }: { rule: RecurringRule; record: TrackRecord }) {
  const { id, account, access, today } = useMember();
  const [steps, setSteps] = useState(0);
  const month = shiftMonth(monthOf(today), steps);
  const marked = months[month] ?? {};
  const knownMonths = [monthOf(today), ...Object.keys(months)];
  const plansAway = (date: LocalDate) =>
    ownerId === id && date >= today && absenceFrom(rule, { ...account, ...access }, date) !== undefined;

  function drawDay(date: LocalDate) {
    const marks = MARKS.filter(
      (mark) => marked[mark]?.includes(Number(date.slice(8))) || (mark === 'away' && plansAway(date)),
    );
    if (marks[0]) return <DayDisc date={date} look={marks[0]} state={marks.join(' and ')} />;
    if (date === today) return <DayDisc date={date} look="today" state="today" />;
    if (date > today) return <DayDisc date={date} look="later" state="still to come" />;
    return <DayDisc date={date} look="plain" state="nothing due" />;
  }

  return (
    <Card className="gap-3">
      <PeriodStepper
        title={formatMonth(month)}
        detail={`${marked.kept?.length ?? 0} kept · ${marked.missed?.length ?? 0} missed`}
        unit="month"
        hasEarlier={knownMonths.some((known) => known < month)}
        hasLater={knownMonths.some((known) => known > month)}
        onStep={(direction) => setSteps(steps + direction)}
      />
      <MonthGrid month={month}>{drawDay}</MonthGrid>
      <Legend />
    </Card>
  );
}

/** How one member has kept a rule: their runs, their share and their calendar. */
export function TrackRecordView({ rule, ownerId }: { rule: RecurringRule; ownerId: string }) {
  const { record, status, retry } = useTrackRecord({ ruleId: rule.id, groupId: rule.groupId, ownerId });
  if (status !== 'ready') return <NotReadyView status={status} retry={retry} />;
  const { run, best, percent } = trackFigures(record);

  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        <StatPill icon="flame" value={run} label="in a row" />
        <StatPill icon="trophy" tone="calm" value={best} label="best run" />
        <StatPill tone="done" value={percent === null ? '—' : `${percent}%`} label="kept" />
      </View>
      <Calendar rule={rule} record={record} />
    </View>
  );
}
