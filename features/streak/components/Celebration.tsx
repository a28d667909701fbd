import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nextMilestone } from '@/domain/streaks/milestones';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { WindowModal } from '@/shared/components/ui/WindowModal';
import { PALETTES } from '@/shared/theme/tokens';

import { usePlayOnce } from '../hooks/usePlayOnce';
import { Medallion } from './Medallion';

/** The same embers in both themes. */
const EMBERS = [PALETTES.light.flame, PALETTES.dark['flame-tint']] as const;

const SPANS: Record<number, string> = { 7: 'A whole week', 30: 'A whole month' };

type Props = { days: number; onShow(): void; onClose(): void };

export function Celebration({ days, onShow, onClose }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const progress = usePlayOnce(1800);
  const rising = useAnimatedStyle(() => {
    const risen = interpolate(progress.get(), [0.15, 0.35], [0, 1], 'clamp');
    return { opacity: risen, transform: [{ translateY: 24 * (1 - risen) ** 2 }] };
  });

  return (
    <WindowModal onShow={onShow} aria-label={`${days}-day streak`} onRequestClose={onClose}>
      <StatusBar style="light" />
      <LinearGradient colors={EMBERS} style={{ flex: 1, paddingTop: top, paddingBottom: bottom }}>
        <ScrollView contentContainerClassName="grow items-center justify-center gap-3 p-4">
          <Medallion progress={progress} />
          <Animated.View style={rising}>
            <View accessible className="max-w-[288px] items-center">
              <Text
                allowFontScaling={false}
                className="text-[96px] font-extrabold leading-[104px] tracking-[-3px] text-white"
              >
                {days}
              </Text>
              <Text variant="figure" className="text-white">
                day streak
              </Text>
              <Text className="mt-3 text-center text-white/90">
                {`${SPANS[days] ?? `${days} days`} of keeping your word.\nNext stop: ${nextMilestone(days)} days.`}
              </Text>
            </View>
          </Animated.View>
        </ScrollView>
        <View className="page-column pb-4">
          <Tappable
            onPress={onClose}
            className="min-h-[52px] items-center justify-center rounded-2xl bg-white"
          >
            <Text variant="strong" maxFontSizeMultiplier={1.5} style={{ color: PALETTES.light.flame }}>
              Keep going
            </Text>
          </Tappable>
        </View>
      </LinearGradient>
    </WindowModal>
  );
}
