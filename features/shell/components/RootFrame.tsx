import { Stack } from 'expo-router';

import { FeedbackHost } from '@/shared/components/feedback/FeedbackHost';
import { Strip } from '@/shared/components/ui/Strip';
import { useUpdate } from '@/shared/services/updates/useUpdate';
import { ThemeRoot } from '@/shared/theme/ThemeRoot';

function UpdateOffer() {
  const { apply } = useUpdate();
  return (
    apply && (
      <Strip
        icon="sparkles-outline"
        tone="calm"
        message="A new version is ready"
        detail="Update"
        onPress={apply}
      />
    )
  );
}

export function RootFrame() {
  return (
    <ThemeRoot>
      <UpdateOffer />
      <Stack screenOptions={{ headerShown: false }} />
      <FeedbackHost />
    </ThemeRoot>
  );
}
