import { type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { RuleTerms } from '@/domain/recurring';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { TimeField } from '@/shared/components/ui/TimeField';
import { WeekdayChips } from '@/shared/components/ui/WeekdayChips';

import { useBoundField } from '../hooks/useBoundField';
import { SessionLengthField } from './SessionLengthField';

type Schedule = Pick<RuleTerms, 'cadence' | 'weekdays' | 'dueTime' | 'focusMinutes'>;

const CADENCES = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
] as const;

/** The schedule of a routine or of a group's recurring commitment, in any form that has its four fields. */
export function RepeatFields<Values extends Schedule, Output>(props: {
  control: Control<Values, unknown, Output>;
}) {
  // react-hook-form's Control can't be narrowed to a part of its fields.
  const control = props.control as unknown as Control<Schedule>;
  const cadence = useBoundField(control, 'cadence');
  const weekdays = useBoundField(control, 'weekdays');
  const dueTime = useBoundField(control, 'dueTime');
  const focusMinutes = useBoundField(control, 'focusMinutes');

  return (
    <View className="gap-4">
      <ChipRow label="Repeats" options={CADENCES} {...cadence} />
      {cadence.value === 'weekly' && <WeekdayChips label="On these days" {...weekdays} />}
      <TimeField label="Due time" {...dueTime} />
      <SessionLengthField {...focusMinutes} />
    </View>
  );
}
