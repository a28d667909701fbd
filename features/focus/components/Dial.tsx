import { View } from 'react-native';

import { Text } from '@/shared/components/ui/Text';
import { formatTimer } from '@/shared/format/durations';

import { Ring } from './Ring';

const SIZES = {
  small: { ring: 200, type: 'text-[44px] leading-[52px]' },
  large: { ring: 272, type: 'text-[60px] leading-[68px]' },
};

type Props = { size: keyof typeof SIZES; timeLeft: number | null; progress: number; caption: string };

export function Dial({ size, timeLeft, progress, caption }: Props) {
  const { ring, type } = SIZES[size];
  return (
    <Ring size={ring} progress={progress} tone="calm">
      <View accessible role="timer" className="items-center">
        <Text variant="figure" allowFontScaling={false} className={type}>
          {timeLeft === null ? '––:––' : formatTimer(timeLeft)}
        </Text>
        <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </View>
    </Ring>
  );
}
