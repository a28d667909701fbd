import { type FocusSession, sessionEnd } from '@/domain/commitments/focus';
import { useClock } from '@/shared/hooks/useClock';

/** Its caller redraws every second. The clock's last tick can be a moment older than a new session. */
export const useTimeLeft = (session: FocusSession) =>
  useClock((now) => Math.max(0, sessionEnd(session) - Math.max(now, session.startedAt)));
