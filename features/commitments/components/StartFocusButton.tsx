import { router } from 'expo-router';

import { Button } from '@/shared/components/ui/Button';

export const StartFocusButton = ({ commitmentId }: { commitmentId: string }) => (
  <Button
    label="Start focus session"
    variant="neutral"
    icon="timer-outline"
    onPress={() => router.navigate(`/focus?commitment=${commitmentId}`)}
  />
);
