import { View } from 'react-native';

import { usePalette } from '@/shared/theme/palette';
import type { Tone } from '@/shared/theme/tones';

type Props = {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
  className?: string;
};

export function ProgressBar({ value, label, tone = 'flame', className = '' }: Props) {
  const palette = usePalette();
  const percent = Math.min(100, Math.max(0, Math.round(value * 100) || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 overflow-hidden rounded-full bg-line ${className}`}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: palette[tone] }}
      />
    </View>
  );
}
