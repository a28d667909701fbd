import { View } from 'react-native';

import { TINT_CLASS, type Tone } from '@/shared/theme/tones';

import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  tone = 'flame',
  size = 36,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View
      className={`items-center justify-center ${TINT_CLASS[tone]}`}
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}
