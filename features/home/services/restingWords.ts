import type { IconName } from '@/shared/components/ui/Icon';
import type { Tone } from '@/shared/theme/tones';

type Words = { icon: IconName; tone: Tone; title: string; message: string };

/** What Home says of a day with nothing left open. It may have been `counted` earlier, in another zone. */
export function restingWords({ done, failed }: { done: number; failed: number }, counted: boolean): Words {
  if (done > 0) {
    return {
      icon: 'checkmark-done',
      tone: 'done',
      title: failed === 0 ? 'All done for today' : 'That’s all for today',
      message:
        failed === 0 ? 'You kept your word.' : `You kept ${done} of ${done + failed}, and the day counts.`,
    };
  }
  if (counted) {
    return {
      icon: 'checkmark-done',
      tone: 'done',
      title: 'That’s all for today',
      message: 'This day already counts.',
    };
  }
  return {
    icon: failed === 0 ? 'sunny-outline' : 'partly-sunny-outline',
    tone: 'flame',
    title: failed === 0 ? 'Nothing due today' : 'Today isn’t over',
    message: 'Keep one commitment and the day counts.',
  };
}
