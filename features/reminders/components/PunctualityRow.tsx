import { Linking, Platform } from 'react-native';

import { Row } from '@/shared/components/ui/Row';

const ANDROID_14 = 34;

/** From Android 14 on, an app's alarms may be put off until the member allows exact ones. */
export const remindersMayBeLate = Platform.OS === 'android' && Platform.Version >= ANDROID_14;

const openAlarmSettings = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());

export const PunctualityRow = () => (
  <Row
    icon="stopwatch-outline"
    title="Ring on time"
    subtitle="Allow Alarms & reminders for Upheld, or Android can hold one back for an hour"
    onPress={openAlarmSettings}
  />
);
