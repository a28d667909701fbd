import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type Commitment, proofRefusal } from '@/domain/commitments/commitment';
import { useSavedProof } from '@/features/focus';
import { Card } from '@/shared/components/ui/Card';
import { Tappable } from '@/shared/components/ui/Tappable';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { useOnce } from '@/shared/hooks/useSaveOnce';
import { clock } from '@/shared/services/clock/clock';
import { newId } from '@/shared/utils/newId';

import { CommitmentSummary, type SummaryProps } from './CommitmentSummary';
import { StateMark } from './StateMark';

const MARK_BOX = 'w-[54px] items-center justify-center pl-0.5';

/** Completes at once, held back while `UndoBar` shows. What needs proof opens the form instead. */
function Check({ commitment }: { commitment: Commitment }) {
  const enqueue = useEnqueue();
  const haptics = useHaptics();
  const findProof = useSavedProof();
  const needsProof = proofRefusal(commitment, { hasPhoto: false, sessionMinutes: null }) !== null;

  const complete = useOnce<void>(async () => {
    const session = findProof(commitment);
    const payload = { commitment, completionId: newId(), caption: '', context: '', photo: null, session };
    const queued = await enqueue({ kind: 'complete', payload }, clock.read(), { held: true });
    if (queued) haptics.success();
    return queued;
  });

  return (
    <Tappable
      aria-label={`Complete ${commitment.title}`}
      onPress={needsProof ? () => router.navigate(`/commitments/${commitment.id}/complete`) : complete}
      className={`ring-inside rounded-l-card ${MARK_BOX}`}
    >
      <View className="h-7 w-7 rounded-full border-2 border-flame" />
    </Tappable>
  );
}

type Props = SummaryProps & {
  /** A control at the row's end. */
  trailing?: ReactNode;
};

/** A commitment in any list. The member's own open ones have a round check. */
export const CommitmentRow = memo(function CommitmentRow({ commitment, hideGroup, trailing }: Props) {
  const { id, ownerId, state } = commitment;
  const own = useMember().id === ownerId;

  return (
    <Card className="flex-row p-0">
      {own && state === 'open' ? (
        <Check key={id} commitment={commitment} />
      ) : (
        <View className={MARK_BOX}>
          <StateMark state={state} size={28} />
        </View>
      )}
      <Tappable
        onPress={() => router.navigate(`/commitments/${id}`)}
        className="ring-inside flex-1 justify-center rounded-r-card py-1.5 pr-4"
      >
        <CommitmentSummary commitment={commitment} hideGroup={hideGroup} />
      </Tappable>
      {trailing}
    </Card>
  );
});
