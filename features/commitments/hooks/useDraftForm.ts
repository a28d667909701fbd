import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useMember } from '@/shared/hooks/useMember';
import { clock } from '@/shared/services/clock/clock';
import { timeOf } from '@/shared/services/clock/createClock';
import { zodResolver } from '@/shared/utils/zodResolver';

import { type CheckedDraft, type Draft, draftSchema, titleDeadlineOf } from '../services/draft';

type Editing = { standingDeadline?: number; noteOnly?: boolean };

export function useDraftForm(start: () => Draft, { standingDeadline, noteOnly }: Editing = {}) {
  const { zone } = useMember();
  const [defaultValues] = useState(start);
  return useForm<Draft, unknown, CheckedDraft>({
    defaultValues,
    resolver: (draft, context, options) => {
      const reading = clock.read();
      const schema = draftSchema(draft.repeats, timeOf(reading), standingDeadline);
      return zodResolver(schema.transform((checked): CheckedDraft => ({ ...checked, reading })))(
        noteOnly
          ? { ...defaultValues, note: draft.note }
          : { ...draft, ...titleDeadlineOf(draft, timeOf(reading), zone) },
        context,
        options,
      );
    },
  });
}

export type DraftForm = ReturnType<typeof useDraftForm>;

export type DraftControl = DraftForm['control'];
