import { HOUR } from '@/domain/time';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { formatCountdown } from '@/shared/utils/format/durations';

/** The time left, in the accent for its last hour. Nothing around it redraws as it runs. */
export function Countdown({ deadline, large = false }: { deadline: number; large?: boolean }) {
  const left = useClock((now) => formatCountdown(deadline, now));
  const urgent = useClock((now) => deadline - now < HOUR);
  const restingTone = large ? 'ink' : 'quiet';

  return (
    <Text
      variant={large ? 'figure' : 'caption'}
      tone={urgent ? 'flame' : restingTone}
      className={large ? '' : 'font-semibold'}
    >
      {left}
    </Text>
  );
}
