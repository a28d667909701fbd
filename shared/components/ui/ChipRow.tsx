import { View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  selected: boolean;
  icon?: IconName;
  tone?: 'flame' | 'calm';
  disabled?: boolean;
  className?: string;
};

const SELECTED = { flame: 'border-flame bg-flame-tint', calm: 'border-calm bg-calm-tint' };

/** One choice of a ChipRow. */
function Chip({
  label,
  onPress,
  selected,
  icon,
  tone = 'flame',
  disabled = false,
  className = '',
}: ChipProps) {
  const look = selected ? SELECTED[tone] : 'border-line bg-card';
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-[1.5px] px-3.5 py-1 ${look} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? tone : 'quiet'} />}
      <Text variant="label" tone={selected ? tone : 'ink'} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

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
