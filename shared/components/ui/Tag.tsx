import { memo } from 'react';
import { View } from 'react-native';

import { TINT_CLASS, type Tone } from '@/shared/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Without the pill, for a line of small print. */
  plain?: boolean;
  className?: string;
};

export const Tag = memo(function Tag({ label, tone = 'quiet', icon, plain = false, className = '' }: Props) {
  const content = (
    <>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="fine" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
        {label}
      </Text>
    </>
  );
  const pill = `shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${TINT_CLASS[tone]}`;
  return (
    // The outer row keeps the pill at its own size, whichever way its parent stretches it.
    <View className={`max-w-full flex-row items-center gap-1 ${className}`}>
      {plain ? content : <View className={pill}>{content}</View>}
    </View>
  );
});
