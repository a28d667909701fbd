/** Raise it when the server can no longer serve an app. An older one keeps its queue and asks to be updated. */
export const OLDEST_APP_SERVED = '2.0.0';

export const isServed = (appVersion: string) =>
  appVersion.localeCompare(OLDEST_APP_SERVED, 'en', { numeric: true }) >= 0;
