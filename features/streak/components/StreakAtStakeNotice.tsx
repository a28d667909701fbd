import { localTime } from '@/domain/time';
import { useClock } from '@/shared/clock/clock';
import { Notice } from '@/shared/components/ui/Notice';
import { useMember } from '@/shared/session/MemberProvider';

import { useOwnStreak } from '../hooks/useOwnStreak';

const EVENING = '18:00';

export function StreakAtStakeNotice() {
  const { zone } = useMember();
  const { current, endsTonight } = useOwnStreak();
  const atStake = useClock((now) => endsTonight && localTime(now, zone) >= EVENING);
  if (!atStake) return null;

  return (
    <Notice
      tone="flame"
      icon="flame-outline"
      title={`Your ${current}-day streak is at stake`}
      message="Today isn’t counted yet. Complete one commitment before midnight to keep it."
    />
  );
}
