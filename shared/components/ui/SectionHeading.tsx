import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

type Props = {
  title: string;
  /** A quiet note at the right, such as "2 of 5". */
  detail?: string;
  action?: { label: string; onPress: () => void };
  className?: string;
};

export function SectionHeading({ title, detail, action, className = '' }: Props) {
  return (
    <View className={`flex-row flex-wrap items-center justify-between gap-x-3 pt-2 ${className}`}>
      <Text variant="heading" className="max-w-full">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" tone="quiet">
          {detail}
        </Text>
      )}
      {action && <Button compact variant="quiet" className="-my-2.5 -mr-3" {...action} />}
    </View>
  );
}
