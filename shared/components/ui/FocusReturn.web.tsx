import { useEffect, useState } from 'react';

/** Gives the focus back to what opened a modal. react-native-web loses it when a field inside has autoFocus. */
export function FocusReturn() {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  return null;
}
