import { View } from 'react-native';

import { Card } from './Card';

const MOST_ROWS = 3;

export function SkeletonRows({ count: expected = MOST_ROWS }: { count?: number }) {
  const count = Math.min(expected, MOST_ROWS);
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card
          key={index}
          className="flex-row items-center gap-3"
          style={{ opacity: 1 - (0.6 * index) / count }}
        >
          <View className="h-11 w-11 rounded-full bg-quiet-tint" />
          <View className="flex-1 gap-2.5">
            <View className={`h-3.5 rounded-full bg-quiet-tint ${index % 2 ? 'w-1/2' : 'w-3/4'}`} />
            <View className="h-2.5 w-1/3 rounded-full bg-quiet-tint" />
          </View>
        </Card>
      ))}
    </View>
  );
}
