import { useState } from 'react';
import { View } from 'react-native';

import { USUAL_MINUTES } from '@/domain/commitments/focusTimer';
import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '@/domain/input/limits';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import type { FieldProps } from '@/shared/components/ui/Field';
import { TextField } from '@/shared/components/ui/TextField';

const PRESETS = [USUAL_MINUTES, 50, 90];

type Props = FieldProps & {
  /** The minutes as they were typed, or null for no session. */
  length: string | null;
  least?: number | null;
  onChange(length: string): void;
  /** Adds the choice of no session. */
  onClear?(): void;
};

export function LengthField({ length, least, error, onChange, onClear, ...field }: Props) {
  const [typing, setTyping] = useState(false);
  const presets = (least ? [least, ...PRESETS.filter((minutes) => minutes > least)] : PRESETS).map(String);
  const custom = length !== null && (typing || !presets.includes(length));

  function choose(choice: string | null) {
    setTyping(choice === 'custom');
    if (choice === null) onClear?.();
    else onChange(choice === 'custom' ? (length ?? String(USUAL_MINUTES)) : choice);
  }

  return (
    <View className="gap-3">
      <ChipRow<string | null>
        {...field}
        fill
        tone="calm"
        options={[
          ...(onClear ? [{ value: null, label: 'None' }] : []),
          ...presets.map((value) => ({ value, label: `${value} min` })),
          { value: 'custom', label: 'Custom' },
        ]}
        value={custom ? 'custom' : length}
        onChange={choose}
      />
      {custom && (
        <TextField
          label="Custom length"
          hideLabel
          inputMode="numeric"
          suffix="min"
          autoFocus={typing}
          selectTextOnFocus
          value={length}
          onFocus={() => setTyping(true)}
          onChangeText={onChange}
          hint={`From ${least ?? MIN_FOCUS_MINUTES} to ${MAX_FOCUS_MINUTES} minutes.`}
          error={error}
        />
      )}
    </View>
  );
}
