import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/shared/theme/palette';
import type { Tone } from '@/shared/theme/tones';

const STROKE = 12;

type Props = { size: number; progress: number; tone: Tone; children: ReactNode };

/** A ring that fills clockwise from the top. It is made of views, which spares the screen an SVG library. */
export function Ring({ size, progress, tone, children }: Props) {
  const palette = usePalette();
  const half = size / 2;
  const angle = 360 * progress;
  const square = { position: 'absolute', top: 0, width: size, height: size } as const;
  const circle = { ...square, borderRadius: half, borderWidth: STROKE };
  const turned = (degrees: number) => ({ ...square, transform: [{ rotate: `${degrees}deg` }] });

  // A left half of the ring, turned into a window on the right, shows as an arc of that angle.
  const arc = (from: number, degrees: number) => (
    <View style={turned(from)}>
      <View style={{ ...square, left: half, width: half, overflow: 'hidden' }}>
        <View style={{ ...turned(degrees), left: -half }}>
          <View style={{ ...square, left: 0, width: half, overflow: 'hidden' }}>
            <View style={{ ...circle, left: 0, borderColor: palette[tone] }} />
          </View>
        </View>
      </View>
    </View>
  );
  const cap = (degrees: number) => (
    <View style={{ ...turned(degrees), alignItems: 'center' }}>
      <View
        style={{ width: STROKE, height: STROKE, borderRadius: STROKE / 2, backgroundColor: palette[tone] }}
      />
    </View>
  );

  return (
    <View className="items-center justify-center self-center" style={{ width: size, height: size }}>
      <View className="bg-card" style={{ ...circle, borderColor: palette[`${tone}-tint`] }} />
      {angle > 0 && arc(0, Math.min(angle, 180))}
      {angle > 180 && arc(180, angle - 180)}
      {angle > 180 && cap(180)}
      {cap(0)}
      {cap(angle)}
      {children}
    </View>
  );
}
