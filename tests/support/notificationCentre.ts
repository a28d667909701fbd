import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

type Tap = { notification: { request: { content: { data: { path: string } } } } };

const newPhone = () => ({
  status: 'undetermined',
  answer: 'granted',
  channels: new Map<string, object>(),
  scheduled: new Map<string | undefined, NotificationRequestInput>(),
  shown: [] as NotificationRequestInput[],
  lastTap: null as Tap | null,
  listeners: new Set<(tap: Tap) => void>(),
});

/** What the system holds, beneath expo-notifications. */
export const phone = newPhone();

export const resetPhone = (answer: string) => Object.assign(phone, newPhone(), { answer });

export function tapOnPhone(path: string) {
  const tap = { notification: { request: { content: { data: { path } } } } };
  phone.lastTap = tap;
  phone.listeners.forEach((listener) => listener(tap));
}

const permissions = async () => ({
  status: Platform.OS === 'android' && phone.status === 'undetermined' ? 'denied' : phone.status,
  granted: phone.status === 'granted',
  canAskAgain: phone.status !== 'denied',
});

/** Stands in for expo-notifications, which doesn't load without its native half. */
export const notificationsLibrary = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id: string, channel: object) => void phone.channels.set(id, channel),
  getPermissionsAsync: permissions,
  requestPermissionsAsync() {
    const asks = phone.status === 'undetermined' && (Platform.OS === 'ios' || phone.channels.size > 0);
    if (asks) phone.status = phone.answer;
    return permissions();
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    if (request.trigger && 'date' in request.trigger) phone.scheduled.set(request.identifier, request);
    else phone.shown.push(request);
  },
  cancelScheduledNotificationAsync: async (id: string) => void phone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  dismissAllNotificationsAsync: async () => void phone.shown.splice(0),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};
