import { captureException, init } from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

export function startSentry(dsn: string) {
  init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    beforeSend: (event, { originalException }) => scrubEvent(event, originalException),
  });
  return captureException;
}
