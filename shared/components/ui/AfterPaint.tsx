import { type ReactNode, useDeferredValue } from 'react';

/** For what adds nothing to a screen's first frame, and so starts after it. */
export const AfterPaint = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
