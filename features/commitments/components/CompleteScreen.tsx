import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Action } from '@/domain/actions';
import { type Commitment, type Completion, proofRefusal } from '@/domain/commitments/commitment';
import { completionWordsSchema } from '@/domain/commitments/schemas';
import type { FocusSession } from '@/domain/commitments/focus';
import { isKeptOn } from '@/domain/commitments/week';
import { TEXT_LIMITS } from '@/domain/input/limits';
import { type RefusalCode, refusalMessage } from '@/domain/input/refusals';
import { filterWords } from '@/domain/input/wordFilter';
import { useProofSession } from '@/features/focus/lazy';
import { type PhotoDraft, PhotoField, usePhotoDraft } from '@/features/proof/lazy';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { Card } from '@/shared/components/ui/Card';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useFormDraft } from '@/shared/hooks/useDraft';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useMember, useSync } from '@/shared/hooks/useMember';
import { useEnqueue, useHeldCompletions } from '@/shared/hooks/useQueue';
import { useSaveOnce } from '@/shared/hooks/useSaveOnce';
import { clock } from '@/shared/services/clock/clock';
import { newId } from '@/shared/utils/newId';
import { zodResolver } from '@/shared/utils/zodResolver';

import { completionDraftName } from '../services/draft';
import { CommitmentGate } from './CommitmentGate';
import { CommitmentSummary } from './CommitmentSummary';
import { StartFocusButton } from './StartFocusButton';

type CompletionWords = Pick<Completion, 'caption' | 'context'>;

const sharedWordsSchema = completionWordsSchema.superRefine(filterWords('caption', 'context'));

/** Queues the completion. The function resolves to false if it came too late, or could not be stored. */
function useComplete(commitment: Commitment, photoDraft: PhotoDraft, session: FocusSession | null) {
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

/** Adds to a completion that was made with one tap, which keeps that tap's time. */
function useAmend(photoDraft: PhotoDraft) {
  const { holds } = useSync().queue;
  return ({ id, payload }: Action<'complete'>, words: CompletionWords) =>
    photoDraft.queueWith((photo) =>
      holds.amend(id, { kind: 'complete', payload: { ...payload, ...words, photo } }),
    );
}

const SENT_MEANWHILE = 'It’s done, and was sent while you were away. You can still comment on it.';

const TITLE = 'Mark it done';

const WHO_SEES = {
  peers: 'Your peers will see this in their feed.',
  group: 'Your group will see this in its feed.',
  private: 'Only you will see this.',
};

function obstacleOf({ state, week }: Commitment, missingProof: RefusalCode | null, today: string) {
  if (state === 'done') return 'This commitment is already done.';
  if (state === 'failed') return refusalMessage('deadline-passed');
  if (isKeptOn({ week }, today)) return refusalMessage('day-counted');
  return missingProof && refusalMessage(missingProof);
}

function CompleteForm({ latest }: { latest: Commitment }) {
  const { today } = useMember();
  // What was begun as private stays so, even if another device shares the commitment meanwhile.
  const [beganPrivate] = useState(latest.visibility === 'private');
  const commitment: Commitment = beganPrivate ? { ...latest, visibility: 'private' } : latest;
  const draftName = completionDraftName(latest.id);
  const photo = usePhotoDraft(draftName);
  const session = useProofSession(commitment);
  const complete = useComplete(commitment, photo, session);
  const amend = useAmend(photo);
  const held = useHeldCompletions().find(({ payload }) => payload.commitment.id === latest.id);
  const [tick] = useState(held);
  const [wantsContext, setWantsContext] = useState(false);
  const form = useForm({
    resolver: zodResolver(commitment.visibility === 'private' ? completionWordsSchema : sharedWordsSchema),
    defaultValues: { caption: '', context: '' },
  });
  const { control, handleSubmit, formState } = form;
  useFormDraft(draftName, form);
  const leave = useDiscardGuard(formState.isDirty || photo.hasPhoto);
  const { saveOnce, saving } = useSaveOnce(async (words: CompletionWords) => {
    const queued = await (tick ? amend(tick, words) : complete(words));
    if (queued) leave();
    return queued;
  });

  const sessionMinutes = session?.plannedMinutes ?? null;
  const missingProof = proofRefusal(commitment, { hasPhoto: photo.hasPhoto, sessionMinutes });
  const tooLate = tick && SENT_MEANWHILE;
  const obstacle = saving || held ? null : (tooLate ?? obstacleOf(commitment, missingProof, today));
  const hasContext = useWatch({ control, name: 'context', compute: Boolean });

  const footer = (
    <>
      {obstacle ? (
        <Callout pinned tone={commitment.state === 'failed' ? 'failed' : 'flame'} message={obstacle} />
      ) : (
        <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.2} className="text-center">
          {WHO_SEES[commitment.visibility]}
          {held && ' Save before you leave Upheld.'}
        </Text>
      )}
      <Button
        label={tick ? 'Save' : 'Complete'}
        icon="checkmark"
        busy={saving}
        disabled={obstacle !== null || photo.busy}
        onPress={handleSubmit(saveOnce)}
      />
    </>
  );

  return (
    <Page title={tick ? 'Add photo or note' : TITLE} header="close" footer={footer}>
      <Card>
        <CommitmentSummary commitment={commitment} />
      </Card>
      {session && (
        <Callout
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
      {wantsContext || hasContext ? (
        <FormTextField
          control={control}
          name="context"
          label="Context"
          placeholder="Optional: where, with whom, what it took"
          limit={TEXT_LIMITS.context}
          multiline
          autoFocus={!hasContext}
          onFocus={() => setWantsContext(true)}
          minLines={2}
        />
      ) : (
        <Button
          compact
          variant="quiet"
          icon="add"
          label="Add context"
          onPress={() => setWantsContext(true)}
          className="self-start"
        />
      )}
    </Page>
  );
}

export const CompleteScreen = ({ id }: { id: unknown }) => (
  <CommitmentGate id={id} title={TITLE} ownOnly>
    {(commitment) => <CompleteForm latest={commitment} />}
  </CommitmentGate>
);
