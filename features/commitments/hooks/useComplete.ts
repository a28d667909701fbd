import type { Commitment, Completion } from '@/domain/commitment';
import type { FocusSession } from '@/domain/focus';
import { dateAt } from '@/domain/occurrences';
import type { PhotoDraft } from '@/features/proof/hooks/usePhotoDraft';
import { clock } from '@/shared/clock/clock';
import { newId } from '@/shared/device/newId';
import { useHaptics } from '@/shared/device/useHaptics';
import { useEnqueue } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

export type CompletionWords = Pick<Completion, 'caption' | 'context'>;

/** Queues the completion. The function resolves to false if it came too late, or could not be stored. */
export function useComplete(commitment: Commitment, photoDraft: PhotoDraft, session: FocusSession | null) {
  const { account } = useMember();
  const enqueue = useEnqueue();
  const haptics = useHaptics();

  return async (words: CompletionWords) => {
    // The tap is what counts, however long the photo then takes to store.
    const completedAt = clock.now();
    if (completedAt >= commitment.deadline) return false;

    const queued = await photoDraft.queueWith((photo) => {
      const completion: Completion = {
        ...words,
        id: newId(),
        photo,
        focusSessionId: session?.id ?? null,
        focusMinutes: session?.plannedMinutes ?? null,
        completedAt,
        date: dateAt(account, completedAt),
        syncedLate: false,
      };
      return enqueue({ kind: 'complete', payload: { commitment, completion } });
    });
    if (queued) haptics.success();
    return queued;
  };
}
