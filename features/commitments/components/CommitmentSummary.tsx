import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { Text } from '@/shared/components/ui/Text';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';

import { CommitmentTags } from './CommitmentTags';
import { Countdown } from './Countdown';
import { STATE_NAMES } from './StateMark';

export type SummaryProps = {
  commitment: Commitment;
  /** For a list on the group's own screen. */
  hideGroup?: boolean;
};

/** The title, when it is due or how it ended, and its tags. */
export function CommitmentSummary({ commitment, hideGroup }: SummaryProps) {
  const { title, state, deadline, resolvedAt } = commitment;
  const dayAndTime = useDayAndTime();

  return (
    <View className="gap-0.5">
      <Text variant="strong">{title}</Text>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="quiet">
          {dayAndTime(resolvedAt ?? deadline)}
        </Text>
        {state === 'open' ? (
          <Countdown deadline={deadline} />
        ) : (
          <Text variant="caption" tone={state} className="font-semibold">
            {STATE_NAMES[state]}
          </Text>
        )}
      </View>
      <CommitmentTags commitment={commitment} hideGroup={hideGroup} className="mt-1.5" />
    </View>
  );
}
