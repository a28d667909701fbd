import { Image } from 'react-native';

import { usePalette } from '@/shared/theme/palette';

const ASPECT_RATIO = 600 / 280;

export function Wordmark({ height = 72 }: { height?: number }) {
  return (
    <Image
      accessible
      accessibilityLabel="Upheld"
      source={require('../../../assets/wordmark.png')}
      resizeMode="contain"
      tintColor={usePalette().flame}
      style={{ height, width: height * ASPECT_RATIO }}
    />
  );
}
