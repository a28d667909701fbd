import { useState } from 'react';

import { changedTerms, changeRefusal, type Commitment, inEditWindow } from '@/domain/commitments/commitment';
import { refusalMessage } from '@/domain/input/refusals';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Callout } from '@/shared/components/ui/Callout';
import { Card } from '@/shared/components/ui/Card';
import { useClock } from '@/shared/hooks/useClock';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { useSyncDeadline } from '@/shared/hooks/useSyncTrouble';

import { useDraftForm } from '../hooks/useDraftForm';
import { type CheckedDraft, newDraft } from '../services/draft';
import { CommitmentGate } from './CommitmentGate';
import { CommitmentSummary } from './CommitmentSummary';
import { DeadlineField } from './DeadlineField';
import { EditorPage } from './EditorPage';
import { NoteField, TermsFields } from './TermsFields';

const TITLE = 'Edit commitment';

const askToRisk = (syncBy: string) =>
  askToConfirm({
    title: 'Move the deadline?',
    message: `This can’t be sent right now. If it syncs too late, the old deadline stands.\n\nMust sync by: ${syncBy}`,
    confirmLabel: 'Move it',
  });

function EditForm({ commitment }: { commitment: Commitment }) {
  // Changes are measured from here, so that they undo nothing that another device has changed since.
  const [opened] = useState(commitment);
  const enqueue = useEnqueue();
  const syncDeadlineOf = useSyncDeadline();
  const closedBy = useClock((now) => changeRefusal(commitment, now));
  const noteOnly = useClock((now) => !inEditWindow(commitment, now));
  const form = useDraftForm(() => newDraft(opened.deadline, opened), {
    standingDeadline: opened.deadline,
    noteOnly,
  });

  async function save({ terms }: CheckedDraft) {
    const changes = changedTerms(opened, terms);
    if (Object.keys(changes).length === 0) return true;
    const edit = { kind: 'edit', payload: { commitment: opened, changes } } as const;
    const syncBy = changes.deadline !== undefined && syncDeadlineOf(edit);
    return (!syncBy || (await askToRisk(syncBy))) && enqueue(edit);
  }

  return (
    <EditorPage title={TITLE} form={form} save={save} disabled={closedBy !== null}>
      {(closedBy !== null || noteOnly) && (
        <Callout
          tone={closedBy ? 'failed' : 'quiet'}
          icon="lock-closed-outline"
          message={refusalMessage(closedBy ?? 'edit-window-closed')}
        />
      )}
      {noteOnly ? (
        <>
          <Card>
            <CommitmentSummary commitment={commitment} />
          </Card>
          <NoteField control={form.control} />
        </>
      ) : (
        <TermsFields control={form.control}>
          <DeadlineField control={form.control} />
        </TermsFields>
      )}
    </EditorPage>
  );
}

export const EditCommitmentScreen = ({ id }: { id: unknown }) => (
  <CommitmentGate id={id} title={TITLE} ownOnly>
    {(commitment) => <EditForm commitment={commitment} />}
  </CommitmentGate>
);
