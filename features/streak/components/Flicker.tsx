import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePlayOnce } from '../hooks/usePlayOnce';

const SWAYS = 4;

/** Flares up and dies down, once. */
export function Flicker({ children }: { children: ReactNode }) {
  const progress = usePlayOnce(2400);
  const sway = useAnimatedStyle(() => {
    const strength = 1 - progress.get();
    const phase = progress.get() * SWAYS * 2 * Math.PI;
    return {
      transform: [
        { rotate: `${8 * strength * Math.sin(phase)}deg` },
        { scaleY: 1 + 0.12 * strength * (1 - Math.cos(phase * 1.5)) },
      ],
    };
  });
  return <Animated.View style={[{ transformOrigin: 'bottom' }, sway]}>{children}</Animated.View>;
}
