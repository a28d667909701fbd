import { Icon } from '@/shared/components/ui/Icon';

import { useOwnStreak } from '../hooks/useOwnStreak';
import { useMotion } from './useMotion';

/** The member's flame: an outline until today is counted. It flares each time the streak grows. */
export function Flame({ size }: { size: number }) {
  const { current, todayCounted } = useOwnStreak();
  const alive = current > 0;
  const motion = useMotion(alive);
  const still = (
    <Icon name={todayCounted ? 'flame' : 'flame-outline'} size={size} tone={alive ? 'flame' : 'quiet'} />
  );
  return motion && alive ? <motion.Flicker key={current}>{still}</motion.Flicker> : still;
}
