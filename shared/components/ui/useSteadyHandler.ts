import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's whole life, which calls the latest `handler`. It lets a memoized child rest. */
export function useSteadyHandler<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
