import { useState } from 'react';
import { View } from 'react-native';

import { localDate, localTime, zonedInstant } from '@/domain/time';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { DateField } from '@/shared/components/ui/DateField';
import { Field } from '@/shared/components/ui/Field';
import { TimeField } from '@/shared/components/ui/TimeField';
import { useCramped } from '@/shared/components/ui/useCramped';
import { useMinute } from '@/shared/hooks/useClock';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';
import { useMember } from '@/shared/hooks/useMember';

import { useBoundField } from '../hooks/useBoundField';
import type { DraftControl } from '../hooks/useDraftForm';
import {
  type DeadlineChoice,
  deadlineOf,
  deadlinePresets,
  lastDateOffered,
} from '../services/deadlineChoices';

export function DeadlineField({ control }: { control: DraftControl }) {
  const { value, onChange, error } = useBoundField(control, 'deadline');
  const { zone, today } = useMember();
  const dayAndTime = useDayAndTime();
  const now = useMinute();
  const cramped = useCramped();
  const [askedToPick, setAskedToPick] = useState(false);

  const presets = deadlinePresets(now, zone);
  const picking = askedToPick || !presets.some((preset) => preset.value === value);
  const deadline = deadlineOf(value, now);
  const [date, time] = [localDate(deadline, zone), localTime(deadline, zone)];

  function choose(choice: DeadlineChoice | 'pick') {
    setAskedToPick(choice === 'pick');
    onChange(choice === 'pick' ? deadline : choice);
  }

  function pick(newDate: string, newTime: string) {
    setAskedToPick(true);
    onChange(zonedInstant(newDate, newTime, zone));
  }

  return (
    <Field label="Deadline" hint={picking ? undefined : dayAndTime(deadline)} error={error}>
      <ChipRow<DeadlineChoice | 'pick'>
        label="Deadline"
        hideLabel
        fill
        options={[...presets, { label: 'Pick…', value: 'pick' }]}
        value={picking ? 'pick' : value}
        onChange={choose}
      />
      {picking && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          <DateField
            label="Date"
            value={date}
            min={today}
            max={lastDateOffered(now, zone)}
            onChange={(newDate) => pick(newDate, time)}
            className={cramped ? 'w-full' : 'min-w-[146px] flex-1'}
          />
          <TimeField
            label="Time"
            value={time}
            onChange={(newTime) => pick(date, newTime)}
            className={cramped ? 'w-full' : 'min-w-[132px] flex-1'}
          />
        </View>
      )}
    </Field>
  );
}
