import type { Commitment } from '@/domain/commitments/commitment';
import { abandoned, isUnderWay } from '@/domain/commitments/focusTimer';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { showToast } from '@/shared/components/feedback/toast';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { clock } from '@/shared/services/clock/clock';
import { newId } from '@/shared/utils/newId';

import { cancelBreakAlarm } from '../services/breaks';
import type { SessionPlan, Timer } from '../services/openTimer';
import { useRecentSessions } from './useRecentSessions';

export const ALREADY_RUNNING = 'A session is already running';

const askToTakeOver = () =>
  askToConfirm({
    title: ALREADY_RUNNING,
    message: 'It began on another device, or before you signed out. Starting a new one abandons it.',
    confirmLabel: 'Start here',
    destructive: true,
  });

/** A session's link to one of the member's own commitments, or to none. */
export const linkTo = (commitment: Commitment | undefined) => ({
  commitmentId: commitment?.id ?? null,
  ...(commitment && commitment.visibility !== 'private' && { shownOn: commitment.id }),
});

/** The function starts a session, unless one runs here or the member keeps one that runs elsewhere. */
export function useStartSession(timer: Timer) {
  const { id: ownerId } = useMember();
  const enqueue = useEnqueue();
  const haptics = useHaptics();
  const recent = useRecentSessions();

  return async (plan: Omit<SessionPlan, 'id' | 'ownerId'>) => {
    // Another tab of this browser may have started one.
    await timer.tick();
    if (timer.store.getState().session?.state === 'running') return showToast(`${ALREADY_RUNNING}.`);
    const other = recent.docs.find((session) => isUnderWay(session, clock.now()));
    if (other) {
      if (!(await askToTakeOver())) return;
      if (!(await enqueue({ kind: 'focus', payload: { session: abandoned(other, clock.now()) } }))) return;
    }
    haptics.tap();
    await Promise.all([timer.start({ ...plan, id: newId(), ownerId }), cancelBreakAlarm()]);
  };
}
