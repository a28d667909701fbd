import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import type { FocusSession } from '@/domain/focus';
import { paths } from '@/domain/paths';
import { useOwnCommitments } from '@/shared/data/OwnCommitmentsProvider';
import { useLiveDoc } from '@/shared/data/useLive';
import { useHaptics } from '@/shared/device/useHaptics';
import { useEnqueue } from '@/shared/queue/useQueue';
import { useSync } from '@/shared/session/MemberProvider';

import { useSaveDeliveredSessions } from '../hooks/useRecentSessions';
import { runTimer, useActiveTimer } from '../services/activeTimer';
import type { Timer } from '../services/openTimer';
import { FocusBar } from './FocusBar';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Follows what happens to the session elsewhere: another device ends it, or its commitment is completed. */
function SessionFollower({ timer, session }: { timer: Timer; session: FocusSession }) {
  const stored = useLiveDoc(paths.focusSessions.doc(session.id)).doc;
  const spent = useOwnCommitments().all.some(({ completion }) => completion?.focusSessionId === session.id);

  useEffect(() => {
    if (stored && stored.state !== 'running' && stored.state !== session.state) void timer.adopt(stored);
    else if (spent) void timer.dismiss(session.id);
  }, [timer, session, stored, spent]);
  return null;
}

/** Runs the focus timer beside every screen. */
export function FocusHost() {
  const { memberId } = useSync();
  const enqueue = useEnqueue();
  const haptics = useHaptics();
  const active = useActiveTimer();
  useSaveDeliveredSessions();
  useEffect(() => runTimer(memberId, enqueue), [memberId, enqueue]);
  useEffect(
    () =>
      useActiveTimer.subscribe((after, before) => {
        if (before?.session?.state === 'running' && after?.session?.state === 'finished') haptics.success();
      }),
    [haptics],
  );

  if (!active?.session) return null;
  const { timer, session, present } = active;
  return (
    <>
      {/* A browser lets the screen sleep once the tab is hidden, so each return asks anew. */}
      {session.state === 'running' && present && <KeepAwake />}
      <SessionFollower timer={timer} session={session} />
      <FocusBar session={session} />
    </>
  );
}
