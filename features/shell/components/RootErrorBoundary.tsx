import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { CrashScreen } from '@/shared/components/shell/CrashScreen';
import { services } from '@/shared/services/current';

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => services().crashes.report(error), [error]);
  return <CrashScreen retry={retry} />;
}
