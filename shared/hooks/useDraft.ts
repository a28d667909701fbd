import { useEffect, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import { useSync } from './useMember';

/** Android also unmounts an app that is out of sight, and the member has then left nothing. */
export const wasLeftOnPurpose = () => AppState.currentState !== 'background';

/**
 * State that comes back after the system has ended the app, for this account alone. It is forgotten when it is
 * `blank` again, and when the member leaves the screen. `name` must not change while the component is mounted.
 */
export function useDraft<T>(name: string, blank: T) {
  const { drafts } = useSync();
  const [draft, setDraft] = useState(() => (drafts.get(name) as T | undefined) ?? blank);

  useEffect(
    () => (draft === blank ? drafts.remove(name) : drafts.put(name, draft)),
    [drafts, name, draft, blank],
  );
  useEffect(
    () => () => {
      if (wasLeftOnPurpose()) drafts.remove(name);
    },
    [drafts, name],
  );

  return [draft, setDraft] as const;
}

const changes = (values: FieldValues, from: FieldValues = {}) =>
  Object.entries(values).filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(from[field]));

/** Keeps a form's changed fields as a draft, and puts them back as changes. */
export function useFormDraft<Values extends FieldValues>(
  name: string,
  { getValues, setValue, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'setValue' | 'subscribe'>,
) {
  const [draft, setDraft] = useDraft<FieldValues | null>(name, null);
  const [{ returned, opening }] = useState(() => ({ returned: draft, opening: getValues() }));

  useEffect(() => {
    for (const [field, value] of Object.entries(returned ?? {})) {
      setValue(field as Path<Values>, value, { shouldDirty: true });
    }
    return subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        // A form that was reset may carry over a choice, such as Private, that it would not open on.
        const unsaved = changes(values, defaultValues).length > 0;
        setDraft(unsaved ? Object.fromEntries(changes(values, opening)) : null);
      },
    });
  }, [returned, opening, setDraft, setValue, subscribe]);
}
