import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/shared/components/ui/Spinner';
import { Text } from '@/shared/components/ui/Text';
import { PALETTES } from '@/shared/theme/tokens';

const CORNERS = [
  'left-[16%] top-[16%] rounded-tl-card border-l-4 border-t-4',
  'right-[16%] top-[16%] rounded-tr-card border-r-4 border-t-4',
  'bottom-[16%] left-[16%] rounded-bl-card border-b-4 border-l-4',
  'bottom-[16%] right-[16%] rounded-br-card border-b-4 border-r-4',
];

/** The camera's window, with a spinner until there is a picture. */
export function ScanFrame({ children }: { children?: ReactNode }) {
  return (
    <View className="w-full max-w-[420px] gap-4 self-center">
      <View className="aspect-square items-center justify-center overflow-hidden rounded-card bg-quiet-tint">
        {children ?? <Spinner label="Starting the camera" />}
        {CORNERS.map((corner) => (
          <View
            key={corner}
            className={`absolute h-11 w-11 ${corner}`}
            style={{ borderColor: PALETTES.light.card }}
          />
        ))}
      </View>
      <Text tone="quiet" className="text-center">
        Point the camera at a friend’s code.
      </Text>
    </View>
  );
}
