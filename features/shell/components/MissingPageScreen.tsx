import { router } from 'expo-router';

import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';

export function MissingPageScreen() {
  return (
    <Page title="Page not found" centered>
      <EmptyView
        icon="compass-outline"
        title="There is nothing at this address"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
