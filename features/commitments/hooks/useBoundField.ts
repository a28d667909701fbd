import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

/** A form's field as the props that the kit's controls take. */
export function useBoundField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return { value, onChange, error: fieldState.error?.message };
}
