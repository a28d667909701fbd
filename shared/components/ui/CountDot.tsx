import { View } from 'react-native';

import { Text } from './Text';

/** The dot is hidden from screen readers, so its control says the count. */
export const labelWithCount = (label: string, count = 0) => (count > 0 ? `${label}, ${count} new` : label);

export function CountDot({ count = 0, className = '' }: { count?: number; className?: string }) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={`h-5 min-w-5 items-center justify-center rounded-full border-2 border-card bg-flame px-1 ${className}`}
    >
      <Text variant="fine" tone="on-flame" allowFontScaling={false} className="text-[11px]">
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}
