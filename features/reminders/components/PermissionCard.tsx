import { Linking, Platform } from 'react-native';

import { Callout } from '@/shared/components/ui/Callout';

import { askPermission, usePushPermission } from '../services/permission';

const openSystemSettings = { label: 'Open system settings', onPress: () => void Linking.openSettings() };

/** Says why this device won't ring, and what to do about it. */
export function PermissionCard({ mailed }: { mailed: boolean }) {
  const permission = usePushPermission();

  if (permission === 'denied') {
    return (
      <Callout
        tone="flame"
        icon="notifications-off-outline"
        title="Notifications are off"
        message="To hear reminders here, open your device’s settings, choose Upheld, then Notifications, and allow them. Everything else works without them."
        action={Platform.select({ native: openSystemSettings })}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Callout
        icon="notifications-outline"
        title="Let reminders ring"
        message="Upheld needs your permission to remind you on this device."
        action={{ label: 'Allow notifications', onPress: () => void askPermission() }}
      />
    );
  }
  if (permission === 'unavailable' && !mailed) {
    return (
      <Callout
        icon="mail-outline"
        title="Reminders don’t ring in a browser"
        message="Turn on e-mail reminders, or use Upheld on your phone."
      />
    );
  }
  return null;
}
