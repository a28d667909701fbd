import { isCounted, liveRun, streakOn } from '@/domain/streaks/streak';
import { useAccount, useMember } from '@/shared/hooks/useMember';

export function useOwnStreak() {
  const { today } = useMember();
  const account = useAccount();
  const run = liveRun(account.streak, today);
  return {
    ...streakOn(account.streak, today),
    todayCounted: isCounted(account.streak, today),
    endsTonight: run !== null && run.to < today,
  };
}
