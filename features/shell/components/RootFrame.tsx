import { Stack } from 'expo-router';

import { FeedbackHost } from '@/shared/feedback/FeedbackHost';
import { ThemeRoot } from '@/shared/theme/ThemeRoot';

import { UpdateOffer } from './UpdateOffer';

export function RootFrame() {
  return (
    <ThemeRoot>
      <UpdateOffer />
      <Stack screenOptions={{ headerShown: false }} />
      <FeedbackHost />
    </ThemeRoot>
  );
}
