import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
/** Under half the smallest target, so that its neighbour can be tapped at once. */
const SAME_SPOT_POINTS = 20;

type Tap = { x: number; y: number; at: number };

/** A phone's touch, or a browser's click. */
type PressEvent = {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
  detail?: number;
  pointerType?: string;
};

/** Null for a press from a keyboard or a screen reader, which names its control and can't miss it. */
function tapOf(event?: GestureResponderEvent): Tap | null {
  if (!event?.nativeEvent) return null;
  const { pageX, pageY, timestamp, detail, pointerType }: PressEvent = event.nativeEvent;
  if (!pageX || !pageY || detail === 0 || pointerType === '') return null;
  // The event's own time, since a busy app may get to the second tap long after it was made.
  return { x: pageX, y: pageY, at: timestamp ?? event.timeStamp };
}

const isDoubleTap = (first: Tap, second: Tap) =>
  Math.abs(second.at - first.at) < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) <= SAME_SPOT_POINTS;

let previous: (Tap & { control: string }) | null = null;

/**
 * Gives a press handler that ignores the second half of a double tap if the first half put something else
 * under the finger: another control, or this one with another `meaning`. An unchanged control gets both.
 */
export function useTapGuard(onPress: () => void, meaning = '') {
  const control = `${useId()} ${meaning}`;

  return (event?: GestureResponderEvent) => {
    const tap = tapOf(event);
    if (!tap || admit(tap, control)) onPress();
    // Or a browser would follow a link by itself.
    else event?.preventDefault();
  };
}

function admit(tap: Tap, control: string) {
  if (previous && previous.control !== control && isDoubleTap(previous, tap)) return false;
  previous = { ...tap, control };
  return true;
}
