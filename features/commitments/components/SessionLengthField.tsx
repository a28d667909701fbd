import { useState } from 'react';

import { typedMinutes } from '@/domain/focusTimer';
import { LengthField } from '@/features/focus/components/LengthField';

type Props = { value: number | null; onChange(minutes: number | null): void; error?: string };

/** The focus minutes that each occurrence asks for, if any. */
export function SessionLengthField({ value, onChange, error }: Props) {
  const [length, setLength] = useState(value === null ? null : String(value || ''));

  function change(typed: string | null) {
    setLength(typed);
    onChange(typed === null ? null : typedMinutes(typed));
  }

  return (
    <LengthField
      label="Focus session"
      hint={value === null ? undefined : 'Only a finished session at least this long completes it.'}
      length={length}
      error={error}
      onChange={change}
      onClear={() => change(null)}
    />
  );
}
