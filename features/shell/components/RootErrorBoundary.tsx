import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { ErrorView } from '@/shared/components/ui/ErrorView';
import { services } from '@/shared/services/registry';
import { ThemeRoot } from '@/shared/theme/ThemeRoot';

/** For the root layout's error boundary. It replaces that layout, so it brings its own ThemeRoot. */
function CrashScreen({ retry }: { retry: () => void }) {
  return (
    <ThemeRoot>
      <ScrollView role="main" contentContainerClassName="grow justify-center">
        <ErrorView
          title="Something went wrong"
          message="Upheld hit a problem that it didn’t expect. What you already saved is safe."
          onRetry={retry}
        />
      </ScrollView>
    </ThemeRoot>
  );
}

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => services().crashes.report(error), [error]);
  return <CrashScreen retry={retry} />;
}
