import { ScrollView } from 'react-native';

import { ThemeRoot } from '@/shared/theme/ThemeRoot';

import { ErrorView } from '../ui/ErrorView';

/** For the root layout's error boundary. It replaces that layout, so it brings its own ThemeRoot. */
export function CrashScreen({ retry }: { retry: () => void }) {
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
