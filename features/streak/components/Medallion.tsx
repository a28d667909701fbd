import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/shared/components/ui/Icon';
import { FLOATING_SHADOW } from '@/shared/theme/shadows';
import { PALETTES } from '@/shared/theme/tokens';

type Timed = { progress: SharedValue<number> };

const { light, dark } = PALETTES;
const SPARK_COUNT = 24;
const SPARK_KINDS = [
  { reach: 128, width: 5, height: 18, backgroundColor: light.card },
  { reach: 112, width: 6, height: 6, backgroundColor: dark.flame },
  { reach: 134, width: 8, height: 8, backgroundColor: light.line },
  { reach: 112, width: 6, height: 6, backgroundColor: dark.flame },
];
const SPARKS = Array.from({ length: SPARK_COUNT / SPARK_KINDS.length }, () => SPARK_KINDS).flat();

function Spark({ progress, angle, reach, ...shape }: Timed & (typeof SPARKS)[number] & { angle: number }) {
  const flight = useAnimatedStyle(() => {
    const flown = 1 - (1 - interpolate(progress.get(), [0.12, 1], [0, 1], 'clamp')) ** 4;
    return {
      opacity: flown,
      transform: [{ rotate: `${angle + 30 * flown}deg` }, { translateY: -reach * flown }],
    };
  });
  return <Animated.View style={[{ position: 'absolute', borderRadius: 4, ...shape }, flight]} />;
}

/** It lands, and throws out a ring of sparks that stays. */
export function Medallion({ progress }: Timed) {
  const landing = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.18, 0.28, 0.36], [0.3, 1.12, 0.96, 1], 'clamp') }],
  }));

  return (
    <View aria-hidden className="h-[280px] w-[280px] items-center justify-center">
      {SPARKS.map((spark, index) => (
        <Spark key={index} progress={progress} angle={(360 * index) / SPARK_COUNT} {...spark} />
      ))}
      <Animated.View style={landing}>
        <View className="rounded-full bg-white/15 p-4">
          <View
            className="h-[148px] w-[148px] items-center justify-center rounded-full border-[6px]"
            style={[FLOATING_SHADOW, { backgroundColor: light.page, borderColor: dark.flame }]}
          >
            <Icon name="flame" size={84} color={light.flame} />
          </View>
        </View>
      </Animated.View>
    </View>
  );
}
