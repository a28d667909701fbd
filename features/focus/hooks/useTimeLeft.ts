import { sessionEnd } from '@/domain/completion';
import type { FocusSession } from '@/domain/focus';
import { useClock } from '@/shared/clock/clock';

/** Its caller redraws every second. The clock's last tick can be a moment older than a new session. */
export const useTimeLeft = (session: FocusSession) =>
  useClock((now) => Math.max(0, sessionEnd(session) - Math.max(now, session.startedAt)));
