import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { RuleTerms } from '@/domain/recurring';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { TimeField } from '@/shared/components/ui/TimeField';
import { WeekdayChips } from '@/shared/components/ui/WeekdayChips';

import { bound } from '../services/bound';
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
  const cadence = useController({ control, name: 'cadence' });
  const weekdays = useController({ control, name: 'weekdays' });
  const dueTime = useController({ control, name: 'dueTime' });
  const focusMinutes = useController({ control, name: 'focusMinutes' });

  return (
    <View className="gap-4">
      <ChipRow label="Repeats" options={CADENCES} {...bound(cadence)} />
      {cadence.field.value === 'weekly' && <WeekdayChips label="On these days" {...bound(weekdays)} />}
      <TimeField label="Due time" {...bound(dueTime)} />
      <SessionLengthField {...bound(focusMinutes)} />
    </View>
  );
}
