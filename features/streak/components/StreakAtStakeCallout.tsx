import { localTime } from '@/domain/time';
import { Callout } from '@/shared/components/ui/Callout';
import { useClock } from '@/shared/hooks/useClock';
import { useMember } from '@/shared/hooks/useMember';

import { useOwnStreak } from '../hooks/useOwnStreak';

const EVENING = '18:00';

export function StreakAtStakeCallout() {
  const { zone } = useMember();
  const { current, endsTonight } = useOwnStreak();
  const atStake = useClock((now) => endsTonight && localTime(now, zone) >= EVENING);
  if (!atStake) return null;

  return (
    <Callout
      tone="flame"
      icon="flame-outline"
      title={`Your ${current}-day streak is at stake`}
      message="Today isn’t counted yet. Complete one commitment before midnight to keep it."
    />
  );
}
