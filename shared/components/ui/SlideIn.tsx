import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** Slides its content into place from `from` points below (or above, if negative), unless motion is reduced. */
export function SlideIn({ from, children }: { from: number; children: ReactNode }) {
  const [offset] = useState(() => new Animated.Value(from));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduced ? 0 : 220,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [offset]);

  return (
    <Animated.View style={{ flexShrink: 1, transform: [{ translateY: offset }] }}>{children}</Animated.View>
  );
}
