import { View } from 'react-native';

import { TINT_CLASS, type Tone } from '@/shared/theme/tones';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = { message: string; icon: IconName; tone?: Tone; detail?: string; onPress?: () => void };

/** A banner across the whole window, for a state that holds on every screen. */
export function Strip({ message, icon, tone = 'quiet', detail, onPress }: Props) {
  const content = (
    <View className="page-column min-h-11 flex-row items-center gap-2 py-1.5">
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={2} maxFontSizeMultiplier={1.4} className="flex-1">
        {message}
      </Text>
      {Boolean(detail) && (
        <Text variant="figure" tone={tone} className="text-[14px] leading-[20px] tracking-[0px]">
          {detail}
        </Text>
      )}
      {onPress && <Icon name="chevron-forward" size={16} tone={tone} />}
    </View>
  );

  return onPress ? (
    <Tappable onPress={onPress} className={`ring-inside ${TINT_CLASS[tone]}`}>
      {content}
    </Tappable>
  ) : (
    <View role="status" className={TINT_CLASS[tone]}>
      {content}
    </View>
  );
}
