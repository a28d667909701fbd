import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useDeferredValue, useState } from 'react';

const Live = createContext(true);

/** For a screen that is drawn ahead of its first visit. Until then it shows the cache, and starts no listener. */
export function LiveOnceSeen({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return <Live value={useDeferredValue(seen)}>{children}</Live>;
}

export const useIsLive = () => use(Live);
