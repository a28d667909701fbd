import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/shared/theme/palette';
import { RESTING_SHADOW } from '@/shared/theme/shadows';
import { TINT_CLASS, type Tone } from '@/shared/theme/tones';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A small illustration: an icon on two fanned cards, among sparks. */
function Vignette({ icon, tone = 'flame' }: { icon: IconName; tone?: Tone }) {
  const accent = { backgroundColor: usePalette()[tone] };
  return (
    <View aria-hidden className="h-32 w-40 items-center justify-center">
      <View className={`absolute h-32 w-32 rounded-full ${TINT_CLASS[tone]}`} />
      <View
        className="absolute h-[72px] w-[72px] rounded-card opacity-30"
        style={[accent, { transform: [{ translateX: 9 }, { rotate: '12deg' }] }]}
      />
      <View
        className="surface h-[72px] w-[72px] items-center justify-center p-0"
        style={[RESTING_SHADOW, { transform: [{ translateX: -3 }, { rotate: '-6deg' }] }]}
      >
        <Icon name={icon} size={34} tone={tone} />
      </View>
      <View className="absolute right-3 top-3 h-3 w-3 rounded-full opacity-70" style={accent} />
      <View className="absolute right-0 top-9 h-1.5 w-1.5 rounded-full opacity-40" style={accent} />
      <View className="absolute bottom-5 left-2 h-2 w-2 rounded-full bg-calm opacity-50" />
    </View>
  );
}

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ComponentProps<typeof Button>;
};

export function EmptyView({ icon, title, message, tone, action }: Props) {
  return (
    <View className="w-full max-w-[340px] items-center gap-5 self-center px-4 py-8">
      <Vignette icon={icon} tone={tone} />
      <View className="w-full gap-2">
        <Text variant="heading" className="text-center web:text-balance">
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="quiet" className="text-center web:text-balance">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
