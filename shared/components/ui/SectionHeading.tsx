import { View } from 'react-native';

import { Text } from './Text';

type Props = {
  title: string;
  /** A quiet note at the right, such as "2 of 5". */
  detail?: string;
};

export function SectionHeading({ title, detail }: Props) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-2">
      <Text variant="heading" className="max-w-full">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" tone="quiet" className="max-w-full">
          {detail}
        </Text>
      )}
    </View>
  );
}
