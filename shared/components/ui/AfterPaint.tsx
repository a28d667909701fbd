import { type ReactNode, useDeferredValue } from 'react';

/** Mounts its children once the frame that it was mounted in has been painted. */
export const AfterPaint = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
