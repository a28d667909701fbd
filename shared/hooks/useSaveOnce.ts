import { useRef, useState } from 'react';

type Save<Input> = (input: Input) => Promise<boolean>;

/** Ignores further taps while `save` runs, and for good once it has resolved to true. */
export function useOnce<Input>(save: Save<Input>) {
  const taken = useRef(false);
  return async (input: Input) => {
    if (taken.current) return;
    taken.current = true;
    taken.current = await save(input);
  };
}

/** As `useOnce`, for a button that shows that it is busy. */
export function useSaveOnce<Input>(save: Save<Input>) {
  const [saving, setSaving] = useState(false);
  const saveOnce = useOnce(async (input: Input) => {
    setSaving(true);
    const saved = await save(input);
    setSaving(saved);
    return saved;
  });
  return { saveOnce, saving };
}
