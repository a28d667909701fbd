import DateTimePicker from '@react-native-community/datetimepicker';

import { usePalette, useScheme } from '@/shared/theme/palette';

import { nativePickerOptions, type PickerProps } from './pickerValue';

/** iOS's compact picker, which opens its own calendar or wheel. */
export function Picker(props: PickerProps) {
  return (
    <DateTimePicker
      {...nativePickerOptions(props)}
      display="compact"
      accessibilityLabel={props.label}
      disabled={props.disabled}
      accentColor={usePalette().flame}
      themeVariant={useScheme()}
      style={{ alignSelf: 'flex-start', minHeight: 44 }}
    />
  );
}
