import { Field, type FieldProps } from './Field';
import { Picker } from './picker/Picker';
import type { PickerProps } from './picker/pickerValue';

type Props = FieldProps & Pick<PickerProps, 'value' | 'onChange' | 'min' | 'max' | 'disabled'>;

/** Every date here is 'YYYY-MM-DD'. */
export function DateField({ value, onChange, min, max, disabled, ...field }: Props) {
  return (
    <Field {...field}>
      <Picker
        mode="date"
        label={field.label}
        invalid={Boolean(field.error)}
        {...{ value, onChange, min, max, disabled }}
      />
    </Field>
  );
}
