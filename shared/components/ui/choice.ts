import type { IconName } from './Icon';

/** What every single-choice control takes. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
};
