import { router } from 'expo-router';

import type { Commitment } from '@/domain/commitments/commitment';
import { useMember } from '@/shared/hooks/useMember';
import { clock } from '@/shared/services/clock/clock';

import { useDraftForm } from '../hooks/useDraftForm';
import { useSaveDraft } from '../hooks/useSaveDraft';
import { suggestedDeadline } from '../services/deadlineChoices';
import { newDraft } from '../services/draft';
import { CommitmentGate } from './CommitmentGate';
import { EditorPage } from './EditorPage';
import { TermsFields } from './TermsFields';
import { TimingFields } from './TimingFields';

const TITLE = 'New commitment';

const goHome = () => router.dismissTo('/');

function NewCommitmentForm({ from }: { from?: Commitment }) {
  const { zone } = useMember();
  const form = useDraftForm(() => newDraft(suggestedDeadline(clock.now(), zone), from));

  return (
    <EditorPage title={TITLE} form={form} save={useSaveDraft()} moveOn={from && goHome}>
      <TermsFields control={form.control} autoFocus={!from}>
        <TimingFields control={form.control} />
      </TermsFields>
    </EditorPage>
  );
}

/** `fromId` names an earlier commitment of the member's to fill the form from. */
export function NewCommitmentScreen({ fromId }: { fromId: unknown }) {
  if (!fromId) return <NewCommitmentForm />;
  return (
    <CommitmentGate id={fromId} title={TITLE} ownOnly>
      {(from) => <NewCommitmentForm from={from} />}
    </CommitmentGate>
  );
}
