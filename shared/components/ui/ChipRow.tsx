import { View } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { Field, type FieldProps } from './Field';

type Props<Value> = ChoiceProps<Value> &
  FieldProps & {
    tone?: 'flame' | 'calm';
    /** Spans the width, and wraps by halves, so that no chip is left alone on a line. */
    fill?: boolean;
  };

export function ChipRow<Value>({ options, value, onChange, disabled, tone, fill, ...field }: Props<Value>) {
  const inColumns = options.length === 4 ? 'max-[374px]:min-w-[48%]' : '';
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      tone={tone}
      selected={option.value === value}
      disabled={disabled}
      onPress={() => onChange(option.value)}
      className={fill ? `grow ${inColumns}` : ''}
    />
  ));
  const middle = Math.ceil(chips.length / 2);
  const halves = [chips.slice(0, middle), chips.slice(middle)].map((half, index) => (
    <View key={index} className="max-w-full grow flex-row flex-wrap gap-2">
      {half}
    </View>
  ));

  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {fill ? halves : chips}
      </View>
    </Field>
  );
}
