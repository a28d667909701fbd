import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/shared/theme/tones';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useCramped } from './useCramped';

export type RowSummaryProps = {
  title: string;
  subtitle?: string;
  /** Beside the title, or beneath it where both don't fit. */
  value?: string;
  icon?: IconName;
  /** The icon's colour. 'failed' also colours the title, for a destructive row. */
  tone?: Tone;
  /** In place of an icon, such as an avatar. Never a control. */
  leading?: ReactNode;
  /** Ends the title and the subtitle with an ellipsis after this many lines, unless the text is large. */
  lines?: number;
  /** Beneath the subtitle. Never a control. */
  children?: ReactNode;
};

/** The picture and words that every kind of row starts with. */
export function RowSummary({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  lines,
  children,
}: RowSummaryProps) {
  const cramped = useCramped();
  const mostLines = cramped ? undefined : lines;

  return (
    <>
      {!cramped && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text
            variant="strong"
            tone={tone === 'failed' ? 'failed' : 'ink'}
            numberOfLines={mostLines}
            className="max-w-full"
          >
            {title}
          </Text>
          {Boolean(value) && (
            <Text tone="quiet" className="max-w-full">
              {value}
            </Text>
          )}
        </View>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="quiet" numberOfLines={mostLines}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </>
  );
}
