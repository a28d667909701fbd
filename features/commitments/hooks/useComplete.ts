import type { Commitment, Completion } from '@/domain/commitment';
import type { FocusSession } from '@/domain/focus';
import type { PhotoDraft } from '@/features/proof/hooks/usePhotoDraft';
import { clock } from '@/shared/clock/clock';
import { newId } from '@/shared/device/newId';
import { useHaptics } from '@/shared/device/useHaptics';
import { useEnqueue } from '@/shared/queue/useQueue';

export type CompletionWords = Pick<Completion, 'caption' | 'context'>;

/** Queues the completion. The function resolves to false if it came too late, or could not be stored. */
export function useComplete(commitment: Commitment, photoDraft: PhotoDraft, session: FocusSession | null) {
  const enqueue = useEnqueue();
  const haptics = useHaptics();

  return async (words: CompletionWords) => {
    // The tap is what counts, however long the photo then takes to store.
    const tappedAt = clock.read();
    const queued = await photoDraft.queueWith((photo) =>
      enqueue(
        { kind: 'complete', payload: { ...words, commitment, completionId: newId(), photo, session } },
        tappedAt,
      ),
    );
    if (queued) haptics.success();
    return queued;
  };
}
