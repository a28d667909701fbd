import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { Icon } from '@/shared/components/ui/Icon';

export const STATE_NAMES = { open: 'Open', done: 'Done', failed: 'Failed' } as const;

const MARKS = {
  open: { icon: 'time-outline', fill: 'bg-flame-tint', tone: 'flame' },
  done: { icon: 'checkmark', fill: 'bg-done', tone: 'on-flame' },
  failed: { icon: 'close', fill: 'bg-failed-tint', tone: 'failed' },
} as const;

export function StateMark({ state, size = 30 }: { state: Commitment['state']; size?: number }) {
  const { icon, fill, tone } = MARKS[state];
  return (
    <View
      className={`items-center justify-center rounded-full ${fill}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size * 0.6} tone={tone} />
    </View>
  );
}
