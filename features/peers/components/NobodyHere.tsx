import { router } from 'expo-router';

import { EmptyView } from '@/shared/components/ui/EmptyView';

export const NobodyHere = () => (
  <EmptyView
    icon="person-outline"
    tone="quiet"
    title="This person isn’t available"
    message="The link may be mistyped, or they may have left Upheld."
    action={{ label: 'Go to Peers', variant: 'secondary', onPress: () => router.dismissTo('/peers') }}
  />
);
