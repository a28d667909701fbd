import { useState } from 'react';

import { changedTerms, changeRefusal, type Commitment, editRefusal, inEditWindow } from '@/domain/commitment';
import { refusalMessage } from '@/domain/refusals';
import { useClock } from '@/shared/clock/clock';
import { Card } from '@/shared/components/ui/Card';
import { Notice } from '@/shared/components/ui/Notice';
import { showToast } from '@/shared/feedback/toast';
import { useEnqueue } from '@/shared/queue/useQueue';

import { useDraftForm } from '../hooks/useDraftForm';
import { type CheckedDraft, newDraft } from '../services/draft';
import { CommitmentGate } from './CommitmentGate';
import { CommitmentSummary } from './CommitmentSummary';
import { DeadlineField } from './DeadlineField';
import { EditorPage } from './EditorPage';
import { NoteField, TermsFields } from './TermsFields';

const TITLE = 'Edit commitment';

function EditForm({ commitment }: { commitment: Commitment }) {
  // Changes are measured from here, so that they undo nothing that another device has changed since.
  const [opened] = useState(commitment);
  const enqueue = useEnqueue();
  const closedBy = useClock((now) => changeRefusal(commitment, now));
  const noteOnly = useClock((now) => !inEditWindow(commitment, now));
  const form = useDraftForm(() => newDraft(opened.deadline, opened), {
    standingDeadline: opened.deadline,
    noteOnly,
  });

  async function save({ terms, savedAt }: CheckedDraft) {
    const changes = changedTerms(opened, terms);
    if (Object.keys(changes).length === 0) return true;
    const refusal = editRefusal(commitment, changes, savedAt);
    if (refusal) showToast(refusalMessage(refusal), 'error');
    return !refusal && enqueue({ kind: 'edit', payload: { commitment, changes } });
  }

  return (
    <EditorPage title={TITLE} form={form} save={save} disabled={closedBy !== null}>
      {(closedBy !== null || noteOnly) && (
        <Notice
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
