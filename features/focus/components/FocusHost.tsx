import { useKeepAwake } from 'expo-keep-awake';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import type { FocusSession } from '@/domain/commitments/focus';
import { paths } from '@/domain/store/paths';
import { Strip } from '@/shared/components/ui/Strip';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useDocument } from '@/shared/hooks/useList';
import { useSync } from '@/shared/hooks/useMember';
import { useOwnCommitments } from '@/shared/hooks/useOwnCommitments';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { formatTimer } from '@/shared/utils/format/durations';

import { useSaveDeliveredSessions } from '../hooks/useRecentSessions';
import { useTimeLeft } from '../hooks/useTimeLeft';
import { runTimer, useActiveTimer } from '../services/activeTimer';
import type { Timer } from '../services/openTimer';
import { STATE_LOOKS } from './stateLooks';

type Props = { session: FocusSession };

function Bar({ session: { state }, detail }: Props & { detail?: string }) {
  const { icon, tone } = STATE_LOOKS[state];
  return (
    <Strip
      icon={icon}
      tone={tone}
      message={`Focus session ${state}`}
      detail={detail}
      onPress={() => router.navigate('/focus')}
    />
  );
}

const RunningBar = ({ session }: Props) => (
  <Bar session={session} detail={formatTimer(useTimeLeft(session))} />
);

/** Above every other screen while a session runs, and until the member has seen how it ended. */
function FocusBar({ session }: Props) {
  if (usePathname() === '/focus') return null;
  return session.state === 'running' ? <RunningBar session={session} /> : <Bar session={session} />;
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Follows what happens to the session elsewhere: another device ends it, or its commitment is completed. */
function SessionFollower({ timer, session }: { timer: Timer; session: FocusSession }) {
  const stored = useDocument(paths.focusSessions.doc(session.id)).doc;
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
