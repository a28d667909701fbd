import { afterLaunch } from '@/shared/device/afterLaunch';
import type { CrashReporter } from '@/shared/services/types';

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
