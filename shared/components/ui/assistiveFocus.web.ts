import type { View } from 'react-native';

export const moveFocusTo = (control: View) =>
  (control as unknown as HTMLElement).focus({ preventScroll: true });

/** A page can't tell whether a screen reader runs, but the browser knows when the keyboard is in use. */
export const stepsThroughControls = async () => document.querySelector(':focus-visible') !== null;
