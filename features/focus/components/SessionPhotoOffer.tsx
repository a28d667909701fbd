import { useMutation } from '@tanstack/react-query';

import type { Commitment } from '@/domain/commitment';
import type { FocusSession } from '@/domain/focus';
import { PhotoField } from '@/features/proof/components/PhotoField';
import { usePhotoDraft } from '@/features/proof/hooks/usePhotoDraft';
import { Button } from '@/shared/components/ui/Button';
import { useDiscardGuard } from '@/shared/navigation/useDiscardGuard';
import { useEnqueue } from '@/shared/queue/useQueue';

import { EndedPage } from './EndedPage';

const OFFER = 'Add a photo of what you got done, if you like. Only you will see it.';

/** The end of a finished session that has no open commitment to complete. */
export function SessionPhotoOffer({
  session,
  commitment,
}: {
  session: FocusSession;
  commitment?: Commitment;
}) {
  const draft = usePhotoDraft();
  const enqueue = useEnqueue();
  const leave = useDiscardGuard(draft.hasPhoto);
  const save = useMutation({
    mutationFn: () =>
      draft.queueWith(
        async (photo) =>
          !photo || enqueue({ kind: 'sessionPhoto', payload: { sessionId: session.id, photo } }),
      ),
    onSuccess: (saved) => saved && leave(),
  });

  return (
    <EndedPage
      session={session}
      message={
        commitment?.state === 'failed' ? `The deadline of “${commitment.title}” has passed. ${OFFER}` : OFFER
      }
      footer={
        <Button
          label={draft.hasPhoto ? 'Save photo' : 'Done'}
          busy={save.isPending}
          disabled={draft.busy}
          onPress={save.mutate}
        />
      }
    >
      <PhotoField draft={draft} />
    </EndedPage>
  );
}
