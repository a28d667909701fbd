import { useState } from 'react';
import { View } from 'react-native';

import { cleanIdentifier } from '@/domain/text';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { TextField } from '@/shared/components/ui/TextField';

const PRESETS = [null, 25, 50, 90];
const OPTIONS = [
  ...PRESETS.map((value) => ({ value, label: String(value ?? 'None') })),
  { value: 'custom' as const, label: 'Custom' },
];

type Props = { value: number | null; onChange(minutes: number | null): void; error?: string };

/** The focus minutes that each occurrence asks for, if any. */
export function SessionLengthField({ value, onChange, error }: Props) {
  const [typed, setTyped] = useState(PRESETS.includes(value) ? null : String(value || ''));

  function type(text: string) {
    setTyped(text);
    onChange(Number(cleanIdentifier(text)) || 0);
  }

  function choose(choice: number | null | 'custom') {
    if (choice === 'custom') return type(typed ?? String(value ?? 30));
    setTyped(null);
    onChange(choice);
  }

  return (
    <View className="gap-3">
      <ChipRow<number | null | 'custom'>
        label="Focus session, in minutes"
        tone="calm"
        options={OPTIONS}
        value={typed === null ? value : 'custom'}
        onChange={choose}
        hint={value === null ? undefined : 'Only a finished session at least this long completes it.'}
      />
      {typed !== null && (
        <TextField
          label="Focus minutes"
          inputMode="numeric"
          suffix="min"
          selectTextOnFocus
          value={typed}
          onChangeText={type}
          error={error}
        />
      )}
    </View>
  );
}
