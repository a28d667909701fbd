import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

/** Runs from 0 to 1 and stays there. With reduced motion it is 1 at once. */
export function usePlayOnce(duration: number) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.System }));
  }, [progress, duration]);
  return progress;
}
