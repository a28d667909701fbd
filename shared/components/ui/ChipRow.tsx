import { View } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { Field, type FieldProps } from './Field';

type Props<Value> = ChoiceProps<Value> & FieldProps & { tone?: 'flame' | 'calm' };

export function ChipRow<Value>({ options, value, onChange, disabled, tone, ...field }: Props<Value>) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            tone={tone}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
