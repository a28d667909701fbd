import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TINT_CLASS, type Tone } from '@/shared/theme/tones';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** Further buttons, beside the action. */
  children?: ReactNode;
  /** For a page's footer, where large text would leave no room for the page. */
  pinned?: boolean;
  className?: string;
};

export function Callout({
  message,
  title,
  tone = 'calm',
  icon = tone === 'failed' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
  children,
  pinned = false,
  className = '',
}: Props) {
  useAnnouncement(tone === 'failed' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'failed' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-2xl p-3.5 ${TINT_CLASS[tone]} ${className}`}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View className="flex-1 gap-0.5">
        {Boolean(title) && <Text variant="label">{title}</Text>}
        <Text variant="caption" leftToRight maxFontSizeMultiplier={pinned ? 1.2 : 2}>
          {message}
        </Text>
        {Boolean(action || children) && (
          <View className="mt-2 flex-row flex-wrap gap-2">
            {action && <Button compact variant="neutral" {...action} />}
            {children}
          </View>
        )}
      </View>
    </View>
  );
}
