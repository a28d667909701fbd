type PickerMode = 'date' | 'time';

export type PickerProps = {
  mode: PickerMode;
  label: string;
  /** 'YYYY-MM-DD' or 'HH:mm'. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  disabled?: boolean;
  invalid?: boolean;
};

const toDate = (mode: PickerMode, value: string) =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);

const fromDate = (mode: PickerMode, date: Date) =>
  mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);

/** The phones' pickers run in UTC, so neither the device's zone nor a clock change can shift a value. */
export function nativePickerOptions({ mode, value, onChange, min, max }: PickerProps) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: toDate(mode, value),
    minimumDate: min ? toDate(mode, min) : undefined,
    maximumDate: max ? toDate(mode, max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(fromDate(mode, date)),
  };
}
