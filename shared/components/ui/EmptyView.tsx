import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/shared/theme/tones';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Vignette } from './Vignette';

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
