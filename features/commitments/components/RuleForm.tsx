import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { type RuleTerms, sameTerms } from '@/domain/recurrence/rule';
import { Callout } from '@/shared/components/ui/Callout';
import { useMember } from '@/shared/hooks/useMember';
import { clock } from '@/shared/services/clock/clock';

import { useDraftForm } from '../hooks/useDraftForm';
import { suggestedDeadline } from '../services/deadlineChoices';
import { type CheckedDraft, newDraft } from '../services/draft';
import { EditorPage } from './EditorPage';
import { RepeatFields } from './RepeatFields';
import { TermsFields } from './TermsFields';
import { FirstDueCallout } from './TimingFields';

type Props = {
  title: string;
  /** Left out for a new rule. */
  terms?: RuleTerms;
  forGroup?: boolean;
  /** Says when what is saved takes effect, in place of its first deadline. */
  hint?: string;
  /** `shown` is what the form opened on. Resolves to whether it was saved. */
  save(terms: RuleTerms, shown: RuleTerms | null): Promise<boolean>;
  moveOn?: () => void;
};

const FROM_MONDAY = 'How often it repeats changes on Monday.';

/** The editor of a routine and of a group's recurring commitment. */
export function RuleForm({ title, terms, forGroup, hint, save, moveOn }: Props) {
  const { zone } = useMember();
  // Changes are measured from here, so that they undo nothing that another device has changed since.
  const [shown] = useState(terms ?? null);
  const form = useDraftForm(() => ({
    ...newDraft(suggestedDeadline(clock.now(), zone)),
    ...terms,
    repeats: true,
  }));

  const cadence = useWatch({ control: form.control, name: 'cadence' });
  const waitsForMonday = shown !== null && [cadence, shown.cadence].includes('target');

  const saveChanges = async (draft: CheckedDraft) =>
    draft.repeats && ((shown && sameTerms(shown, draft.terms)) || save(draft.terms, shown));

  return (
    <EditorPage title={title} form={form} save={saveChanges} moveOn={moveOn}>
      <TermsFields control={form.control} autoFocus={!terms} hideVisibility={forGroup}>
        <RepeatFields control={form.control} />
        {hint ? (
          <Callout
            tone="quiet"
            icon="calendar-outline"
            message={waitsForMonday ? `${hint} ${FROM_MONDAY}` : hint}
          />
        ) : (
          <FirstDueCallout control={form.control} />
        )}
      </TermsFields>
    </EditorPage>
  );
}
