import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/shared/components/ui/Text';
import { usePalette } from '@/shared/theme/palette';
import type { Tone } from '@/shared/theme/tones';

const STROKE = 12;

type RingProps = { size: number; progress: number; tone: Tone; children: ReactNode };

/** A ring that fills clockwise from the top. It is made of views, which spares the screen an SVG library. */
function Ring({ size, progress, tone, children }: RingProps) {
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

type Props = { figure: string; caption: string; progress: number; tone?: Tone; large?: boolean };

/** A figure in a ring. On a short screen it shrinks, to leave room for what is beneath it. */
export function Dial({ figure, caption, progress, tone = 'calm', large = false }: Props) {
  const short = useWindowDimensions().height < 700;
  const size = (large ? 280 : 208) * (short ? 0.75 : 1);
  const fontSize = Math.round(size * (figure.length > 3 ? 0.21 : 0.27));

  return (
    <Ring size={size} progress={progress} tone={tone}>
      <View accessible role="timer" className="items-center">
        <Text variant="figure" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize + 8 }}>
          {figure}
        </Text>
        <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.1}>
          {caption}
        </Text>
      </View>
    </Ring>
  );
}
