import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { HOUR } from '@/domain/time';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';

import { CommitmentTags } from './CommitmentTags';
import { Countdown } from './Countdown';
import { STATE_NAMES } from './StateMark';

const COUNT_DOWN_FROM = 3 * HOUR;

export type SummaryProps = {
  commitment: Commitment;
  /** For a list on the group's own screen. */
  hideGroup?: boolean;
};

/** The title, when it is due or how it ended, and its tags. */
export function CommitmentSummary({ commitment, hideGroup }: SummaryProps) {
  const { title, state, deadline, resolvedAt } = commitment;
  const dayAndTime = useDayAndTime();
  const near = useClock((now) => state === 'open' && deadline - now < COUNT_DOWN_FROM);

  return (
    <>
      <Text variant="strong">{title}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        {state !== 'open' && (
          <Text variant="caption" tone={state} className="font-semibold">
            {STATE_NAMES[state]}
          </Text>
        )}
        {near ? (
          <Countdown deadline={deadline} />
        ) : (
          <Text variant="caption" tone="quiet">
            {dayAndTime(resolvedAt ?? deadline)}
          </Text>
        )}
        <CommitmentTags plain commitment={commitment} hideGroup={hideGroup} />
      </View>
    </>
  );
}
