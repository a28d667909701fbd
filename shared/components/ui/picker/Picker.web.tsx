import { useState } from 'react';
import { View } from 'react-native';

import type { PickerProps } from './pickerValue';

// Without a maximum, browsers take six digits for the year.
const LAST_DATE = '9999-12-31';

export function Picker({ mode, label, value, onChange, min, max, disabled, invalid }: PickerProps) {
  // Half-typed input is empty, or has a year such as 0020. It stays here, and the form keeps its last value.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function change(typed: string) {
    const isWhole = typed !== '' && !(mode === 'date' && typed.startsWith('0'));
    setUnfinished(isWhole ? null : typed);
    if (isWhole) onChange(typed);
  }

  return (
    <View className={`field-box px-3 ${invalid ? 'border-failed' : ''} ${disabled ? 'opacity-50' : ''}`}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        required
        value={unfinished ?? value}
        min={min}
        max={mode === 'date' ? (max ?? LAST_DATE) : max}
        disabled={disabled}
        onChange={(event) => change(event.target.value)}
        onBlur={() => setUnfinished(null)}
        className="field-input h-[50px] bg-transparent py-0"
      />
    </View>
  );
}
