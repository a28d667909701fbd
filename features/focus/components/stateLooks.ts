import type { FocusSession } from '@/domain/commitments/focus';
import type { IconName } from '@/shared/components/ui/Icon';
import type { Tone } from '@/shared/theme/tones';

export const STATE_LOOKS: Record<FocusSession['state'], { label: string; icon: IconName; tone: Tone }> = {
  running: { label: 'Running', icon: 'timer-outline', tone: 'calm' },
  finished: { label: 'Finished', icon: 'checkmark-circle-outline', tone: 'done' },
  interrupted: { label: 'Interrupted', icon: 'alert-circle-outline', tone: 'failed' },
  abandoned: { label: 'Abandoned', icon: 'stop-circle-outline', tone: 'quiet' },
};
