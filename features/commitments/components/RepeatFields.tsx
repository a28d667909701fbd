import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { typedMinutes } from '@/domain/commitments/focusTimer';
import { MAX_TIMES_A_WEEK } from '@/domain/input/limits';
import type { RuleTerms } from '@/domain/recurrence/rule';
import { LengthField } from '@/features/focus/lazy';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { TimeField } from '@/shared/components/ui/TimeField';
import { WeekdayChips } from '@/shared/components/ui/WeekdayChips';

import { useBoundField } from '../hooks/useBoundField';

type Props = { value: number | null; onChange(minutes: number | null): void; error?: string };

/** The focus minutes that each occurrence asks for, if any. */
function SessionLengthField({ value, onChange, error }: Props) {
  const [length, setLength] = useState(value === null ? null : String(value || ''));

  function change(typed: string | null) {
    setLength(typed);
    onChange(typed === null ? null : typedMinutes(typed));
  }

  return (
    <LengthField
      label="Focus session"
      hint={value === null ? undefined : 'Only a finished session at least this long completes it.'}
      length={length}
      error={error}
      onChange={change}
      onClear={() => change(null)}
    />
  );
}

type Schedule = Pick<RuleTerms, 'cadence' | 'weekdays' | 'timesAWeek' | 'dueTime' | 'focusMinutes'>;

const CADENCES = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'target', label: 'Times a week' },
] as const;

const TIMES = Array.from({ length: MAX_TIMES_A_WEEK }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}`,
}));

/** The schedule of a routine or of a group's recurring commitment, in any form that has its fields. */
export function RepeatFields<Values extends Schedule, Output>(props: {
  control: Control<Values, unknown, Output>;
}) {
  // react-hook-form's Control can't be narrowed to a part of its fields.
  const control = props.control as unknown as Control<Schedule>;
  const cadence = useBoundField(control, 'cadence');
  const weekdays = useBoundField(control, 'weekdays');
  const timesAWeek = useBoundField(control, 'timesAWeek');
  const dueTime = useBoundField(control, 'dueTime');
  const focusMinutes = useBoundField(control, 'focusMinutes');

  return (
    <View className="gap-4">
      <ChipRow label="Repeats" options={CADENCES} {...cadence} />
      {cadence.value === 'weekly' && <WeekdayChips label="On these days" {...weekdays} />}
      {cadence.value === 'target' && (
        <ChipRow
          fill
          label="How many times"
          hint="On any days from Monday to Sunday, one a day."
          options={TIMES}
          {...timesAWeek}
        />
      )}
      <TimeField label={cadence.value === 'target' ? 'Due time on Sunday' : 'Due time'} {...dueTime} />
      <SessionLengthField {...focusMinutes} />
    </View>
  );
}
