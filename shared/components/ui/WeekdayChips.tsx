import { View } from 'react-native';

import { weekdayName, weekOrder } from '@/shared/utils/format/weekdays';

import { Field, type FieldProps } from './Field';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = FieldProps & {
  /** 1 (Monday) to 7. */
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
};

export function WeekdayChips({ value, onChange, ...field }: Props) {
  const toggle = (weekday: number) =>
    onChange(value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday].sort());

  return (
    <Field {...field}>
      {/* Seven 44 px targets are wider than a small phone's column, so there they reach into its margins. */}
      <View
        role="group"
        aria-label={field.label}
        className="-mx-2.5 max-w-[364px] flex-row min-[340px]:-mx-0.5"
      >
        {weekOrder().map((weekday) => {
          const chosen = value.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              aria-checked={chosen}
              aria-label={weekdayName(weekday)}
              onPress={() => toggle(weekday)}
              className="min-h-11 flex-1 justify-center rounded-full p-[3px]"
            >
              <View
                className={`aspect-square w-full items-center justify-center rounded-full border-[1.5px] ${chosen ? 'border-flame bg-flame' : 'border-line bg-card'}`}
              >
                <Text variant="label" tone={chosen ? 'on-flame' : 'ink'} maxFontSizeMultiplier={1.3}>
                  {weekdayName(weekday).slice(0, 2)}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}
