import { afterLaunch } from '@/shared/utils/afterLaunch';

import type { CrashReporter } from '../registry';

/** With no DSN, or with Sentry out of reach, reports are dropped. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  let started: Promise<((error: unknown) => void) | null> | undefined;

  function sentry() {
    started ??= dsn
      ? import('./startSentry').then(({ startSentry }) => startSentry(dsn)).catch(() => null)
      : Promise.resolve(null);
    return started;
  }

  return {
    start: () => void afterLaunch().then(sentry),
    report: (error) => void sentry().then((capture) => capture?.(error)),
  };
}
