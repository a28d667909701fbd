import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/shared/utils/goBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

const EXITS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

/** As in the system's own bars, large text leaves the title room beside the buttons. */
const MAX_TEXT_SCALE = 1.15;

export type PageHeaderProps = {
  title: string;
  subtitle?: string;
  /** Controls at the right. */
  actions?: ReactNode;
  onBack?: () => void;
};

type Props = PageHeaderProps & { kind: 'tab' | keyof typeof EXITS };

export function PageHeader({ kind, title, subtitle, actions, onBack = goBack }: Props) {
  const isTab = kind === 'tab';
  return (
    <View
      className={`page-column flex-row items-center gap-3 pb-2 max-[359px]:gap-1.5 ${isTab ? 'min-h-[68px] pt-4' : 'pt-2'}`}
    >
      {!isTab && <IconButton variant="card" onPress={onBack} {...EXITS[kind]} />}
      <View className="flex-1">
        <Text
          variant={isTab ? 'display' : 'heading'}
          level={1}
          numberOfLines={isTab ? 1 : 2}
          maxFontSizeMultiplier={isTab ? 1 : MAX_TEXT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(actions) && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
