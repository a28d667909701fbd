import { router } from 'expo-router';

import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { plural } from '@/shared/utils/format/words';

import { useOwnStreak } from '../hooks/useOwnStreak';
import { Flame } from './Flame';

export function FlameButton() {
  const { current, todayCounted } = useOwnStreak();
  const fill = todayCounted ? 'border-flame/20 bg-flame-tint' : 'border-line bg-card';
  return (
    <Tappable
      aria-label={`Streak: ${plural(current, 'day')}, today ${todayCounted ? 'counted' : 'not counted yet'}`}
      onPress={() => router.navigate('/streak')}
      className={`h-11 flex-row items-center gap-1 rounded-full border pl-2.5 pr-3 ${fill}`}
    >
      <Flame size={22} />
      <Text variant="strong" tone={todayCounted ? 'flame' : 'ink'} maxFontSizeMultiplier={1.3}>
        {current}
      </Text>
    </Tappable>
  );
}
