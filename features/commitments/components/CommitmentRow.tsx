import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';
import { useMember } from '@/shared/hooks/useMember';

import { CommitmentSummary, type SummaryProps } from './CommitmentSummary';
import { StateMark } from './StateMark';

const MARK_BOX = 'w-[58px] items-center justify-center pl-0.5';

/** A commitment in any list. The member's own open ones have a round check that leads to Complete. */
export const CommitmentRow = memo(function CommitmentRow({ commitment, hideGroup }: SummaryProps) {
  const { id, ownerId, title, state } = commitment;
  const own = useMember().id === ownerId;

  return (
    <Card className="flex-row p-0">
      {own && state === 'open' ? (
        <Tappable
          aria-label={`Complete ${title}`}
          onPress={() => router.navigate(`/commitments/${id}/complete`)}
          className={`ring-inside rounded-l-card ${MARK_BOX}`}
        >
          <View className="h-[30px] w-[30px] items-center justify-center rounded-full border-2 border-flame">
            <View className="opacity-50">
              <Icon name="checkmark" size={18} tone="flame" />
            </View>
          </View>
        </Tappable>
      ) : (
        <View className={MARK_BOX}>
          <StateMark state={state} />
        </View>
      )}
      <Tappable
        onPress={() => router.navigate(`/commitments/${id}`)}
        className="ring-inside flex-1 rounded-r-card py-3.5 pr-4"
      >
        <CommitmentSummary commitment={commitment} hideGroup={hideGroup} />
      </Tappable>
    </Card>
  );
});
