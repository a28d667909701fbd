import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { paths } from '@/domain/store/paths';
import { isEarned, latestMilestone, type Milestone, milestoneToCelebrate } from '@/domain/streaks/milestones';
import { SECOND } from '@/domain/time';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useAccount, useMember, useSync } from '@/shared/hooks/useMember';
import { useEnqueue, useHasQueued } from '@/shared/hooks/useQueue';
import { isHeld } from '@/shared/sync/queue/queuedAction';

import { useMotion } from './useMotion';

const SCREEN_CHANGE = 0.4 * SECOND;
const WORD_FROM_OTHER_DEVICE = 8 * SECOND;
const TIME_TO_APPEAR = 2 * SECOND;

type Attempt = { due: Milestone; count: number; appeared: boolean };

/** A milestone belongs to the device that earned it. Any other first waits to hear whether it has played. */
function useWait() {
  const { memberId, queue, watches } = useSync();
  const mayBeUndone = useStore(queue.store, ({ actions }) => actions.some(isHeld));
  const earnedHere = useHasQueued('complete');
  const hearing = useStore(watches.states, (states) => states[paths.settings.doc(memberId)] === 'live');
  if (mayBeUndone) return null;
  if (earnedHere) return SCREEN_CHANGE;
  return hearing ? WORD_FROM_OTHER_DEVICE : null;
}

/** The milestone on screen. It is recorded as it appears, so that no restart plays it again. */
function useCelebration() {
  const { preferences, today } = useMember();
  const { streak } = useAccount();
  const { celebrated } = preferences;
  const enqueue = useEnqueue();
  const haptics = useHaptics();
  const wait = useWait();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const due = milestoneToCelebrate(streak, today, celebrated);
  const motion = useMotion(due !== null);
  const ready = Boolean(due && motion);

  const record = (milestone: Milestone | null) =>
    void enqueue({ kind: 'prefer', payload: { changes: { celebrated: milestone } } });

  const play = useEffectEvent(() => {
    if (!attempt?.appeared) setAttempt(due && { due, count: (attempt?.count ?? 0) + 1, appeared: false });
  });
  useEffect(() => {
    if (!ready || wait === null) return;
    const timer = setTimeout(() => play(), wait);
    return () => clearTimeout(timer);
  }, [ready, wait]);

  // While a sheet or picker is up, iOS drops a second modal without a word, and never tries it again.
  useEffect(() => {
    if (!attempt || attempt.appeared) return;
    const timer = setTimeout(() => play(), TIME_TO_APPEAR);
    return () => clearTimeout(timer);
  }, [attempt]);

  function onShow() {
    if (!attempt || attempt.appeared) return;
    setAttempt({ ...attempt, appeared: true });
    haptics.success();
    record(attempt.due);
  }

  const before = useRef(streak);
  const giveBackIfReverted = useEffectEvent(() => {
    if (!celebrated || !isEarned(before.current, celebrated) || isEarned(streak, celebrated)) return;
    record(latestMilestone(streak, today));
  });
  useEffect(() => {
    giveBackIfReverted();
    before.current = streak;
  }, [streak]);

  return { motion, attempt, onShow, onClose: () => setAttempt(null) };
}

export function MilestoneHost() {
  const { motion, attempt, ...events } = useCelebration();
  if (!motion || !attempt) return null;
  return <motion.Celebration key={attempt.count} days={attempt.due.milestone} {...events} />;
}
