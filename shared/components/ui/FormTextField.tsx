import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to react-hook-form. `error` shows when the form itself has none for this field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
