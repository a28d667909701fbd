import { router } from 'expo-router';

import { type Commitment, deadlineRefusal } from '@/domain/commitments/commitment';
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

/** Joining a friend takes their deadline while it can. Their note stays theirs. */
function firstDraft(from: Commitment | undefined, { id, zone }: { id: string; zone: string }) {
  const now = clock.now();
  const suggested = suggestedDeadline(now, zone);
  if (!from || from.ownerId === id) return newDraft(suggested, from);
  return newDraft(deadlineRefusal(from.deadline, now) ? suggested : from.deadline, { ...from, note: '' });
}

function NewCommitmentForm({ from }: { from?: Commitment }) {
  const member = useMember();
  const form = useDraftForm(() => firstDraft(from, member));

  return (
    <EditorPage title={TITLE} form={form} save={useSaveDraft()} moveOn={from && goHome}>
      <TermsFields control={form.control} autoFocus={!from}>
        <TimingFields control={form.control} />
      </TermsFields>
    </EditorPage>
  );
}

/** `fromId` names a commitment, the member's or a friend's, to fill the form from. */
export function NewCommitmentScreen({ fromId }: { fromId: unknown }) {
  if (!fromId) return <NewCommitmentForm />;
  return (
    <CommitmentGate id={fromId} title={TITLE}>
      {(from) => <NewCommitmentForm from={from} />}
    </CommitmentGate>
  );
}
