import { useState } from 'react';

import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '@/domain/limits';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { TextField } from '@/shared/components/ui/TextField';

export const USUAL_MINUTES = 25;

const PRESETS = [USUAL_MINUTES, 50, 90];

type Props = { length: string; least: number | null; error?: string; onChange(length: string): void };

export function LengthField({ length, least, error, onChange }: Props) {
  const [typing, setTyping] = useState(false);
  const presets = (least ? [least, ...PRESETS.filter((minutes) => minutes > least)] : PRESETS).map(String);
  const custom = typing || !presets.includes(length);

  function choose(choice: string) {
    setTyping(choice === 'custom');
    if (choice !== 'custom') onChange(choice);
  }

  return (
    <>
      <ChipRow
        label="Length"
        tone="calm"
        options={[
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
    </>
  );
}
