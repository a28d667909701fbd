import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { RowSummary, type RowSummaryProps } from './RowSummary';
import { Tappable } from './Tappable';
import { useCramped } from './useCramped';

type Props = RowSummaryProps & {
  /** Sits beside the pressable part and not inside it, so it may hold buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  accessibilityLabel?: string;
};

export function Row({
  trailing,
  onPress,
  chevron = Boolean(onPress) && !trailing,
  accessibilityLabel,
  ...summary
}: Props) {
  // Beside large text there is room for an icon or a tag, and a button goes beneath.
  const layout = `row-box ${useCramped() ? 'w-[70%] grow' : 'flex-1'} ${trailing ? 'pr-2' : ''}`;
  const content = (
    <>
      <RowSummary {...summary} />
      {chevron && <Icon name="chevron-forward" size={18} tone="edge" />}
    </>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end">
      {onPress ? (
        <Tappable
          aria-label={accessibilityLabel}
          caption={summary.title}
          onPress={onPress}
          className={`ring-inside ${layout}`}
        >
          {content}
        </Tappable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {Boolean(trailing) && <View className="flex-row items-center gap-2 py-2 pr-4">{trailing}</View>}
    </View>
  );
}
