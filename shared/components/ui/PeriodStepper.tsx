import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  detail: string;
  unit: 'month' | 'year';
  hasEarlier: boolean;
  hasLater: boolean;
  onStep(direction: -1 | 1): void;
};

/** The head of a card that shows one period at a time. */
export function PeriodStepper({ title, detail, unit, hasEarlier, hasLater, onStep }: Props) {
  return (
    <View className="-mr-2 flex-row items-center">
      <View aria-live="polite" className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="quiet">
          {detail}
        </Text>
      </View>
      {(hasEarlier || hasLater) && (
        <>
          <IconButton
            icon="chevron-back"
            label={`Previous ${unit}`}
            disabled={!hasEarlier}
            onPress={() => onStep(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={`Next ${unit}`}
            disabled={!hasLater}
            onPress={() => onStep(1)}
          />
        </>
      )}
    </View>
  );
}
