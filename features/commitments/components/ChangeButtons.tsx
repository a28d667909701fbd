import { router } from 'expo-router';

import { changeRefusal, type Commitment, deletionIsTold } from '@/domain/commitments/commitment';
import { refusalMessage } from '@/domain/input/refusals';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { showToast } from '@/shared/components/feedback/toast';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useClock } from '@/shared/hooks/useClock';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { useSyncDeadline } from '@/shared/hooks/useSyncTrouble';
import { clock } from '@/shared/services/clock/clock';
import { goBack } from '@/shared/utils/goBack';

/** Edit and Delete, for as long as the member's commitment allows them. An occurrence leads to its rule's page. */
export function ChangeButtons({ commitment }: { commitment: Commitment }) {
  const enqueue = useEnqueue();
  const syncDeadlineOf = useSyncDeadline();
  const fixed = useClock((now) => changeRefusal(commitment, now) !== null);
  const { recurringId, groupId } = commitment;
  if (recurringId !== null) {
    const open = () =>
      router.navigate(groupId ? `/groups/${groupId}/rules/${recurringId}` : `/routines/${recurringId}`);
    return <IconButton variant="card" icon="calendar-outline" label="Track record" onPress={open} />;
  }
  if (fixed) return null;

  async function askToDelete() {
    const deletion = { kind: 'delete', payload: { commitment } } as const;
    const syncBy = syncDeadlineOf(deletion);
    const risk = syncBy
      ? `\n\nThis can’t be sent right now. If it syncs too late, the commitment stays as a miss.\n\nMust sync by: ${syncBy}`
      : '';
    const telling = deletionIsTold(commitment, clock.now())
      ? ' Anyone who nudged, reacted or commented is told.'
      : '';
    const confirmed = await askToConfirm({
      title: 'Delete this commitment?',
      message: `It goes for good, with its comments and reactions.${telling}${risk}`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    // The deadline may have passed while the question was open.
    const refusal = changeRefusal(commitment, clock.now());
    if (refusal) return showToast(refusalMessage(refusal), 'error');
    goBack();
    await enqueue(deletion);
  }

  return (
    <>
      <IconButton
        variant="card"
        icon="create-outline"
        label="Edit"
        onPress={() => router.navigate(`/commitments/${commitment.id}/edit`)}
      />
      <IconButton variant="card" icon="trash-outline" tone="failed" label="Delete" onPress={askToDelete} />
    </>
  );
}
