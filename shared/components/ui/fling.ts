import { create } from 'zustand';

/** Nobody reads at this many points a millisecond, which is nearly two screens a second. */
const FLING_SPEED = 1.5;
const OVER_AFTER_MS = 250;

/** Whether a list is rushing past. Only one can be, so this is not told which. */
export const useIsFlinging = create(() => false);

let last = { offset: 0, at: 0 };
let ending: ReturnType<typeof setTimeout> | undefined;

export function noteScroll(offset: number, at: number) {
  const isFast = Math.abs(offset - last.offset) > FLING_SPEED * (at - last.at);
  last = { offset, at };
  if (!isFast) return;
  useIsFlinging.setState(true);
  clearTimeout(ending);
  ending = setTimeout(() => useIsFlinging.setState(false), OVER_AFTER_MS);
}
