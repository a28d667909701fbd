import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useHaptics } from '@/shared/hooks/useHaptics';

import type { CheckedDraft, Draft } from '../services/draft';
import type { DraftForm } from './useDraftForm';
import { useSaveDraft } from './useSaveDraft';

/** The deadline, the schedule and the audience carry over to the next. */
const NEXT = { title: '', note: '', requiresProof: false, readsTitle: true } satisfies Partial<Draft>;

const isBlank = ({ title, note }: Draft) => `${title}${note}`.trim() === '';

/** Saves one commitment after another from a form that stays open. */
export function useQuickEntry({ control, getValues, handleSubmit, reset }: DraftForm) {
  const save = useSaveDraft({ quietly: true });
  const haptics = useHaptics();
  const [added, setAdded] = useState<CheckedDraft[]>([]);
  const blank = useWatch({ control, compute: isBlank });

  // What differs from the first defaults is kept as a draft, so a choice of Private outlasts a restart.
  const show = (draft: Draft) => reset(draft, { keepFieldsRef: true, keepDefaultValues: true });

  async function add(checked: CheckedDraft) {
    const typed = getValues();
    // Cleared before the disk has answered, since the next title may already be on its way.
    show({ ...typed, ...NEXT });
    if (await save(checked)) {
      haptics.tap();
      setAdded((earlier) => [checked, ...earlier]);
    } else {
      show({ ...typed, title: `${typed.title} ${getValues('title')}`.trim() });
    }
  }

  return {
    /** Newest first. */
    added,
    finished: blank && added.length > 0,
    addAndStay: () => void (!isBlank(getValues()) && handleSubmit(add)()),
  };
}
