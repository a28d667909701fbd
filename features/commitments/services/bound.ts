import type { FieldPath, FieldValues, UseControllerReturn } from 'react-hook-form';

/** A form's field as the props that the kit's controls take. */
export const bound = <Values extends FieldValues, Name extends FieldPath<Values>>({
  field: { value, onChange },
  fieldState,
}: UseControllerReturn<Values, Name>) => ({ value, onChange, error: fieldState.error?.message });
