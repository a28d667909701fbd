import { View } from 'react-native';

import { TINT_CLASS, type Tone } from '@/shared/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { value: string | number; label: string; icon?: IconName; tone?: Tone };

/** A figure over its label. In a row, pills share the width. */
export function StatPill({ value, label, icon, tone = 'flame' }: Props) {
  return (
    <View accessible className={`flex-1 items-center rounded-[18px] px-0.5 py-3 ${TINT_CLASS[tone]}`}>
      <View className="max-w-full flex-row items-center gap-1">
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text
          variant="figure"
          tone={tone}
          maxFontSizeMultiplier={1.2}
          className="shrink text-center text-[20px] leading-[26px]"
        >
          {value}
        </Text>
      </View>
      <Text variant="fine" tone={tone} maxFontSizeMultiplier={1.4} className="text-center">
        {label}
      </Text>
    </View>
  );
}
