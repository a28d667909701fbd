import { router } from 'expo-router';

import { IconButton } from '@/shared/components/ui/IconButton';

import { useOlderUnreadCount, useUnread } from '../hooks/useUnread';

export function ActivityBell() {
  return (
    <IconButton
      icon="notifications-outline"
      label="Activity"
      variant="card"
      badge={useUnread().length + useOlderUnreadCount()}
      onPress={() => router.navigate('/activity')}
    />
  );
}
