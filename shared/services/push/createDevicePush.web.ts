import type { PushService } from '../registry';

/** A browser can't ring once its tab is closed. Reminders reach it in Activity, and by e-mail. */
export const createDevicePush = (): PushService => ({
  permission: async () => 'unavailable',
  register: async () => 'unavailable',
  schedule: async () => undefined,
  announce: async () => undefined,
  setAlarm: async () => undefined,
  clear: async () => undefined,
  onOpen: () => () => undefined,
});
