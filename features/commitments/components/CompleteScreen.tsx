import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Commitment } from '@/domain/commitment';
import { completionWordsSchema, proofRefusal } from '@/domain/completion';
import { TEXT_LIMITS } from '@/domain/limits';
import { type RefusalCode, refusalMessage } from '@/domain/refusals';
import { useProofSession } from '@/features/focus/hooks/useProofSession';
import { PhotoField } from '@/features/proof/components/PhotoField';
import { usePhotoDraft } from '@/features/proof/hooks/usePhotoDraft';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { Notice } from '@/shared/components/ui/Notice';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';
import { useDiscardGuard } from '@/shared/navigation/useDiscardGuard';

import { type CompletionWords, useComplete } from '../hooks/useComplete';
import { useSaveOnce } from '../hooks/useSaveOnce';
import { CommitmentGate } from './CommitmentGate';
import { CommitmentSummary } from './CommitmentSummary';
import { StartFocusButton } from './StartFocusButton';

const TITLE = 'Mark it done';

const WHO_SEES = {
  peers: 'Your peers will see this in their feed.',
  group: 'Your group will see this in its feed.',
  private: 'Only you will see this.',
};

function obstacleOf({ state }: Commitment, missingProof: RefusalCode | null) {
  if (state === 'done') return 'This commitment is already done.';
  if (state === 'failed') return refusalMessage('deadline-passed');
  return missingProof && refusalMessage(missingProof);
}

function CompleteForm({ latest }: { latest: Commitment }) {
  // What was begun as private stays so, even if another device shares the commitment meanwhile.
  const [beganPrivate] = useState(latest.visibility === 'private');
  const commitment: Commitment = beganPrivate ? { ...latest, visibility: 'private' } : latest;
  const photo = usePhotoDraft();
  const session = useProofSession(commitment);
  const complete = useComplete(commitment, photo, session);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(completionWordsSchema),
    defaultValues: { caption: '', context: '' },
  });
  const leave = useDiscardGuard(formState.isDirty || photo.hasPhoto);
  const { saveOnce, saving } = useSaveOnce(async (words: CompletionWords) => {
    const queued = await complete(words);
    if (queued) leave();
    return queued;
  });

  const sessionMinutes = session?.plannedMinutes ?? null;
  const missingProof = proofRefusal(commitment, { hasPhoto: photo.hasPhoto, sessionMinutes });
  const obstacle = saving ? null : obstacleOf(commitment, missingProof);

  const footer = (
    <>
      {obstacle ? (
        <Notice pinned tone={commitment.state === 'failed' ? 'failed' : 'flame'} message={obstacle} />
      ) : (
        <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.2} className="text-center">
          {WHO_SEES[commitment.visibility]}
        </Text>
      )}
      <Button
        label="Complete"
        icon="checkmark"
        busy={saving}
        disabled={obstacle !== null || photo.busy}
        onPress={handleSubmit(saveOnce)}
      />
    </>
  );

  return (
    <Page title={TITLE} header="close" footer={footer}>
      <Card>
        <CommitmentSummary commitment={commitment} />
      </Card>
      {session && (
        <Notice
          icon="timer-outline"
          message={`Your ${sessionMinutes}-minute focus session counts as proof.`}
        />
      )}
      <PhotoField draft={photo} />
      {missingProof && commitment.state === 'open' && <StartFocusButton commitmentId={commitment.id} />}
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="Optional: how did it go?"
        limit={TEXT_LIMITS.caption}
        multiline
        minLines={2}
      />
      <FormTextField
        control={control}
        name="context"
        label="Context"
        placeholder="Optional: where, with whom, what it took"
        limit={TEXT_LIMITS.context}
        multiline
        minLines={2}
      />
    </Page>
  );
}

export const CompleteScreen = ({ id }: { id: unknown }) => (
  <CommitmentGate id={id} title={TITLE} ownOnly>
    {(commitment) => <CompleteForm latest={commitment} />}
  </CommitmentGate>
);
