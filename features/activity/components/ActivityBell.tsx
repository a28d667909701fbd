import { router } from 'expo-router';

import { IconButton } from '@/shared/components/ui/IconButton';

import { useUnread } from '../hooks/useUnread';

export function ActivityBell() {
  return (
    <IconButton
      icon="notifications-outline"
      label="Activity"
      variant="card"
      badge={useUnread().length}
      onPress={() => router.navigate('/activity')}
    />
  );
}
