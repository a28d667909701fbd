import { useState } from 'react';

import { type RuleTerms, sameTerms } from '@/domain/recurring';
import { EditorPage } from '@/features/commitments/components/EditorPage';
import { RepeatFields } from '@/features/commitments/components/RepeatFields';
import { TermsFields } from '@/features/commitments/components/TermsFields';
import { FirstDueNotice } from '@/features/commitments/components/TimingFields';
import { useDraftForm } from '@/features/commitments/hooks/useDraftForm';
import { suggestedDeadline } from '@/features/commitments/services/deadlineChoices';
import { type CheckedDraft, newDraft } from '@/features/commitments/services/draft';
import { clock } from '@/shared/clock/clock';
import { Notice } from '@/shared/components/ui/Notice';
import { useMember } from '@/shared/session/MemberProvider';

type Props = {
  title: string;
  /** Left out for a new rule. */
  terms?: RuleTerms;
  forGroup?: boolean;
  /** Says when what is saved takes effect, in place of its first deadline. */
  notice?: string;
  /** `shown` is what the form opened on. Resolves to whether it was saved. */
  save(terms: RuleTerms, shown: RuleTerms | null): Promise<boolean>;
  moveOn?: () => void;
};

/** The editor of a routine and of a group's recurring commitment. */
export function RuleForm({ title, terms, forGroup, notice, save, moveOn }: Props) {
  const { zone } = useMember();
  // Changes are measured from here, so that they undo nothing that another device has changed since.
  const [shown] = useState(terms ?? null);
  const form = useDraftForm(() => ({
    ...newDraft(suggestedDeadline(clock.now(), zone)),
    ...terms,
    repeats: true,
  }));

  const saveChanges = async (draft: CheckedDraft) =>
    draft.repeats && ((shown && sameTerms(shown, draft.terms)) || save(draft.terms, shown));

  return (
    <EditorPage title={title} form={form} save={saveChanges} moveOn={moveOn}>
      <TermsFields control={form.control} autoFocus={!terms} hideVisibility={forGroup}>
        <RepeatFields control={form.control} />
        {notice ? (
          <Notice tone="quiet" icon="calendar-outline" message={notice} />
        ) : (
          <FirstDueNotice control={form.control} />
        )}
      </TermsFields>
    </EditorPage>
  );
}
