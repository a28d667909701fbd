import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/shared/components/ui/Text';
import type { Tone } from '@/shared/theme/tones';

import { Ring } from './Ring';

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
