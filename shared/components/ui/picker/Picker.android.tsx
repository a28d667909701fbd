import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { formatClock, formatFullDate } from '@/shared/utils/format/dates';
import { uses24HourClock } from '@/shared/utils/format/deviceHabits';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { nativePickerOptions, type PickerProps } from './pickerValue';

export function Picker(props: PickerProps) {
  const { mode, label, value, disabled, invalid } = props;
  const shown = mode === 'date' ? formatFullDate(value) : formatClock(value);

  return (
    <Tappable
      aria-label={`${label}, ${shown}`}
      disabled={disabled}
      onPress={() =>
        DateTimePickerAndroid.open({ ...nativePickerOptions(props), is24Hour: uses24HourClock() })
      }
      className={`field-box ${invalid ? 'border-failed' : ''} ${disabled ? 'opacity-50' : ''}`}
    >
      <Text className="flex-1">{shown}</Text>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} tone="quiet" />
    </Tappable>
  );
}
