import { useRef, useState } from 'react';

/** Ignores further taps while `save` runs, and for good once it has resolved to true. */
export function useSaveOnce<Input>(save: (input: Input) => Promise<boolean>) {
  const taken = useRef(false);
  const [saving, setSaving] = useState(false);

  async function saveOnce(input: Input) {
    if (taken.current) return;
    taken.current = true;
    setSaving(true);
    taken.current = await save(input);
    setSaving(taken.current);
  }

  return { saveOnce, saving };
}
