import type { ErrorEvent } from '@sentry/react-native';

/** Firebase's codes, such as auth/internal-error, and nothing that could be a member's words. */
function codeOf(error: unknown) {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === 'string' && /^[\w/-]{1,60}$/.test(code) ? code : undefined;
}

/** Keeps where the crash happened. Messages and addresses can quote a title or a handle, so they are left out. */
export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { os: event.contexts?.os },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        value: codeOf(error),
        stacktrace: exception.stacktrace,
        mechanism: exception.mechanism && {
          type: exception.mechanism.type,
          handled: exception.mechanism.handled,
        },
      })),
    },
  };
}
