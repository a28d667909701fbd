import { View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Two to four short options. Its label is for screen readers; inside a Field it gets a visible one. */
export function Segmented<Value>({ label, options, value, onChange, disabled }: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-2xl bg-quiet-tint p-0.5 ${disabled ? 'opacity-50' : ''}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'flame' : 'quiet';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-[14px] border px-2 py-1 ${chosen ? 'border-edge/50 bg-card' : 'border-transparent'}`}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text variant="label" tone={tone} maxFontSizeMultiplier={1.4} className="shrink text-center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
