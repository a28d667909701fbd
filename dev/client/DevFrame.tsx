import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevPanel } from './DevPanel';

/** Gives the panel a strip of its own below the app, so that it covers nothing. */
export function DevFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <SafeAreaProvider style={{ overflow: 'hidden' }}>{children}</SafeAreaProvider>
      <DevPanel />
    </SafeAreaProvider>
  );
}
