import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND } from '@/domain/time';
import { createMutex } from '@/shared/utils/mutex';

import { onReturnToApp } from '../device/onReturnToApp';
import { withOwnDialog } from '../device/ownDialogs';
import type { LocalNotification, PushPermission, PushService } from '../registry';

/** Android lets a member silence each of these by itself. */
const CHANNELS = {
  reminders: { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH, enableVibrate: true },
  activity: { name: 'Activity', importance: Notifications.AndroidImportance.DEFAULT, enableVibrate: true },
};

const ALARM_ID = 'alarm';

const makeChannels = () =>
  Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) => Notifications.setNotificationChannelAsync(id, channel)),
  );

function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  // Android says "denied" before it has ever asked.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

const contentOf = ({ title, body, path, at }: LocalNotification) => ({
  title,
  body,
  sound: true,
  data: { path, at },
});

const matches = ({ identifier, content }: Notifications.NotificationRequest, wanted: LocalNotification) =>
  identifier === wanted.id &&
  content.data?.at === wanted.at &&
  content.title === wanted.title &&
  content.body === wanted.body;

const arm = (notification: LocalNotification) =>
  Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: contentOf(notification),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS refuses a moment that has just passed.
      date: Math.max(notification.at, Date.now() + 2 * SECOND),
      channelId: 'reminders',
    },
  });

/** Cancels only what differs, so an app that is killed half-way keeps the rest of its schedule. */
async function replaceSchedule(wanted: LocalNotification[], armAll: boolean) {
  const [all] = await Promise.all([Notifications.getAllScheduledNotificationsAsync(), makeChannels()]);
  const scheduled = all.filter(({ identifier }) => identifier !== ALARM_ID);
  for (const request of scheduled.filter((request) => !wanted.some((one) => matches(request, one)))) {
    await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
  for (const one of wanted.filter((one) => armAll || !scheduled.some((request) => matches(request, one)))) {
    await arm(one);
  }
}

export function createDevicePush(): PushService {
  // A sign-out's `clear` must come after a schedule that is still being written.
  const exclusively = createMutex();

  // Android still lists the alarms that a force stop has dropped, and makes one exact only as it is armed.
  let armedSinceReturn = false;
  onReturnToApp(() => (armedSinceReturn = false));

  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const shows = request.identifier !== ALARM_ID;
      return {
        shouldShowBanner: shows,
        shouldShowList: shows,
        shouldPlaySound: shows,
        shouldSetBadge: false,
      };
    },
  });

  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

    async register() {
      // Android shows its question only once a channel exists.
      await makeChannels();
      return permissionOf(await withOwnDialog(() => Notifications.requestPermissionsAsync()));
    },

    schedule: (notifications) =>
      exclusively(() => {
        const armAll = Platform.OS === 'android' && !armedSinceReturn;
        armedSinceReturn = true;
        return replaceSchedule(notifications, armAll);
      }),

    announce: (notification) =>
      exclusively(async () => {
        await makeChannels();
        await Notifications.scheduleNotificationAsync({
          identifier: notification.id,
          content: contentOf(notification),
          trigger: { channelId: 'activity' },
        });
      }),

    setAlarm: (alarm) =>
      exclusively(async () => {
        if (!alarm) return Notifications.cancelScheduledNotificationAsync(ALARM_ID);
        await makeChannels();
        await arm({ ...alarm, id: ALARM_ID });
      }),

    clear: () =>
      exclusively(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
        Notifications.clearLastNotificationResponse();
      }),

    onOpen(open) {
      function follow({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        const path = notification.request.content.data?.path;
        if (typeof path === 'string') open(path);
      }

      const launchingTap = Notifications.getLastNotificationResponse();
      if (launchingTap) follow(launchingTap);
      const subscription = Notifications.addNotificationResponseReceivedListener(follow);
      return () => subscription.remove();
    },
  };
}
