import { Field, type FieldProps } from './Field';
import { Picker } from './picker/Picker';
import type { PickerProps } from './picker/pickerValue';

type Props = FieldProps & Pick<PickerProps, 'value' | 'onChange' | 'disabled'>;

/** The value is 'HH:mm', whichever clock the device shows. */
export function TimeField({ value, onChange, disabled, ...field }: Props) {
  return (
    <Field {...field}>
      <Picker
        mode="time"
        label={field.label}
        invalid={Boolean(field.error)}
        {...{ value, onChange, disabled }}
      />
    </Field>
  );
}
